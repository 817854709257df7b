import type { SceneLayer } from "../mapView";
import { THEME_COLORS } from "../palette";
import {
  byProperty,
  byZoom,
  get,
  haloedText,
  shownIf,
  type LayerOptions,
} from "./style";

const BUSINESS_NAME_ZOOM = 17;

export function rentDistrictLayers({ colorLayer }: LayerOptions): SceneLayer[] {
  return [
    {
      id: "rent-fills",
      type: "fill",
      source: "rentDistricts",
      paint: {
        "fill-color": THEME_COLORS.rent,
        "fill-opacity": colorLayer ? 0 : 0.12,
      },
    },
    {
      id: "rent-lines",
      type: "line",
      source: "rentDistricts",
      paint: {
        "line-color": THEME_COLORS.rent,
        "line-width": 2,
        "line-dasharray": [2, 1.5],
      },
    },
  ];
}

export function themeLayer({ palette, drawing }: LayerOptions): SceneLayer {
  return {
    id: "theme-points",
    type: "symbol",
    source: "themePoints",
    layout: {
      ...shownIf(!drawing),
      "icon-image": ["concat", "theme-", get("theme")],
      "icon-size": byZoom([15, 0.85], [17, 1]),
      "icon-padding": byZoom([15, 6], [18, 0]),
      "symbol-sort-key": get("order"),
      "text-field": [
        "step",
        ["zoom"],
        byProperty("theme", { rent: get("label") }, ""),
        BUSINESS_NAME_ZOOM,
        get("label"),
      ],
      "text-optional": true,
      "text-size": 11,
      "text-max-width": 20,
      "text-anchor": "top",
      "text-offset": [0, 1.25],
    },
    paint: haloedText(palette.text, palette),
  };
}
