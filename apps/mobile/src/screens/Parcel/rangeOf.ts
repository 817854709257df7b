import type { TFunction } from "i18next";

/** `3억~4억`, or one figure where both ends read the same. */
export function rangeOf(
  from: number,
  to: number,
  write: (value: number) => string,
  t: TFunction,
): string {
  const [low, high] = [write(from), write(to)];
  return low === high ? low : t("parcel.range", { low, high });
}
