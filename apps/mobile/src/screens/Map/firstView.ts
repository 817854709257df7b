import type { Bbox, LngLat } from "@piljido/domain";
import { useEffect } from "react";
import { CAPITAL } from "../../map/camera";
import { useMapSelection } from "../../stores/mapSelection";
import { moveCamera, useMapState } from "./mapState";

const SEOUL: Bbox = [126.76, 37.42, 127.19, 37.71];

function isInSeoul([lng, lat]: LngLat): boolean {
  const [west, south, east, north] = SEOUL;
  return lng > west && lng < east && lat > south && lat < north;
}

function isUntouched(): boolean {
  const { viewport, move } = useMapState.getState();
  const isWhereItOpened = CAPITAL.center.every(
    (degrees, axis) =>
      degrees.toFixed(5) === viewport?.center[axis]?.toFixed(5),
  );
  return isWhereItOpened && !move && !useMapSelection.getState().cameraRequest;
}

/** A server may hold only part of the capital. Until the user moves it, the map starts on that part instead of an empty one. */
export function useFirstView(isEmpty: boolean, busiestPlace: LngLat | null) {
  useEffect(() => {
    if (isEmpty && busiestPlace && isInSeoul(busiestPlace) && isUntouched())
      moveCamera({ ...CAPITAL, center: busiestPlace }, 0);
  }, [isEmpty, busiestPlace]);
}
