import type { Queryable } from "@piljido/database";
import type { QueryResultRow } from "pg";

/** A query's rows a few at a time, so that memory stays flat. */
export async function* inFetches<Row extends QueryResultRow>(
  db: Queryable,
  query: string,
  size: number,
  values?: unknown[],
): AsyncGenerator<Row[]> {
  await db.query(`DECLARE fetched CURSOR FOR ${query}`, values);
  for (;;) {
    const { rows } = await db.query<Row>(`FETCH ${size} FROM fetched`);
    if (rows.length === 0) break;
    yield rows;
  }
  await db.query("CLOSE fetched");
}
