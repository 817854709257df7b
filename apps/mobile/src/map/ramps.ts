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
  under10: "#fdf3c0",
  "10to19": "#fbd58a",
  "20to29": "#f0a262",
  "30plus": "#c8654a",
  underConstruction: "#3b9fdb",
};

/** The Okabe–Ito hues, paler for the commonest uses and with indigo in place of black. */
export const USE_COLORS: Record<UseClass, string> = {
  house: "#f6eb96",
  multiUnit: "#efb455",
  retail: "#85c8ef",
  office: "#1f7fba",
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
