import type { Snapshot } from "../../storage/schemas";

/** What has happened between two looks. Deals that were not loaded at either are unknown, not new. */
export function changesBetween(before: Snapshot, now: Snapshot) {
  const growth = (count: "total" | "canceled") =>
    before.deals && now.deals
      ? Math.max(0, now.deals[count] - before.deals[count])
      : 0;
  const zones = now.zones.flatMap((zone) => {
    const earlier = before.zones.find((each) => each.id === zone.id);
    return earlier ? [{ earlier, zone }] : [];
  });
  return {
    newDeals: growth("total"),
    cancellations: growth("canceled"),
    stages: zones
      .filter(({ earlier, zone }) => earlier.stage !== zone.stage)
      .map(({ earlier, zone }) => ({ from: earlier.stage, to: zone.stage })),
    statuses: zones
      .filter(({ earlier, zone }) => earlier.status !== zone.status)
      .map(({ earlier, zone }) => ({ from: earlier.status, to: zone.status })),
  };
}
