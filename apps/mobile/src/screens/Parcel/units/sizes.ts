import type { UnitSize } from "@piljido/domain";
import type { TFunction } from "i18next";
import type { Formatter } from "../../../i18n";
import { rangeOf } from "../rangeOf";

export const keyOf = ({ propertyType, areaMin }: UnitSize) =>
  `${propertyType} ${areaMin}`;

export const sizeByKey = (sizes: UnitSize[], key: string) =>
  sizes.find((size) => keyOf(size) === key);

export function mostTraded(sizes: UnitSize[]): UnitSize | undefined {
  return [...sizes].sort((a, b) => b.counts.total - a.counts.total)[0];
}

export function areaOf(
  { areaMin, areaMax }: UnitSize,
  t: TFunction,
  format: Formatter,
): string {
  return areaMin === areaMax
    ? format.area(areaMin)
    : rangeOf(areaMin, areaMax, format.shortArea, t);
}
