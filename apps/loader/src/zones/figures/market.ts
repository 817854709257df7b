import type { Queryable } from "@piljido/database";
import { popularityPeriod, pricePeriod, type IsoDate } from "@piljido/domain";
import { sum } from "simple-statistics";
import { byIndex, tempTable } from "../../sql/temp-table.js";
import type { Step } from "../../pipeline/step.js";
import { syncTable } from "../../sql/sync-table.js";
import {
  haveDealsOrZonesChanged,
  NEWEST_BY_DONG,
  newestContractDate,
} from "./changes.js";
import {
  IS_PRICED_SALE,
  lotsSoldSince,
  medianPerPyeong,
  writeHistory,
} from "./history.js";
import {
  investmentScaleOf,
  priceFigureOf,
  type PricedZone,
  type SaleGroup,
} from "./price-figures.js";

interface ZoneSales extends PricedZone {
  id: string;
  /** Its parcels and its dongs' recent deals are all loaded, so that no sales means none. */
  isCounted: boolean;
  salesByType: Record<string, number>;
  groups: SaleGroup[];
}

const inEveryDong = (since: string) => `is_mapped AND (
  SELECT bool_and(code COLLATE "C" IN (SELECT dong_code FROM dealt_dong WHERE newest_contract_date >= ${since})) FROM unnest(dong_codes) AS code)`;

const HAS_MARKET = `(${inEveryDong("$1")} OR (SELECT min(contract_date) FROM zone_deal WHERE zone_id = zone_analysis.zone_id) IS NOT NULL)`;

/** $1 is the first day of the priced year, and $2 that of the popularity period, which lies within it. */
const SALES = `
  SELECT z.id, method, rebuilds, stage, ${inEveryDong("$2")} AS "isCounted", figures.*
  FROM zone z JOIN zone_analysis ON zone_id = z.id,
  ${lotsSoldSince("z.id", "$1")},
  LATERAL (
    WITH sold AS MATERIALIZED (
      SELECT id, pnu, contract_date, property_type, price_won, is_bulk, priced.*
      FROM deal d LEFT JOIN priced_areas(d) priced ON ${IS_PRICED_SALE}
      WHERE pnu = ANY(pnus) AND contract_date >= $1 AND deal_type = 'sale' AND NOT is_canceled)
    SELECT
      (SELECT coalesce(json_object_agg(property_type, sales), '{}') FROM (
         SELECT property_type, count(*) AS sales FROM (
           SELECT min(property_type) AS property_type FROM sold WHERE contract_date >= $2
           GROUP BY pnu, contract_date, CASE WHEN NOT is_bulk THEN id END) sale
         GROUP BY 1) counted) AS "salesByType",
      ARRAY(
        SELECT json_build_object('propertyType', property_type, 'basis', basis, 'count', count(*),
          'medianWon', percentile_cont(0.5) WITHIN GROUP (ORDER BY price_won), 'medianWonPerPyeong', ${medianPerPyeong("area_m2")})
        FROM sold d WHERE basis IS NOT NULL GROUP BY property_type, basis) AS groups) figures
  WHERE z.id = ANY(ARRAY(TABLE repriced_zone)) AND ${HAS_MARKET}`;

const hasSaleBetween = (
  day: string,
  other: string,
) => `${day} <> ${other}::date AND EXISTS (
  SELECT FROM zone_deal WHERE zone_id = zone_analysis.zone_id AND deal_type = 'sale'
    AND contract_date >= least(${day}, ${other}) AND contract_date < greatest(${day}, ${other}) OFFSET 0)`;

/**
 * One newer contract moves every zone's periods, from $3 and $4. That changes a zone only if a first day
 * passes one of its sales, or the newest deal of one of its dongs.
 */
const STALE_ZONES = `
  TABLE changed_zone
  UNION SELECT zone_id FROM zone_deal_change WHERE deal_type = 'sale'
  UNION SELECT zone_id FROM zone_analysis LEFT JOIN zone_market USING (zone_id)
  WHERE (window_end IS NOT NULL) <> (${HAS_MARKET} IS TRUE) OR (popularity IS NOT NULL) <> ((${inEveryDong("$2")}) IS TRUE)
    OR ${hasSaleBetween("$1", "$3")} OR ${hasSaleBetween("$2", "$4")}`;

const firstDaysOf = (end: IsoDate) => [
  pricePeriod(end).from,
  popularityPeriod(end).from,
];

async function writeMarket(db: Queryable, end: IsoDate): Promise<void> {
  const period = pricePeriod(end);
  const known = await db.query<{ window_end: IsoDate }>(
    "SELECT window_end FROM zone_market LIMIT 1",
  );
  await tempTable(
    db,
    "repriced_zone",
    STALE_ZONES,
    [end, known.rows[0]?.window_end ?? end].flatMap(firstDaysOf),
  );
  const { rows } = await byIndex(db, () =>
    db.query<ZoneSales>(SALES, firstDaysOf(end)),
  );
  const markets = rows.map((zone) => ({
    zone_id: zone.id,
    window_end: end,
    popularity: zone.isCounted ? sum(Object.values(zone.salesByType)) : null,
    sales_by_type: zone.salesByType,
    price: priceFigureOf(zone, zone.groups, period),
    investment: investmentScaleOf(zone.groups, period),
  }));
  await syncTable(
    db,
    "zone_market",
    ["zone_id"],
    markets,
    "known.zone_id IN (TABLE repriced_zone)",
  );
  await db.query(
    `UPDATE zone_market SET window_end = $1, price = jsonb_set(price, '{period}', $2), investment = jsonb_set(investment, '{period}', $2)
     WHERE window_end <> $1 OR price -> 'period' <> $2 OR investment -> 'period' <> $2`,
    [end, period],
  );
}

export const deriveMarket: Step = {
  title: "Working out zone prices",
  async run(context) {
    if (!(await haveDealsOrZonesChanged(context))) return;
    const end = (await newestContractDate(context)) ?? context.asOf;
    await tempTable(context.db, "dealt_dong", NEWEST_BY_DONG, [
      context.changedDongs("deals"),
    ]);
    await writeMarket(context.db, end);
    await writeHistory(context.db);
  },
};
