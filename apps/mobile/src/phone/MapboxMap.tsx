import type { LngLat } from "@piljido/domain";
import {
  Camera,
  MapView,
  type MapState,
  type ScreenPointPayload,
} from "@rnmapbox/maps";
import type { Feature, Point, Position } from "geojson";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useLanguage } from "../i18n";
import { ZOOM_RANGE } from "../map/camera";
import type { MapViewProps } from "../map/mapView";
import { mapboxToken } from "./config";
import { MapboxScene } from "./MapboxScene";
import { prepareMapbox } from "./prepareMapbox";
import { useBaseMap } from "./useBaseMap";

const LOGO_WIDTH = 88;

function lngLat([lng = 0, lat = 0]: Position): LngLat {
  return [lng, lat];
}

/** A component of its own, because the map mounts its children only after its first layout. */
function MovingCamera({
  initialCamera,
  move,
}: Pick<MapViewProps, "initialCamera" | "move">) {
  const camera = useRef<Camera>(null);
  const [start] = useState({
    centerCoordinate: initialCamera.center,
    zoomLevel: initialCamera.zoom,
  });
  useEffect(() => {
    if (!move) return;
    camera.current?.setCamera({
      centerCoordinate: move.center,
      zoomLevel: move.zoom,
      animationDuration: move.durationMs,
      animationMode: "easeTo",
    });
  }, [move]);
  return (
    <Camera
      ref={camera}
      defaultSettings={start}
      minZoomLevel={ZOOM_RANGE.min}
      maxZoomLevel={ZOOM_RANGE.max}
    />
  );
}

function PreparedMap({
  scene,
  initialCamera,
  move,
  tapLayers,
  creditInset,
  accessibilityLabel,
  onViewChange,
  onTap,
  onTilesChange,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const locale = useLanguage();
  const { hasTiles, font, styleProps } = useBaseMap(
    scene,
    mapboxToken() !== null,
  );

  useEffect(() => onTilesChange(hasTiles), [hasTiles, onTilesChange]);

  // A new callback would subscribe to the native events again.
  const reportView = useCallback(
    ({ properties: { center, zoom, bounds } }: MapState) => {
      // The native map starts on the whole world until our camera is applied, and Android can leave the bounds out.
      if (!bounds || Math.round(zoom) < ZOOM_RANGE.min) return;
      onViewChange({
        center: lngLat(center),
        zoom,
        bbox: [...lngLat(bounds.sw), ...lngLat(bounds.ne)],
      });
    },
    [onViewChange],
  );

  async function reportTap({
    geometry,
    properties,
  }: Feature<Point, ScreenPointPayload>) {
    const found = await map.current
      ?.queryRenderedFeaturesAtPoint(
        [properties.screenPointX, properties.screenPointY],
        [],
        tapLayers,
      )
      // The query is refused while a style loads, when nothing is drawn to be hit.
      .catch(() => undefined);
    onTap({
      lngLat: lngLat(geometry.coordinates),
      hits: found?.features.map((feature) => feature.properties) ?? [],
    });
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      {...styleProps}
      projection="mercator"
      localizeLabels={{ locale }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{
        left: creditInset.left + 8,
        bottom: creditInset.bottom + 6,
      }}
      attributionPosition={{
        left: creditInset.left + 8 + LOGO_WIDTH,
        bottom: creditInset.bottom + 6,
      }}
      onCameraChanged={reportView}
      onMapIdle={reportView}
      onPress={(feature) => void reportTap(feature)}
    >
      <MovingCamera initialCamera={initialCamera} move={move} />
      <MapboxScene scene={scene} font={font} />
    </MapView>
  );
}

export function MapboxMap(props: MapViewProps) {
  const [isPrepared, setPrepared] = useState(false);
  useEffect(() => {
    void prepareMapbox(mapboxToken()).then(() => setPrepared(true));
  }, []);
  return isPrepared ? <PreparedMap {...props} /> : null;
}
