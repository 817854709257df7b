import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme";
import { Text } from "./Text";

/** A small label and its figure, for cards and rows where a `FactRow` is too tall. */
export function LedgerLine({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="captionStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
