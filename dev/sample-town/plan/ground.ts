import type { LngLat } from "@piljido/domain";
import { rounded } from "../figures.js";
import { times } from "../lists.js";
import {
  along,
  between,
  distance,
  leftOf,
  sidesOf,
  type Line,
  type Point,
  type Shape,
} from "./shapes.js";

export const TOWN_CENTER: LngLat = [126.978, 37.5665];
const METERS_PER_DEGREE = { lng: 88_350, lat: 110_990 };

export const STREAM: Line = { through: [0, -300], radians: -0.4 };

const HILLS = [
  { top: [-700, 640], height: 120, spread: 185 },
  { top: [-640, 590], height: 55, spread: 60 },
  { top: [-1010, 800], height: 70, spread: 160 },
  { top: [1010, 690], height: 62, spread: 140 },
] satisfies { top: Point; height: number; spread: number }[];

/** The plan is drawn with straight lines. Bending the whole sheet curves its roads and its stream. */
export function onGround(point: Point): Point {
  const [x, y] = point;
  const meander =
    26 *
    Math.sin(along(STREAM, point) / 92) *
    Math.exp(-((leftOf(STREAM, point) / 150) ** 2));
  return [
    x + 58 * Math.sin(y / 330 + x / 1100) + 7 * Math.sin(y / 88 - x / 170),
    y +
      64 * Math.sin(x / 390 - y / 1300) +
      7 * Math.sin(x / 97 + y / 190) +
      meander,
  ];
}

export function elevationAt(groundPoint: Point): number {
  return HILLS.reduce(
    (sum, { top, height, spread }) =>
      sum +
      height * Math.exp(-((distance(top, groundPoint) / spread) ** 2) / 2),
    18 + Math.hypot(leftOf(STREAM, groundPoint), 60) / 70,
  );
}

export const heightOf = (point: Point) => elevationAt(onGround(point));

export const isWooded = (point: Point) => heightOf(point) > 74;

export function lngLatOf(point: Point): LngLat {
  const [x, y] = onGround(point);
  return [
    rounded(TOWN_CENTER[0] + x / METERS_PER_DEGREE.lng, 7),
    rounded(TOWN_CENTER[1] + y / METERS_PER_DEGREE.lat, 7),
  ];
}

/** Long sides gain corners, so that they can bend. */
export function outlineOf(shape: Shape): Point[] {
  return sidesOf(shape).flatMap(({ through, end, length }) => {
    const steps = Math.ceil(length / 18);
    return times(steps, (step) => between(through, end, step / steps));
  });
}

export function ringsOf(shape: Shape): LngLat[][] {
  const ring = outlineOf(shape).map(lngLatOf);
  return [[...ring, ...ring.slice(0, 1)]];
}
