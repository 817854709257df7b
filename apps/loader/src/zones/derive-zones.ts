import type { Queryable } from "@piljido/database";
import type { LoadContext, Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";
import { writeStageTimes } from "./figures/stage-times.js";
import {
  readAliases,
  readLotPlaces,
  readOverlaps,
  readPlaces,
  readStoredRows,
} from "./join-inputs.js";
import { joinZones, type Joined } from "./join/join.js";
import { prepare } from "./join/prepare.js";
import { syncTable } from "../sql/sync-table.js";

const MERGED_COLUMNS =
  `name sido district place_name project_type method rebuilds stage status stage_date stage_dates area_m2
  total_households general_sale_units member_sale_units contractors other_names facts outline_rule`.split(
    /\s+/,
  );

/** The join reads zone rows, region names and the parcels of project lots, but no deals. */
async function isJoinDue(context: LoadContext): Promise<boolean> {
  const hasNewPlaces = context
    .changedDongs("regions", "parcels")
    .some((code) => /^(11|41)/.test(code));
  const { rowCount } = await context.db.query(
    "SELECT FROM zone_edition WHERE $1 OR NOT is_joined LIMIT 1",
    [hasNewPlaces],
  );
  return rowCount === 1;
}

async function writeZones(
  db: Queryable,
  { zones, aliases }: Joined,
): Promise<string[]> {
  const changed = await syncRows(
    db,
    {
      table: "zone",
      keys: ["id"],
      values: [...MERGED_COLUMNS, "geom", "point"],
      wanted: `SELECT merged.id, ${MERGED_COLUMNS.map((column) => `merged.${column}`).join()}, outline.geom,
          coalesce(ST_PointOnSurface(outline.geom), (
            SELECT point FROM jsonb_array_elements_text(item -> 'lot_pnus') WITH ORDINALITY AS lot (given_pnu, place)
            JOIN parcel ON pnu = current_code(given_pnu) ORDER BY place LIMIT 1))
        FROM jsonb_array_elements($1) item CROSS JOIN jsonb_populate_record(NULL::zone, item) merged
        LEFT JOIN zone_row outline ON outline.key = item ->> 'outline_key'`,
    },
    [JSON.stringify(zones)],
  );
  await syncTable(
    db,
    "zone_alias",
    ["alias"],
    [...aliases].map(([alias, zone_id]) => ({ alias, zone_id })),
  );
  return changed;
}

/** The next join reads this back to keep each zone's id. */
async function noteOwners(db: Queryable, { zones }: Joined): Promise<void> {
  const owners = new Map([
    ...zones.map(({ id, outline_key }) => [outline_key, id] as const),
    ...zones.flatMap(({ id, row_keys }) =>
      row_keys.map((key) => [key, id] as const),
    ),
  ]);
  await db.query(
    `UPDATE zone_row SET zone_id = owner.zone_id
     FROM zone_row known LEFT JOIN unnest($1::code[], $2::code[]) AS owner (key, zone_id) USING (key)
     WHERE zone_row.key = known.key AND known.zone_id IS DISTINCT FROM owner.zone_id`,
    [[...owners.keys()], [...owners.values()]],
  );
}

/** Leaves the zones that it added, changed or removed in `changed_zone`, for the steps after it. */
export const deriveZones: Step = {
  title: "Joining zones",
  async run(context) {
    const { db } = context;
    await db.query(
      "CREATE TEMPORARY TABLE changed_zone (id code PRIMARY KEY) ON COMMIT DROP",
    );
    if (!(await isJoinDue(context))) return;

    const places = await readPlaces(db);
    const { overlaps, shapeIds } = await readOverlaps(db);
    const prepared = prepare(await readStoredRows(db), places, shapeIds);
    const lotPlaces = await readLotPlaces(db, prepared.projects, places);
    const joined = joinZones(
      prepared,
      { places, lotPlaces, overlaps },
      await readAliases(db),
    );
    const changed = await writeZones(db, joined);
    await noteOwners(db, joined);
    await writeStageTimes(db);
    await db.query("INSERT INTO changed_zone SELECT unnest($1::text[])", [
      changed,
    ]);
    await db.query(
      "UPDATE zone_edition SET is_joined = true WHERE NOT is_joined",
    );
  },
};
