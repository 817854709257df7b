import type { Queryable } from "@piljido/database";
import { M2_PER_PYEONG } from "@piljido/domain";
import { syncRows } from "../../sql/sync-rows.js";
import { byIndex, tempTable } from "../../sql/temp-table.js";

/** A condition on `deal d`. */
export const IS_PRICED_SALE =
  "d.deal_type = 'sale' AND NOT d.is_canceled AND NOT d.is_bulk AND NOT d.is_share";

export const medianPerPyeong = (areaM2: string) =>
  `percentile_cont(0.5) WITHIN GROUP (ORDER BY d.price_won / (${areaM2} / ${M2_PER_PYEONG}))`;

const COUNTED = Object.entries({
  total: "true",
  canceled: "is_canceled",
  sale: "deal_type = 'sale'",
  jeonse: "deal_type = 'jeonse'",
  monthly: "deal_type = 'monthly'",
});

const dealCounts = (count: (name: string, test: string) => string) =>
  `jsonb_build_object(${COUNTED.map(([name, test]) => `'${name}', ${count(name, test)}`).join()})`;

/** Each zone to redo, with the first quarter whose sales changed, if any, and what its counts gained. */
const STALE_ZONES = `
  SELECT zone_id, gains, CASE WHEN is_afresh THEN '-infinity' ELSE since END AS since, is_afresh FROM (
    SELECT zone_id, date_trunc('quarter', (min(contract_date) FILTER (WHERE deal_type = 'sale'))::timestamp)::date AS since,
      ${dealCounts((_, test) => `coalesce(sum(sign) FILTER (WHERE ${test}), 0)`)} AS gains
    FROM deal_change JOIN parcel_zone USING (pnu) WHERE zone_id NOT IN (TABLE changed_zone) GROUP BY zone_id) dealt
  FULL JOIN (
    SELECT zone_id, true AS is_afresh FROM zone_market m
    WHERE zone_id IN (TABLE changed_zone) OR NOT EXISTS (SELECT FROM zone_history WHERE zone_id = m.zone_id)) new USING (zone_id)
  JOIN zone_market USING (zone_id)`;

const POINTS = `
  SELECT (series ->> 'propertyType')::property_type AS property_type, series ->> 'basis' AS basis, kept.*
  FROM jsonb_array_elements(trends) series,
    jsonb_to_recordset(series -> 'points') AS kept (date date, count bigint, "wonPerPyeong" float8)
  WHERE date < since
  UNION ALL
  SELECT property_type, basis, date_trunc('quarter', contract_date::timestamp)::date, count(*), ${medianPerPyeong("priced.area_m2")}
  FROM deal d, priced_areas(d) priced WHERE pnu = ANY(pnus) AND contract_date >= since AND ${IS_PRICED_SALE} GROUP BY 1, 2, 3`;

const HISTORY = `
  SELECT m.zone_id,
    CASE WHEN is_afresh
      THEN (SELECT ${dealCounts((_, test) => `count(*) FILTER (WHERE ${test})`)} FROM deal WHERE pnu = ANY(pnus))
      ELSE ${dealCounts((name) => `(deal_counts -> '${name}')::integer + (gains -> '${name}')::integer`)} END,
    CASE WHEN since IS NULL THEN trends ELSE (SELECT coalesce(jsonb_agg(jsonb_build_object(
       'propertyType', property_type, 'dealType', 'sale', 'basis', basis, 'interval', 'quarter', 'points', points)
       ORDER BY sales DESC, property_type, basis IN ('landShare', 'floorArea')), '[]')
     FROM (
       SELECT property_type, basis, sum(count) AS sales,
         jsonb_agg(jsonb_build_object('date', date, 'wonPerPyeong', "wonPerPyeong", 'count', count) ORDER BY date) AS points
       FROM (${POINTS}) point GROUP BY 1, 2) series) END
  FROM stale_history m LEFT JOIN LATERAL (SELECT deal_counts, trends FROM zone_history WHERE zone_id = m.zone_id OFFSET 0) known ON true,
    LATERAL (SELECT ARRAY(SELECT pnu FROM parcel_zone WHERE zone_id = m.zone_id AND since IS NOT NULL) AS pnus OFFSET 0) members`;

export async function writeHistory(db: Queryable): Promise<void> {
  await tempTable(db, "stale_history", STALE_ZONES);
  await byIndex(db, () =>
    syncRows(db, {
      table: "zone_history",
      keys: ["zone_id"],
      values: ["deal_counts", "trends"],
      wanted: HISTORY,
      scope: "false",
    }),
  );
}
