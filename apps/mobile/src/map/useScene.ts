import type { LngLat } from "@piljido/domain";
import { feature, featureCollection, point } from "@turf/helpers";
import { useMemo, useRef } from "react";
import { useRead } from "../api";
import { useToday } from "../hooks/useToday";
import { useMapSelection } from "../stores/mapSelection";
import { useSettings } from "../stores/settings";
import { mergeCells, shardParcels } from "./data/merge";
import type { MapData } from "./data/useMapData";
import type { Drawing } from "./drawing";
import { drawingSources } from "./features/drawing";
import {
  baseSources,
  highlightSources,
  lotNumberSource,
  themeSources,
} from "./features/places";
import { bubbleMaker, isInZone, priceSources } from "./features/prices";
import { useWording, type Wording } from "../i18n/wording";
import { zoneSources } from "./features/zones";
import { sceneLayers } from "./layers";
import { LOT_NUMBER_ZOOM } from "./layers/parcels";
import type { Scene } from "./mapView";
import { PALETTES } from "./palette";

interface SceneState {
  zoom: number;
  hasTiles: boolean;
  drawing: Drawing | null;
  ownPlace: LngLat | null;
}

type Sources = Scene["sources"];

function usePriceSources(
  { loaded }: MapData["markers"],
  pnu: string | null,
  zoom: number,
  wording: Wording,
): Sources {
  const today = useToday();
  const redevMode = useSettings((settings) => settings.redevMode);
  const bubbleOf = useMemo(() => bubbleMaker(wording, today), [wording, today]);
  const bubbles = useMemo(() => {
    const markers = mergeCells(loaded);
    return (redevMode ? markers.filter(isInZone) : markers).map(bubbleOf);
  }, [loaded, redevMode, bubbleOf]);
  const zoomStep = Math.floor(zoom * 2) / 2;
  const sources = useMemo(
    () => priceSources(bubbles, zoomStep),
    [bubbles, zoomStep],
  );
  const selected = bubbles.find(({ properties }) => properties.pnu === pnu);
  return {
    ...sources,
    selectedPrice: useMemo(
      () => featureCollection(selected ? [selected] : []),
      [selected],
    ),
  };
}

function useParcelSources(
  { loaded }: MapData["parcels"],
  pnu: string | null,
  showsNumbers: boolean,
): Sources {
  const shards = useRef({});
  const numbered = showsNumbers ? loaded : null;
  // The cells outline a tapped lot at once; its own reply also covers one that is far away or retired.
  const fromCells = useMemo(
    () =>
      pnu
        ? loaded
            .flatMap(({ data }) => data.features)
            .find(({ properties }) => properties.pnu === pnu)?.geometry
        : undefined,
    [loaded, pnu],
  );
  const parcel = useRead("parcel", pnu && !fromCells ? { pnu } : null).data;
  const outline = fromCells ?? parcel?.geometry;
  return {
    ...useMemo(
      () => (shards.current = shardParcels(loaded, shards.current)),
      [loaded],
    ),
    lotNumbers: useMemo(
      () => lotNumberSource(mergeCells(numbered ?? [])),
      [numbered],
    ),
    selection: useMemo(
      () => featureCollection(outline ? [feature(outline)] : []),
      [outline],
    ),
  };
}

/** Each source is built again only when what it shows has changed. */
export function useScene(
  data: MapData,
  { zoom, hasTiles, drawing, ownPlace }: SceneState,
): Scene {
  const wording = useWording();
  const { format } = wording;
  const baseStyle = useSettings((settings) => settings.mapStyle);
  const colorLayer = useSettings(({ activeLayer }) =>
    activeLayer === "none" ? null : activeLayer,
  );
  const cadastral = useSettings((settings) => settings.cadastral);
  const { pnu, zoneId, places } = useMapSelection();
  const { base, zones, themePoints, rent } = data;
  // Without imagery the satellite style is a plain map, under the same light controls.
  const palette =
    PALETTES[baseStyle === "satellite" && !hasTiles ? "light" : baseStyle];
  const isDrawing = drawing !== null;

  return {
    baseStyle,
    background: palette.beyond,
    layers: useMemo(
      () =>
        sceneLayers({
          palette,
          hasTiles,
          colorLayer,
          cadastral,
          drawing: isDrawing,
        }),
      [palette, hasTiles, colorLayer, cadastral, isDrawing],
    ),
    sources: {
      ...useMemo(() => baseSources(mergeCells(base.loaded)), [base.loaded]),
      ...useParcelSources(
        data.parcels,
        pnu,
        cadastral && zoom >= LOT_NUMBER_ZOOM,
      ),
      ...usePriceSources(data.markers, pnu, zoom, wording),
      ...useMemo(
        () => zoneSources(mergeCells(zones.loaded), zoneId, wording),
        [zones.loaded, zoneId, wording],
      ),
      ...useMemo(
        () =>
          themeSources(
            mergeCells([...rent.loaded, ...themePoints.loaded]),
            wording,
          ),
        [rent.loaded, themePoints.loaded, wording],
      ),
      ...useMemo(
        () => drawingSources(drawing, format.distance),
        [drawing, format],
      ),
      ...useMemo(() => highlightSources(places), [places]),
      ownPlace: useMemo(
        () => featureCollection(ownPlace ? [point(ownPlace)] : []),
        [ownPlace],
      ),
    },
  };
}
