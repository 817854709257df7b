import { PLACEMENTS, type MetaDto } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { SPACE, useTheme } from "../../theme";

const INK = {
  reported: "primary",
  inferred: "success",
  unplaced: "border",
} as const;

export function PlacedShare({ counts }: Pick<MetaDto, "counts">) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const placed = counts.reported + counts.inferred;
  const total = placed + counts.unplaced;
  if (total === 0) return null;
  // Cut down, so that 100% means every deal.
  const pct = Math.floor((placed * 1000) / total) / 10;

  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="secondary">
        {t("settings.placed")}
      </Text>
      <Text variant="headline">{format.percent(pct, 1)}</Text>
      <View style={styles.bar}>
        {PLACEMENTS.map((placement) => (
          <View
            key={placement}
            style={{
              flexGrow: counts[placement],
              backgroundColor: colors[INK[placement]],
            }}
          />
        ))}
      </View>
      {PLACEMENTS.map((placement) => (
        <View key={placement} style={styles.key}>
          <View
            style={[styles.dot, { backgroundColor: colors[INK[placement]] }]}
          />
          <Text variant="caption" color="secondary" style={styles.name}>
            {t(`terms.placement.${placement}`)}
          </Text>
          <Text variant="captionStrong">
            {t("common.deals", { count: counts[placement] })}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="muted" style={styles.note}>
        {t("settings.placedNote")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.lg },
  bar: {
    flexDirection: "row",
    height: 8,
    marginVertical: SPACE.sm,
    overflow: "hidden",
    borderRadius: 4,
  },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flex: 1 },
  note: { marginTop: SPACE.sm },
});
