import type { Queryable } from "@piljido/database";
import { M2_PER_PYEONG } from "@piljido/domain";
import { syncRows } from "../../sql/sync-rows.js";

/** A condition on `deal d`. */
export const IS_PRICED_SALE =
  "d.deal_type = 'sale' AND NOT d.is_canceled AND NOT d.is_bulk AND NOT d.is_share";

export const MEDIAN_PER_PYEONG = `percentile_cont(0.5) WITHIN GROUP (ORDER BY d.price_won / (priced.area_m2 / ${M2_PER_PYEONG}))`;

const HISTORY = `
  SELECT m.zone_id,
    (SELECT jsonb_build_object(
       'total', count(*), 'canceled', count(*) FILTER (WHERE is_canceled), 'sale', count(*) FILTER (WHERE deal_type = 'sale'),
       'jeonse', count(*) FILTER (WHERE deal_type = 'jeonse'), 'monthly', count(*) FILTER (WHERE deal_type = 'monthly'))
     FROM deal WHERE pnu = ANY(pnus)),
    (SELECT coalesce(jsonb_agg(jsonb_build_object(
       'propertyType', property_type, 'dealType', 'sale', 'basis', basis, 'interval', 'quarter', 'points', points)
       ORDER BY sales DESC, property_type, is_main DESC), '[]')
     FROM (
       SELECT property_type, basis, is_main, sum(count) AS sales,
         jsonb_agg(jsonb_build_object('date', quarter, 'wonPerPyeong', won, 'count', count) ORDER BY quarter) AS points
       FROM (
         SELECT property_type, basis, is_main, date_trunc('quarter', contract_date::timestamp)::date AS quarter, count(*), ${MEDIAN_PER_PYEONG} AS won
         FROM deal d, priced_areas(d) priced WHERE pnu = ANY(pnus) AND ${IS_PRICED_SALE} GROUP BY 1, 2, 3, 4) point
       GROUP BY 1, 2, 3) series)
  FROM zone_market m, LATERAL (SELECT ARRAY(SELECT pnu FROM parcel_zone WHERE zone_id = m.zone_id) AS pnus OFFSET 0) members
  WHERE m.zone_id IN (TABLE changed_zone UNION SELECT zone_id FROM changed_deal_parcel JOIN parcel_zone USING (pnu))
    OR NOT EXISTS (SELECT FROM zone_history WHERE zone_id = m.zone_id)`;

/** Counts and trends read a zone's every deal, so only zones with a changed deal or parcel are redone. */
export async function writeHistory(db: Queryable): Promise<void> {
  await syncRows(db, {
    table: "zone_history",
    keys: ["zone_id"],
    values: ["deal_counts", "trends"],
    wanted: HISTORY,
    scope: "false",
  });
}
