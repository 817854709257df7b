/**
 * 국토교통부 표준건축비 in won per m² of floor area, from the ministry's yearly notices as the press
 * reported them (checked 2027-01). The notices of 2005 to 2010 were not found.
 */
const STANDARD_COSTS: [year: number, wonPerM2: number][] = [
  [2003, 1_192_000],
  [2004, 1_270_000],
  [2011, 1_627_000],
  [2012, 1_630_000],
  [2013, 1_664_000],
  [2014, 1_693_000],
  [2015, 1_715_000],
  [2016, 1_762_000],
  [2017, 1_812_000],
  [2018, 1_859_000],
  [2019, 1_923_000],
  [2020, 2_000_000],
  [2021, 2_048_000],
  [2022, 2_130_000],
  [2023, 2_257_000],
  [2024, 2_319_000],
  [2025, 2_380_000],
  [2026, 2_392_000],
];

/** A year without a known notice takes the nearest one. */
export function standardCostPerM2(year: number): number {
  return STANDARD_COSTS.reduce((nearest, next) =>
    Math.abs(next[0] - year) <= Math.abs(nearest[0] - year) ? next : nearest,
  )[1];
}
