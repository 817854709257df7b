import type { Queryable } from "@piljido/database";
import type { FileReport } from "./report.js";
import type { LoadContext } from "./step.js";

export async function creditSources(
  { db, asOf }: LoadContext,
  files: FileReport[],
): Promise<void> {
  await db.query(
    `INSERT INTO data_source AS known
     SELECT source ->> 'id', (array_agg(source))[1], max("dataDate"), $2
     FROM jsonb_to_recordset($1) AS file (source jsonb, "dataDate" date, kept integer)
     WHERE kept > 0 GROUP BY 1
     ON CONFLICT (id) DO UPDATE SET
       credit = excluded.credit,
       data_date = greatest(known.data_date, excluded.data_date),
       loaded_on = greatest(known.loaded_on, excluded.loaded_on)`,
    [JSON.stringify(files), asOf],
  );
}

/** Rows that this connection has written to lasting tables, or null if the server does not count them. */
export async function rowsWritten(db: Queryable): Promise<number | null> {
  const { rows } = await db.query<{ written: number | null }>(
    `SELECT sum(n_tup_ins + n_tup_upd + n_tup_del) AS written FROM pg_stat_xact_user_tables
     WHERE schemaname = current_schema AND current_setting('track_counts')::boolean`,
  );
  return rows[0]?.written ?? null;
}

export async function publishVersion(
  db: Queryable,
  isSample: boolean,
): Promise<void> {
  await db.query(
    "UPDATE publication SET version = gen_random_uuid(), updated_at = clock_timestamp(), is_sample = $1",
    [isSample],
  );
}

/** Autovacuum cannot see uncommitted rows, so a table that this load has doubled is analysed here. */
export async function analyseGrownTables(db: Queryable): Promise<void> {
  const { rows } = await db.query<{ name: string }>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = current_schema::regnamespace AND relname <> 'spatial_ref_sys'
       AND pg_relation_size(oid) / current_setting('block_size')::integer > 2 * relpages + 10`,
  );
  for (const { name } of rows) await db.query(`ANALYZE ${name}`);
}
