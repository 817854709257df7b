import type { TrendSeries } from "@piljido/domain";
import { useFormat, useT } from "../../i18n";
import { TrendChart } from "./TrendChart";

interface Props {
  label: string;
  /** Without a label of its own, a trend is named by its type, deal type and basis. */
  trends: (TrendSeries & { label?: string; color?: string })[];
}

/** The API's trends of price per pyeong. */
export function PriceTrendChart({ label, trends }: Props) {
  const t = useT();
  const format = useFormat();
  const series = trends.map((trend) => ({
    label:
      trend.label ??
      [
        t(`terms.propertyType.${trend.propertyType}`),
        t(`terms.dealType.${trend.dealType}`),
        t(`terms.basis.${trend.basis}`),
      ].join(" · "),
    color: trend.color,
    interval: trend.interval,
    points: trend.points.map(({ date, wonPerPyeong, count }) => ({
      date,
      value: wonPerPyeong,
      count,
    })),
  }));
  return (
    <TrendChart label={label} series={series} formatValue={format.perPyeong} />
  );
}
