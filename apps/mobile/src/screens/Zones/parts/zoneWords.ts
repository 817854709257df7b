import type {
  InvestmentScale,
  PriceFigure,
  PriceGroup,
  ZoneDto,
  ZoneLink,
  ZoneSummaryDto,
} from "@piljido/domain";
import type { TFunction } from "i18next";
import { dotted } from "../../../i18n/dotted";
import type { Wording } from "../../../map/features/wording";

export type ListedZone = ZoneLink & Pick<ZoneDto, "unlistedSince">;

export function placeOf({ sido, district }: ZoneSummaryDto): string {
  return `${sido} ${district}`;
}

/** The zone's type, then the method under it where that differs. */
export function typesOf({ projectType, method }: ZoneLink) {
  return [...new Set([projectType, method ?? projectType])];
}

/** Null while the project is active. Dropping out of the tables is not a cancellation. */
export function statusOf(zone: ListedZone, t: TFunction): string | null {
  if (zone.unlistedSince) return t("zones.unlisted");
  return zone.status === "active" ? null : t(`terms.status.${zone.status}`);
}

export function groupKey({ propertyType, basis }: PriceGroup): string {
  return `${propertyType} ${basis}`;
}

export function groupName(
  { propertyType, basis }: PriceGroup,
  t: TFunction,
): string {
  return dotted(
    t(`terms.propertyType.${propertyType}`),
    t(`terms.basis.${basis}`),
  );
}

/** What a median is made of: type, basis and count. */
export function sampleOf(
  figure: PriceFigure | InvestmentScale,
  { t }: Wording,
): string[] {
  return [
    t(`terms.propertyType.${figure.propertyType}`),
    ...("basis" in figure ? [t(`terms.basis.${figure.basis}`)] : []),
    t("zones.medianOf", { sales: figure.count }),
  ];
}

const DAYS_PER_MONTH = 365.25 / 12;

export function monthsIn(days: number): number {
  return Math.max(0, Math.floor(days / DAYS_PER_MONTH));
}

/** Some tables give the address with its province and district, and some without. */
export function addressOf(zone: ZoneDto): string {
  const words = `${placeOf(zone)} ${zone.address ?? ""}`.trim().split(/\s+/);
  return [...new Set(words)].join(" ");
}
