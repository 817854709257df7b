import { lotLabelOf, type IsoDate, type Period } from "@piljido/domain";
import type { Step } from "../../pipeline/step.js";
import { syncTable } from "../../sql/sync-table.js";
import { LAND_PERMITS } from "../stages.js";
import { haveZonesChanged } from "./changes.js";

const LATEST_SHOWN = 5;

interface ZonePermits {
  id: string;
  count: number;
  period: Period;
  latest: { pnu: string; placeName: string; date: IsoDate }[] | null;
}

const PERMITS = `
  WITH period AS (SELECT district_code, min(granted_on) AS "from", max(granted_on) AS "to" FROM land_permit GROUP BY 1),
  granted AS (
    SELECT zone_id, sum(permits) AS count,
      (array_agg(json_build_object('pnu', pnu, 'placeName', permit.place_name, 'date', granted_on) ORDER BY granted_on DESC, pnu))[:${LATEST_SHOWN}] AS latest
    FROM land_permit permit
    JOIN region ON left(region.code, 5) = district_code AND region.place_name = permit.place_name
    JOIN parcel_zone ON pnu = region.code || lot_key GROUP BY zone_id)
  SELECT zone_id AS id, coalesce(count, 0) AS count, json_build_object('from', "from", 'to', "to") AS period, latest
  FROM zone_analysis JOIN period ON district_code = left(dong_codes[1], 5) LEFT JOIN granted USING (zone_id)
  WHERE is_mapped`;

/** A zone has a count only where its parcels and its district's permits are both loaded. */
export const derivePermits: Step = {
  title: "Counting land permits in zones",
  async run(context) {
    if (!context.hasRows(LAND_PERMITS) && !(await haveZonesChanged(context)))
      return;
    const { rows } = await context.db.query<ZonePermits>(PERMITS);
    const byZone = rows.map(({ id, latest, ...permits }) => ({
      zone_id: id,
      permits: {
        ...permits,
        latest: (latest ?? []).map(({ placeName, ...permit }) => ({
          ...permit,
          lotLabel: lotLabelOf(placeName, permit.pnu),
        })),
      },
    }));
    await syncTable(context.db, "zone_permits", ["zone_id"], byZone);
  },
};
