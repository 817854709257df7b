import type { Queryable } from "@piljido/database";
import { inBatches } from "../pipeline/step.js";
import type { MaskGroup } from "./mask-group.js";

const GROUPS_PER_QUERY = 20;

const DEALS = `
  SELECT json_agg(deal) FROM (
    SELECT d.id, d.property_type AS "propertyType", d.deal_type = 'sale' AS "isSale", d.is_share AS "isShare",
      extract(year FROM d.contract_date) AS "contractYear", d.area_m2 AS "areaM2", d.land_area_m2 AS "siteM2",
      d.build_year AS "buildYear", d.land_category AS "landCategory", d.zoning, d.road_name AS "roadName", d.road_width AS "roadWidth",
      (SELECT json_build_object('pnu', pnu, 'evidence', evidence) FROM deal_placement WHERE deal_id = d.id AND pnu IS NOT NULL) AS previous
    FROM deal_source d
    WHERE d.lot_form = 'masked' AND mask_prefix(d.dong_code, d.lot) = mask.prefix AND d.withdrawn_on IS NULL) deal`;

const LOTS = `
  SELECT json_agg(lot) FROM (
    SELECT pnu, p.area_m2 AS "parcelM2", p.area_is_registered AS "areaIsRegistered", attached.area_m2 AS "attachedM2",
      p.land_category AS "landCategory", array_remove(ARRAY[p.zoning, p.second_zoning], NULL) AS zonings,
      p.road_frontage_code AS "frontageCode", coalesce(p.retired_on IS NOT NULL OR b.has_retired, false) AS "hasRetired",
      coalesce(b.structures, '[]') AS structures, coalesce(u.units, '[]') AS units
    FROM (SELECT * FROM parcel WHERE in_dong(pnu, mask.prefix)) p
    FULL JOIN (
      SELECT pnu, bool_or(retired_on IS NOT NULL) AS has_retired,
        json_agg(json_build_object('floorM2', floor_area_m2, 'siteM2', site_area_m2, 'year', approval_year,
          'roadName', road_name, 'useClass', use_class)) AS structures
      FROM building WHERE in_dong(pnu, mask.prefix) AND NOT under_construction GROUP BY pnu) b USING (pnu)
    LEFT JOIN (
      SELECT a.pnu, sum(other.area_m2) AS area_m2 FROM attached_lot a JOIN parcel other ON other.pnu = a.attached_pnu
      WHERE in_dong(a.pnu, mask.prefix) GROUP BY a.pnu) attached USING (pnu)
    FULL JOIN (
      SELECT pnu, json_agg(json_build_object('areaM2', area_m2, 'year', build_year, 'roadName', road_name)) AS units FROM (
        SELECT dong_code || lot_key AS pnu, area_m2, build_year, road_name FROM deal_source
        WHERE lot_form = 'full' AND property_type IN ('commercialUnit', 'knowledgeCenter')
          AND in_dong(dong_code || lot_key, mask.prefix) AND withdrawn_on IS NULL
        UNION SELECT pnu, area_m2, NULL, NULL FROM unit WHERE in_dong(pnu, mask.prefix)) known
      WHERE area_m2 > 0 GROUP BY pnu) u USING (pnu)) lot`;

/** Reads the masks' groups a few at a time, so that memory stays flat. */
export async function* readGroups(
  db: Queryable,
  prefixes: string[],
): AsyncGenerator<MaskGroup[]> {
  for (const batch of inBatches(prefixes, GROUPS_PER_QUERY)) {
    const { rows } = await db.query<MaskGroup>({
      name: "mask groups",
      text: `SELECT mask.prefix, EXISTS (SELECT FROM partly_loaded_dong WHERE dong_code = left(mask.prefix, 10)) AS "isPartlyLoaded",
               coalesce((${DEALS}), '[]') AS deals, coalesce((${LOTS}), '[]') AS lots
             FROM unnest($1::text[]) AS mask (prefix)`,
      values: [batch],
    });
    yield rows;
  }
}
