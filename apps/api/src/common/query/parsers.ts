import {
  bboxAreaM2,
  LIMITS,
  M2_PER_KM2,
  polygonFault,
  type Bbox,
  type LngLat,
  type PolygonFault,
} from "@piljido/domain";
import { Refusal } from "./param.js";

const DECIMAL = /^-?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const POLYGON_FAULTS: Record<PolygonFault, string> = {
  tooFewVertices: "must have at least 3 vertices",
  tooManyVertices: `must have at most ${LIMITS.polygonVertices} vertices`,
  invalid: "is invalid: it must enclose an area and not cross itself",
  tooLarge: `must cover at most ${LIMITS.polygonKm2} km²`,
};

/** NaN for anything but a decimal. `Number` alone would take blanks and hex. */
export function parseDecimal(text: string): number {
  return DECIMAL.test(text.trim()) ? Number(text) : NaN;
}

function isOnEarth([lng, lat]: LngLat): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

export function parseBbox(text: string, maxKm2: number): Bbox | Refusal {
  const [west = NaN, south = NaN, east = NaN, north = NaN, ...rest] = text
    .split(",")
    .map(parseDecimal);
  if (
    rest.length > 0 ||
    !isOnEarth([west, south]) ||
    !isOnEarth([east, north])
  ) {
    return new Refusal("must be west,south,east,north in degrees");
  }
  if (west >= east || south >= north)
    return new Refusal("must have west below east and south below north");
  const bbox: Bbox = [west, south, east, north];
  return bboxAreaM2(bbox) > maxKm2 * M2_PER_KM2
    ? new Refusal(`must cover at most ${maxKm2} km²`)
    : bbox;
}

export function parsePolygon(text: string): LngLat[] | Refusal {
  const vertices = text.split(";").map((pair): LngLat => {
    const [lng = NaN, lat = NaN, ...rest] = pair.split(",").map(parseDecimal);
    return rest.length > 0 ? [NaN, NaN] : [lng, lat];
  });
  if (!vertices.every(isOnEarth))
    return new Refusal("must be lng,lat;lng,lat;… in degrees");
  const fault = polygonFault(vertices);
  return fault ? new Refusal(POLYGON_FAULTS[fault]) : vertices;
}

export function parseList(
  text: string,
  allowed?: readonly string[],
): string[] | undefined | Refusal {
  const items = [...new Set(text.split(",").map((item) => item.trim()))].filter(
    Boolean,
  );
  if (allowed && items.some((item) => !allowed.includes(item))) {
    return new Refusal(
      `must be a comma-separated list of ${allowed.join(", ")}`,
    );
  }
  return items.length > 0 ? items : undefined;
}
