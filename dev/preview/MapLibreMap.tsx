import "maplibre-gl/dist/maplibre-gl.css";
import { ZOOM_RANGE } from "@piljido/mobile/src/map/camera";
import type { MapViewProps, Scene } from "@piljido/mobile/src/map/mapView";
import type { Map as MapLibre } from "maplibre-gl";
import { useEffect, useRef, useState } from "react";
import { addSprites, drawScene, emptyStyle } from "./drawScene";
import { PatientMap } from "./PatientMap";

declare global {
  interface Window {
    /** Lets browser tests find places on screen and read what is drawn. */
    previewMap?: MapLibre;
  }
}

/** The browser's stand-in for the phone's map. It has no tiles, so the scene draws its own base. */
export function MapLibreMap(props: MapViewProps) {
  const { scene, move, accessibilityLabel } = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const drawn = useRef<Scene>(null);
  const [map, setMap] = useState<MapLibre | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!container.current) return;
    const created = new PatientMap({
      container: container.current,
      style: emptyStyle(latest.current.scene),
      ...latest.current.initialCamera,
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      // Fading labels in takes many frames, which is seconds where there is no GPU.
      fadeDuration: 0,
      // The scene's own tests validate it, and doing so on every change is slow.
      validateStyle: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // MapLibre ends a drag only if it is released on the map itself, not on a control over it.
    const canvas = created.getCanvas();
    canvas.addEventListener("pointerdown", ({ pointerId }) =>
      canvas.setPointerCapture(pointerId),
    );

    const reportView = () => {
      const [southWest, northEast] = created.getBounds().toArray();
      latest.current.onViewChange({
        center: created.getCenter().toArray(),
        zoom: created.getZoom(),
        bbox: [...southWest, ...northEast],
      });
    };
    created.on("move", reportView);
    created.on("click", ({ point, lngLat }) => {
      if (!drawn.current) return;
      const { tapLayers, onTap } = latest.current;
      const features = created.queryRenderedFeatures(point, {
        layers: tapLayers,
      });
      onTap({
        lngLat: lngLat.toArray(),
        hits: features.map((feature) => feature.properties),
      });
    });
    void addSprites(created).then(() => {
      setMap(created);
      reportView();
    });
    latest.current.onTilesChange(false);

    return () => {
      drawn.current = null;
      delete window.previewMap;
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    // Copying features for MapLibre's worker takes as long as the render that made them. Skipping a scene would only pile them up.
    setTimeout(() => {
      if (!map.getCanvas().isConnected) return;
      drawScene(map, scene, drawn.current);
      drawn.current = scene;
      window.previewMap = map;
    });
  }, [map, scene]);

  useEffect(() => {
    // A map that was hidden until now has not yet noticed its size.
    if (move)
      map?.resize().easeTo({
        center: move.center,
        zoom: move.zoom,
        duration: move.durationMs,
      });
  }, [map, move]);

  useEffect(() => {
    map?.getCanvas().setAttribute("aria-label", accessibilityLabel);
  }, [map, accessibilityLabel]);

  return <div ref={container} style={{ position: "absolute", inset: 0 }} />;
}
