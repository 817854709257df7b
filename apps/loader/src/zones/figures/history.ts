import type { Queryable } from "@piljido/database";
import { M2_PER_PYEONG } from "@piljido/domain";
import { syncRows } from "../../sql/sync-rows.js";
import { byIndex, tempTable } from "../../sql/temp-table.js";

/** A condition on `deal d`. */
export const IS_PRICED_SALE =
  "d.deal_type = 'sale' AND NOT d.is_canceled AND NOT d.is_bulk AND NOT d.is_share";

export const medianPerPyeong = (areaM2: string) =>
  `percentile_cont(0.5) WITHIN GROUP (ORDER BY d.price_won / (${areaM2} / ${M2_PER_PYEONG}))`;

/** A FROM item with `pnus`. Most lots of a zone have no recent sale, and need no look-up. */
export const lotsSoldSince = (zoneId: string, day: string) => `LATERAL (
  SELECT ARRAY(SELECT pnu FROM zone_deal WHERE zone_id = ${zoneId} AND contract_date >= ${day} AND deal_type = 'sale') AS pnus
  OFFSET 0) sold_lots`;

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
    FROM zone_deal_change GROUP BY zone_id) dealt
  FULL JOIN (
    SELECT zone_id, true AS is_afresh FROM zone_market m
    WHERE zone_id IN (TABLE changed_zone) OR NOT EXISTS (SELECT FROM zone_history WHERE zone_id = m.zone_id)) new USING (zone_id)
  JOIN zone_market USING (zone_id)`;

/** Each series up to the first changed quarter, as it is stored. */
const KEPT_POINTS = `
  SELECT (series ->> 'propertyType')::property_type AS property_type, series ->> 'basis' AS basis, points,
    (SELECT sum((point -> 'count')::integer) FROM jsonb_array_elements(points) point) AS sales
  FROM jsonb_array_elements(trends) series,
    jsonb_path_query_array(series, '$.points[*] ? (@.date < $since)', jsonb_build_object('since', since)) points
  WHERE is_afresh IS NULL AND points <> '[]'`;

const NEW_POINTS = `
  SELECT property_type, basis, sum(count) AS sales, jsonb_agg(jsonb_build_object('date', date, 'wonPerPyeong', won, 'count', count) ORDER BY date) AS points
  FROM (
    SELECT property_type, basis, date_trunc('quarter', contract_date::timestamp)::date AS date, count(*), ${medianPerPyeong("priced.area_m2")} AS won
    FROM deal d, priced_areas(d) priced WHERE pnu = ANY(pnus) AND contract_date >= since AND ${IS_PRICED_SALE} GROUP BY 1, 2, 3) quarter
  GROUP BY 1, 2`;

const HISTORY = `
  SELECT m.zone_id,
    CASE WHEN is_afresh
      THEN (SELECT ${dealCounts((_, test) => `count(*) FILTER (WHERE ${test})`)} FROM deal
        WHERE pnu = ANY(ARRAY(SELECT pnu FROM parcel_zone WHERE zone_id = m.zone_id)))
      ELSE ${dealCounts((name) => `(deal_counts -> '${name}')::integer + (gains -> '${name}')::integer`)} END,
    CASE WHEN since IS NULL THEN trends ELSE (SELECT coalesce(jsonb_agg(jsonb_build_object(
       'propertyType', property_type, 'dealType', 'sale', 'basis', basis, 'interval', 'quarter',
       'points', coalesce(kept.points, '[]') || coalesce(added.points, '[]'))
       ORDER BY coalesce(kept.sales, 0) + coalesce(added.sales, 0) DESC, property_type, basis IN ('landShare', 'floorArea')), '[]')
     FROM (${KEPT_POINTS}) kept FULL JOIN (${NEW_POINTS}) added USING (property_type, basis)) END
  FROM stale_history m LEFT JOIN LATERAL (SELECT deal_counts, trends FROM zone_history WHERE zone_id = m.zone_id OFFSET 0) known ON true,
    ${lotsSoldSince("m.zone_id", "since")}`;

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
