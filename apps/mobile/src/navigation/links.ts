import { isPnu } from "@piljido/domain";
import type { Language } from "../i18n";
import type { TargetRef } from "../stores/target";

export const APP_PREFIX = "app://";

/** Messengers do not link custom schemes, so the server's own page is used where it has a public address. */
export function linkTo(
  { targetType, targetId }: TargetRef,
  publicUrl: string | null,
  language: Language,
): string {
  const path = `${targetType}/${encodeURIComponent(targetId)}`;
  if (!publicUrl) return APP_PREFIX + path;
  return `${publicUrl.replace(/\/$/, "")}/s/${path}${language === "en" ? "?lang=en" : ""}`;
}

/** Reads `parcel/{pnu}` or `zone/{id}`, past whatever query a messenger has added. */
export function targetOfPath(path: string): TargetRef | undefined {
  const [, targetType, targetId] =
    /^\/*(parcel|zone)\/([\w-]{1,64})\/?(?:[?#]|$)/.exec(path) ?? [];
  if (!targetId) return undefined;
  if (targetType === "parcel")
    return isPnu(targetId) ? { targetType, targetId } : undefined;
  // These two are lists on the server, and no zones.
  return ["contractors", "districts"].includes(targetId)
    ? undefined
    : { targetType: "zone", targetId };
}
