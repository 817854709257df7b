import type { AssessedPrice } from "@piljido/domain";

export interface Change {
  pct: number;
  /** The year compared with, which is not the one before where the record has a gap. */
  since: number;
}

/** Takes prices oldest first, and gives them newest first, each with its change. */
export function yearlyChanges(prices: AssessedPrice[]) {
  return prices
    .map((price, index) => {
      const earlier = prices[index - 1];
      const change: Change | null = earlier?.wonPerM2
        ? {
            pct: 100 * (price.wonPerM2 / earlier.wonPerM2 - 1),
            since: earlier.year,
          }
        : null;
      return { ...price, change };
    })
    .reverse();
}
