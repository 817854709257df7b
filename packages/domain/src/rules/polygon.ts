import { area } from "@turf/area";
import { polygon } from "@turf/helpers";
import { kinks } from "@turf/kinks";
import type { Polygon } from "geojson";
import { LIMITS, type Bbox, type LngLat } from "../api/common.js";

export const M2_PER_KM2 = 1_000_000;

export type PolygonFault =
  "tooFewVertices" | "tooManyVertices" | "invalid" | "tooLarge";

/** Drops double taps and a closing vertex, which would read as crossings. */
function distinctCorners(vertices: LngLat[]): LngLat[] {
  return vertices.filter(([lng, lat], index) => {
    const next = vertices[(index + 1) % vertices.length];
    return lng !== next?.[0] || lat !== next[1];
  });
}

/** Closes three or more distinct vertices into a polygon. */
export function closePolygon(vertices: LngLat[]): Polygon {
  const corners = distinctCorners(vertices);
  return polygon([[...corners, ...corners.slice(0, 1)]]).geometry;
}

export function polygonAreaM2(vertices: LngLat[]): number {
  return distinctCorners(vertices).length < 3
    ? 0
    : area(closePolygon(vertices));
}

export function bboxAreaM2([west, south, east, north]: Bbox): number {
  return polygonAreaM2([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
}

/** Why a drawn area cannot be analysed, or null if it can. The app and the server both ask. */
export function polygonFault(vertices: LngLat[]): PolygonFault | null {
  const corners = distinctCorners(vertices);
  if (corners.length < 3) return "tooFewVertices";
  if (corners.length > LIMITS.polygonVertices) return "tooManyVertices";
  const areaM2 = polygonAreaM2(corners);
  if (areaM2 < 1 || kinks(closePolygon(corners)).features.length > 0)
    return "invalid";
  return areaM2 > LIMITS.polygonKm2 * M2_PER_KM2 ? "tooLarge" : null;
}
