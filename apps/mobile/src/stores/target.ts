import type { DealDto, Page, ParcelDto, ZoneDto } from "@piljido/domain";
import type { Bookmark, Snapshot } from "../storage/schemas";

/** What can be bookmarked, shared and linked to. */
export type Target = ParcelDto | ZoneDto;
export type TargetRef = Pick<Bookmark, "targetType" | "targetId">;

export function isParcel(target: Target): target is ParcelDto {
  return "lotLabel" in target;
}

export function refOf(target: Target): TargetRef {
  return isParcel(target)
    ? { targetType: "parcel", targetId: target.pnu }
    : { targetType: "zone", targetId: target.id };
}

export function labelOf(target: Target): string {
  return isParcel(target) ? target.lotLabel : target.name;
}

export function snapshotOf(
  target: Target,
  zoneDeals?: Page<DealDto>,
): Snapshot {
  const newest = isParcel(target) ? target.history.deals : zoneDeals;
  const counts = isParcel(target) ? target.history.counts : target.dealCounts;
  // A zone is compared with itself, even after its id has changed.
  const zones = isParcel(target) ? target.zones : [{ ...target, id: "self" }];
  return {
    deals: counts && { total: counts.total, canceled: counts.canceled },
    // A zone's deals come in a reply of their own, which may be from another load.
    dealIds:
      newest?.total === counts?.total
        ? newest?.items.map(({ id }) => id)
        : undefined,
    zones: zones.map(({ id, stage, status }) => ({ id, stage, status })),
  };
}
