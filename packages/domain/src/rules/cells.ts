import type { Bbox } from "../api/common.js";

/** A web map tile. Asking by cell gives pans, the offline cache and ETags keys that repeat. */
export interface Cell {
  z: number;
  x: number;
  y: number;
}

export const DATA_CELL_ZOOM = 16;

const RADIANS = Math.PI / 180;

export function cellsTouching(
  [west, south, east, north]: Bbox,
  z: number,
): Cell[] {
  const column = (lng: number) => Math.floor(((lng + 180) / 360) * 2 ** z);
  const row = (lat: number) =>
    Math.floor(
      ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** z,
    );
  const cells: Cell[] = [];
  for (let y = row(north); y <= row(south); y++) {
    for (let x = column(west); x <= column(east); x++) cells.push({ z, x, y });
  }
  return cells;
}

/** Rounded, so that every device writes the same address for a cell. */
export function cellBbox({ z, x, y }: Cell): Bbox {
  const rounded = (degrees: number) => Number(degrees.toFixed(6));
  const lng = (column: number) => rounded((column / 2 ** z) * 360 - 180);
  const lat = (row: number) =>
    rounded(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS);
  return [lng(x), lat(y + 1), lng(x + 1), lat(y)];
}
