import type { Queryable } from "@piljido/database";
import type { CodedColumn } from "./coded-columns.js";

/** The row that already has today's code comes from the newer source. It stays, and the other fills its blanks. */
async function mergeCollisions(
  db: Queryable,
  { table, column, uniqueKeys, fillable }: CodedColumn,
  turn: number,
): Promise<void> {
  for (const { others, nullsAreEqual } of uniqueKeys) {
    const collide = [
      `move.turn = $1 AND former.${column} = move.old_value AND kept.${column} = move.new_value`,
      ...others.map(
        (name) =>
          `former.${name} ${nullsAreEqual ? "IS NOT DISTINCT FROM" : "="} kept.${name}`,
      ),
    ].join(" AND ");
    const fills = fillable.map(
      (name) => `${name} = coalesce(kept.${name}, former.${name})`,
    );
    if (fills.length > 0)
      await db.query(
        `UPDATE ${table} kept SET ${fills.join()} FROM code_move move, ${table} former WHERE ${collide}`,
        [turn],
      );
    await db.query(
      `DELETE FROM ${table} former USING code_move move, ${table} kept WHERE ${collide}`,
      [turn],
    );
  }
}

/** Rewrites a column's values under the old dongs to today's. Gives the dongs that rows left or entered. */
export async function recodeColumn(
  db: Queryable,
  coded: CodedColumn,
  oldDongs: string[],
): Promise<string[]> {
  const { table, column, leadsIndex } = coded;
  const oldValues = leadsIndex
    ? `SELECT found.* FROM unnest($1::text[]) AS dong (code), LATERAL (SELECT DISTINCT ${column} FROM ${table} WHERE in_dong(${column}, dong.code)) found`
    : `SELECT DISTINCT ${column} FROM ${table} WHERE left(${column}, 10) = ANY($1::text[])`;
  // Old values that share a new one take turns, so that they also merge with each other.
  await db.query(
    `CREATE TEMPORARY TABLE code_move AS
     SELECT old_value, new_value, row_number() OVER (PARTITION BY new_value ORDER BY old_value DESC) AS turn
     FROM (${oldValues}) AS found (old_value), current_code(old_value) AS new_value
     WHERE new_value <> old_value`,
    [oldDongs],
  );
  const { rows } = await db.query<{ turn: number; dongs: string[] }>(
    `SELECT turn, array_agg(DISTINCT left(old_value, 10)) || array_agg(DISTINCT left(new_value, 10)) AS dongs
     FROM code_move GROUP BY turn ORDER BY turn`,
  );
  if (rows.length > 0) await db.query("ANALYZE code_move");
  for (const { turn } of rows) {
    await mergeCollisions(db, coded, turn);
    await db.query(
      `UPDATE ${table} former SET ${column} = move.new_value FROM code_move move WHERE move.turn = $1 AND former.${column} = move.old_value`,
      [turn],
    );
  }
  await db.query("DROP TABLE code_move");
  return rows.flatMap(({ dongs }) => dongs);
}
