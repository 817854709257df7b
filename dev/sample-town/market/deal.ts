import {
  daysBetween,
  type DealType,
  type IsoDate,
  type PropertyType,
} from "@piljido/domain";
import { roundPrice, YEAR_DAYS, yearOf, yearsBefore } from "../figures.js";
import { times } from "../lists.js";
import type { Random } from "../random.js";
import type { Unit } from "../town/buildings.js";
import type { Parcel } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import { FIRST_DAY, priceLevelOn, zonePremiumOf } from "./prices.js";

export interface Deal {
  parcel: Parcel;
  site?: Site;
  unit?: Unit;
  type: PropertyType;
  dealType: DealType;
  date: IsoDate;
  /** The deposit, for a lease. */
  priceWon: number;
  monthlyRentWon?: number;
  areaM2: number;
  buildYear?: number;
  isShare?: boolean;
  isDirect?: boolean;
  canceledOn?: IsoDate;
  /** First published today. */
  isNew?: boolean;
}

/** A sale some years ago, of something that is worth `value` at price level 1. */
export function saleOf(
  parcel: Parcel,
  value: number,
  yearsAgo: number,
  today: IsoDate,
) {
  const date = yearsBefore(today, yearsAgo);
  const priceWon = roundPrice(
    value * priceLevelOn(date) * zonePremiumOf(parcel, yearsAgo),
  );
  return { parcel, date, priceWon, dealType: "sale" as const };
}

export const buildYearOf = (site: Site, today: IsoDate) =>
  yearOf(yearsBefore(today, site.ageYears));

const FILING_YEARS = 3 / YEAR_DAYS;
const RECENT_YEARS = 3;

/** When deals were made, in years ago and oldest first, from how many to expect in all and lately. */
export function dealTimes(
  expected: { ever: number; lately: number },
  today: IsoDate,
  random: Random,
): number[] {
  const within = (years: number, mean: number) =>
    times(random.count(mean), () => random.between(FILING_YEARS, years));
  return [
    ...within(daysBetween(FIRST_DAY, today) / YEAR_DAYS, expected.ever),
    ...within(RECENT_YEARS, expected.lately),
  ].toSorted((a, b) => b - a);
}

/** The lease of what a sale would have sold. */
export function leaseOf(sale: Deal, yearsAgo: number, random: Random): Deal {
  const jeonseWon =
    (sale.priceWon / zonePremiumOf(sale.parcel, yearsAgo)) *
    (sale.type === "apartment" ? 0.54 : 0.7);
  const inMillions = (won: number, step: number) =>
    Math.ceil(won / step / 1_000_000) * step * 1_000_000;
  if (random.chance(0.55))
    return { ...sale, dealType: "jeonse", priceWon: inMillions(jeonseWon, 5) };
  const priceWon = inMillions(jeonseWon * random.pick([0.04, 0.1, 0.3]), 5);
  return {
    ...sale,
    dealType: "monthly",
    priceWon,
    monthlyRentWon: inMillions(((jeonseWon - priceWon) * 0.047) / 12, 0.05),
  };
}
