import {
  daysBetween,
  STAGES,
  type IsoDate,
  type PropertyType,
} from "@piljido/domain";
import { roundPrice, YEAR_DAYS } from "../figures.js";
import { heightOf } from "../plan/ground.js";
import type { LotUse } from "../plan/lots.js";
import { STATIONS } from "../plan/places.js";
import { distance, middleOf } from "../plan/shapes.js";
import type { Unit } from "../town/buildings.js";
import type { Parcel } from "../town/parcels.js";
import type { Site } from "../town/sites.js";

export const FIRST_DAY = "2006-01-01";

/** Each January from 2006: a boom, a long plateau, the 2021 peak, a fall and a recovery. */
const PRICE_LEVELS = [
  0.33, 0.39, 0.43, 0.42, 0.44, 0.44, 0.43, 0.41, 0.42, 0.44, 0.47, 0.51, 0.58,
  0.66, 0.73, 0.86, 0.98, 0.85, 0.86, 0.9, 0.96, 1,
];
const LATER_GROWTH = 1.03;

export function priceLevelOn(date: IsoDate): number {
  const years = Math.max(0, daysBetween(FIRST_DAY, date) / YEAR_DAYS);
  const january = (year: number) =>
    PRICE_LEVELS[year] ?? LATER_GROWTH ** (year + 1 - PRICE_LEVELS.length);
  const [before, after] = [
    january(Math.floor(years)),
    january(Math.floor(years) + 1),
  ];
  return before + (after - before) * (years % 1);
}

/** About 1: more near the stations, less up the hills. A block shares one figure. */
function appealOf({ block }: Parcel): number {
  const middle = middleOf(block);
  const nearness = STATIONS.reduce(
    (sum, { at, pull }) => sum + pull * Math.exp(-distance(at, middle) / 380),
    0,
  );
  return (0.62 + nearness) * Math.exp(-(heightOf(middle) - 20) / 170);
}

const LAND_FACTORS: Partial<Record<LotUse, number>> = {
  strip: 1.5,
  downtown: 1.7,
  apartments: 1.3,
  factories: 0.9,
  school: 0.6,
  road: 0.3,
  park: 0.2,
  stream: 0.1,
  forest: 0.04,
};

/** Won per m². Like the other values here, it holds at price level 1. */
export function landValueOf(parcel: Parcel): number {
  const frontage = 0.8 + (parcel.road?.width ?? 0) / 36;
  return (
    10_000_000 * appealOf(parcel) * frontage * (LAND_FACTORS[parcel.use] ?? 1)
  );
}

export function buildingValueOf(floorAreaM2: number, ageYears: number): number {
  return floorAreaM2 * 3_000_000 * Math.max(0.05, 1 - ageYears / 35);
}

const UNIT_WON_PER_M2: Partial<Record<PropertyType, number>> = {
  apartment: 19_000_000,
  commercialUnit: 12_000_000,
  knowledgeCenter: 8_500_000,
};

export function unitValueOf(
  { kind, parcel, ageYears }: Site,
  { areaM2, floor }: Unit,
): number {
  const base = (kind.type && UNIT_WON_PER_M2[kind.type]) ?? 10_000_000;
  const height =
    kind.type === "commercialUnit" ? 0.6 + 1.2 / floor : 1.03 - 0.1 / floor;
  return (
    areaM2 *
    base *
    appealOf(parcel) ** 0.8 *
    (0.55 + 0.55 * Math.exp(-ageYears / 16)) *
    height
  );
}

/** What buyers add for a project's promise. It grows as the project advances. */
export function zonePremiumOf({ quarter }: Parcel, yearsAgo: number): number {
  const stage = quarter?.project?.stage;
  if (!stage || stage === "completed") return 1;
  return 1 + (0.15 + 0.17 * STAGES.indexOf(stage)) * Math.exp(-yearsAgo / 7);
}

/** The government's figure for a year, which trails the market. */
export function assessor(year: number): (value: number) => number {
  const share = 0.58 * priceLevelOn(`${year - 1}-10-01`);
  return (value) => roundPrice(value * share);
}
