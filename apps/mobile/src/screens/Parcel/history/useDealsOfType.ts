import type { DealDto, DealType, ParcelDto } from "@piljido/domain";
import { useRead, type Read } from "../../../api";

/** The lot's newest deals of a type. It asks the server only if those that came with the parcel are not enough. */
export function useDealsOfType(
  { pnu, history }: ParcelDto,
  dealType: DealType | null,
  isEnough: (deals: DealDto[]) => boolean,
): Read<DealDto[]> {
  const atHand = history.deals.items.filter(
    (deal) => !dealType || deal.dealType === dealType,
  );
  const needsMore =
    dealType !== null &&
    atHand.length < history.counts[dealType] &&
    !isEnough(atHand);
  const read = useRead(
    "deals",
    needsMore ? { pnu, dealTypes: [dealType] } : null,
  );
  const makesDo = !needsMore || (read.failure !== null && atHand.length > 0);
  return makesDo
    ? { ...read, data: atHand, failure: null }
    : { ...read, data: read.data?.items };
}
