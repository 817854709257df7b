import { MIN_ZOOM, type ParcelLayerProperties } from "@piljido/domain";
import type { SceneLayer, StyleValue } from "../mapView";
import type { Palette } from "../palette";
import {
  AGE_COLORS,
  LAND_PRICE_RAMP,
  SLOPE_RAMP,
  USE_COLORS,
  type ColorLayer,
} from "../ramps";
import {
  byProperty,
  byZoom,
  get,
  haloedText,
  shownIf,
  type LayerOptions,
} from "./style";

/** Parcels are spread over several sources, so that a new cell re-sends a fraction of them. */
export const PARCEL_SOURCES = Array.from(
  { length: 5 },
  (_, shard) => `parcels-${shard}`,
);

export const LOT_NUMBER_ZOOM = 17;

const CLEAR = "rgba(0, 0, 0, 0)";

const COLORINGS: Record<
  ColorLayer,
  { property: keyof ParcelLayerProperties; color: StyleValue }
> = {
  landPrice: {
    property: "wonPerM2",
    color: [
      "interpolate",
      ["linear"],
      get("wonPerM2"),
      ...LAND_PRICE_RAMP.flat(),
    ],
  },
  age: { property: "ageBand", color: byProperty("ageBand", AGE_COLORS, CLEAR) },
  use: { property: "use", color: byProperty("use", USE_COLORS, CLEAR) },
  slope: {
    property: "slopeDeg",
    color: ["step", get("slopeDeg"), ...SLOPE_RAMP.flat().slice(1)],
  },
};

const ROAD = "도로";
const WATER = ["하천", "구거", "유지", "양어장"];

/** Streets and streams keep their own look under a colour layer, so that the map can still be read. */
const IS_STREET_OR_STREAM: StyleValue = [
  "all",
  ["match", get("landCategory"), [ROAD, ...WATER], true, false],
  ["!", ["has", "ageBand"]],
];

function groundColor(palette: Palette): StyleValue {
  const colors: [landCategories: string[], color: string][] = [
    [[ROAD], palette.road],
    [WATER, palette.water],
    [
      ["공원", "임야", "체육용지", "유원지", "묘지", "사적지", "제방"],
      palette.green,
    ],
    [["전", "답", "과수원", "목장용지"], palette.farm],
    [["학교용지"], palette.school],
    [["철도용지"], palette.rail],
  ];
  return ["match", get("landCategory"), ...colors.flat(), palette.lot];
}

type ParcelLayer = Omit<SceneLayer, "source">;

/** Always drawn, if only clear, because taps find parcels through it. */
function fillLayer({
  palette,
  hasTiles,
  colorLayer,
}: LayerOptions): ParcelLayer {
  const ground = hasTiles ? CLEAR : groundColor(palette);
  const coloring = colorLayer && COLORINGS[colorLayer];
  return {
    id: "fill",
    type: "fill",
    paint: {
      "fill-color": coloring
        ? [
            "case",
            ["all", ["has", coloring.property], ["!", IS_STREET_OR_STREAM]],
            coloring.color,
            ground,
          ]
        : ground,
      "fill-opacity": hasTiles ? 0.75 : 1,
      "fill-antialias": false,
    },
  };
}

function noDataLayer({ colorLayer }: LayerOptions): ParcelLayer {
  return {
    id: "no-data",
    type: "fill",
    layout: shownIf(colorLayer !== null),
    paint: {
      "fill-pattern": "hatch",
      "fill-antialias": false,
      "fill-opacity": colorLayer
        ? [
            "case",
            [
              "any",
              ["has", COLORINGS[colorLayer].property],
              IS_STREET_OR_STREAM,
            ],
            0,
            1,
          ]
        : 0,
    },
  };
}

function lineLayer({
  palette,
  colorLayer,
  cadastral,
}: LayerOptions): ParcelLayer {
  // White lines would be lost on the slope ramp's pale end, where most lots are.
  const plainColor =
    colorLayer && colorLayer !== "slope" ? palette.halo : palette.lotLine;
  return {
    id: "line",
    type: "line",
    minzoom: MIN_ZOOM.outlines,
    paint: {
      "line-color": cadastral ? palette.cadastre : plainColor,
      "line-width": byZoom([MIN_ZOOM.outlines, 0.6], [19, 1.4]),
      // A street is many lots, whose seams only the cadastral map needs.
      "line-opacity": cadastral ? 0.6 : ["case", IS_STREET_OR_STREAM, 0, 0.85],
    },
  };
}

/** Grouped by source, because each change of source costs the renderer a pass over the screen. */
export function parcelLayers(options: LayerOptions): SceneLayer[] {
  const layers = [fillLayer(options), noDataLayer(options), lineLayer(options)];
  return PARCEL_SOURCES.flatMap((source) =>
    layers.map((layer) => ({ ...layer, id: `${source}-${layer.id}`, source })),
  );
}

export function lotNumberLayer({
  palette,
  colorLayer,
}: LayerOptions): SceneLayer {
  return {
    id: "lot-numbers",
    type: "symbol",
    source: "lotNumbers",
    minzoom: LOT_NUMBER_ZOOM,
    layout: {
      "text-field": get("label"),
      "text-size": byZoom([LOT_NUMBER_ZOOM, 10], [19, 13]),
      "text-padding": 1,
      // Clear of the price dot in the lot's middle.
      "text-offset": [0, 0.95],
    },
    paint: haloedText(colorLayer ? palette.text : palette.cadastre, palette),
  };
}

export function selectionLayers({
  palette,
  colorLayer,
}: LayerOptions): SceneLayer[] {
  const outline = (id: string, color: string, width: number): SceneLayer => ({
    id,
    type: "line",
    source: "selection",
    layout: { "line-join": "round" },
    paint: { "line-color": color, "line-width": width },
  });
  return [
    {
      id: "selection-fill",
      type: "fill",
      source: "selection",
      paint: {
        "fill-color": palette.selection,
        "fill-opacity": colorLayer ? 0 : 0.2,
      },
    },
    outline("selection-casing", palette.halo, 5.5),
    outline("selection-line", palette.selection, 2.5),
  ];
}
