import type { TFunction } from "i18next";

/** Registers name a block in full (`상가동`) or by its number or letter alone. */
export function blockName(block: string | null, t: TFunction): string | null {
  return block && /^(\d+|.)$/.test(block)
    ? t("parcel.building.block", { block })
    : block;
}
