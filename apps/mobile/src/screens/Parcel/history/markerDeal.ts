import type { DealDto } from "@piljido/domain";

export const setsPrice = (deal: DealDto) =>
  deal.status === "active" && !deal.isShare;

/** The server's order, in which the names of the types settle a tie within a day. */
const rankOf = (deal: DealDto) =>
  [
    setsPrice(deal),
    deal.contractDate,
    deal.status === "active",
    deal.dealType,
    deal.propertyType,
  ].join(" ");

/** The deal whose price a marker shows: the latest live, whole one, or else the latest. Takes deals newest first. */
export function markerDeal(deals: DealDto[]): DealDto | undefined {
  return deals.reduce<DealDto | undefined>(
    (best, deal) => (best && rankOf(best) >= rankOf(deal) ? best : deal),
    undefined,
  );
}
