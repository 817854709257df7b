const light = {
  primary: "#1e3a8a",
  onPrimary: "#ffffff",
  accent: "#2563eb",
  surface: "#ffffff",
  tint: "#f0f9ff",
  strongTint: "#e0f2fe",
  text: "#1e3a8a",
  secondary: "#475569",
  muted: "#5b6b82",
  border: "#bfdbfe",
  hairline: "#e2e8f0",
  rise: "#c81e1e",
  fall: "#2563eb",
  danger: "#c81e1e",
  success: "#047857",
  warning: "#b45309",
  neutralTint: "#f1f5f9",
  dangerTint: "#fef2f2",
  successTint: "#ecfdf5",
  warningTint: "#fffbeb",
  /** The sidebar and the toast, which are navy in both themes. */
  navy: "#1e3a8a",
  navyRaised: "#3451a3",
  onNavy: "#ffffff",
  onNavyMuted: "#c7d7fe",
  scrim: "rgba(11, 18, 32, 0.55)",
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  primary: "#93b4ff",
  onPrimary: "#0b1220",
  accent: "#7db0ff",
  surface: "#0f172a",
  tint: "#17233b",
  strongTint: "#1e2f50",
  text: "#e8eefc",
  secondary: "#b6c2d6",
  muted: "#94a3b8",
  border: "#33476e",
  hairline: "#243149",
  rise: "#fb8a8a",
  fall: "#7db0ff",
  danger: "#fb8a8a",
  success: "#4ade9b",
  warning: "#fbbf24",
  neutralTint: "#1e293b",
  dangerTint: "#3a1d27",
  successTint: "#0f2f2c",
  warningTint: "#33290f",
  navy: "#1b2c5a",
  navyRaised: "#2e4584",
  onNavy: "#ffffff",
  onNavyMuted: "#c7d7fe",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const COLORS = { light, dark };

/** Chart lines, told apart by colour-blind readers too. */
export const SERIES_COLORS = {
  light: ["#1e3a8a", "#d55e00", "#00876c", "#b5519c", "#2f8fd0", "#64748b"],
  dark: ["#93b4ff", "#ffa45c", "#4ade9b", "#eba0d6", "#67e8f9", "#cbd5e1"],
};

/** The small pictures that stand for the map styles. */
export const MAP_STYLE_SWATCHES = {
  light: {
    ground: "#eef2f6",
    lot: "#d3dbe6",
    park: "#d3ebd5",
    water: "#bfdcf5",
    road: "#ffffff",
    marker: light.primary,
  },
  dark: {
    ground: "#141d31",
    lot: "#27344e",
    park: "#17352f",
    water: "#16365c",
    road: "#34435f",
    marker: dark.primary,
  },
  satellite: {
    ground: "#5f6553",
    lot: "#858470",
    park: "#2f4d2c",
    water: "#27434d",
    road: "#a8a595",
    marker: light.surface,
  },
};
