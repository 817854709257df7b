import type { DealsQuery, DealType, ParcelDto } from "@piljido/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Footnote, ReadState, Section } from "../../../components";
import { DealRow, ExportDealsButton } from "../../../components/deals";
import { DealTypeChips } from "../../../components/deals/DealTypeChips";
import { useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { useRootNavigation } from "../../../navigation";
import { SPACE } from "../../../theme";
import { useNewestDeals } from "./useNewestDeals";

const SHOWN_DEALS = 10;

export function RecentDeals({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const navigation = useRootNavigation();
  const [dealType, setDealType] = useState<DealType | null>(null);
  const filter = dealType ? { dealTypes: [dealType] } : {};
  const read = useNewestDeals(
    parcel,
    filter,
    (deals) => deals.length >= SHOWN_DEALS,
  );

  const { counts } = parcel.history;
  const total = counts[dealType ?? "total"];
  const query: DealsQuery = { pnu: parcel.pnu, ...filter };
  const title = t("parcel.history.dealsOf", { place: parcel.lotLabel });

  return (
    <Section
      title={t("parcel.history.deals")}
      note={dotted(
        t("common.deals", { count: counts.total }),
        counts.canceled > 0 &&
          t("parcel.history.canceledCount", { canceled: counts.canceled }),
      )}
      trailing={<ExportDealsButton query={query} title={title} />}
    >
      <DealTypeChips value={dealType} onChange={setDealType} counts={counts} />
      <ReadState read={read} banner={false}>
        {(deals) =>
          deals
            .slice(0, SHOWN_DEALS)
            .map((deal) => <DealRow key={deal.id} deal={deal} />)
        }
      </ReadState>
      <Footnote>{t("parcel.history.tapHint")}</Footnote>
      {total > SHOWN_DEALS && (
        <Button
          variant="secondary"
          label={t("parcel.history.seeAll", { total })}
          onPress={() => navigation.navigate("Deals", { query, title })}
          style={styles.seeAll}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ seeAll: { marginTop: SPACE.md } });
