import { isPnu } from "@piljido/domain";
import type { TargetRef } from "../stores/target";

export const APP_PREFIX = "app://";

/** Messengers do not link custom schemes, so the server's own page is used where it has a public address. */
export function linkTo(
  { targetType, targetId }: TargetRef,
  publicUrl: string | null,
): string {
  const prefix = publicUrl ? `${publicUrl.replace(/\/$/, "")}/s/` : APP_PREFIX;
  return `${prefix}${targetType}/${encodeURIComponent(targetId)}`;
}

/** Reads `parcel/{pnu}` or `zone/{id}`, past whatever query a messenger has added. */
export function targetOfPath(path: string): TargetRef | undefined {
  const [, targetType, targetId] =
    /^\/*(parcel|zone)\/([\w-]{1,64})\/?(?:[?#]|$)/.exec(path) ?? [];
  if (!targetId) return undefined;
  if (targetType === "parcel")
    return isPnu(targetId) ? { targetType, targetId } : undefined;
  // `/zones/contractors` is a list on the server, and no zone.
  return targetId === "contractors"
    ? undefined
    : { targetType: "zone", targetId };
}
