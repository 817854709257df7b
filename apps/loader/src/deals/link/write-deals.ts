import type { LoadContext } from "../../pipeline/step.js";
import { analyseRoughly, byHashing } from "../../sql/temp-table.js";
import { DEALS, type StatedColumn } from "../stages.js";
import {
  greatestOf,
  ONLY_RISING,
  REVISABLE,
  STATED,
  typed,
} from "./merged-columns.js";

/** Adds `is_repeated` and `is_known` to `identified`. As subqueries, the planner would take them to leave one row, and loop. */
export async function classifyIdentified({ db }: LoadContext): Promise<void> {
  await db.query(
    `ALTER TABLE identified ADD is_repeated boolean DEFAULT false, ADD is_known boolean DEFAULT false;
     UPDATE identified SET is_known = true WHERE id IN (SELECT id FROM deal_source)`,
  );
  await byHashing(db, async () => {
    await db.query(
      "UPDATE identified SET is_repeated = true WHERE id IN (SELECT id FROM identified WHERE round > 1)",
    );
  });
  await analyseRoughly(db, "identified");
}

/** One row for each identified deal that passes the test, however many files list it. */
function statedDeals(test: string): string {
  const rows = `identified JOIN ${DEALS.table} USING (file_id, line) WHERE ${test}`;
  return `SELECT id, place_key, ${STATED.map(typed).join()} FROM ${rows} AND NOT is_repeated
    UNION ALL
    SELECT id, max(place_key), ${STATED.map(greatestOf).join()} FROM ${rows} AND is_repeated GROUP BY id`;
}

/** Runs a statement on `deal_source` and notes the deals and dongs that it wrote. */
export function writeDeals(
  context: LoadContext,
  statement: string,
  values: unknown[],
): Promise<void> {
  return context.markChangedBy(
    "deals",
    `WITH written AS (${statement} RETURNING known.id, known.dong_code),
     noted AS (INSERT INTO changed_deal SELECT id FROM written)
     SELECT DISTINCT dong_code FROM written`,
    values,
  );
}

function revised(name: StatedColumn): string {
  const greatest = `greatest(known.${name}, stated.${name})`;
  if (ONLY_RISING.includes(name)) return greatest;
  return `CASE sign($1::date - greatest(history.seen_on, known.first_seen_on))
    WHEN 1 THEN coalesce(stated.${name}, known.${name})
    WHEN -1 THEN coalesce(known.${name}, stated.${name})
    ELSE ${greatest} END`;
}

export async function reviseKnownDeals(context: LoadContext): Promise<void> {
  const hasLeftSplitDong =
    "known.place_key <> stated.place_key AND known.place_key IN (SELECT old_code FROM region_split)";
  const revisions: Record<string, string> = {
    ...Object.fromEntries(REVISABLE.map((name) => [name, revised(name)])),
    place_key: `CASE WHEN ${hasLeftSplitDong} THEN stated.place_key ELSE known.place_key END`,
    dong_code: `CASE WHEN ${hasLeftSplitDong} THEN stated.place_key ELSE known.dong_code END`,
    first_seen_on: "least(known.first_seen_on, $1)",
    // The second case is a deal now shown to be older than a complete pull that lacked it.
    withdrawn_on: `CASE WHEN $2 AND $1 >= greatest(history.complete_on, known.withdrawn_on) THEN NULL
      WHEN $1 < history.complete_on AND history.complete_on < known.first_seen_on THEN history.complete_on
      ELSE known.withdrawn_on END`,
  };
  const names = Object.keys(revisions);
  const values = `ROW(${Object.values(revisions).join()})`;
  await writeDeals(
    context,
    `UPDATE deal_source known SET (${names.join()}) = ${values}
     FROM (${statedDeals("is_known")}) stated LEFT JOIN history USING (place_key, kind, contract_date)
     WHERE known.id = stated.id AND ROW(${names.map((name) => `known.${name}`).join()}) IS DISTINCT FROM ${values}`,
    [context.asOf, context.complete],
  );
}

export async function addNewDeals(context: LoadContext): Promise<void> {
  await writeDeals(
    context,
    `INSERT INTO deal_source AS known (id, place_key, ${STATED.join()}, dong_code, first_seen_on, confirmed_on, withdrawn_on)
     SELECT stated.*, dong_code, $1::date,
       CASE WHEN history.is_watched THEN $1 ELSE contract_date END,
       CASE WHEN history.complete_on > $1 THEN history.complete_on END
     FROM (${statedDeals("NOT is_known")}) stated
     JOIN place USING (place_key) LEFT JOIN history USING (place_key, kind, contract_date)
     ORDER BY place_group, stated.contract_date`,
    [context.asOf],
  );
}
