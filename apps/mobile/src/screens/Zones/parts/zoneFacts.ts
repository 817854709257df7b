import {
  hasReached,
  shownPerPyeong,
  ZONE_FIGURES,
  type CountedShare,
  type ZoneDto,
} from "@piljido/domain";
import { dotted } from "../../../i18n/dotted";
import type { Wording } from "../../../map/features/wording";
import { monthsIn, placeOf, sampleOf, statusOf, typesOf } from "./zoneWords";

type Unit =
  "won" | "m2" | "percent" | "years" | "months" | "homes" | "people" | "sales";

interface Reading {
  /** Null where it is not disclosed. */
  text: string | null;
  /** What the figure is made of, or why there is none. */
  notes?: string[];
  /** The figure as a spreadsheet takes it. */
  measure?: { value: number; unit: Unit };
  /** The text only explains that there is no figure. */
  isBlank?: boolean;
}

type Reader = (zone: ZoneDto, wording: Wording) => Reading;

function written(value: number, unit: Unit, { t, format }: Wording): string {
  switch (unit) {
    case "won":
      return format.money(value);
    case "m2":
      return format.shortArea(Math.round(value));
    case "percent":
      return format.percent(value, 2);
    case "months":
      return format.duration(value);
    default:
      return t(`zones.amount.${unit}`, { value: format.number(value, 1) });
  }
}

function measured(
  value: number | null,
  unit: Unit,
  wording: Wording,
  notes?: string[],
): Reading {
  return value === null
    ? { text: null }
    : { text: written(value, unit, wording), measure: { value, unit }, notes };
}

function figure(unit: Unit, valueOf: (zone: ZoneDto) => number | null): Reader {
  return (zone, wording) => measured(valueOf(zone), unit, wording);
}

function share(counted: CountedShare | null, wording: Wording): Reading {
  if (!counted) return { text: null };
  const { number } = wording.format;
  return measured(Math.round(counted.pct), "percent", wording, [
    `${number(counted.count)}/${number(counted.total)}`,
  ]);
}

function unknownDeals(zone: ZoneDto, { t }: Wording): Reading {
  return {
    text: null,
    notes: [t(zone.hasOutline ? "zones.dealsNotLoaded" : "zones.noOutline")],
  };
}

function noFigure(zone: ZoneDto, wording: Wording, reason: string): Reading {
  return zone.dealCounts
    ? { text: wording.t("zones.noFigure"), notes: [reason], isBlank: true }
    : unknownDeals(zone, wording);
}

function needsSales(sales: number, { t }: Wording): string {
  return t("zones.needsSales", { sales, months: ZONE_FIGURES.priceMonths });
}

function noneKnown({ t }: Wording): Reading {
  return { text: t("zones.noneKnown"), isBlank: true };
}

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
      return measured(
        shownPerPyeong(price.wonPerPyeong),
        "won",
        wording,
        sampleOf(price, wording),
      );
    const reason = hasReached(zone.stage, "construction")
      ? wording.t("zones.notPricedWhileBuilding")
      : needsSales(ZONE_FIGURES.minPriceSales, wording);
    return noFigure(zone, wording, reason);
  },
  investment(zone, wording) {
    const scale = zone.investmentScale;
    return scale
      ? measured(scale.won, "won", wording, sampleOf(scale, wording))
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
  roadAccess: (zone, wording) => share(zone.roadAccess, wording),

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
} satisfies Record<string, Reader>;

export type FactName = keyof typeof READERS;

export function factLabel(name: FactName, { t }: Wording): string {
  return t(`zones.fact.${name}`, { days: ZONE_FIGURES.popularityDays });
}

/** A fact in the words that the detail, the comparison and its export share. */
export function readFact(name: FactName, zone: ZoneDto, wording: Wording) {
  const read: Reader = READERS[name];
  const {
    text,
    notes = [],
    measure,
    isBlank = text === null,
  } = read(zone, wording);
  return {
    text: text ?? wording.t("common.notDisclosed"),
    notes,
    measure,
    isBlank,
  };
}
