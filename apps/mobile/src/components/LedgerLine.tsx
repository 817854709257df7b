import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  /** For words that stand where a figure would. */
  muted?: boolean;
}

/** A small label and its figure, for cards and rows where a `FactRow` is too tall. */
export function LedgerLine({ label, value, muted }: Props) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={muted ? "caption" : "captionStrong"}
        color={muted ? "muted" : "text"}
        align="right"
        style={styles.value}
      >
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
