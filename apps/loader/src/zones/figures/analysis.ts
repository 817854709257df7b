import { ZONE_FIGURES, ZONE_THRESHOLDS } from "@piljido/domain";
import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";

const ENOUGH = ZONE_FIGURES.minParcelCoveragePct / 100;
/** The ministry's frontage codes up to this one are roads open to cars. */
const LAST_DRIVABLE_FRONTAGE = 9;
/** With fewer buildings than this for each building lot, the register is only partly loaded. */
const MIN_BUILDINGS_PER_LOT = 0.33;

/** Where parcels span this much of an outline, what is missing is gaps between them, not a part of the zone. */
const MIN_SPAN = 0.95;

const share = (count: string, total: string) =>
  `'pct', 100.0::float8 * ${count} / nullif(${total}, 0), 'total', ${total}`;

const ANALYSIS = `
  SELECT z.id, date_trunc('month', $2::date)::date, lots.total, floor(least(1, cover.part + 1e-4) * 1000) / 10,
    cover.part >= ${ENOUGH} OR cover.span >= ${MIN_SPAN}, dongs.codes,
    CASE WHEN has_buildings THEN jsonb_build_object(${share("old", "dated")}, 'old', old, 'assumed', assumed) END,
    CASE WHEN has_buildings THEN mean_age END,
    CASE WHEN has_lots THEN jsonb_build_object(${share("small", "lots.total")}, 'count', small) END,
    CASE WHEN has_buildings AND surveyed >= ${ENOUGH} * dated THEN jsonb_build_object(${share("on_road", "surveyed")}, 'count', on_road) END
  FROM zone z,
  LATERAL (
    SELECT coalesce(sum(ST_Area(CASE WHEN ST_Covers(z.geom, geom) THEN geom ELSE ST_Intersection(z.geom, geom) END)), 0) / ST_Area(z.geom) AS part,
      coalesce(ST_Area(ST_Intersection(z.geom, ST_ConvexHull(ST_Collect(geom)))), 0) / ST_Area(z.geom) AS span
    FROM parcel WHERE retired_on IS NULL AND ST_Intersects(z.geom, geom)) cover,
  LATERAL (
    SELECT count(*) AS total, count(*) FILTER (WHERE area_m2 < ${ZONE_THRESHOLDS.smallParcelUnderM2}) AS small,
      count(*) FILTER (WHERE coalesce(land_category, '대') = '대') AS building_lots
    FROM parcel_zone JOIN parcel USING (pnu) WHERE zone_id = z.id AND retired_on IS NULL) lots,
  LATERAL (SELECT ARRAY(
    SELECT left(pnu, 10) FROM parcel_zone WHERE zone_id = z.id GROUP BY 1 HAVING count(*) >= lots.total / 10.0 ORDER BY 1) AS codes OFFSET 0) dongs,
  LATERAL (
    SELECT count(*) AS dated, count(*) FILTER (WHERE is_legally_old(b, $2)) AS old,
      count(*) FILTER (WHERE old_after_years IS NULL) AS assumed,
      round(avg($2 - left(b.approval_date || '-01-01', 10)::date) / 365.25, 1)::float8 AS mean_age,
      count(road_frontage_code) AS surveyed, count(*) FILTER (WHERE road_frontage_code <= ${LAST_DRIVABLE_FRONTAGE}) AS on_road,
      array_agg(DISTINCT left(pnu, 10)) AS dong_codes
    FROM parcel_zone JOIN parcel p USING (pnu) JOIN building b USING (pnu)
    WHERE zone_id = z.id AND b.retired_on IS NULL AND p.retired_on IS NULL AND b.approval_year IS NOT NULL AND NOT b.under_construction) buildings,
  LATERAL (SELECT cover.part >= ${ENOUGH} AND lots.total > 0 AS has_lots) covered,
  LATERAL (SELECT has_lots AND dated >= greatest(1, ${MIN_BUILDINGS_PER_LOT} * building_lots) AND buildings.dong_codes @> dongs.codes AS has_buildings) built
  WHERE z.id = ANY($1) AND z.geom IS NOT NULL`;

export const deriveAnalysis: Step = {
  title: "Analysing zones",
  async run(context) {
    const { db, asOf } = context;
    const { rows } = await db.query<{ id: string }>(
      `TABLE changed_zone
       UNION SELECT zone_id FROM unnest($1::text[]) AS dong (code) JOIN parcel_zone ON in_dong(pnu, dong.code)
       UNION SELECT zone_id FROM zone_analysis WHERE $2 AND computed_for < date_trunc('month', $3::date)`,
      [
        context.changedDongs("buildings"),
        context.changedDongs().length > 0,
        asOf,
      ],
    );
    if (rows.length === 0) return;
    await syncRows(
      db,
      {
        table: "zone_analysis",
        keys: ["zone_id"],
        values: [
          "computed_for",
          "parcel_count",
          "coverage_pct",
          "is_mapped",
          "dong_codes",
          "deterioration",
          "avg_age_years",
          "small_parcels",
          "road_access",
        ],
        wanted: ANALYSIS,
        scope: "known.zone_id = ANY($1)",
      },
      [rows.map(({ id }) => id), asOf],
    );
  },
};
