import type { Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";
import { tempTable } from "../sql/temp-table.js";
import { haveZonesChanged } from "./figures/changes.js";

const ZONE_DEALS = {
  table: "zone_deal",
  keys: ["zone_id", "contract_date", "id"],
  values: [
    "pnu",
    "confirmed_on",
    "property_type",
    "deal_type",
    "in_reconstruction",
  ],
};

const zoneDealsOf = (deals: string) => `
  SELECT zone_id, contract_date, deal.id, pnu, confirmed_on, property_type, deal_type, method IS NOT DISTINCT FROM 'reconstruction'
  FROM ${deals} JOIN zone ON zone.id = zone_id`;

/** Redoes a changed zone whole, and elsewhere the days of a lot on which a deal changed. */
export const deriveZoneDeals: Step = {
  title: "Listing the deals of zones",
  async run(context) {
    const { db } = context;
    if (await haveZonesChanged(context))
      await syncRows(db, {
        ...ZONE_DEALS,
        wanted: `${zoneDealsOf("parcel_zone JOIN deal USING (pnu)")} WHERE zone_id IN (TABLE changed_zone)`,
        scope: "known.zone_id IN (TABLE changed_zone)",
      });
    await tempTable(
      db,
      "changed_zone_day",
      `SELECT DISTINCT zone_id, contract_date, pnu FROM deal_change JOIN parcel_zone USING (pnu)
       WHERE zone_id NOT IN (TABLE changed_zone)`,
    );
    await syncRows(db, {
      ...ZONE_DEALS,
      wanted: zoneDealsOf(
        "changed_zone_day JOIN deal USING (pnu, contract_date)",
      ),
      scope:
        "(known.zone_id, known.contract_date, known.pnu) IN (TABLE changed_zone_day)",
    });
  },
};

export const deriveTallies: Step = {
  title: "Counting zones and their new deals",
  async run(context) {
    if (
      context.changedDongs("deals").length === 0 &&
      !(await haveZonesChanged(context))
    )
      return;
    // Without CONCURRENTLY, readers would wait until the load commits.
    for (const tally of ["zone_tally", "new_deal_tally", "zone_choice"])
      await context.db.query(`REFRESH MATERIALIZED VIEW CONCURRENTLY ${tally}`);
  },
};
