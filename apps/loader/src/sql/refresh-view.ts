import type { Queryable } from "@piljido/database";

/** Without CONCURRENTLY, readers would wait until the load commits. */
export async function refreshView(db: Queryable, view: string): Promise<void> {
  await db.query(`REFRESH MATERIALIZED VIEW CONCURRENTLY ${view}`);
}
