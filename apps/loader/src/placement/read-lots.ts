import type { Queryable } from "@piljido/database";
import { groupBy } from "../collections.js";
import type { CandidateLot } from "./mask-group.js";

/** A row of `deal_source` that tells of a unit on a known lot. */
export const IS_REPORTED_UNIT =
  "lot_form = 'full' AND property_type IN ('commercialUnit', 'knowledgeCenter')";

export const SOLD_UNITS = `(
  SELECT id, dong_code || lot_key AS pnu, area_m2, build_year, road_name FROM deal_source
  WHERE ${IS_REPORTED_UNIT} AND withdrawn_on IS NULL) sold`;

const underPrefixes = (table: string) =>
  `unnest($1::text[]) AS prefix, LATERAL (SELECT * FROM ${table} WHERE in_dong(pnu, prefix) OFFSET 0) found`;

const LOTS = `
  SELECT coalesce(json_agg(lot), '[]') AS lots FROM (
    SELECT pnu, prefix, p.area_m2 AS "parcelM2", p.area_is_registered AS "areaIsRegistered", attached.area_m2 AS "attachedM2",
      p.land_category AS "landCategory", array_remove(ARRAY[p.zoning, p.second_zoning], NULL) AS zonings,
      p.road_frontage_code AS "frontageCode", coalesce(p.retired_on IS NOT NULL OR b.has_retired, false) AS "hasRetired",
      coalesce(b.structures, '[]') AS structures, coalesce(u.units, '[]') AS units
    FROM (SELECT * FROM ${underPrefixes("parcel")}) p
    FULL JOIN (
      SELECT prefix, pnu, bool_or(retired_on IS NOT NULL) AS has_retired,
        json_agg(json_build_object('floorM2', floor_area_m2, 'siteM2', site_area_m2, 'year', approval_year,
          'roadName', road_name, 'useClass', use_class)) AS structures
      FROM ${underPrefixes("building")} WHERE NOT under_construction GROUP BY 1, 2) b USING (prefix, pnu)
    LEFT JOIN (
      SELECT prefix, pnu, sum((SELECT area_m2 FROM parcel WHERE pnu = attached_pnu)) AS area_m2
      FROM ${underPrefixes("attached_lot")} GROUP BY 1, 2) attached USING (prefix, pnu)
    FULL JOIN (
      SELECT prefix, pnu, json_agg(json_build_object('areaM2', area_m2, 'year', build_year, 'roadName', road_name)) AS units FROM (
        SELECT prefix, pnu, area_m2, build_year, road_name FROM ${underPrefixes(SOLD_UNITS)}
        UNION SELECT prefix, pnu, area_m2, NULL, NULL FROM ${underPrefixes("unit_size")}) known
      WHERE area_m2 > 0 GROUP BY 1, 2) u USING (prefix, pnu)) lot`;

/** The lots under each prefix, which is a mask's or a whole PNU. */
export async function readLots(
  db: Queryable,
  prefixes: string[],
): Promise<Map<string, CandidateLot[]>> {
  const { rows } = await db.query<{
    lots: (CandidateLot & { prefix: string })[];
  }>({
    name: "lots under masks",
    text: LOTS,
    values: [[...new Set(prefixes)]],
  });
  return groupBy(rows[0]?.lots ?? [], (lot) => lot.prefix);
}
