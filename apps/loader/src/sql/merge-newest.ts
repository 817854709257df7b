import type { Change, LoadContext } from "../pipeline/step.js";
import type { Stage } from "../reading/stage.js";

interface Merge {
  table: string;
  keys: string[];
  values: string[];
  /** A table or bracketed query with the keys, the values and an `edition`, which may be null. */
  from: string;
  /** What to mark in the dong of each written row's `pnu`. */
  change?: Change;
}

/**
 * Merges staged rows into a source table: the newer edition wins, and a blank never does.
 * An undated row counts as of the load's day, but only if it brings something new.
 */
export async function mergeNewest(
  context: LoadContext,
  { table, keys, values, from, change }: Merge,
): Promise<void> {
  const list = (write: (name: string) => string) => values.map(write).join();
  const stored = list((name) => `known.${name}`);
  const merged = `${list(
    (
      name,
    ) => `CASE WHEN excluded.edition >= known.edition THEN coalesce(excluded.${name}, known.${name})
      ELSE coalesce(known.${name}, excluded.${name}) END`,
  )}, greatest(known.edition, excluded.edition)`;
  const upsert = `
    INSERT INTO ${table} AS known (${keys.join()}, ${values.join()}, edition)
    SELECT ${keys.join()}, ${values.join()}, coalesce(edition, $1) FROM (
      SELECT ${keys.join()}, ${list((name) => `first_known(${name}) AS ${name}`)},
        CASE WHEN every(edition IS NOT NULL) THEN max(edition) END AS edition
      FROM (SELECT * FROM ${from} staged ORDER BY ${keys.join()}, edition DESC, ${list((name) => `${name} DESC`)}) newest_first
      GROUP BY ${keys.join()}) staged
    WHERE edition IS NOT NULL OR NOT EXISTS (
      SELECT FROM ${table} known WHERE ${keys.map((key) => `known.${key} = staged.${key}`).join(" AND ")}
        AND ROW(${stored}) IS NOT DISTINCT FROM ROW(${list((name) => `coalesce(staged.${name}, known.${name})`)}))
    ON CONFLICT (${keys.join()}) DO UPDATE SET (${values.join()}, edition) = (${merged})
    WHERE (${stored}, known.edition) IS DISTINCT FROM (${merged})`;
  if (!change) {
    await context.db.query(upsert, [context.asOf]);
    return;
  }
  await context.markChangedBy(change, dongsWrittenBy(upsert), [context.asOf]);
}

/** Wraps a statement on a table aliased `known` into a query for `markChangedBy`. */
export function dongsWrittenBy(statement: string): string {
  return `WITH written AS (${statement} RETURNING known.pnu) SELECT DISTINCT left(pnu, 10) AS dong_code FROM written`;
}

/** Merges a stage into the lasting table that has its name and columns. */
export async function mergeStage(
  context: LoadContext,
  stage: Stage,
  keys: string[],
  change?: Change,
): Promise<void> {
  if (!context.hasRows(stage)) return;
  await mergeNewest(context, {
    table: stage.table.replace("staging.", ""),
    keys,
    values: Object.keys(stage.columns).filter(
      (name) => name !== "edition" && !keys.includes(name),
    ),
    from: stage.table,
    change,
  });
}
