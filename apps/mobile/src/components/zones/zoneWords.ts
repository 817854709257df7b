import type {
  EntitlementEstimateDto,
  InvestmentScale,
  PriceFigure,
  PriceGroup,
  ZoneDto,
  ZoneLink,
  ZoneSummaryDto,
} from "@piljido/domain";
import type { TFunction } from "i18next";
import { dotted } from "../../i18n/dotted";
import type { Wording } from "../../i18n/wording";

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

/** The home that an estimate is for. */
export function estimatedHome(
  { perUnit, areaM2 }: EntitlementEstimateDto,
  { t, format }: Wording,
): string {
  return dotted(
    t(`zones.entitlement.${perUnit ? "perUnit" : "wholeHouse"}`),
    !!areaM2 && format.shortArea(Math.round(areaM2)),
  );
}

/** Prices are reported in 만, but a median can fall between two. */
export function typicalPrice({ won }: InvestmentScale): number {
  return won - (won % 10_000);
}

const DAYS_PER_MONTH = 365.25 / 12;

export function monthsIn(days: number): number {
  return Math.max(0, Math.floor(days / DAYS_PER_MONTH));
}

/** Some tables repeat the province and district in the address, and some run the lot into the dong. */
export function addressOf(zone: ZoneDto): string {
  const address = zone.address?.replace(/([동가리])(\d[\d-]*)$/, "$1 $2");
  const words = `${placeOf(zone)} ${address ?? ""}`.trim().split(/\s+/);
  return [...new Set(words)].join(" ");
}
