import type { SceneLayer } from "../mapView";
import {
  boundaryLayers,
  districtNameLayer,
  dongNameLayer,
  landLayer,
  stationDotLayer,
  stationNameLayer,
} from "./base";
import { highlightDiscLayers, highlightLabelLayer } from "./highlights";
import {
  lotNumberLayer,
  PARCEL_SOURCES,
  parcelLayers,
  selectionLayers,
} from "./parcels";
import { priceDotLayer, priceLayer, selectedPriceLayer } from "./prices";
import type { LayerOptions } from "./style";
import { rentDistrictLayers, themeLayer } from "./themes";
import { drawingLayers, ownPlaceLayers } from "./tools";
import { zoneBadgeLayer, zoneEdgeNameLayer, zoneShapeLayers } from "./zones";

/**
 * Bottom to top; where symbols collide, the higher layer wins. Text never shares a source with
 * shapes, because on a phone a glyph that fails to load can blank its whole source.
 */
export function sceneLayers(options: LayerOptions): SceneLayer[] {
  return [
    landLayer(options),
    ...parcelLayers(options),
    ...boundaryLayers(options),
    ...rentDistrictLayers(options),
    ...zoneShapeLayers(options),
    ...selectionLayers(options),
    priceDotLayer(options),
    lotNumberLayer(options),
    zoneEdgeNameLayer(options),
    dongNameLayer(options),
    priceLayer(options),
    stationDotLayer(options),
    stationNameLayer(options),
    themeLayer(options),
    districtNameLayer(options),
    zoneBadgeLayer(options),
    ...ownPlaceLayers(options),
    highlightLabelLayer(options),
    selectedPriceLayer(options),
    ...highlightDiscLayers(options),
    ...drawingLayers(options),
  ];
}

export const TAP_LAYERS = [
  "drawing-start",
  "selected-price",
  "zone-badges",
  "theme-points",
  "prices",
  "zone-dots",
  "zone-fills",
  ...PARCEL_SOURCES.map((source) => `${source}-fill`),
];
