import type { Change, LoadContext } from "../../pipeline/step.js";
import type { Stage } from "../../reading/stage.js";
import { dongsWrittenBy, mergeNewest } from "../../sql/merge-newest.js";

interface Parts {
  stage: Stage;
  table: string;
  /** What tells one part of a record from another. The areas of rows that share it add up. */
  partKeys: string[];
  labels?: string[];
  change: Change;
}

/** Merges the floors of a title or the areas of a unit. A record's newer parts replace all its older ones. */
export async function mergeParts(
  context: LoadContext,
  { stage, table, partKeys, labels = [], change }: Parts,
): Promise<void> {
  if (!context.hasRows(stage)) return;
  const keys = ["pnu", "register_key", ...partKeys];
  const newestKnown = `(SELECT max(edition) FROM ${table} WHERE pnu = record.pnu AND register_key = record.register_key)`;
  await mergeNewest(context, {
    table,
    keys,
    values: ["area_m2", ...labels],
    from: `(SELECT * FROM (
      SELECT ${[...keys, ...labels.map((name) => `min(${name}) AS ${name}`)].join()},
        sum(area_m2::numeric)::float8 AS area_m2,
        max(max(edition)) OVER (PARTITION BY pnu, register_key, file_id) AS edition
      FROM ${stage.table} GROUP BY pnu, register_key, file_id, ${partKeys.join()}) record
      WHERE (edition < ${newestKnown}) IS NOT TRUE)`,
    change,
  });
  await context.markChangedBy(
    change,
    dongsWrittenBy(`
      DELETE FROM ${table} known
      USING (SELECT DISTINCT pnu, register_key FROM ${stage.table} WHERE edition IS NOT NULL) record
      WHERE known.pnu = record.pnu AND known.register_key = record.register_key AND known.edition < ${newestKnown}`),
  );
}
