import type { IsoDate, Period } from "../api/common.js";
import {
  STAGES,
  type ProjectMethod,
  type Stage,
  type ZoneDto,
  type ZoneLink,
} from "../api/zones.js";
import { addDays, isoDate } from "./dates.js";

/**
 * What Seoul asks of a housing redevelopment zone (도시 및 주거환경정비 조례, articles 2, 4 and 6, as of
 * 2026-05-18). Area and deterioration are required, and one of the others. The national decree has
 * further routes, so missing these does not mean that a zone fails.
 */
export const ZONE_THRESHOLDS = {
  minAreaM2: 10_000,
  minDeteriorationPct: 60,
  /** For a 모아타운 and the projects inside one (소규모주택정비법 시행령). */
  minMoaTownDeteriorationPct: 50,
  smallParcelUnderM2: 90,
  minSmallParcelPct: 40,
  /** Open data tells only whether a road is open to cars, so a zone's `roadAccessPct` is an upper bound. */
  roadWidthM: 6,
  maxRoadAccessPct: 40,
} as const;

/** The windows and least samples behind a zone's figures. */
export const ZONE_FIGURES = {
  minParcelCoveragePct: 80,
  priceMonths: 12,
  minPriceSales: 5,
  minInvestmentSales: 3,
  popularityDays: 90,
} as const;

/** The 비례율 taken where none is published. */
export const ASSUMED_RATE_PCT = 100;

/** The twelve months, or several years, that end on this day. */
export function pricePeriod(to: IsoDate, years = 1): Period {
  const [year = NaN, month = NaN, day = NaN] = addDays(to, 1)
    .split("-")
    .map(Number);
  return {
    from: isoDate(year - years, month, day) ?? `${year - years}-03-01`,
    to,
  };
}

export function popularityPeriod(to: IsoDate): Period {
  return { from: addDays(to, 1 - ZONE_FIGURES.popularityDays), to };
}

export function hasReached(stage: Stage, milestone: Stage): boolean {
  return STAGES.indexOf(stage) >= STAGES.indexOf(milestone);
}

export function stageDateOf(
  { stageDates }: Pick<ZoneDto, "stageDates">,
  stage: Stage,
): IsoDate | null {
  return stageDates.find((dated) => dated.stage === stage)?.date ?? null;
}

const TRANSFER_CUT_OFFS: Record<ProjectMethod, Stage> = {
  reconstruction: "association",
  streetHousing: "association",
  redevelopment: "dispositionApproved",
  urbanPublic: "candidate",
};
const REDEVELOPMENT_RULE_BEGAN = "2018-01-25";

/**
 * Whether a buyer may be paid out in cash (도시정비법 39, 소규모주택정비법 24, 공공주택 특별법).
 * The exceptions depend on the seller, so this is a warning and never a verdict.
 */
export function transferMayBeRestricted(
  { method, stage, status }: Pick<ZoneLink, "method" | "stage" | "status">,
  inSpeculationZone: boolean,
  implementationDate: IsoDate | null,
): boolean {
  if (!method || stage === "completed" || status === "canceled") return false;
  if (!inSpeculationZone && method !== "urbanPublic") return false;
  const isExempt =
    method === "redevelopment" &&
    implementationDate !== null &&
    implementationDate < REDEVELOPMENT_RULE_BEGAN;
  return !isExempt && hasReached(stage, TRANSFER_CUT_OFFS[method]);
}
