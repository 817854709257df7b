import type { Geometry } from "geojson";
import { RowError } from "../errors.js";
import { isPlausible } from "../files/projection.js";

const LITTLE_ENDIAN = 1;
const POLYGON = 3;
const MULTI_POLYGON_WITH_SRID = 0x20000006;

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
  const rings = polygons.flat();
  if (rings.length === 0) throw new RowError("it has no outline");
  const bytes = Buffer.allocUnsafe(
    13 +
      9 * polygons.length +
      rings.reduce((sum, ring) => sum + 4 + 16 * ring.length, 0),
  );
  let at = bytes.writeUInt8(LITTLE_ENDIAN);
  for (const word of [MULTI_POLYGON_WITH_SRID, srid, polygons.length])
    at = bytes.writeUInt32LE(word, at);
  for (const polygon of polygons) {
    at = bytes.writeUInt8(LITTLE_ENDIAN, at);
    for (const word of [POLYGON, polygon.length])
      at = bytes.writeUInt32LE(word, at);
    for (const ring of polygon) {
      const [first, last] = [ring[0], ring.at(-1)];
      if (
        ring.length < 4 ||
        first?.[0] !== last?.[0] ||
        first?.[1] !== last?.[1]
      )
        throw new RowError("its outline is not a closed ring");
      at = bytes.writeUInt32LE(ring.length, at);
      for (const [x = NaN, y = NaN] of ring) {
        checkInKorea(srid, x, y);
        at = bytes.writeDoubleLE(y, bytes.writeDoubleLE(x, at));
      }
    }
  }
  return bytes.toString("hex");
}

/** A point as a staged `geometry` value. */
export function pointValue(x: number, y: number, srid: number): string {
  checkInKorea(srid, x, y);
  return `SRID=${srid};POINT(${x} ${y})`;
}
