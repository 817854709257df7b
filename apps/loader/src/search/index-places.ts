import type { Queryable } from "@piljido/database";
import { coreName } from "@piljido/domain";
import { syncRows } from "../sql/sync-rows.js";
import { entriesOf, replaceEntries, type Named } from "./entries.js";

const EVERY_TARGET = [""];

export async function indexRegions(
  db: Queryable,
  codes: string[],
): Promise<void> {
  const wanted = `
    SELECT changed, ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)]
    FROM unnest($1::text[]) AS changed,
    LATERAL (SELECT coalesce(
      (SELECT ST_Extent(point) FROM parcel WHERE in_dong(pnu, changed)),
      (SELECT Box2D(geom) FROM boundary WHERE code = changed)) AS box OFFSET 0) extent
    WHERE box IS NOT NULL`;
  await syncRows(
    db,
    {
      table: "search_region",
      keys: ["code"],
      values: ["bbox"],
      wanted,
      scope: "known.code = ANY($1::text[])",
    },
    [codes],
  );
}

export async function indexStations(db: Queryable): Promise<void> {
  const { rows } = await db.query<Named & { names: string[] }>(
    "SELECT id AS target, name || '역' AS title, cardinality(lines) AS weight, name || other_names AS names FROM station",
  );
  const entries = rows.flatMap((row) =>
    entriesOf(
      row,
      row.names.flatMap((name) => [name, `${name}역`]),
    ),
  );
  await replaceEntries(db, "station", EVERY_TARGET, entries);
}

/** Live zones come first, then those on the map, then the larger. */
export async function indexZones(db: Queryable): Promise<void> {
  const { rows } = await db.query<Named & { names: string[] }>(
    `SELECT id AS target, name AS title, array_remove(ARRAY[name, facts ->> 'plannedName'] || other_names, NULL) AS names,
       64 * is_live::integer + 32 * (point IS NOT NULL)::integer + doublings(coalesce(total_households, 0)) AS weight
     FROM zone`,
  );
  const entries = rows.flatMap((row) =>
    entriesOf(
      row,
      row.names.flatMap((name) => [
        name,
        coreName(name),
        `${coreName(name)}구역`,
      ]),
    ),
  );
  await replaceEntries(db, "zone", EVERY_TARGET, entries);
}
