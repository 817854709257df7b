import type { Queryable } from "@piljido/database";

interface RowSync {
  table: string;
  keys: string[];
  values: string[];
  /** A query for the rows that the table should hold: the keys, then the values. */
  wanted: string;
  /** A condition on `known` for the part of the table that `wanted` stands for. All of it by default. */
  scope?: string;
}

/** Makes a derived table hold the wanted rows, writing only what differs. Gives the first key of each row touched. */
export async function syncRows(
  db: Queryable,
  { table, keys, values, wanted, scope = "true" }: RowSync,
  parameters: unknown[] = [],
): Promise<string[]> {
  const columns = [...keys, ...values].join();
  const of = (row: string, names: string[]) =>
    `ROW(${names.map((name) => `${row}.${name}`).join()})`;
  const onConflict =
    values.length === 0
      ? "NOTHING"
      : `UPDATE SET (${values.join()}) = ${of("excluded", values)} WHERE ${of("known", values)} IS DISTINCT FROM ${of("excluded", values)}`;
  const { rows } = await db.query<{ key: string }>(
    `WITH wanted (${columns}) AS MATERIALIZED (${wanted}),
     removed AS (
       DELETE FROM ${table} known
       WHERE ${scope} AND NOT EXISTS (SELECT FROM wanted WHERE ${of("wanted", keys)} = ${of("known", keys)})
       RETURNING ${keys[0]} AS key),
     written AS (
       INSERT INTO ${table} AS known (${columns}) SELECT * FROM wanted
       ON CONFLICT (${keys.join()}) DO ${onConflict}
       RETURNING ${keys[0]} AS key)
     SELECT key FROM removed UNION SELECT key FROM written`,
    parameters,
  );
  return rows.map(({ key }) => key);
}
