import {
  pricePeriod,
  type ComparablesDto,
  type IsoDate,
  type Period,
} from "@piljido/domain";
import type { Subject } from "./subject.js";

export const RULE = { radiusM: 500, sizeTolerancePct: 30, minimumSales: 5 };
/** For whole properties with too few sales inside the usual radius. */
export const WIDER_RADIUS_M = 1000;
export const MAX_SALES = 12;
/** So that one neighbouring complex cannot set the figure. */
export const MAX_SALES_PER_NEIGHBOUR = 3;

/** Whole properties sell too rarely for a single year. */
export function periodEnding(to: IsoDate, { basis }: Subject): Period {
  return pricePeriod(to, basis === "exclusiveArea" ? 1 : 3);
}

export function quartiles(prices: number[]): ComparablesDto["range"] {
  if (prices.length < RULE.minimumSales) return null;
  const sorted = prices.toSorted((a, b) => a - b);
  const at = (share: number) => {
    const position = (sorted.length - 1) * share;
    const [below = NaN, above = below] = sorted.slice(Math.floor(position));
    return below + (above - below) * (position % 1);
  };
  return { lowWon: at(0.25), medianWon: at(0.5), highWon: at(0.75) };
}
