import type { Step } from "../pipeline/step.js";
import { refreshView } from "../sql/refresh-view.js";
import { syncRows } from "../sql/sync-rows.js";
import { tempTable } from "../sql/temp-table.js";
import {
  haveDealsOrZonesChanged,
  haveZonesChanged,
} from "./figures/changes.js";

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

/** Redoes a changed zone whole, and elsewhere the changed deals. Leaves `zone_deal_change`: the rows of `deal_change` in those other zones. */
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
      "zone_deal_change",
      `SELECT zone_id, deal_change.* FROM deal_change JOIN parcel_zone USING (pnu)
       WHERE zone_id NOT IN (TABLE changed_zone)`,
    );
    await syncRows(db, {
      ...ZONE_DEALS,
      wanted: zoneDealsOf(
        "(SELECT zone_id, id FROM zone_deal_change WHERE sign > 0) come JOIN deal USING (id)",
      ),
      scope:
        "(known.zone_id, known.contract_date, known.id) IN (SELECT zone_id, contract_date, id FROM zone_deal_change WHERE sign < 0)",
    });
  },
};

export const deriveTallies: Step = {
  title: "Counting zones and their new deals",
  async run(context) {
    if (!(await haveDealsOrZonesChanged(context))) return;
    await refreshView(context.db, "zone_tally");
    await refreshView(context.db, "new_deal_tally");
    if (await haveZonesChanged(context))
      await refreshView(context.db, "zone_choice");
  },
};
