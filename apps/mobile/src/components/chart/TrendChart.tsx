import { useState } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { useFormat } from "../../i18n";
import { FONTS, useTheme } from "../../theme";
import { ChartLegend } from "./ChartLegend";
import { dateOfMonth, monthOf, timelineOf, type ChartSeries } from "./timeline";

const HEIGHT = 190;
const MAX_DOTTED_POINTS = 40;
const DASHES = [undefined, [7, 4], [2, 4], [9, 3, 2, 3]];

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  series: ChartSeries[];
  formatValue: (won: number) => string;
}

/** Amounts of won over time. The legend reads out the latest points, or those nearest to a tap. */
export function TrendChart({ label, series, formatValue }: Props) {
  const { colors, seriesColors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [tappedMonth, setTappedMonth] = useState<number>();

  const lines = series
    .map((each, index) => ({
      ...each,
      color:
        each.color ??
        seriesColors[index % seriesColors.length] ??
        colors.primary,
      dashes: DASHES[index % DASHES.length],
      values: new Map(
        each.points.map((point) => [monthOf(point.date), point.value]),
      ),
    }))
    .filter((line) => line.points.length > 0);
  const months = timelineOf(lines);
  const lastMonth = months.at(-1);
  if (lastMonth === undefined) return null;

  const rows = months.map((month): Record<string, string | number | null> => ({
    date: dateOfMonth(month),
    ...Object.fromEntries(
      lines.map((line, index) => [
        `line${index}`,
        line.values.get(month) ?? null,
      ]),
    ),
  }));
  const values = lines.flatMap((line) => [...line.values.values()]);
  const tappedIndex = months.findIndex((month) => month === tappedMonth);
  const formatDate = lines.every((line) => line.interval === "year")
    ? format.year
    : format.month;

  return (
    <View>
      <View
        role="img"
        aria-label={label}
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={label}
            data={rows}
            xKey="date"
            series={lines.map((line, index) => ({
              yKey: `line${index}`,
              label: line.label,
              color: line.color,
              strokeWidth: 2,
              strokeDasharray: line.dashes,
              dot: line.points.length <= MAX_DOTTED_POINTS && {
                radius: 3,
                fill: "series",
                strokeWidth: 0,
              },
            }))}
            width={width}
            height={HEIGHT}
            connectNulls
            showHorizontalGridLines
            legend={false}
            labelStrategy="skip"
            labelMinGap={20}
            yDomain={{
              min: Math.min(...values) * 0.95,
              max: Math.max(...values) * 1.05,
              nice: true,
            }}
            formatXLabel={(date) => formatDate(String(date))}
            formatYLabel={format.shortMoney}
            crosshair
            selectedIndex={tappedIndex < 0 ? undefined : tappedIndex}
            interaction={{
              mode: "tap",
              onSelect: ({ index }) => setTappedMonth(months[index]),
            }}
            theme={{
              background: "transparent",
              plotBackground: "transparent",
              grid: colors.hairline,
              axis: colors.border,
              text: colors.muted,
              mutedText: colors.muted,
              typography: { fontFamily: FONTS.regular, axisLabelSize: 11 },
            }}
          />
        )}
      </View>
      <ChartLegend
        lines={lines}
        month={months[tappedIndex] ?? lastMonth}
        formatValue={formatValue}
      />
    </View>
  );
}
