import type { Queryable } from "@piljido/database";

interface AuditTable {
  title: string;
  rows: Record<string, string | number | null>[];
  note?: string;
}

const SECTIONS = [
  {
    title: "Zones by province and type",
    sql: `SELECT sido AS province, project_type AS type, count(*) AS zones, count(*) FILTER (WHERE is_live) AS live,
        count(geom) FILTER (WHERE is_live) AS "live with outline",
        round(100.0 * count(geom) FILTER (WHERE is_live) / nullif(count(*) FILTER (WHERE is_live), 0)) AS "%",
        count(point) FILTER (WHERE is_live AND geom IS NULL) AS "badge only"
      FROM zone GROUP BY 1, 2 ORDER BY 1 DESC, 3 DESC`,
  },
  {
    title: "Project rows by source",
    note: "Other kinds are 주거환경개선, 소규모재건축, 지역주택, 리모델링 and the like. Unmatched rows come from tables that only add to a listed project.",
    sql: `SELECT source, dated AS edition, count(*) AS rows, count(zone_id) AS joined, count(*) FILTER (WHERE is_other) AS "other kinds",
        count(*) FILTER (WHERE zone_id IS NULL AND NOT is_other) AS unmatched, count(DISTINCT zone_id) AS zones, count(zone.geom) AS "with outline"
      FROM zone_edition edition JOIN zone_row ON edition_id = edition.id LEFT JOIN zone ON zone.id = zone_id,
      LATERAL (SELECT fields -> 'project' ? 'isOutOfScope' AS is_other) kind
      WHERE fields ? 'project' GROUP BY edition.id ORDER BY 1, 2`,
  },
  {
    title: "Outlines by the rule that joined them",
    sql: `SELECT outline_rule AS rule, count(*) AS zones, count(*) FILTER (WHERE is_live) AS live
      FROM zone WHERE outline_rule IS NOT NULL GROUP BY 1 ORDER BY 2 DESC`,
  },
  {
    title: "Zone facts that had no effect",
    note: "The newest twenty. Check the district, name and lot against a project table.",
    sql: `SELECT project ->> 'district' AS district, project ->> 'name' AS name,
        CASE WHEN zone.id IS NULL THEN 'no single project fits' ELSE 'no single outline fits' END AS cause
      FROM zone_row LEFT JOIN zone ON zone.id = zone_id, jsonb_extract_path(fields, 'project') project
      WHERE project ? 'citation' AND (zone.id IS NULL OR (project ->> 'outlineOverride' <> '없음' AND zone.geom IS NULL))
      ORDER BY project #>> '{citation,date}' DESC, 1, 2 LIMIT 20`,
  },
  {
    title: "Appraisal model",
    note: "Median error on sale prices held out by time and parcel, since appraisals are not published. The baseline is the dong's median price per m².",
    sql: `SELECT CASE property_type WHEN 'villa' THEN 'villas' ELSE 'houses' END AS homes, sales, tested_sales AS tested,
        round(median_error_pct::numeric, 1) AS "error %", round(baseline_error_pct::numeric, 1) AS "baseline %",
        CASE WHEN passes THEN 'shown' ELSE 'hidden' END AS estimates
      FROM appraisal_model ORDER BY property_type DESC`,
  },
];

export async function auditZones(db: Queryable): Promise<AuditTable[]> {
  const tables: AuditTable[] = [];
  for (const { sql, ...section } of SECTIONS)
    tables.push({
      ...section,
      rows: (await db.query<AuditTable["rows"][number]>(sql)).rows,
    });
  return tables;
}
