import { createHash } from "node:crypto";
import type pg from "pg";

// Each connection keeps a plan for every name, so their number is bounded.
const MAX_PREPARED = 500;
const statementNames = new Map<string, string>();

function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED) {
    statementNames.set(
      sql,
      createHash("sha256").update(sql).digest("base64url"),
    );
  }
  return statementNames.get(sql);
}

type Run = <Row extends pg.QueryResultRow>(
  statement: pg.QueryConfig,
) => Promise<pg.QueryResult<Row>>;

/** Prepares each statement once for each connection. Values go in `values`, never in the text. */
export class Reader {
  constructor(private readonly run: Run) {}

  async query<Row extends pg.QueryResultRow>(
    sql: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const { rows } = await this.run<Row>({
      name: statementName(sql),
      text: sql,
      values,
    });
    return rows;
  }

  async first<Row extends pg.QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await this.query<Row>(sql, values))[0];
  }

  /** For a statement that always gives a row, such as an aggregate. */
  async one<Row extends pg.QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row> {
    const row = await this.first<Row>(sql, values);
    if (!row) throw new Error("The statement gave no row");
    return row;
  }
}
