import type { Bbox, LngLat } from "@piljido/domain";
import type { Camera } from "./mapView";

export const ZOOM_RANGE = { min: 6, max: 20 };

/** Seoul City Hall, close enough to show prices. */
export const CAPITAL: Camera = { center: [126.978, 37.5665], zoom: 16 };

/** The map's size, and how far controls and panels reach in from each edge. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  right: number;
  bottom: number;
  left: number;
}

type Pixel = [x: number, y: number];

const TILE_SIZE = 512;
const RADIANS = Math.PI / 180;
const EDGE_MARGIN = 40;

export function project([lng, lat]: LngLat, zoom: number): Pixel {
  const world = TILE_SIZE * 2 ** zoom;
  return [
    (lng / 360) * world,
    (-Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)) * world,
  ];
}

function unproject([x, y]: Pixel, zoom: number): LngLat {
  const world = TILE_SIZE * 2 ** zoom;
  return [
    (x / world) * 360,
    Math.atan(Math.sinh((-y / world) * 2 * Math.PI)) / RADIANS,
  ];
}

export function clampZoom(zoom: number): number {
  return Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, zoom));
}

/** Puts a place in the middle of the part of the map that nothing covers. */
export function cameraOn(place: LngLat, zoom: number, frame: MapFrame): Camera {
  const [x, y] = project(place, zoom);
  const center = unproject(
    [x + (frame.right - frame.left) / 2, y + (frame.bottom - frame.top) / 2],
    zoom,
  );
  return { center, zoom };
}

export function cameraAround(
  [west, south, east, north]: Bbox,
  maxZoom: number,
  frame: MapFrame,
): Camera {
  const [left, top] = project([west, north], 0);
  const [right, bottom] = project([east, south], 0);
  const room = (length: number) =>
    Math.max(EDGE_MARGIN, length - 2 * EDGE_MARGIN);
  const scale = Math.min(
    room(frame.width - frame.left - frame.right) / (right - left),
    room(frame.height - frame.top - frame.bottom) / (bottom - top),
  );
  const middle = unproject([(left + right) / 2, (top + bottom) / 2], 0);
  return cameraOn(
    middle,
    clampZoom(Math.min(maxZoom, Math.log2(scale))),
    frame,
  );
}

export function isInSight(
  place: LngLat,
  camera: Camera,
  frame: MapFrame,
): boolean {
  const [placeX, placeY] = project(place, camera.zoom);
  const [centerX, centerY] = project(camera.center, camera.zoom);
  const x = placeX - centerX + frame.width / 2;
  const y = placeY - centerY + frame.height / 2;
  const nearestEdge = Math.min(
    x - frame.left,
    y - frame.top,
    frame.width - frame.right - x,
    frame.height - frame.bottom - y,
  );
  return Math.round(nearestEdge) >= EDGE_MARGIN;
}
