import type { SceneLayer } from "../mapView";
import {
  byZoom,
  get,
  haloedText,
  is,
  shownIf,
  type LayerOptions,
} from "./style";

export function landLayer({ palette, hasTiles }: LayerOptions): SceneLayer {
  return {
    id: "district-fills",
    type: "fill",
    source: "boundaries",
    filter: is("kind", "district"),
    layout: shownIf(!hasTiles),
    paint: { "fill-color": palette.land },
  };
}

export function boundaryLayers({
  palette,
  hasTiles,
}: LayerOptions): SceneLayer[] {
  const layout = { ...shownIf(!hasTiles), "line-join": "round" };
  return [
    {
      id: "dong-lines",
      type: "line",
      source: "boundaries",
      filter: is("kind", "dong"),
      layout,
      paint: {
        "line-color": palette.boundary,
        "line-width": byZoom([12, 0.5], [15, 1]),
        // Boundaries are coarser than parcels, and would cut through lots close in.
        "line-opacity": byZoom([15, 0.55], [16, 0]),
      },
    },
    {
      id: "district-lines",
      type: "line",
      source: "boundaries",
      filter: is("kind", "district"),
      layout,
      paint: {
        "line-color": palette.boundary,
        "line-width": byZoom([7, 0.4], [11, 1], [15, 2]),
        "line-opacity": byZoom([15, 0.9], [16, 0]),
      },
    },
  ];
}

export function dongNameLayer({ palette, hasTiles }: LayerOptions): SceneLayer {
  return {
    id: "dong-names",
    type: "symbol",
    source: "placeNames",
    minzoom: 12.5,
    filter: is("kind", "dongLabel"),
    layout: {
      ...shownIf(!hasTiles),
      "text-field": get("name"),
      "text-size": byZoom([12.5, 11], [16, 15]),
      "text-letter-spacing": 0.05,
      "text-padding": 6,
    },
    paint: haloedText(palette.placeName, palette),
  };
}

export function districtNameLayer({
  palette,
  hasTiles,
}: LayerOptions): SceneLayer {
  return {
    id: "district-names",
    type: "symbol",
    source: "placeNames",
    maxzoom: 13.5,
    filter: is("kind", "districtLabel"),
    layout: {
      ...shownIf(!hasTiles),
      "text-field": get("name"),
      "text-size": byZoom([8, 10], [10, 12], [13, 17]),
      "text-letter-spacing": 0.08,
    },
    paint: haloedText(palette.placeName, palette),
  };
}

/** Drawn over a provider's tiles too: buyers judge a lot by its stations. */
export function stationDotLayer({ palette }: LayerOptions): SceneLayer {
  return {
    id: "station-dots",
    type: "circle",
    source: "stations",
    minzoom: 12,
    paint: {
      "circle-color": get("color"),
      "circle-radius": byZoom([12, 5], [16, 10]),
      "circle-stroke-color": palette.halo,
      "circle-stroke-width": byZoom([12, 1], [16, 2]),
    },
  };
}

export function stationNameLayer({ palette }: LayerOptions): SceneLayer {
  return {
    id: "station-names",
    type: "symbol",
    source: "placeNames",
    minzoom: 12,
    filter: is("kind", "station"),
    layout: {
      "icon-image": "station",
      "icon-size": byZoom([12, 0.5], [16, 1]),
      "icon-allow-overlap": true,
      "text-optional": true,
      "text-field": ["step", ["zoom"], "", 13, get("name")],
      "text-size": byZoom([13, 10.5], [16, 12.5]),
      "text-anchor": "top",
      "text-offset": [0, 0.95],
    },
    paint: haloedText(palette.text, palette),
  };
}
