import type { Queryable } from "@piljido/database";
import { syncRows } from "./sync-rows.js";

/** Makes a table hold these rows, which are keyed by column name. `scope` is as in `syncRows`. */
export async function syncTable(
  db: Queryable,
  table: string,
  keys: string[],
  rows: object[],
  scope = "true",
): Promise<void> {
  if (!rows[0]) {
    await db.query(`DELETE FROM ${table} known WHERE ${scope}`);
    return;
  }
  const values = Object.keys(rows[0]).filter(
    (column) => !keys.includes(column),
  );
  const wanted = `SELECT ${[...keys, ...values].join()} FROM json_populate_recordset(NULL::${table}, $1)`;
  await syncRows(db, { table, keys, values, wanted, scope }, [
    JSON.stringify(rows),
  ]);
}
