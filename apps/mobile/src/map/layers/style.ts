import type { StyleValue } from "../mapView";
import type { Palette } from "../palette";
import type { ColorLayer } from "../ramps";
import { BUBBLE } from "../spriteFrames";

export interface LayerOptions {
  palette: Palette;
  hasTiles: boolean;
  colorLayer: ColorLayer | null;
  cadastral: boolean;
  /** While a tool is in use, bubbles step aside so that lot corners can be seen. */
  drawing: boolean;
}

type Properties = Record<string, StyleValue>;

export function get(property: string): StyleValue {
  return ["get", property];
}

export function is(property: string, value: string | boolean): StyleValue {
  return ["==", get(property), value];
}

export function byZoom(
  ...stops: [zoom: number, value: StyleValue][]
): StyleValue {
  return ["interpolate", ["linear"], ["zoom"], ...stops.flat()];
}

export function byProperty(
  property: string,
  values: Record<string, StyleValue>,
  otherwise: StyleValue,
): StyleValue {
  return ["match", get(property), ...Object.entries(values).flat(), otherwise];
}

export function shownIf(visible: boolean): Properties {
  return { visibility: visible ? "visible" : "none" };
}

export function haloedText(color: StyleValue, palette: Palette): Properties {
  return {
    "text-color": color,
    "text-halo-color": palette.halo,
    "text-halo-width": 1.4,
  };
}

/** One run of a `format` expression. Scale up, never down: lines under 1 are set too high in their box. */
export function textRun(
  property: string,
  scale: number,
  color: StyleValue,
): StyleValue[] {
  return [get(property), { "font-scale": scale, "text-color": color }];
}

/** Text in a bubble whose tail points at the feature. */
export function bubbleLayout(
  tone: StyleValue,
  palette: Palette,
  { textSize = 12.5, lift = 0 } = {},
): Properties {
  return {
    "icon-image": ["concat", `bubble-${palette.scheme}-`, tone],
    "icon-text-fit": "both",
    "icon-text-fit-padding": [2.5, 7, 4.5, 7],
    "text-size": textSize,
    "text-line-height": 1.15,
    "text-max-width": 30,
    "text-anchor": "bottom",
    "text-offset": [0, -(BUBBLE.tailHeight + 6 + lift) / textSize],
  };
}

export const NEVER_HIDDEN: Properties = {
  "icon-allow-overlap": true,
  "text-allow-overlap": true,
};
