import type { DealDto } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { useFormat, useT } from "../../i18n";
import { SPACE } from "../../theme";
import { Text } from "../Text";

/** Each of a deal's prices per pyeong, after the name of its basis. */
export function PricesPerPyeong({ deal }: { deal: DealDto }) {
  const t = useT();
  const format = useFormat();
  if (deal.pricesPerPyeong.length === 0) return null;
  return (
    <View style={styles.prices}>
      {deal.pricesPerPyeong.map(({ basis, won }) => (
        <Text key={basis} variant="caption" color="muted">
          {t(`terms.basis.${basis}`)}{" "}
          <Text variant="captionStrong" struck={deal.status === "canceled"}>
            {format.perPyeong(won)}
          </Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
});
