import { DEAL_TYPES, type DealDto, type ParcelDto } from "@piljido/domain";
import { ReadState, Tag, Text } from "../../../components";
import { DealTags } from "../../../components/deals/DealTags";
import { PricesPerPyeong } from "../../../components/deals/PricesPerPyeong";
import { propertyOf } from "../../../components/deals/wording";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { useFilters } from "../../../stores/filters";
import { Headline } from "../Headline";
import { useDealsOfType } from "./useDealsOfType";

const setsPrice = (deal: DealDto) => deal.status === "active" && !deal.isShare;

/** As on the marker: the latest live, whole deal of the type that the map shows, or else the latest, tagged. */
export function LatestDeal({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const format = useFormat();
  const onMap = useFilters(({ filters }) => filters.dealTypes);
  const dealType = [...(onMap ?? []), ...DEAL_TYPES].find(
    (type) => parcel.history.counts[type] > 0,
  );
  const read = useDealsOfType(parcel, dealType ?? null, (deals) =>
    deals.some(setsPrice),
  );

  return (
    <ReadState read={read} banner={false}>
      {(deals) => {
        const deal = deals.find(setsPrice) ?? deals[0];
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
            </Headline>
          )
        );
      }}
    </ReadState>
  );
}
