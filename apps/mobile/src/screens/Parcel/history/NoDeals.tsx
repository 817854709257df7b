import { StyleSheet, View } from "react-native";
import { Button, LedgerLine, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { SPACE } from "../../../theme";
import type { TabProps } from "../tabs";

/** Most lots have never been sold, so this offers the next best figures. */
export function NoDeals({ parcel, openTab }: TabProps) {
  const t = useT();
  const format = useFormat();
  const assessed = parcel.assessedPrices.at(-1);
  return (
    <View style={styles.state}>
      <Text variant="bodyStrong">{t("parcel.history.none")}</Text>
      {assessed && (
        <LedgerLine
          label={t("parcel.assessed.latest", { year: assessed.year })}
          value={format.perM2(assessed.wonPerM2)}
        />
      )}
      <Button
        variant="secondary"
        label={t("parcel.history.seeComparables")}
        onPress={() => openTab("comparables")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: SPACE.sm, paddingTop: SPACE.lg },
});
