import type { PartialDate } from "@piljido/domain";

export interface ChartPoint {
  date: PartialDate;
  value: number;
  /** How many deals it is made of. */
  count?: number;
}

export interface ChartSeries {
  label: string;
  /** The time that each point stands for. */
  interval: "month" | "quarter" | "year";
  /** Oldest first. */
  points: ChartPoint[];
  color?: string;
}

/** Months since the year 0. */
export function monthOf(date: PartialDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7) || 1) - 1;
}

export function dateOfMonth(month: number): PartialDate {
  return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, "0")}`;
}

/** Evenly spaced months that cover every point, so that a quiet year takes a year's width. */
export function timelineOf(series: ChartSeries[]): number[] {
  const months = series.flatMap(({ points }) =>
    points.map((point) => monthOf(point.date)),
  );
  if (months.length === 0) return [];
  const first = Math.min(...months);
  const last = Math.max(...months);
  const step =
    [12, 3].find((size) => months.every((month) => month % size === 0)) ?? 1;
  if (first === last) return [first];
  return Array.from(
    { length: (last - first) / step + 1 },
    (_, index) => first + index * step,
  );
}

export function nearestPoint(
  points: ChartPoint[],
  month: number,
): ChartPoint | undefined {
  const distance = (point: ChartPoint) => Math.abs(monthOf(point.date) - month);
  return points.reduce<ChartPoint | undefined>(
    (best, point) => (best && distance(best) < distance(point) ? best : point),
    undefined,
  );
}
