import {
  toPyeong,
  type DealDto,
  type DealType,
  type UnitSize,
} from "@piljido/domain";
import { useRead, type Read } from "../../../api";

/** A price to hold a deposit against: one sale of the same size, or else a range of nearby ones. */
export interface Bearing {
  sale?: DealDto;
  lowWon: number;
  highWon: number;
}

export interface Bearings {
  lease: DealDto | undefined;
  prices: Bearing[];
  nearbySales: DealDto[];
}

/** As in the ratio itself. */
const isAtMarketPrice = (deal: DealDto) =>
  deal.status === "active" &&
  deal.priceWon > 0 &&
  !(deal.isShare || deal.isBulk || deal.lease?.isRenewal);

/** A villa rarely has enough deals for a ratio, so its latest deposit is held against the prices that there are. */
export function useDepositBearings(
  pnu: string,
  { propertyType: type, areaMin, areaMax, counts }: UnitSize,
  isWanted: boolean,
): Read<Bearings> {
  const dealsOf = (dealType: DealType) =>
    isWanted && counts[dealType] > 0
      ? { pnu, types: [type], dealTypes: [dealType], areaMin, areaMax }
      : null;
  const leases = useRead("deals", dealsOf("jeonse"));
  const sales = useRead("deals", dealsOf("sale"));
  const nearby = useRead(
    "comparables",
    isWanted ? { pnu, type, areaM2: areaMax } : null,
  );

  const sale = sales.data?.items.find(isAtMarketPrice);
  const range = nearby.data?.range;
  const prices: Bearing[] = [];
  if (sale)
    prices.push({ sale, lowWon: sale.priceWon, highWon: sale.priceWon });
  if (range)
    prices.push({
      lowWon: range.lowWon * toPyeong(areaMax),
      highWon: range.highWon * toPyeong(areaMax),
    });

  const reads = [leases, sales, nearby];
  return {
    ...nearby,
    data: nearby.data && {
      lease: leases.data?.items.find(isAtMarketPrice),
      prices,
      nearbySales: range ? nearby.data.sales.map(({ deal }) => deal) : [],
    },
    failure: reads.find(({ failure }) => failure)?.failure ?? null,
    retry: () =>
      reads.filter(({ failure }) => failure).forEach(({ retry }) => retry()),
  };
}
