export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  tag: 5,
  button: 10,
  card: 12,
  sheet: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;
export const CONTENT_MAX_WIDTH = 960;
export const MOTION_MS = {
  sheetRise: 250,
  sheetLeave: 200,
  camera: 800,
} as const;

/** Only for what floats over the map or a screen. */
export const FLOATING = {
  boxShadow: "0 2px 10px rgba(11, 18, 32, 0.18)",
} as const;
