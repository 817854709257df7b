import type { Step } from "../pipeline/step.js";
import { inFetches } from "../sql/cursor.js";
import { syncRows } from "../sql/sync-rows.js";
import { tempTable } from "../sql/temp-table.js";
import { findCases, type ResoldLot, type Sale } from "./find-cases.js";

const MASKS_PER_QUERY = 50;

const SALE = `json_build_object('id', s.id, 'propertyType', s.property_type, 'date', s.contract_date, 'priceWon', s.price_won,
  'landAreaM2', s.land_area_m2, 'floorAreaM2', CASE WHEN s.property_type <> 'land' THEN s.area_m2 END,
  'buildYear', s.build_year, 'roadName', s.road_name, 'isShare', s.is_share)`;

/** The next two are about `deal d`. */
const IS_WHOLE_SALE = "d.deal_type = 'sale' AND d.property_type < 'apartment'";
const SOURCE = "LATERAL (SELECT * FROM deal_source WHERE id = d.id OFFSET 0) s";

const SALES_BY_MASK = `
  SELECT resold.lots, (
    SELECT coalesce(json_agg(${SALE}), '[]') FROM deal d, ${SOURCE}
    WHERE mask_prefix(d.dong_code, d.lot) = mask.prefix AND ${IS_WHOLE_SALE} AND NOT d.on_map
      AND NOT d.is_canceled AND s.lot_form = 'masked') AS unplaced
  FROM (SELECT mask_prefix_of(pnu) AS prefix, array_agg(pnu) AS pnus FROM unnest($1::text[]) AS pnu GROUP BY 1) mask, LATERAL (
    SELECT json_agg(lot) AS lots FROM (
      SELECT d.pnu, json_agg(${SALE} ORDER BY s.contract_date, s.id) AS sales,
        (SELECT area_m2 FROM parcel WHERE pnu = d.pnu) AS "areaM2",
        (SELECT coalesce(json_agg(json_build_object('approvalDate', approval_date, 'floorAreaM2', floor_area_m2)), '[]')
         FROM building WHERE pnu = d.pnu AND retired_on IS NULL AND approval_date IS NOT NULL AND floor_area_m2 > 0) AS buildings
      FROM deal d, ${SOURCE}
      WHERE d.pnu = ANY(mask.pnus) AND ${IS_WHOLE_SALE} AND d.on_map AND NOT d.is_canceled
      GROUP BY d.pnu HAVING count(*) > 1) lot) resold
  WHERE resold.lots IS NOT NULL`;

const PLACE = "pnu, dong_code, lot, on_map, contract_date";

/** A sale bears on the cases that end on or after its day: those of its lot or, if it has none, of its mask. */
const CHANGES = `
  SELECT CASE WHEN on_map THEN pnu ELSE mask_prefix(dong_code, lot) END AS prefix, min(contract_date) AS since FROM (
    SELECT ${PLACE} FROM deal_change d WHERE sign < 0 AND ${IS_WHOLE_SALE}
    UNION ALL SELECT ${PLACE} FROM changed_deal JOIN deal d USING (id) WHERE ${IS_WHOLE_SALE} AND dong_code <> ALL($1::text[])) sale
  WHERE dong_code <> '' AND (on_map OR lot LIKE '%*') GROUP BY 1
  UNION ALL SELECT code, '-infinity' FROM unnest($1::text[]) AS code WHERE code <> ''`;

/** The lots to redo, mask by mask. One with a single sale and no case is left out. */
const STALE_LOTS = `
  SELECT array_agg(DISTINCT pnu::text) AS pnus FROM case_change, LATERAL (
    SELECT pnu FROM deal d WHERE in_dong(pnu, prefix) AND ${IS_WHOLE_SALE} AND on_map
    GROUP BY pnu HAVING count(*) > 1 AND max(contract_date) >= since
    UNION ALL SELECT pnu FROM theme_case WHERE in_dong(pnu, prefix) AND sale_date >= since OFFSET 0) lot
  GROUP BY mask_prefix_of(pnu) ORDER BY mask_prefix_of(pnu)`;

const FIRST_CHANGED_YEAR =
  "(SELECT date_trunc('year', min(since)::timestamp)::date FROM case_change)";

export const deriveCases: Step = {
  title: "Pairing sales into exit and loss cases",
  async run(context) {
    await tempTable(context.db, "case_change", CHANGES, [
      context.changedDongs("regions", "parcels", "buildings"),
    ]);
    for await (const masks of inFetches<{ pnus: string[] }>(
      context.db,
      STALE_LOTS,
      MASKS_PER_QUERY,
    )) {
      const batch = masks.flatMap(({ pnus }) => pnus);
      const { rows } = await context.db.query<{
        lots: ResoldLot[];
        unplaced: Sale[];
      }>(SALES_BY_MASK, [batch]);
      const found = rows.flatMap(({ lots, unplaced }) =>
        lots.flatMap((lot) => findCases(lot, unplaced)),
      );
      await syncRows(
        context.db,
        {
          table: "theme_case",
          keys: ["id"],
          values: [
            "pnu",
            "kind",
            "property_type",
            "land_area_m2",
            "purchase_date",
            "purchase_won",
            "build_cost_won",
            "rebuild",
            "sale_date",
            "sale_won",
            "profit_won",
          ],
          wanted: `SELECT * FROM jsonb_to_recordset($1) AS found (id code, pnu code, kind text, "propertyType" property_type, "landAreaM2" float8,
            "purchaseDate" date, "purchaseWon" bigint, "buildCostWon" bigint, rebuild jsonb, "saleDate" date, "saleWon" bigint, "profitWon" bigint)`,
          scope: "known.pnu = ANY($2::text[])",
        },
        [JSON.stringify(found), batch],
      );
    }
    await syncRows(context.db, {
      table: "theme_case_year",
      keys: ["year", "kind"],
      values: ["cases"],
      wanted: `SELECT date_part('year', sale_date)::smallint, kind, count(*)::integer FROM theme_case
        WHERE sale_date >= ${FIRST_CHANGED_YEAR} GROUP BY 1, 2`,
      scope: `make_date(known.year, 1, 1) >= ${FIRST_CHANGED_YEAR}`,
    });
  },
};
