import type { Queryable } from "@piljido/database";
import { popularityPeriod, pricePeriod, type IsoDate } from "@piljido/domain";
import { sum } from "simple-statistics";
import { byIndex } from "../../sql/temp-table.js";
import type { Step } from "../../pipeline/step.js";
import { syncTable } from "../../sql/sync-table.js";
import { haveZonesChanged, newestContractDate } from "./changes.js";
import { IS_PRICED_SALE, MEDIAN_PER_PYEONG, writeHistory } from "./history.js";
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
  SELECT bool_and(EXISTS (SELECT FROM deal WHERE dong_code = dong.code AND contract_date >= ${since} OFFSET 0)) FROM unnest(dong_codes) AS dong (code))`;

const SALES = `
  SELECT z.id, method, rebuilds, stage, ${inEveryDong("$2")} AS "isCounted",
    (SELECT coalesce(json_object_agg(property_type, sales), '{}') FROM (
       SELECT property_type, count(*) AS sales FROM (
         SELECT min(property_type) AS property_type FROM deal
         WHERE pnu = ANY(pnus) AND contract_date >= $2 AND deal_type = 'sale' AND NOT is_canceled
         GROUP BY pnu, contract_date, CASE WHEN NOT is_bulk THEN id END) sale
       GROUP BY 1) counted) AS "salesByType",
    ARRAY(
      SELECT json_build_object('propertyType', property_type, 'basis', basis, 'count', count(*),
        'medianWon', percentile_cont(0.5) WITHIN GROUP (ORDER BY price_won), 'medianWonPerPyeong', ${MEDIAN_PER_PYEONG})
      FROM deal d, priced_areas(d) priced WHERE pnu = ANY(pnus) AND contract_date >= $1 AND ${IS_PRICED_SALE}
      GROUP BY property_type, basis) AS groups
  FROM zone z JOIN zone_analysis ON zone_id = z.id,
  LATERAL (SELECT ARRAY(SELECT pnu FROM parcel_zone WHERE zone_id = z.id) AS pnus OFFSET 0) members
  WHERE ${inEveryDong("$1")} OR EXISTS (SELECT FROM deal WHERE pnu = ANY(pnus))`;

async function writeMarket(db: Queryable, end: IsoDate): Promise<void> {
  const period = pricePeriod(end);
  const { rows } = await db.query<ZoneSales>(SALES, [
    period.from,
    popularityPeriod(end).from,
  ]);
  const markets = rows.map((zone) => ({
    zone_id: zone.id,
    window_end: end,
    popularity: zone.isCounted ? sum(Object.values(zone.salesByType)) : null,
    sales_by_type: zone.salesByType,
    price: priceFigureOf(zone, zone.groups, period),
    investment: investmentScaleOf(zone.groups, period),
  }));
  await syncTable(db, "zone_market", ["zone_id"], markets);
}

/** One newer contract moves every zone's window, so each load of deals redoes the past year of all. */
export const deriveMarket: Step = {
  title: "Working out zone prices",
  async run(context) {
    if (
      context.changedDongs("deals").length === 0 &&
      !(await haveZonesChanged(context))
    )
      return;
    const end = (await newestContractDate(context)) ?? context.asOf;
    await byIndex(context.db, async () => {
      await writeMarket(context.db, end);
      await writeHistory(context.db);
    });
  },
};
