import { useRead, type Read } from "../api";
import type { Target, TargetRef } from "../stores/target";

/** Reads the parcel or zone that a link or a bookmark names. */
export function useTarget(ref: TargetRef | undefined): Read<Target> {
  const parcel = useRead(
    "parcel",
    ref?.targetType === "parcel" ? { pnu: ref.targetId } : null,
  );
  const zone = useRead(
    "zone",
    ref?.targetType === "zone" ? { id: ref.targetId } : null,
  );
  return ref?.targetType === "zone" ? zone : parcel;
}
