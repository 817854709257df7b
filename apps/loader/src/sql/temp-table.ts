import type { Queryable } from "@piljido/database";

/** Keeps a query's rows until the load commits, in place of any earlier table of that name. Gives their count. */
export async function tempTable(
  db: Queryable,
  name: string,
  query: string,
  values?: unknown[],
): Promise<number> {
  await db.query(`DROP TABLE IF EXISTS pg_temp.${name}`);
  const { rowCount } = await db.query(
    `CREATE TEMPORARY TABLE ${name} ON COMMIT DROP AS ${query}`,
    values,
  );
  await analyseRoughly(db, name);
  return rowCount ?? 0;
}

/** Autovacuum never sees a temporary table, and a small sample is enough to plan joins by. */
export async function analyseRoughly(
  db: Queryable,
  name: string,
): Promise<void> {
  await db.query(
    `SET default_statistics_target = 10; ANALYZE ${name}; RESET default_statistics_target`,
  );
}

async function planningWithout<Result>(
  db: Queryable,
  method: string,
  work: () => Promise<Result>,
): Promise<Result> {
  await db.query(`SET LOCAL enable_${method} = off`);
  const result = await work();
  await db.query(`RESET enable_${method}`);
  return result;
}

/**
 * For statements that look rows up in the table that they fill. While it is empty a scan looks
 * cheapest to the planner, and each look-up would then read all that the statement has written.
 * Join a temporary table here only through LATERAL: its scan is priced so high that all plans look alike.
 */
export function byIndex<Result>(
  db: Queryable,
  work: () => Promise<Result>,
): Promise<Result> {
  return planningWithout(db, "seqscan", work);
}

/** For joins of temporary tables on several columns. The planner guesses one row for them, and would loop over no index. */
export function byHashing(
  db: Queryable,
  work: () => Promise<void>,
): Promise<void> {
  return planningWithout(db, "nestloop", work);
}
