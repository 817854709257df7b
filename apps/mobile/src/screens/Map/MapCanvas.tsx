import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useReader } from "../../api";
import { useT } from "../../i18n";
import { cameraAround, cameraOn, CAPITAL, isInSight } from "../../map/camera";
import { useMapData } from "../../map/data/useMapData";
import { addVertex, closeShape } from "../../map/drawing";
import { TAP_LAYERS } from "../../map/layers";
import type { MapTap } from "../../map/mapView";
import { closesShape, tapTarget } from "../../map/taps";
import { useScene } from "../../map/useScene";
import { useOpen } from "../../navigation";
import { useParts } from "../../parts";
import {
  highlightPlaces,
  highlightZone,
  requestCamera,
  selectParcel,
  useMapSelection,
} from "../../stores/mapSelection";
import { useSettings } from "../../stores/settings";
import {
  editDrawing,
  moveCamera,
  NUDGE_MS,
  showLayers,
  useMapState,
} from "./mapState";
import type { MapFrames } from "./useMapFrames";
import { useStatusReports } from "./useStatusReports";
import { useViewReports } from "./useViewReports";

const CLOSEST_FIT_ZOOM = 17;

/** The map itself: its data, its camera and what a tap does. */
export function MapCanvas({ frames }: { frames: MapFrames }) {
  const t = useT();
  const { MapView } = useParts();
  const { openZone } = useOpen();
  const reader = useReader();
  const isFocused = useIsFocused();
  const [initialCamera] = useState(
    () => useSettings.getState().lastCamera ?? CAPITAL,
  );
  const [hasTiles, setHasTiles] = useState(true);
  const viewport = useMapState((state) => state.viewport);
  const move = useMapState((state) => state.move);
  const drawing = useMapState((state) => state.drawing);
  const ownPlace = useMapState((state) => state.ownPlace);
  const request = useMapSelection((state) => state.cameraRequest);
  const camera = viewport ?? initialCamera;
  const { zoom } = camera;
  const { now, withPanel, isMeasured } = frames;

  const data = useMapData(viewport, hasTiles);
  const scene = useScene(data, { zoom, hasTiles, drawing, ownPlace });
  const reportView = useViewReports();
  useStatusReports(data, scene, hasTiles);

  useEffect(() => {
    if (!request || !isFocused || !isMeasured) return;
    moveCamera(
      "bbox" in request
        ? cameraAround(request.bbox, CLOSEST_FIT_ZOOM, now)
        : cameraOn(request.center, request.zoom ?? zoom, now),
    );
    requestCamera(null);
  }, [request, isFocused, isMeasured, now, zoom]);

  function handleTap(tap: MapTap) {
    if (useMapState.getState().layersOpen) return showLayers(false);
    if (drawing)
      return editDrawing((shape) =>
        closesShape(tap) ? closeShape(shape) : addVertex(shape, tap.lngLat),
      );

    const target = tapTarget(tap, zoom);
    highlightZone(target.kind === "zone" ? target.id : null);
    switch (target.kind) {
      case "zone":
        return openZone(target.id);
      case "parcel":
        // The server works while the panel opens.
        reader.readAhead("parcel", { pnu: target.pnu });
        selectParcel(target.pnu);
        if (!isInSight(tap.lngLat, camera, withPanel))
          moveCamera(cameraOn(tap.lngLat, zoom, withPanel), NUDGE_MS);
        return;
      case "nothing":
        selectParcel(null);
        return highlightPlaces([]);
    }
  }

  return (
    <MapView
      scene={scene}
      initialCamera={initialCamera}
      move={move}
      tapLayers={TAP_LAYERS}
      creditInset={{ left: now.left, bottom: now.bottom }}
      accessibilityLabel={t("map.label")}
      onViewChange={reportView}
      onTap={handleTap}
      onTilesChange={setHasTiles}
    />
  );
}
