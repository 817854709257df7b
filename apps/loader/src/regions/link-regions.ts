import type { Queryable } from "@piljido/database";
import type { Step } from "../pipeline/step.js";
import { splitName, type NameParts } from "./codes.js";
import { AUTHORITY, REGIONS } from "./stages.js";
import {
  successionsOf,
  type KnownRegion,
  type Succession,
} from "./succession.js";
import { syncRows } from "../sql/sync-rows.js";

/** The code tables carry no edition, so a code that any of them calls abolished stays so. */
const MERGE_SOURCES = `
  INSERT INTO region_source AS known
  SELECT code, (array_agg(name ORDER BY authority DESC, name DESC))[1], max(authority), bool_or(is_abolished), max(former_code)
  FROM (
    SELECT code, name, authority, is_abolished, former_code FROM ${REGIONS.table}
    UNION ALL
    SELECT * FROM region_source WHERE code IN (SELECT code FROM ${REGIONS.table})) claims
  GROUP BY code
  ON CONFLICT (code) DO UPDATE
  SET (name, authority, is_abolished, former_code) = (excluded.name, excluded.authority, excluded.is_abolished, excluded.former_code)
  WHERE known IS DISTINCT FROM excluded`;

async function knownRegions(db: Queryable): Promise<KnownRegion[]> {
  const { rows } = await db.query<
    Omit<KnownRegion, keyof NameParts> & { name: string }
  >(
    `SELECT code, name, is_abolished AS "isAbolished", former_code AS "formerCode", authority > $1 AS "isListed"
     FROM region_source ORDER BY code`,
    [AUTHORITY.parcelFile],
  );
  return rows.map((row) => Object.assign(row, splitName(row.code, row.name)));
}

function writeRegions(
  db: Queryable,
  regions: KnownRegion[],
  successions: Succession[],
): Promise<string[]> {
  return syncRows(
    db,
    {
      table: "region",
      keys: ["code"],
      values: ["name", "sido", "district", "place_name", "is_abolished"],
      wanted: `SELECT code, name, sido, district, "placeName", "isAbolished" OR code IN (SELECT unnest($2::text[]))
        FROM json_to_recordset($1) AS given (code code, name text, sido text, district text, "placeName" text, "isAbolished" boolean)`,
    },
    [JSON.stringify(regions), successions.map(({ oldCode }) => oldCode)],
  );
}

async function writeSuccessions(
  db: Queryable,
  successions: Succession[],
): Promise<string[]> {
  const wanted = `SELECT "oldCode", unnest(heirs)
    FROM json_to_recordset($1) AS given ("oldCode" code, heirs text[], "isWhole" boolean) WHERE "isWhole" = $2`;
  const json = JSON.stringify(successions);
  return [
    ...(await syncRows(
      db,
      {
        table: "region_successor",
        keys: ["old_code"],
        values: ["new_code"],
        wanted,
      },
      [json, true],
    )),
    ...(await syncRows(
      db,
      {
        table: "region_split",
        keys: ["old_code", "new_code"],
        values: [],
        wanted,
      },
      [json, false],
    )),
  ];
}

export const linkRegions: Step = {
  title: "Linking dong codes",
  async run(context) {
    const { db } = context;
    if (
      !context.hasRows(REGIONS) ||
      (await db.query(MERGE_SOURCES)).rowCount === 0
    )
      return;
    const regions = await knownRegions(db);
    const successions = successionsOf(regions);
    context.markChanged(
      "regions",
      await writeRegions(db, regions, successions),
    );
    context.markChanged("regions", await writeSuccessions(db, successions));
  },
};
