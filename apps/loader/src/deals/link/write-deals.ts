import type { LoadContext } from "../../pipeline/step.js";
import { DEALS, type StatedColumn } from "../stages.js";
import {
  greatestOf,
  ONLY_RISING,
  REVISABLE,
  STATED,
  typed,
} from "./merged-columns.js";

/** One row for each identified deal that passes the test, however many files list it. */
function statedDeals(test: string): string {
  const rows = `identified JOIN ${DEALS.table} USING (file_id, line) WHERE ${test}`;
  const isRepeated =
    "EXISTS (SELECT FROM identified again WHERE again.round > 1 AND again.id = identified.id)";
  return `SELECT id, place_key, ${STATED.map(typed).join()} FROM ${rows} AND NOT ${isRepeated}
    UNION ALL
    SELECT id, max(place_key), ${STATED.map(greatestOf).join()} FROM ${rows} AND ${isRepeated} GROUP BY id`;
}

const IS_KNOWN = "EXISTS (SELECT FROM deal_source WHERE id = identified.id)";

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
     FROM (${statedDeals("EXISTS (SELECT FROM deal_source)")}) stated LEFT JOIN history USING (place_key, kind, contract_date)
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
     FROM (${statedDeals(`NOT ${IS_KNOWN}`)}) stated
     JOIN place USING (place_key) LEFT JOIN history USING (place_key, kind, contract_date)
     ORDER BY place_group, stated.contract_date`,
    [context.asOf],
  );
}
