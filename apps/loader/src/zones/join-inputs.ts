import type { Queryable } from "@piljido/database";
import { groupBy } from "../collections.js";
import type {
  Edition,
  LotPlaces,
  ProjectRow,
  Region,
  StoredRow,
} from "./join/model.js";
import { Places } from "./join/places.js";

/** About 30 m and 100 m, in degrees: outlines and boundaries are simplified, and a project's lot may lie at its edge. */
const LOT_SLACK = 0.0003;
const BOUNDARY_SLACK = 0.001;

export async function readPlaces(db: Queryable): Promise<Places> {
  const { rows } = await db.query<Region>(
    `SELECT code, sido, district, place_name AS "placeName" FROM region
     WHERE (in_dong(code, '11') OR in_dong(code, '41')) AND district IS NOT NULL ORDER BY is_abolished, code`,
  );
  return new Places(rows);
}

export async function readStoredRows(db: Queryable): Promise<StoredRow[]> {
  const editions = await db.query<Edition>(
    `SELECT id, source, dated, stated_date AS "statedDate", fetched_on AS "fetchedOn", load_number AS "loadNumber" FROM zone_edition ORDER BY id`,
  );
  const { rows } = await db.query<
    Omit<StoredRow, "edition"> & { editionId: string }
  >(
    `WITH touched AS (
       SELECT key, array_agg(code ORDER BY holds_middle DESC, code) AS codes FROM boundary dong,
       LATERAL (
         SELECT key, ST_Intersects(dong.geom, ST_Centroid(r.geom)) AS holds_middle FROM zone_row r
         WHERE r.geom && ST_Expand(dong.geom, $1) AND ST_Intersects(dong.geom, ST_Expand(r.geom, $1)) OFFSET 0) near
       WHERE kind = 'dong' GROUP BY key)
     SELECT key, fields, zone_id AS "zoneId", edition_id AS "editionId",
       CASE WHEN geom IS NOT NULL THEN json_build_object('areaM2', ST_Area(geom::geography), 'dongCodes', coalesce(codes, '{}')) END AS shape
     FROM zone_row LEFT JOIN touched USING (key) ORDER BY key`,
    [BOUNDARY_SLACK],
  );
  const byEdition = groupBy(rows, ({ editionId }) => editionId);
  return editions.rows.flatMap((edition) =>
    (byEdition.get(edition.id) ?? []).map((row) => ({ ...row, edition })),
  );
}

/** Which outlines draw one site, and the first copy of each shape. */
export async function readOverlaps(
  db: Queryable,
): Promise<{ overlaps: Set<string>; shapeIds: Map<string, string> }> {
  const { rows } = await db.query<{
    first: string;
    second: string;
    is_copy: boolean;
  }>(
    `SELECT a.key AS first, b.key AS second, shared > 0.8 * (ST_Area(a.geom) + ST_Area(b.geom) - shared) AS is_copy
     FROM zone_row a JOIN zone_row b ON a.key < b.key AND a.geom && b.geom,
     LATERAL (SELECT CASE WHEN a.geom = b.geom THEN ST_Area(a.geom) ELSE ST_Area(ST_Intersection(a.geom, b.geom)) END AS shared OFFSET 0) common
     WHERE NOT a.fields -> 'outline' ? 'isOutOfScope' AND NOT b.fields -> 'outline' ? 'isOutOfScope'
       AND shared > 0.5 * least(ST_Area(a.geom), ST_Area(b.geom))
     ORDER BY 1, 2`,
  );
  const shapeIds = new Map<string, string>();
  for (const { first, second, is_copy } of rows)
    if (is_copy && !shapeIds.has(second))
      shapeIds.set(second, shapeIds.get(first) ?? first);
  return {
    shapeIds,
    overlaps: new Set(
      rows.flatMap(({ first, second }) => [
        `${first} ${second}`,
        `${second} ${first}`,
      ]),
    ),
  };
}

export async function readLotPlaces(
  db: Queryable,
  projects: ProjectRow[],
  places: Places,
): Promise<LotPlaces> {
  const pnus = new Map(
    projects.flatMap(({ district, lots }) =>
      lots.map(
        (lot) => [`${district} ${lot}`, places.pnuOf(district, lot)] as const,
      ),
    ),
  );
  const { rows } = await db.query<{ lot: string; keys: string[] }>(
    `SELECT lot, ARRAY(SELECT key::text FROM zone_row r WHERE ST_DWithin(r.geom, parcel.geom, $3)) AS keys
     FROM unnest($1::text[], $2::text[]) AS wanted (lot, given_pnu) JOIN parcel ON pnu = current_code(given_pnu)`,
    [[...pnus.keys()], [...pnus.values()], LOT_SLACK],
  );
  return new Map(rows.map(({ lot, keys }) => [lot, keys]));
}

export async function readAliases(db: Queryable): Promise<Map<string, string>> {
  const { rows } = await db.query<{ alias: string; zone_id: string }>(
    "SELECT alias, zone_id FROM zone_alias",
  );
  return new Map(rows.map(({ alias, zone_id }) => [alias, zone_id]));
}
