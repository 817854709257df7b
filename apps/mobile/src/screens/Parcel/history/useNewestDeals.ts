import {
  DEAL_TYPES,
  type DealDto,
  type DealFilter,
  type ParcelDto,
} from "@piljido/domain";
import { useRead, type Read } from "../../../api";

function matches(deal: DealDto, { types, from, to }: DealFilter): boolean {
  const year = Number(deal.contractDate.slice(0, 4));
  return (
    (!types?.length || types.includes(deal.propertyType)) &&
    year >= (from ?? year) &&
    year <= (to ?? year)
  );
}

/** The lot's newest deals under a filter. It asks the server only if those that came with the parcel are not enough. */
export function useNewestDeals(
  { pnu, history }: ParcelDto,
  filter: DealFilter,
  isEnough: (deals: DealDto[]) => boolean,
): Read<DealDto[]> {
  const dealTypes = filter.dealTypes ?? [...DEAL_TYPES];
  const ofDealTypes = history.deals.items.filter(({ dealType }) =>
    dealTypes.includes(dealType),
  );
  const total = dealTypes.reduce((sum, type) => sum + history.counts[type], 0);
  const atHand = ofDealTypes.filter((deal) => matches(deal, filter));
  const needsMore = ofDealTypes.length < total && !isEnough(atHand);
  const read = useRead("deals", needsMore ? { pnu, ...filter } : null);
  const makesDo = !needsMore || (read.failure !== null && atHand.length > 0);
  return makesDo
    ? { ...read, data: atHand, failure: null }
    : { ...read, data: read.data?.items };
}
