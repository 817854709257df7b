import {
  hasReached,
  shownPerPyeong,
  ZONE_FIGURES,
  type ZoneDto,
} from "@piljido/domain";
import { dotted } from "../../i18n/dotted";
import type { Wording } from "../../i18n/wording";
import {
  figure,
  measured,
  median,
  needsSales,
  noFigure,
  noneKnown,
  share,
  unknownDeals,
  type FactReader,
} from "./readings";
import {
  monthsIn,
  placeOf,
  statusOf,
  typesOf,
  typicalPrice,
} from "./zoneWords";

const READERS = {
  district: (zone) => ({ text: placeOf(zone) }),
  projectType: (zone, { t }) => ({
    text: dotted(
      ...typesOf(zone).map((type) => t(`terms.projectType.${type}`)),
    ),
  }),
  stage: (zone, { t, format }) => ({
    text: dotted(t(`terms.stage.${zone.stage}`), statusOf(zone, t)),
    notes: zone.stageDate ? [format.fullDate(zone.stageDate)] : [],
  }),
  stageTime: figure(
    "months",
    ({ stageTime }) => stageTime && monthsIn(stageTime.days),
  ),

  price(zone, wording) {
    const price = zone.pricePerPyeong;
    if (price)
      return median(shownPerPyeong(price.wonPerPyeong), price, wording);
    const reason = hasReached(zone.stage, "construction")
      ? wording.t("zones.notPricedWhileBuilding")
      : needsSales(ZONE_FIGURES.minPriceSales, wording);
    return noFigure(zone, wording, reason);
  },
  investment(zone, wording) {
    const scale = zone.investmentScale;
    return scale
      ? median(typicalPrice(scale), scale, wording)
      : noFigure(
          zone,
          wording,
          needsSales(ZONE_FIGURES.minInvestmentSales, wording),
        );
  },
  recentSales: (zone, wording) =>
    zone.popularityScore === null
      ? unknownDeals(zone, wording)
      : measured(zone.popularityScore, "sales", wording),
  sales: (zone, wording) =>
    zone.dealCounts
      ? measured(zone.dealCounts.sale, "sales", wording, [
          wording.t("zones.canceledIncluded"),
        ])
      : unknownDeals(zone, wording),

  area: figure("m2", (zone) => zone.areaM2),
  contractor: (zone) => ({ text: zone.contractor }),
  constructionCost: figure("won", (zone) => zone.constructionCostWon),
  plannedName: (zone) => ({ text: zone.plannedName }),
  floorAreaRatio: figure("percent", (zone) => zone.floorAreaRatioPct),
  existingHouseholds: figure("homes", (zone) => zone.existingHouseholds),
  members: figure("people", (zone) => zone.memberCount),
  rate: figure("percent", (zone) => zone.proportionalRatePct),
  households: figure("homes", (zone) => zone.totalHouseholds),
  memberUnits: figure("homes", (zone) => zone.memberSaleUnits),
  generalUnits: figure("homes", (zone) => zone.generalSaleUnits),
  rentalUnits: figure("homes", (zone) => zone.rentalUnits),

  deterioration: ({ beingCleared, deterioration }, wording) =>
    beingCleared
      ? { text: wording.t("zones.beingCleared"), isBlank: true }
      : share(
          deterioration && { ...deterioration, count: deterioration.old },
          wording,
        ),
  averageAge: figure("years", (zone) => zone.avgAgeYears),
  smallParcels: (zone, wording) => share(zone.smallParcels, wording),
  roadAccess: (zone, wording) =>
    zone.deterioration && !zone.roadAccess
      ? { text: null, notes: [wording.t("zones.frontageNotLoaded")] }
      : share(zone.roadAccess, wording),

  permitArea({ permitArea, regulationDetails }, wording) {
    if (permitArea === null)
      return { text: wording.t("zones.regulationState.needsChecking") };
    if (!permitArea) return noneKnown(wording);
    const coversAll = regulationDetails.some(
      ({ kind, state, scope }) =>
        kind === "landPermit" && state === "inForce" && scope === "all",
    );
    return {
      text: wording.t(
        coversAll ? "zones.permitRequired" : "zones.permitForApartments",
      ),
    };
  },
  regulations({ regulationDetails }, wording) {
    const { t } = wording;
    const names = regulationDetails
      .filter(({ kind }) => kind !== "landPermit")
      .map(
        ({ kind, state }) =>
          t(`zones.regulationKind.${kind}`) +
          (state === "inForce"
            ? ""
            : ` (${t(`zones.regulationState.${state}`)})`),
      );
    return names.length > 0 ? { text: names.join(", ") } : noneKnown(wording);
  },
  transfer: (zone, wording) =>
    zone.transferMayBeRestricted
      ? { text: wording.t("zones.mayBeRestricted") }
      : noneKnown(wording),
  rightsCutoff: ({ rightsCutoffDate }, { format }) => ({
    text: rightsCutoffDate && format.fullDate(rightsCutoffDate),
  }),
} satisfies Record<string, FactReader>;

export type FactName = keyof typeof READERS;

export function factLabel(name: FactName, { t }: Wording): string {
  return t(`zones.fact.${name}`, { days: ZONE_FIGURES.popularityDays });
}

/** A fact in the words that the detail, the comparison and its export share. */
export function readFact(name: FactName, zone: ZoneDto, wording: Wording) {
  const read: FactReader = READERS[name];
  const {
    text,
    notes = [],
    isBlank = text === null,
    ...rest
  } = read(zone, wording);
  return {
    ...rest,
    text: text ?? wording.t("common.notDisclosed"),
    notes,
    isBlank,
  };
}

/** A fact's notes on at most two lines, with the sample's size last. */
export function noteLines(notes: string[]): string[] {
  return [dotted(...notes.slice(0, -1)), ...notes.slice(-1)].filter(Boolean);
}
