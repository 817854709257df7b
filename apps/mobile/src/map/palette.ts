import type { Theme } from "@piljido/domain";
import type { BaseStyle } from "./mapView";

export const SCHEMES = ["light", "dark"] as const;
type Scheme = (typeof SCHEMES)[number];

const LIGHT = {
  beyond: "#e8eaee",
  land: "#f3f5f8",
  lot: "#e9edf3",
  lotLine: "#c5cedb",
  road: "#ffffff",
  water: "#b9dbf5",
  green: "#d3e9d0",
  farm: "#ebf0da",
  school: "#f4eedb",
  rail: "#dfe0e8",
  boundary: "#a3b0c4",
  placeName: "#55657d",
  text: "#1e293b",
  subtleText: "#475569",
  halo: "#ffffff",
  card: "#ffffff",
  cadastre: "#9a5b1e",
  selection: "#2563eb",
  highlight: "#047857",
  invalid: "#c81e1e",
  price: "#1e3a8a",
  fresh: "#c81e1e",
  muted: "#5b6b82",
  onBubble: "#ffffff",
  onBubbleSubtle: "#eaf0ff",
  onBubbleWarning: "#fde68a",
};

type MapColors = Record<keyof typeof LIGHT, string>;

const DARK: MapColors = {
  beyond: "#080d18",
  land: "#101827",
  lot: "#151f31",
  lotLine: "#2a3850",
  road: "#2b3850",
  water: "#123556",
  green: "#15302a",
  farm: "#1c2a25",
  school: "#262833",
  rail: "#202637",
  boundary: "#46587a",
  placeName: "#94a3b8",
  text: "#e8eefc",
  subtleText: "#b6c2d6",
  halo: "#0b1220",
  card: "#0f172a",
  cadastre: "#e0b070",
  selection: "#7db0ff",
  highlight: "#4ade9b",
  invalid: "#fb8a8a",
  price: "#93b4ff",
  fresh: "#fb8a8a",
  muted: "#94a3b8",
  onBubble: "#0b1220",
  onBubbleSubtle: "#17233b",
  onBubbleWarning: "#5c1a06",
};

export interface Palette extends MapColors {
  scheme: Scheme;
}

export const PALETTES: Record<BaseStyle, Palette> = {
  light: { ...LIGHT, scheme: "light" },
  dark: { ...DARK, scheme: "dark" },
  // Imagery is dark and busy, so lines on it are bright.
  satellite: {
    ...DARK,
    scheme: "dark",
    lotLine: "#cbd5e1",
    cadastre: "#fde68a",
    selection: "#38e1ff",
  },
};

/** Each carries a white icon. */
export const THEME_COLORS: Record<Theme, string> = {
  medical: "#dc2626",
  academy: "#7c3aed",
  professional: "#475569",
  food: "#ea580c",
  lodging: "#0284c7",
  smallUnderConstruction: "#a16207",
  entertainment: "#db2777",
  rent: "#0d9488",
};
