import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useFormat, useT } from "../../i18n";
import { SPACE } from "../../theme";
import { Text } from "../Text";
import { nearestPoint, type ChartSeries } from "./timeline";

interface Props {
  lines: (ChartSeries & { color: string; dashes: number[] | undefined })[];
  /** Each line reads out its point nearest to this month. */
  month: number;
  formatValue: (value: number) => string;
}

export function ChartLegend({ lines, month, formatValue }: Props) {
  const t = useT();
  const format = useFormat();
  return lines.map(({ label, points, interval, color, dashes }, index) => {
    const point = nearestPoint(points, month);
    if (!point) return null;
    const count =
      point.count === undefined
        ? ""
        : ` · ${t("common.deals", { count: point.count })}`;
    return (
      <View key={index} style={styles.row}>
        <View aria-hidden style={styles.swatch}>
          <Svg width={18} height={4}>
            <Line
              x1={0}
              x2={18}
              y1={2}
              y2={2}
              stroke={color}
              strokeWidth={3}
              strokeDasharray={dashes}
            />
          </Svg>
        </View>
        <View style={styles.words}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            <Text variant="captionStrong">{formatValue(point.value)}</Text>
            {`  ${format[interval](point.date)}${count}`}
          </Text>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm, paddingTop: SPACE.xs },
  swatch: { paddingTop: SPACE.sm },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
