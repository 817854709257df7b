export const AGE_BANDS = [
  "under10",
  "10to19",
  "20to29",
  "30plus",
  "underConstruction",
] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function ageBandOf(years: number): AgeBand {
  if (years < 10) return "under10";
  if (years < 20) return "10to19";
  return years < 30 ? "20to29" : "30plus";
}

export const USE_CLASSES = [
  "house",
  "multiUnit",
  "retail",
  "office",
  "lodging",
  "industrial",
  "civic",
  "other",
] as const;
export type UseClass = (typeof USE_CLASSES)[number];

export const SLOPE_BAND_DEG = 5;
