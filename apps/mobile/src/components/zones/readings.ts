import {
  ZONE_FIGURES,
  ZONE_THRESHOLDS,
  type CountedShare,
  type InvestmentScale,
  type PriceFigure,
  type ZoneDto,
} from "@piljido/domain";
import type { Wording } from "../../i18n/wording";
import { sampleOf } from "./zoneWords";

type Unit =
  "won" | "m2" | "percent" | "years" | "months" | "homes" | "people" | "sales";

interface Reading {
  /** Null where it is not disclosed. */
  text: string | null;
  /** What the figure is made of, or why there is none. */
  notes?: string[];
  /** The time that the figure covers, which zones have in common. */
  period?: string;
  /** The figure as a spreadsheet takes it. */
  measure?: { value: number; unit: Unit };
  /** The text only explains that there is no figure. */
  isBlank?: boolean;
}

export type FactReader = (zone: ZoneDto, wording: Wording) => Reading;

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

export function measured(
  value: number | null,
  unit: Unit,
  wording: Wording,
  notes?: string[],
): Reading {
  return value === null
    ? { text: null }
    : { text: written(value, unit, wording), measure: { value, unit }, notes };
}

export function figure(
  unit: Unit,
  valueOf: (zone: ZoneDto) => number | null,
): FactReader {
  return (zone, wording) => measured(valueOf(zone), unit, wording);
}

export function median(
  won: number,
  sample: PriceFigure | InvestmentScale,
  wording: Wording,
): Reading {
  return {
    ...measured(won, "won", wording, sampleOf(sample, wording)),
    period: wording.format.period(sample.period),
  };
}

const LEGAL_PCTS: number[] = [
  ZONE_THRESHOLDS.minDeteriorationPct,
  ZONE_THRESHOLDS.minMoaTownDeteriorationPct,
  ZONE_THRESHOLDS.minSmallParcelPct,
  ZONE_THRESHOLDS.maxRoadAccessPct,
];

/** Whole, unless rounding would hide on which side of a legal threshold it lies. */
function shownPct({ pct, count, total }: CountedShare): number {
  const whole = Math.round(pct);
  return LEGAL_PCTS.includes(whole)
    ? Number(((100 * count) / total).toFixed(2))
    : whole;
}

export function share(counted: CountedShare | null, wording: Wording): Reading {
  if (!counted) return { text: null };
  const { number } = wording.format;
  return measured(shownPct(counted), "percent", wording, [
    `${number(counted.count)}/${number(counted.total)}`,
  ]);
}

export function unknownDeals(zone: ZoneDto, { t }: Wording): Reading {
  return {
    text: null,
    notes: [t(zone.hasOutline ? "zones.dealsNotLoaded" : "zones.noOutline")],
  };
}

export function noFigure(
  zone: ZoneDto,
  wording: Wording,
  reason: string,
): Reading {
  return zone.dealCounts
    ? { text: wording.t("zones.noFigure"), notes: [reason], isBlank: true }
    : unknownDeals(zone, wording);
}

export function needsSales(sales: number, { t }: Wording): string {
  return t("zones.needsSales", { sales, months: ZONE_FIGURES.priceMonths });
}

export function noneKnown({ t }: Wording): Reading {
  return { text: t("zones.noneKnown"), isBlank: true };
}
