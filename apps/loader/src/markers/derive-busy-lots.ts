import type { Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";

/** A request adds up fewer than this in a few milliseconds. */
const BUSY_FROM_DEALS = 3000;

const STALE_LOTS =
  "SELECT pnu FROM changed_deal_parcel UNION SELECT pnu FROM busy_lot WHERE left(pnu, 10) = ANY($1::text[])";

export const deriveBusyLots: Step = {
  title: "Adding up the busiest lots",
  async run(context) {
    await syncRows(
      context.db,
      {
        table: "busy_lot",
        keys: ["pnu"],
        values: ["totals"],
        wanted: `SELECT pnu, (SELECT totals::jsonb FROM lot_totals(stale.pnu)) FROM (${STALE_LOTS}) stale
          WHERE (SELECT sum(deal_count) FROM marker_summary WHERE pnu = stale.pnu) >= ${BUSY_FROM_DEALS}`,
        scope: `known.pnu IN (${STALE_LOTS})`,
      },
      [context.changedDongs("regions")],
    );
  },
};
