import type { Geometry } from "geojson";
import { RowError } from "../errors.js";
import { isPlausible } from "../files/projection.js";
import { isClosed } from "../files/rings.js";

const LITTLE_ENDIAN = 1;
const POLYGON = 3;
const MULTI_POLYGON_WITH_SRID = 0x20000006;

function sheetOf(size: number) {
  const bytes = Buffer.alloc(size);
  return { bytes, view: new DataView(bytes.buffer) };
}

/** Nearly every outline is written here, which saves a buffer for each. */
const SHARED = sheetOf(64 * 1024);

function checkInKorea(srid: number, x: number, y: number): void {
  if (!isPlausible(srid, x, y))
    throw new RowError(`(${x}, ${y}) lies outside Korea in EPSG:${srid}`);
}

/** An outline as a staged `geometry` value (hex EWKB), in its own coordinate system. */
export function outlineValue(geometry: Geometry | null, srid: number): string {
  if (geometry?.type !== "Polygon" && geometry?.type !== "MultiPolygon")
    throw new RowError("it has no outline");
  const polygons =
    geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  let ringBytes = 0;
  for (const polygon of polygons)
    for (const ring of polygon) ringBytes += 4 + 16 * ring.length;
  if (ringBytes === 0) throw new RowError("it has no outline");
  const size = 13 + 9 * polygons.length + ringBytes;
  const { bytes, view } = size <= SHARED.bytes.length ? SHARED : sheetOf(size);
  view.setUint8(0, LITTLE_ENDIAN);
  view.setUint32(1, MULTI_POLYGON_WITH_SRID, true);
  view.setUint32(5, srid, true);
  view.setUint32(9, polygons.length, true);
  let at = 13;
  for (const polygon of polygons) {
    view.setUint8(at, LITTLE_ENDIAN);
    view.setUint32(at + 1, POLYGON, true);
    view.setUint32(at + 5, polygon.length, true);
    at += 9;
    for (const ring of polygon) {
      if (!isClosed(ring))
        throw new RowError("its outline is not a closed ring");
      view.setUint32(at, ring.length, true);
      at += 4;
      for (const { 0: x = NaN, 1: y = NaN } of ring) {
        checkInKorea(srid, x, y);
        view.setFloat64(at, x, true);
        view.setFloat64(at + 8, y, true);
        at += 16;
      }
    }
  }
  return bytes.toString("hex", 0, size);
}

/** A point as a staged `geometry` value. */
export function pointValue(x: number, y: number, srid: number): string {
  checkInKorea(srid, x, y);
  return `SRID=${srid};POINT(${x} ${y})`;
}
