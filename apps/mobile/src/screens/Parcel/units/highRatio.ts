import type { DealDto } from "@piljido/domain";
import type { Bearing } from "./useDepositBearings";

/** From here up, the trade speaks of a deposit at risk (깡통전세). */
const HIGH_RATIO_PCT = 80;

export const isHighRatio = (pct: number) => Math.round(pct) >= HIGH_RATIO_PCT;

export const mayBeHigh = (lease: DealDto, { lowWon }: Bearing) =>
  isHighRatio((100 * lease.priceWon) / lowWon);
