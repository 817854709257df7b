import type { Snapshot } from "../../storage/schemas";

/** What differs between two looks. Counts also grow when earlier years are loaded, so deals are added, not new. */
export function changesBetween(before: Snapshot, now: Snapshot) {
  const growth = (count: "total" | "canceled") =>
    before.deals && now.deals ? now.deals[count] - before.deals[count] : 0;
  const zones = now.zones.flatMap((zone) => {
    const earlier = before.zones.find((each) => each.id === zone.id);
    return earlier ? [{ earlier, zone }] : [];
  });
  const zoneGrowth = now.zones.length - before.zones.length;
  const counts = [
    ["dealsAdded", growth("total")],
    ["dealsRemoved", -growth("total")],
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
