import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "../../../components";
import { SPACE } from "../../../theme";

export interface KeyEntry {
  label: string;
  mark: ReactNode;
}

export function Swatch({
  children,
  ...style
}: ViewStyle & { children?: ReactNode }) {
  return <View style={[styles.swatch, style]}>{children}</View>;
}

export function KeyList({ entries }: { entries: KeyEntry[] }) {
  return (
    <View style={styles.list}>
      {entries.map(({ label, mark }) => (
        <View key={label} style={styles.entry}>
          <View aria-hidden>{mark}</View>
          <Text variant="tag" color="secondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    minWidth: "43%",
    maxWidth: "100%",
  },
  label: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3, overflow: "hidden" },
});
