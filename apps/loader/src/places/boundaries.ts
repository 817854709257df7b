import type { Queryable } from "@piljido/database";
import type { Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";
import { BOUNDARIES } from "./stages.js";

const precedence = (row: string) =>
  `(${row}.edition, ST_AsBinary(${row}.geom))`;

const MERGE = `
  INSERT INTO boundary_source AS known
  SELECT DISTINCT ON (dong_code) * FROM (
    SELECT dong_code, min(name), coalesce(max(edition), '-infinity') AS edition, ST_Normalize(ST_Union(clean_outline(geom))) AS geom
    FROM ${BOUNDARIES.table} GROUP BY dong_code, file_id) drawn
  WHERE NOT ST_IsEmpty(geom) ORDER BY dong_code, ${precedence("drawn")} DESC
  ON CONFLICT (dong_code) DO UPDATE SET (name, edition, geom) = (excluded.name, excluded.edition, excluded.geom)
  WHERE ${precedence("excluded")} > ${precedence("known")}
  RETURNING dong_code`;

/** Only the union's outer rings are kept: its holes are slivers between dongs, or enclaves with outlines of their own. */
const DISTRICT_ROWS = `
  WITH drawn AS (SELECT * FROM boundary_source WHERE in_dong(dong_code, $1)),
  outlined (code, kind, name, geom) AS (
    SELECT dong_code, 'dong', coalesce(split_part(region.place_name, ' ', -1), drawn.name), geom
    FROM drawn LEFT JOIN region ON region.code = dong_code WHERE dong_code <> $1 || '00000'
    UNION ALL
    SELECT $1 || '00000', 'district',
      coalesce(
        (SELECT coalesce(district, sido) FROM region WHERE in_dong(code, $1) ORDER BY code LIMIT 1),
        (SELECT name FROM drawn WHERE dong_code = $1 || '00000'), ''),
      coalesce(
        (SELECT geom FROM drawn WHERE dong_code = $1 || '00000'),
        (SELECT ST_Normalize(ST_Union(ST_MakePolygon(ST_ExteriorRing(geom)))) FROM ST_Dump((SELECT ST_Union(geom ORDER BY dong_code) FROM drawn))))
    OFFSET 0)
  SELECT code, kind, name, CASE WHEN ST_Contains(geom, ST_Centroid(geom)) THEN ST_Centroid(geom) ELSE ST_PointOnSurface(geom) END, geom
  FROM outlined WHERE geom IS NOT NULL`;

/** Each tolerance, in degrees, is a pixel or two at the closest zoom of its range. Dongs start at zoom 12. */
const SIMPLIFY = `
  INSERT INTO boundary_outline
  SELECT code, zooms, coalesce(ST_Simplify(geom, tolerance), ST_SimplifyPreserveTopology(geom, tolerance))
  FROM boundary,
    (VALUES (int4range(NULL, 9), 0.005), ('[9,12)', 0.0005), ('[12,14)', 0.0001), ('[14,)', 0.00002)) AS detail (zooms, tolerance)
  WHERE code = ANY($1) AND (kind = 'district' OR lower(zooms) >= 12)
  ON CONFLICT (code, zooms) DO UPDATE SET geom = excluded.geom`;

async function deriveDistrict(db: Queryable, district: string): Promise<void> {
  const changed = await syncRows(
    db,
    {
      table: "boundary",
      keys: ["code"],
      values: ["kind", "name", "point", "geom"],
      wanted: DISTRICT_ROWS,
      scope: "in_dong(known.code, $1)",
    },
    [district],
  );
  await db.query(SIMPLIFY, [changed]);
}

export const linkBoundaries: Step = {
  title: "Linking boundaries",
  async run(context) {
    if (context.hasRows(BOUNDARIES))
      await context.markChangedBy("regions", MERGE);
  },
};

export const deriveBoundaries: Step = {
  title: "Deriving boundaries",
  async run(context) {
    const { rows } = await context.db.query<{ district: string }>(
      `(SELECT left(dong_code, 5) AS district FROM boundary_source UNION SELECT left(code, 5) FROM boundary)
       INTERSECT SELECT left(unnest($1::text[]), 5)`,
      [context.changedDongs("regions")],
    );
    for (const { district } of rows) await deriveDistrict(context.db, district);
  },
};
