import {
  monthsBetween,
  type PriceGroup,
  type TrendSeries,
  type ZoneDto,
} from "@piljido/domain";
import { groupKey } from "./zoneWords";

function saleTrends(zone: ZoneDto): TrendSeries[] {
  return zone.trends.filter(({ dealType }) => dealType === "sale");
}

export function trendOf(
  zone: ZoneDto,
  group: PriceGroup,
): TrendSeries | undefined {
  return saleTrends(zone).find((trend) => groupKey(trend) === groupKey(group));
}

/** First the group that most zones have, then the one behind their headline price, then the most traded. */
export function groupsOf(zones: ZoneDto[]): PriceGroup[] {
  const distinct = new Map(
    zones.flatMap(saleTrends).map((trend) => [groupKey(trend), trend]),
  );
  return [...distinct]
    .map(([key, group]) => {
      const trends = zones.flatMap((zone) => trendOf(zone, group) ?? []);
      return {
        group,
        zones: trends.length,
        headlines: zones.filter(
          ({ pricePerPyeong }) =>
            pricePerPyeong && groupKey(pricePerPyeong) === key,
        ).length,
        sales: trends
          .flatMap(({ points }) => points)
          .reduce((sum, { count }) => sum + count, 0),
      };
    })
    .sort(
      (a, b) =>
        b.zones - a.zones || b.headlines - a.headlines || b.sales - a.sales,
    )
    .map(({ group }) => group);
}

/** The trends' last years, up to the newest point of any. Null where that is all of them. */
export function lastYears<Trend extends TrendSeries>(
  trends: Trend[],
  years: number,
): Trend[] | null {
  const dates = trends
    .flatMap(({ points }) => points.map(({ date }) => date))
    .sort();
  const isRecent = (date: string) =>
    monthsBetween(date, dates.at(-1) ?? date) <= years * 12;
  if (dates.every(isRecent)) return null;
  return trends
    .map((trend) => ({
      ...trend,
      points: trend.points.filter(({ date }) => isRecent(date)),
    }))
    .filter(({ points }) => points.length > 0);
}
