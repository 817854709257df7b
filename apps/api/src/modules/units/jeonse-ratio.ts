import type { DealDto, JeonseRatio } from "@piljido/domain";

/** The two bounds hold for sales and for leases each. */
export const RATIO_RULE = { months: 12, minimumDeals: 3, maximumDeals: 100 };

function medianWon(deals: DealDto[]): number {
  const prices = deals.map((deal) => deal.priceWon).sort((a, b) => a - b);
  const middle = (prices.length - 1) / 2;
  return (
    ((prices[Math.floor(middle)] ?? NaN) + (prices[Math.ceil(middle)] ?? NaN)) /
    2
  );
}

export function jeonseRatioOf(
  sales: DealDto[],
  leases: DealDto[],
): JeonseRatio | null {
  const dates = [...sales, ...leases].map((deal) => deal.contractDate).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (
    !from ||
    !to ||
    Math.min(sales.length, leases.length) < RATIO_RULE.minimumDeals
  )
    return null;
  const [saleWon, jeonseWon] = [medianWon(sales), medianWon(leases)];
  return {
    pct: (100 * jeonseWon) / saleWon,
    saleWon,
    jeonseWon,
    period: { from, to },
    sales,
    leases,
  };
}
