import { useMemo } from "react";
import { useRead } from "../api";
import type { Snapshot } from "../storage/schemas";
import { isParcel, snapshotOf, type Target } from "../stores/target";

/** What a parcel or zone shows now, to remember or to compare with the last look. */
export function useSnapshot(target: Target | undefined): Snapshot | undefined {
  const isZone = target && !isParcel(target);
  const deals = useRead("deals", isZone ? { zoneId: target.id } : null).data;
  return useMemo(() => target && snapshotOf(target, deals), [target, deals]);
}
