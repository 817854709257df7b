import type { DealDto } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import { DealRow } from "../../../components/deals";
import { dealColumns } from "../../../components/deals/dealColumns";
import { ExportButton, tableOf } from "../../../export";
import { useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { GrowingList } from "../GrowingList";

interface Props {
  title: string;
  deals: DealDto[];
  /** Names each deal's lot. */
  place?: boolean;
}

export function DealsBehind({ title, deals, place }: Props) {
  const t = useT();
  return (
    <>
      <View style={styles.head}>
        <Text variant="captionStrong" color="secondary" style={styles.title}>
          {dotted(title, t("common.deals", { count: deals.length }))}
        </Text>
        <ExportButton
          name={title}
          table={() => tableOf(dealColumns(t), deals)}
        />
      </View>
      <GrowingList items={deals} first={3}>
        {(deal) => <DealRow key={deal.id} deal={deal} place={place} />}
      </GrowingList>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", marginTop: SPACE.sm },
  title: { flex: 1 },
});
