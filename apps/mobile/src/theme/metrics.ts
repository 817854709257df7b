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
export const MOTION_MS = { sheetLeave: 200, camera: 800 } as const;

export const SHEET_MOTION = {
  // Comes to rest in about 300 ms. The library's own spring creeps on for a second.
  animationConfigs: {
    mass: 1,
    stiffness: 700,
    damping: 53,
    overshootClamping: true,
    energyThreshold: 1e-5,
  },
  // Without it, a sheet dragged all the way down stops on its closed position and never reports closing.
  enableOverDrag: true,
};

/** Only for what floats over the map or a screen. */
export const FLOATING = {
  boxShadow: "0 2px 10px rgba(11, 18, 32, 0.18)",
} as const;
