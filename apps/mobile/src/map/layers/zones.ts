import type { SceneLayer, StyleValue } from "../mapView";
import type { Palette } from "../palette";
import { ZONE_COLORS } from "../../theme/zoneColors";
import {
  bubbleLayout,
  byProperty,
  byZoom,
  get,
  haloedText,
  is,
  shownIf,
  textRun,
  type LayerOptions,
} from "./style";

const ZONE_EDGE_NAME_ZOOM = 16;
const PROJECT_TYPE_ZOOM = 14;

function zoneColor(palette: Palette): StyleValue {
  return byProperty("projectType", ZONE_COLORS[palette.scheme], palette.muted);
}

export function zoneShapeLayers({
  palette,
  colorLayer,
}: LayerOptions): SceneLayer[] {
  const color = zoneColor(palette);
  const width = (points: number): StyleValue => [
    "case",
    is("chosen", true),
    points + 2,
    points,
  ];
  return [
    {
      id: "zone-fills",
      type: "fill",
      source: "zones",
      paint: {
        "fill-color": color,
        // A tint would make a colour layer disagree with its legend.
        "fill-opacity": byZoom(
          [11, 0.4],
          [14, 0.18],
          [15, colorLayer ? 0 : 0.1],
          [17, colorLayer ? 0 : 0.06],
        ),
      },
    },
    {
      id: "zone-casings",
      type: "line",
      source: "zones",
      minzoom: 15,
      layout: { ...shownIf(colorLayer !== null), "line-join": "round" },
      paint: { "line-color": palette.halo, "line-width": 5 },
    },
    {
      id: "zone-lines",
      type: "line",
      source: "zones",
      layout: { "line-join": "round" },
      paint: {
        "line-color": color,
        "line-width": byZoom(
          [10, width(0.5)],
          [14, width(1.3)],
          [17, width(2.4)],
        ),
      },
    },
    {
      id: "zone-dots",
      type: "circle",
      source: "zoneDots",
      paint: {
        "circle-color": color,
        "circle-opacity": 0.8,
        "circle-radius": byZoom([8, 1], [11, 2], [15, 5]),
        "circle-stroke-color": palette.halo,
        "circle-stroke-width": byZoom([10, 0], [14, 1]),
      },
    },
  ];
}

/** Close in, a zone's badge may lie off screen, so its edge carries its name and stage. */
export function zoneEdgeNameLayer({ palette }: LayerOptions): SceneLayer {
  return {
    id: "zone-edge-names",
    type: "symbol",
    source: "zoneEdges",
    minzoom: ZONE_EDGE_NAME_ZOOM,
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": 420,
      "text-field": get("label"),
      "text-size": 11,
      "text-max-angle": 25,
      "text-offset": [0, 0.9],
    },
    paint: { ...haloedText(zoneColor(palette), palette), "text-halo-width": 2 },
  };
}

export function zoneBadgeLayer({ palette, drawing }: LayerOptions): SceneLayer {
  const text = (stage: "stage" | "typeAndStage"): StyleValue => [
    "format",
    ...textRun("name", 1.2, palette.text),
    ...textRun(stage, 1, zoneColor(palette)),
    ...textRun("figures", 1, palette.subtleText),
  ];
  return {
    id: "zone-badges",
    type: "symbol",
    source: "zoneBadges",
    minzoom: 9,
    layout: {
      ...shownIf(!drawing),
      ...bubbleLayout(get("projectType"), palette, { textSize: 10.5 }),
      "icon-padding": byZoom([10, 18], [12, 8], [14, 0]),
      "text-field": [
        "step",
        ["zoom"],
        text("stage"),
        PROJECT_TYPE_ZOOM,
        text("typeAndStage"),
      ],
      "text-line-height": 1.3,
      "symbol-sort-key": get("order"),
    },
  };
}
