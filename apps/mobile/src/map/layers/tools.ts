import type { SceneLayer, StyleValue } from "../mapView";
import { bubbleLayout, get, is, type LayerOptions } from "./style";

export function drawingLayers({
  palette,
  colorLayer,
}: LayerOptions): SceneLayer[] {
  const color: StyleValue = [
    "case",
    is("invalid", true),
    palette.invalid,
    palette.selection,
  ];
  const line = {
    type: "line",
    source: "drawing",
    filter: is("part", "line"),
    layout: { "line-join": "round", "line-cap": "round" },
  } as const;
  return [
    {
      id: "drawing-fill",
      type: "fill",
      source: "drawing",
      filter: is("part", "area"),
      paint: { "fill-color": color, "fill-opacity": colorLayer ? 0 : 0.16 },
    },
    {
      ...line,
      id: "drawing-casing",
      paint: { "line-color": palette.halo, "line-width": 6 },
    },
    {
      ...line,
      id: "drawing-line",
      paint: { "line-color": color, "line-width": 3 },
    },
    {
      id: "drawing-start",
      type: "circle",
      source: "drawing",
      filter: is("tap", "closeShape"),
      paint: {
        "circle-color": color,
        "circle-opacity": 0.25,
        "circle-radius": 16,
      },
    },
    {
      id: "drawing-vertices",
      type: "circle",
      source: "drawing",
      filter: is("part", "vertex"),
      paint: {
        "circle-color": palette.halo,
        "circle-radius": 4,
        "circle-stroke-color": color,
        "circle-stroke-width": 2.5,
      },
    },
    {
      id: "drawing-labels",
      type: "symbol",
      source: "drawingLabels",
      layout: {
        ...bubbleLayout("selection", palette),
        "text-field": get("label"),
        "symbol-sort-key": get("order"),
      },
      paint: {
        "text-color": palette.onBubble,
        "text-translate": [0, -5],
        "icon-translate": [0, -5],
      },
    },
  ];
}

export function ownPlaceLayers({ palette }: LayerOptions): SceneLayer[] {
  return [
    {
      id: "own-place-glow",
      type: "circle",
      source: "ownPlace",
      paint: {
        "circle-color": palette.selection,
        "circle-opacity": 0.2,
        "circle-radius": 20,
      },
    },
    {
      id: "own-place",
      type: "circle",
      source: "ownPlace",
      paint: {
        "circle-color": palette.selection,
        "circle-radius": 7,
        "circle-stroke-color": palette.halo,
        "circle-stroke-width": 3,
      },
    },
  ];
}
