import type { PriceGroup, TrendSeries, ZoneDto } from "@piljido/domain";
import { useState } from "react";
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
function groupsOf(zones: ZoneDto[]): PriceGroup[] {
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

/** The one type and basis that a chart shows, and the others on offer. Null without any trend. */
export function useTrendGroup(zones: ZoneDto[]) {
  const [wanted, onChange] = useState<PriceGroup>();
  const groups = groupsOf(zones);
  const value =
    groups.find((group) => wanted && groupKey(group) === groupKey(wanted)) ??
    groups[0];
  return value ? { groups, value, onChange } : null;
}
