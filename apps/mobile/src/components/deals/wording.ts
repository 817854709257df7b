import { lotLabelOf, UNIT_PROPERTY_TYPES, type DealDto } from "@piljido/domain";
import type { TFunction } from "i18next";
import type { Formatter } from "../../i18n";
import { dotted } from "../../i18n/dotted";

export function isUnitDeal({ propertyType }: DealDto): boolean {
  return UNIT_PROPERTY_TYPES.some((type) => type === propertyType);
}

/** The lot, or as much of it as the ministry published. */
export function placeOf({ pnu, dongName, reportedLot }: DealDto): string {
  return pnu
    ? lotLabelOf(dongName, pnu)
    : `${dongName} ${reportedLot ?? ""}`.trim();
}

/** The ministry names a nameless building by its lot in brackets. */
export function buildingNameOf({ buildingName }: DealDto): string | null {
  return buildingName?.replace(/^\(산?[\d-]+\)$/, "") || null;
}

/** What was sold or let: its type, areas and floor. */
export function propertyOf(
  deal: DealDto,
  t: TFunction,
  format: Formatter,
): string {
  const { propertyType, areaM2, landAreaM2, floor } = deal;
  const hasTwoAreas =
    !isUnitDeal(deal) && propertyType !== "land" && landAreaM2 !== null;
  const named = (basis: "landArea" | "floorArea", m2: number | null) =>
    m2 !== null && `${t(`parcel.basisShort.${basis}`)} ${format.shortArea(m2)}`;
  return dotted(
    t(`terms.propertyType.${propertyType}`),
    hasTwoAreas
      ? dotted(named("landArea", landAreaM2), named("floorArea", areaM2))
      : areaM2 !== null && format.area(areaM2),
    floor !== null && format.floor(floor),
  );
}

export function leaseOf(
  { lease }: DealDto,
  t: TFunction,
  format: Formatter,
): string {
  if (!lease) return "";
  const { isRenewal, usedRenewalRight, startMonth: from, endMonth: to } = lease;
  return dotted(
    isRenewal !== null &&
      t(isRenewal ? "parcel.deal.renewal" : "parcel.deal.newLease"),
    usedRenewalRight && t("parcel.deal.renewalRight"),
    from && to && format.period({ from, to }),
  );
}

/** Strongest first; those past `most` are only counted. */
function matchedFactsOf(
  { evidence }: DealDto,
  t: TFunction,
  most = Infinity,
): string {
  const names = (evidence?.matched ?? []).map((fact) =>
    t(`parcel.placement.fact.${fact}`),
  );
  const facts = names.slice(0, most).join(", ");
  const rest = names.length - most;
  return rest > 0 ? t("parcel.placement.andMore", { facts, rest }) : facts;
}

/** How the deal was placed, in a line. */
export function placementOf(
  deal: DealDto,
  t: TFunction,
  mostFacts?: number,
): string {
  const facts = matchedFactsOf(deal, t, mostFacts);
  return dotted(
    t(`terms.placement.${deal.placement}`),
    facts && t("parcel.placement.matched", { facts }),
    deal.unplacedReason && t(`parcel.placement.reason.${deal.unplacedReason}`),
    deal.pnu && !deal.onMap && t("parcel.placement.offMap"),
  );
}

/** How the deal was placed, in full sentences. */
export function placementStoryOf(deal: DealDto, t: TFunction): string {
  if (deal.placement === "reported") return t("parcel.placement.reported");
  const lot = deal.reportedLot;
  return [
    lot?.includes("*") && t("parcel.placement.masked", { lot }),
    deal.placement === "inferred"
      ? t("parcel.placement.inferred", { facts: matchedFactsOf(deal, t) })
      : t("parcel.placement.unplaced"),
    deal.evidence?.rule === "rebuilt" && t("parcel.placement.rebuilt"),
  ]
    .filter(Boolean)
    .join(" ");
}
