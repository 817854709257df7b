import { useCallback, useEffect, useRef } from "react";
import { sameItems } from "../../map/data/cellLoader";
import type { MapViewport } from "../../map/mapView";
import { updateSettings } from "../../stores/settings";
import { useMapState } from "./mapState";

const REPORT_MS = 120;
const REMEMBER_MS = 1000;

/** Takes every frame's view, and passes on a few a second during a gesture and none during a flight. */
export function useViewReports(): (viewport: MapViewport) => void {
  const latest = useRef<MapViewport>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const settled = useMapState((state) => state.viewport);

  useEffect(() => () => clearTimeout(timer.current), []);

  useEffect(() => {
    if (!settled) return;
    const lastCamera = { center: settled.center, zoom: settled.zoom };
    const remember = setTimeout(
      () => updateSettings({ lastCamera }),
      REMEMBER_MS,
    );
    return () => clearTimeout(remember);
  }, [settled]);

  return useCallback((reported) => {
    if (latest.current && sameItems(latest.current.bbox, reported.bbox)) return;
    // A flight to zoom 15 can end a hair short of it.
    latest.current = { ...reported, zoom: Number(reported.zoom.toFixed(4)) };
    const { viewport, move } = useMapState.getState();
    const pass = () => {
      timer.current = undefined;
      useMapState.setState({ viewport: latest.current });
    };
    if (!viewport) return pass();
    timer.current ??= setTimeout(
      pass,
      Math.max(REPORT_MS, (move?.endsAt ?? 0) - performance.now()),
    );
  }, []);
}
