import { useState } from "react";
import { dealFilterOf, useFilters, zoneFilterOf } from "../../stores/filters";
import { useSettings } from "../../stores/settings";
import type { MapViewport } from "../mapView";
import type { Cells } from "./cellLoader";
import {
  baseQuery,
  markersQuery,
  parcelsQuery,
  rentQuery,
  themePointsQuery,
  zonesQuery,
} from "./queries";
import { useCells } from "./useCells";

/** Goes on showing the last whole view until the next has loaded, so that outlines do not blink between levels of detail. */
function useSteady<Read extends Cells<unknown>>(read: Read): Read {
  const [whole, setWhole] = useState(read.loaded);
  if (!read.isLoading && whole !== read.loaded) setWhole(read.loaded);
  return read.isLoading && whole.length > 0 ? { ...read, loaded: whole } : read;
}

export function useMapData(viewport: MapViewport | null, hasTiles: boolean) {
  const filters = useFilters((state) => state.filters);
  const redevMode = useSettings((settings) => settings.redevMode);
  const themes = useSettings((settings) => settings.themeOverlays);
  const isColored = useSettings((settings) => settings.activeLayer !== "none");
  const zoom = viewport?.zoom ?? 0;
  return {
    markers: useCells(
      "markers",
      viewport,
      markersQuery(zoom, dealFilterOf(filters), redevMode),
    ),
    parcels: useCells(
      "parcelLayer",
      viewport,
      parcelsQuery(zoom, isColored || !hasTiles),
    ),
    zones: useSteady(
      useCells("zoneLayer", viewport, zonesQuery(zoom, zoneFilterOf(filters))),
    ),
    base: useSteady(useCells("baseLayer", viewport, baseQuery(zoom))),
    themePoints: useSteady(
      useCells("themePoi", viewport, themePointsQuery(zoom, themes)),
    ),
    rent: useCells("themePoi", viewport, rentQuery(zoom, themes)),
  };
}

export type MapData = ReturnType<typeof useMapData>;
