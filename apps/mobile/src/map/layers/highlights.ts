import type { SceneLayer } from "../mapView";
import { bubbleLayout, get, is, type LayerOptions } from "./style";

const DISC_RADIUS = 9;

export function highlightLabelLayer({ palette }: LayerOptions): SceneLayer {
  return {
    id: "highlights",
    type: "symbol",
    source: "highlights",
    layout: {
      ...bubbleLayout("highlight", palette, { lift: DISC_RADIUS + 2 }),
      "icon-padding": 0,
      "text-field": get("label"),
      "symbol-sort-key": get("order"),
    },
    paint: { "text-color": palette.onBubble },
  };
}

/** Each place has a disc, so a label that finds no room hides nothing. */
export function highlightDiscLayers({ palette }: LayerOptions): SceneLayer[] {
  return [
    {
      id: "highlight-discs",
      type: "circle",
      source: "highlightDiscs",
      layout: { "circle-sort-key": ["-", get("order")] },
      paint: {
        "circle-color": palette.highlight,
        "circle-radius": ["case", is("letter", ""), 5, DISC_RADIUS],
        "circle-stroke-color": palette.halo,
        "circle-stroke-width": 1.5,
      },
    },
    {
      id: "highlight-letters",
      type: "symbol",
      source: "highlights",
      layout: {
        "text-field": get("letter"),
        "text-size": 11,
        "text-padding": 0,
        "symbol-sort-key": get("order"),
      },
      paint: { "text-color": palette.onBubble },
    },
  ];
}
