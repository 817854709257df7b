import { DEAL_TYPES, type DealFilter, type ParcelDto } from "@piljido/domain";
import type { ReactElement } from "react";
import { ReadState, Tag, Text } from "../../../components";
import { DealTags } from "../../../components/deals/DealTags";
import { PricesPerPyeong } from "../../../components/deals/PricesPerPyeong";
import { propertyOf } from "../../../components/deals/wording";
import { useFormat, useT } from "../../../i18n";
import { describeFilters } from "../../../i18n/describeFilters";
import { dotted } from "../../../i18n/dotted";
import { dealFilterOf, dealTypesOf, useFilters } from "../../../stores/filters";
import { Headline } from "../Headline";
import { markerDeal, setsPrice } from "./markerDeal";
import { useNewestDeals } from "./useNewestDeals";

/** The deal on the lot's marker. A lot that the filters leave without a marker shows its latest sale, or else lease. */
export function LatestDeal({ parcel }: { parcel: ParcelDto }) {
  const filters = useFilters((state) => state.filters);
  const traded = DEAL_TYPES.filter((type) => parcel.history.counts[type] > 0);
  return (
    <LatestMatch
      parcel={parcel}
      filter={{ ...dealFilterOf(filters), dealTypes: dealTypesOf(filters) }}
      otherwise={
        <LatestMatch
          parcel={parcel}
          filter={{ dealTypes: traded.slice(0, 1) }}
        />
      }
    />
  );
}

interface Props {
  parcel: ParcelDto;
  filter: DealFilter;
  otherwise?: ReactElement;
}

function LatestMatch({ parcel, filter, otherwise }: Props) {
  const t = useT();
  const format = useFormat();
  const read = useNewestDeals(parcel, filter, (deals) => deals.some(setsPrice));
  if (otherwise && (read.failure || read.data?.length === 0)) return otherwise;

  const { types, from, to } = filter;
  return (
    <ReadState read={read} banner={false}>
      {(deals) => {
        const deal = markerDeal(deals);
        return (
          deal && (
            <Headline
              label={dotted(
                t(`parcel.history.latest.${deal.dealType}`),
                format.fullDate(deal.contractDate),
              )}
              figure={format.dealPrice(deal)}
              struck={deal.status === "canceled"}
              tags={
                <>
                  <DealTags deal={deal} />
                  {deal.placement === "inferred" && (
                    <Tag label={t("terms.placement.inferred")} />
                  )}
                </>
              }
            >
              <Text variant="caption" color="secondary">
                {propertyOf(deal, t, format)}
              </Text>
              <PricesPerPyeong deal={deal} />
              {types?.length || from || to ? (
                <Text variant="captionStrong" color="accent">
                  {t("zones.filtered", {
                    criteria: describeFilters({ types, from, to }, t),
                  })}
                </Text>
              ) : null}
            </Headline>
          )
        );
      }}
    </ReadState>
  );
}
