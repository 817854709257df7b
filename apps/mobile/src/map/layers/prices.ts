import { MIN_ZOOM } from "@piljido/domain";
import type { SceneLayer, StyleValue } from "../mapView";
import type { Palette } from "../palette";
import {
  bubbleLayout,
  byProperty,
  byZoom,
  get,
  NEVER_HIDDEN,
  shownIf,
  textRun,
  type LayerOptions,
} from "./style";

const PROPERTY_TYPE_ZOOM = 17;
const SMALL_TEXT = { textSize: 10 };

function priceText(
  detail: "detail" | "fullDetail",
  palette: Palette,
): StyleValue {
  return [
    "format",
    ...textRun("tags", 1, palette.onBubble),
    ...textRun("price", 1.3, palette.onBubble),
    ...textRun(detail, 1, palette.onBubbleSubtle),
    ...textRun("warning", 1, palette.onBubbleWarning),
  ];
}

/** Every parcel with a deal has a dot, so a bubble that finds no room hides nothing. */
export function priceDotLayer({ palette, drawing }: LayerOptions): SceneLayer {
  const { fresh, muted, price } = palette;
  return {
    id: "price-dots",
    type: "circle",
    source: "priceDots",
    minzoom: MIN_ZOOM.markers,
    layout: shownIf(!drawing),
    paint: {
      "circle-color": byProperty(
        "tone",
        { fresh, muted, struck: muted },
        price,
      ),
      "circle-opacity": 0.75,
      "circle-radius": byZoom([15, 1.5], [16, 2.2], [18, 3.2]),
      "circle-stroke-color": palette.halo,
      "circle-stroke-width": byZoom([15, 0.4], [17, 1]),
    },
  };
}

export function priceLayer({
  palette,
  colorLayer,
  drawing,
}: LayerOptions): SceneLayer {
  // Bubbles keep further apart over a colour layer, which they would otherwise bury.
  const gap = colorLayer ? 14 : 0;
  return {
    id: "prices",
    type: "symbol",
    source: "prices",
    minzoom: MIN_ZOOM.markers,
    layout: {
      ...shownIf(!drawing),
      ...bubbleLayout(get("tone"), palette, SMALL_TEXT),
      "text-field": [
        "step",
        ["zoom"],
        priceText("detail", palette),
        PROPERTY_TYPE_ZOOM,
        priceText("fullDetail", palette),
      ],
      "icon-padding": byZoom([15, 11 + gap], [16, 7 + gap], [18, 0]),
      "symbol-sort-key": get("order"),
    },
  };
}

export function selectedPriceLayer({ palette }: LayerOptions): SceneLayer {
  return {
    id: "selected-price",
    type: "symbol",
    source: "selectedPrice",
    minzoom: MIN_ZOOM.markers,
    layout: {
      ...bubbleLayout(
        byProperty("tone", { price: "selection" }, get("tone")),
        palette,
        SMALL_TEXT,
      ),
      ...NEVER_HIDDEN,
      "text-field": priceText("fullDetail", palette),
    },
  };
}
