import type { Snapshot } from "../../storage/schemas";

/** How many of one look's newest deals the other lacks. Those after the last that both hold may only have left its page. */
function countMissing(
  { dealIds: ids = [] }: Snapshot,
  other: Snapshot,
): number {
  const others = new Set(other.dealIds);
  const end =
    others.size === other.deals?.total
      ? ids.length
      : ids.map((id) => others.has(id)).lastIndexOf(true) + 1;
  return ids.slice(0, end).filter((id) => !others.has(id)).length;
}

/** What differs between two looks. Counts also grow when earlier years are loaded, so deals are added, not new. */
export function changesBetween(before: Snapshot, now: Snapshot) {
  const growth = (count: "total" | "canceled") =>
    before.deals && now.deals ? now.deals[count] - before.deals[count] : 0;
  const zones = now.zones.flatMap((zone) => {
    const earlier = before.zones.find((each) => each.id === zone.id);
    return earlier ? [{ earlier, zone }] : [];
  });
  const zoneGrowth = now.zones.length - before.zones.length;
  const removed = Math.max(
    countMissing(before, now),
    countMissing(now, before) - growth("total"),
  );
  const counts = [
    ["dealsAdded", growth("total") + removed],
    ["dealsRemoved", removed],
    ["cancellationsAdded", growth("canceled")],
    ["zonesAdded", zoneGrowth],
    ["zonesRemoved", -zoneGrowth],
  ] as const;
  return {
    counts: counts.filter(([, count]) => count > 0),
    stages: zones
      .filter(({ earlier, zone }) => earlier.stage !== zone.stage)
      .map(({ earlier, zone }) => ({ from: earlier.stage, to: zone.stage })),
    statuses: zones
      .filter(({ earlier, zone }) => earlier.status !== zone.status)
      .map(({ earlier, zone }) => ({ from: earlier.status, to: zone.status })),
  };
}
