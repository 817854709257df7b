import { DEAL_TYPES, monthsBetween, pricePerPyeong } from "@piljido/domain";
import type { IsoDate, ParcelHistory } from "@piljido/domain";
import { DEFAULT_PAGE_SIZE } from "../../common/index.js";
import { toDealPage } from "../deals/deal-row.js";
import type { HistoryRow, MonthTotal, PriceGroupRow } from "./history.sql.js";

/** More monthly points than this crowd a phone's chart. */
const MAX_MONTHLY_POINTS = 60;

function byQuarter(months: MonthTotal[]): MonthTotal[] {
  const quarters = new Map<IsoDate, MonthTotal>();
  for (const [date, count, sum] of months) {
    const month = Number(date.slice(5, 7));
    const start = `${date.slice(0, 4)}-${String(month - ((month - 1) % 3)).padStart(2, "0")}-01`;
    const [, countSoFar = 0, sumSoFar = 0] = quarters.get(start) ?? [];
    quarters.set(start, [start, countSoFar + count, sumSoFar + sum]);
  }
  return [...quarters.values()];
}

/** Sales by their main basis lead. Then the most traded of the types that still trade: flats, not the complex's one shop. */
function inLeadingOrder(groups: PriceGroupRow[]): PriceGroupRow[] {
  const newest = (group: PriceGroupRow) => group.lastYear.period.to;
  const isDated = (group: PriceGroupRow) =>
    groups.some(
      (other) =>
        other.dealType === group.dealType &&
        monthsBetween(newest(group), newest(other)) >= 12,
    );
  return groups.toSorted(
    (a, b) =>
      DEAL_TYPES.indexOf(a.dealType) - DEAL_TYPES.indexOf(b.dealType) ||
      Number(isDated(a)) - Number(isDated(b)) ||
      Number(b.isMain) - Number(a.isMain) ||
      b.lastYear.count - a.lastYear.count ||
      newest(b).localeCompare(newest(a)),
  );
}

export function toHistory({
  totals: { counts, priceGroups },
  newestDeals,
}: HistoryRow): ParcelHistory {
  const groups = inLeadingOrder(priceGroups);
  const isLong = groups.some(
    ({ months }) => months.length > MAX_MONTHLY_POINTS,
  );
  return {
    counts,
    averages: groups.map(({ propertyType, dealType, basis, lastYear }) => ({
      propertyType,
      dealType,
      basis,
      wonPerPyeong: pricePerPyeong(lastYear.wonPerM2, 1),
      averagePriceWon: lastYear.priceWon,
      count: lastYear.count,
      period: lastYear.period,
    })),
    trends: groups.map(({ propertyType, dealType, basis, months }) => ({
      propertyType,
      dealType,
      basis,
      interval: isLong ? "quarter" : "month",
      points: (isLong ? byQuarter(months) : months).map(
        ([date, count, sum]) => ({
          date,
          wonPerPyeong: pricePerPyeong(sum / count, 1),
          count,
        }),
      ),
    })),
    deals: toDealPage(newestDeals, counts.total, DEFAULT_PAGE_SIZE),
  };
}
