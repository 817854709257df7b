import { dongCodeOf } from "@piljido/domain";
import { OUTLINES } from "../land/stages.js";
import type { Change, LoadContext, Step } from "../pipeline/step.js";
import { codedColumns } from "./coded-columns.js";
import { recodeColumn } from "./recode-column.js";
import { syncRows } from "../sql/sync-rows.js";

const EVERY_CHANGE: Change[] = [
  "regions",
  "parcels",
  "prices",
  "buildings",
  "units",
  "shops",
  "deals",
  "zones",
];

/** Gives the split dongs in which a lot's successor changed. */
async function traceSplitLots(context: LoadContext): Promise<string[]> {
  if (
    !context.hasRows(OUTLINES) &&
    context.changedDongs("regions").length === 0
  )
    return [];
  const oldPnus = await syncRows(context.db, {
    table: "lot_successor",
    keys: ["old_code"],
    values: ["new_code"],
    wanted: `SELECT old_code || substr(pnu, 11), min(pnu) FROM (
        SELECT old_code, pnu FROM region_split, LATERAL (SELECT pnu FROM parcel_source WHERE in_dong(pnu, new_code) OFFSET 0) lot
        UNION
        SELECT old_code, pnu FROM region_split JOIN ${OUTLINES.table} ON left(pnu, 10) = new_code) lots
      GROUP BY 1 HAVING count(*) = 1`,
  });
  return oldPnus.map(dongCodeOf);
}

export const recode: Step = {
  title: "Moving old dong codes to today's",
  async run(context) {
    const { db } = context;
    const { rows } = await db.query<{ old_code: string }>(
      "SELECT old_code FROM region_successor UNION SELECT old_code FROM region_split",
    );
    const oldDongs = rows.map((row) => row.old_code);
    if (oldDongs.length === 0) return;
    const changed = new Set([
      ...(await traceSplitLots(context)),
      ...context.changedDongs("regions"),
    ]);
    for (const column of await codedColumns(db, "staging"))
      await recodeColumn(db, column, oldDongs);

    const newlyMoved = oldDongs.filter((code) => changed.has(code));
    if (newlyMoved.length === 0) return;
    for (const column of await codedColumns(db, "lasting")) {
      const dongs = await recodeColumn(db, column, newlyMoved);
      for (const change of EVERY_CHANGE) context.markChanged(change, dongs);
    }
  },
};
