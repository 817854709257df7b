import type { ProjectType } from "@piljido/domain";

/** Each keeps a contrast of 4.5 on its theme's surface, so it also serves for text. */
export const ZONE_COLORS: Record<
  "light" | "dark",
  Record<ProjectType, string>
> = {
  light: {
    redevelopment: "#c2410c",
    reconstruction: "#0369a1",
    moaTown: "#15803d",
    streetHousing: "#8a6100",
    rapidIntegrated: "#7e22ce",
    urbanPublic: "#be185d",
  },
  dark: {
    redevelopment: "#fb923c",
    reconstruction: "#38bdf8",
    moaTown: "#4ade80",
    streetHousing: "#facc15",
    rapidIntegrated: "#c4a0ff",
    urbanPublic: "#f9a8d4",
  },
};
