import type { Queryable } from "@piljido/database";

/** Those of the dongs in which any of the tables has a row. */
export async function dongsWithRows(
  db: Queryable,
  dongs: string[],
  tables: string[],
): Promise<string[]> {
  const probes = tables.map(
    (table) =>
      `(SELECT true FROM ${table} WHERE in_dong(pnu, dong.code) ORDER BY pnu LIMIT 1)`,
  );
  const { rows } = await db.query<{ code: string }>(
    `SELECT code FROM unnest($1::text[]) AS dong (code) WHERE code <> '' AND (${probes.join(" OR ")})`,
    [dongs],
  );
  return rows.map(({ code }) => code);
}
