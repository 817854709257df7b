import type { Queryable } from "@piljido/database";
import { inBatches } from "../pipeline/step.js";
import type { MaskGroup, Survey } from "./mask-group.js";
import { readLots } from "./read-lots.js";
import { withRelatedSales } from "./rules.js";
import { lotsAround, surveyOf } from "./survey.js";

const GROUPS_PER_QUERY = 20;

export interface WantedMask {
  prefix: string;
  /** Where it has a survey, only these deals need a place. */
  newIds?: string[] | null;
}

const UNDER_MASK =
  "SELECT * FROM deal_source WHERE lot_form = 'masked' AND mask_prefix(dong_code, lot) = mask.prefix";
const NEW_DEALS = `SELECT * FROM deal_source WHERE id = ANY("newIds")`;

const DEALS = `
  SELECT json_agg(deal) FROM (
    SELECT d.id, d.property_type AS "propertyType", d.deal_type = 'sale' AS "isSale", d.is_share AS "isShare",
      date_part('year', d.contract_date) AS "contractYear", d.area_m2 AS "areaM2", d.land_area_m2 AS "siteM2",
      d.build_year AS "buildYear", d.land_category AS "landCategory", d.zoning, d.road_name AS "roadName", d.road_width AS "roadWidth",
      (SELECT CASE WHEN pnu IS NULL THEN json_build_object('pnu', pnu, 'reason', unplaced_reason)
         ELSE json_build_object('pnu', pnu, 'evidence', evidence) END FROM deal_placement WHERE deal_id = d.id) AS previous
    FROM (
      ${UNDER_MASK} AND known.code IS NULL
      UNION ALL ${NEW_DEALS} AND known.code IS NOT NULL AND road_name IS NULL
      UNION ALL ${UNDER_MASK} AND known.code IS NOT NULL
        AND left(road_name, 20) = ANY(ARRAY(SELECT left(road_name, 20) FROM (${NEW_DEALS}) new))) d
    WHERE d.withdrawn_on IS NULL) deal`;

const MASKS = `
  SELECT mask.*, known.survey, coalesce((${DEALS}), '[]') AS deals,
    EXISTS (SELECT FROM partly_loaded_dong WHERE dong_code = left(mask.prefix, 10)) AS "isPartlyLoaded"
  FROM json_to_recordset($1) AS mask (prefix text, "newIds" text[])
  LEFT JOIN LATERAL (SELECT * FROM mask_survey WHERE code = mask.prefix AND "newIds" IS NOT NULL OFFSET 0) known ON true`;

type Mask = WantedMask &
  Omit<MaskGroup, "lots" | "survey"> & { survey: Survey | null };

/**
 * Reads the masks' groups a few at a time, so that memory stays flat. A group that `isWhole` has a new survey;
 * any other holds only the deals and lots that its new deals bear on.
 */
export async function* readGroups(
  db: Queryable,
  wanted: WantedMask[],
): AsyncGenerator<(MaskGroup & { isWhole: boolean })[]> {
  for (const batch of inBatches(wanted, GROUPS_PER_QUERY)) {
    const { rows } = await db.query<Mask>({
      name: "masks",
      text: MASKS,
      values: [JSON.stringify(batch)],
    });
    const masks = rows.flatMap(({ newIds, ...mask }) => {
      const { prefix, survey } = mask;
      const deals =
        survey && newIds ? withRelatedSales(mask.deals, newIds) : mask.deals;
      const prefixes = survey ? lotsAround(prefix, survey, deals) : [prefix];
      return deals.length > 0 ? { ...mask, deals, prefixes } : [];
    });
    const found = await readLots(
      db,
      masks.flatMap(({ prefixes }) => prefixes),
    );
    yield masks.map(({ survey, prefixes, ...mask }) => {
      const lots = prefixes.flatMap((prefix) => found.get(prefix) ?? []);
      return {
        ...mask,
        lots,
        survey: survey ?? surveyOf(mask.prefix, lots),
        isWhole: !survey,
      };
    });
  }
}
