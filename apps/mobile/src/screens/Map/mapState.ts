import type { LngLat } from "@piljido/domain";
import { create } from "zustand";
import { clampZoom } from "../../map/camera";
import { newDrawing, type Drawing, type Tool } from "../../map/drawing";
import type { Camera, CameraMove, MapViewport } from "../../map/mapView";
import { selectParcel } from "../../stores/mapSelection";
import { updateSettings } from "../../stores/settings";
import { MOTION_MS } from "../../theme";

export const NUDGE_MS = 250;

/** How the view's data stands. */
export interface MapStatus {
  isLoading: boolean;
  hasFailed: boolean;
  lacksParcels: boolean;
  lacksDeals: boolean;
  lacksThemes: boolean;
  lacksImagery: boolean;
  /** When the oldest of what is drawn was fetched. */
  fetchedAt: number | undefined;
}

interface MapState {
  viewport: MapViewport | null;
  move: (CameraMove & { endsAt: number }) | null;
  status: MapStatus | null;
  /** Each step up asks again for what failed. */
  retries: number;
  drawing: Drawing | null;
  ownPlace: LngLat | null;
  layersOpen: boolean;
}

/** The map and its controls each read their own slice, so that a pan re-renders no screen. */
export const useMapState = create<MapState>(() => ({
  viewport: null,
  move: null,
  status: null,
  retries: 0,
  drawing: null,
  ownPlace: null,
  layersOpen: false,
}));

export function resetMapState(): void {
  useMapState.setState(useMapState.getInitialState());
}

export function moveCamera(
  { center, zoom }: Camera,
  durationMs: number = MOTION_MS.camera,
): void {
  useMapState.setState({
    move: {
      center,
      zoom: clampZoom(zoom),
      durationMs,
      endsAt: performance.now() + durationMs,
    },
  });
}

export function zoomBy(steps: number): void {
  const { viewport, move } = useMapState.getState();
  // Quick presses add up, though the view is not reported until the camera arrives.
  const from =
    move && performance.now() < move.endsAt + NUDGE_MS ? move : viewport;
  if (from)
    moveCamera(
      { center: from.center, zoom: Math.round(from.zoom) + steps },
      NUDGE_MS,
    );
}

export function retryMap(): void {
  useMapState.setState(({ retries }) => ({ retries: retries + 1 }));
}

export function showLayers(layersOpen: boolean): void {
  useMapState.setState({ layersOpen });
}

/** A shape that is already drawn carries over to the next tool. */
export function startTool(tool: Tool): void {
  selectParcel(null);
  if (tool === "ages") updateSettings({ activeLayer: "age" });
  useMapState.setState(({ drawing }) => ({
    drawing: newDrawing(tool, drawing?.vertices),
    layersOpen: false,
  }));
}

export function editDrawing(edit: (drawing: Drawing) => Drawing): void {
  useMapState.setState(({ drawing }) => ({
    drawing: drawing && edit(drawing),
  }));
}

export function closeTool(): void {
  useMapState.setState({ drawing: null });
}
