import { SLOPE_BAND_DEG, type AgeBand, type UseClass } from "@piljido/domain";

export type ColorLayer = "landPrice" | "age" | "use" | "slope";

// Ordered ramps darken steadily, so that they read without telling hues apart.

/** Won per m². The steps are closest where most city lots lie. */
export const LAND_PRICE_RAMP: [wonPerM2: number, color: string][] = [
  [0, "#fffbd6"],
  [100_000, "#fdf0ae"],
  [1_000_000, "#fedf99"],
  [2_000_000, "#fec484"],
  [3_000_000, "#fea772"],
  [5_000_000, "#f87c5f"],
  [7_000_000, "#e95a63"],
  [10_000_000, "#cd4071"],
  [15_000_000, "#a1307e"],
  [30_000_000, "#6f1f81"],
  [200_000_000, "#2c115f"],
];

export const AGE_COLORS: Record<AgeBand, string> = {
  under10: "#fdf0b0",
  "10to19": "#fdc563",
  "20to29": "#ea8330",
  "30plus": "#a8420f",
  underConstruction: "#2b9fd8",
};

/** The Okabe–Ito set, with indigo in place of black. */
export const USE_COLORS: Record<UseClass, string> = {
  house: "#f0e442",
  multiUnit: "#e69f00",
  retail: "#56b4e9",
  office: "#0072b2",
  lodging: "#cc79a7",
  industrial: "#4b3a9c",
  civic: "#009e73",
  other: "#d55e00",
};

/** The last band takes in everything steeper. */
export const SLOPE_RAMP = [
  "#f7fcc4",
  "#d3eeb3",
  "#9ad8b8",
  "#5cc0c0",
  "#2ba0c2",
  "#2075b3",
  "#234a9f",
  "#14206e",
].map((color, band): [fromDeg: number, color: string] => [
  band * SLOPE_BAND_DEG,
  color,
]);
