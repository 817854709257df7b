import { STAGES } from "@piljido/domain";
import type { Queryable } from "@piljido/database";
import { syncRows } from "../../sql/sync-rows.js";

const MIN_PEERS = 5;

/** Counts the zones whose dates for a stage and the next are both known, and in order. */
export async function writeStageTimes(db: Queryable): Promise<void> {
  await syncRows(
    db,
    {
      table: "zone_stage_time",
      keys: ["method", "stage"],
      values: ["median_days", "zones"],
      wanted: `SELECT method, entered.stage, (percentile_cont(0.5) WITHIN GROUP (ORDER BY next.date - entered.date))::integer, count(*)
        FROM zone, jsonb_to_recordset(stage_dates) AS entered (stage text, date date), jsonb_to_recordset(stage_dates) AS next (stage text, date date)
        WHERE method IS NOT NULL AND next.date > entered.date AND array_position($1::text[], next.stage) = array_position($1, entered.stage) + 1
        GROUP BY 1, 2 HAVING count(*) >= ${MIN_PEERS}`,
    },
    [STAGES],
  );
}
