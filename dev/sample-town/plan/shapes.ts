import { polygonArea, polygonCentroid } from "d3-polygon";
import { cycle, least } from "../lists.js";

/** Metres east and north of the town's middle. */
export type Point = [x: number, y: number];

export interface Line {
  through: Point;
  radians: number;
}

export interface Road extends Line {
  name: string;
  width: number;
}

/** A convex ring, anticlockwise. A corner knows the road along the side that starts at it. */
export type Shape = { at: Point; road?: Road }[];

export const cornersOf = (shape: Shape) => shape.map(({ at }) => at);
export const areaOf = (shape: Shape) => Math.abs(polygonArea(cornersOf(shape)));
export const middleOf = (shape: Shape) => polygonCentroid(cornersOf(shape));
export const distance = (a: Point, b: Point) =>
  Math.hypot(a[0] - b[0], a[1] - b[1]);

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function leftOf({ through, radians }: Line, [x, y]: Point): number {
  return (
    (y - through[1]) * Math.cos(radians) - (x - through[0]) * Math.sin(radians)
  );
}

export function along(line: Line, point: Point): number {
  return leftOf({ ...line, radians: line.radians - Math.PI / 2 }, point);
}

export function shiftedLeft(
  { through: [x, y], radians }: Line,
  meters: number,
): Line {
  return {
    through: [x - Math.sin(radians) * meters, y + Math.cos(radians) * meters],
    radians,
  };
}

export function sidesOf(shape: Shape) {
  return shape.map(({ at, road }, index) => {
    const end = cycle(shape, index + 1).at;
    return {
      through: at,
      end,
      road,
      length: distance(at, end),
      radians: Math.atan2(end[1] - at[1], end[0] - at[0]),
    };
  });
}

/** The shape's size along and across its longest side. */
export function extentOf(shape: Shape) {
  const side = least(sidesOf(shape), ({ length }) => -length);
  const span = (measure: typeof along) => {
    const values = shape.map(({ at }) => measure(side, at));
    return Math.max(...values) - Math.min(...values);
  };
  return { radians: side.radians, length: span(along), depth: span(leftOf) };
}

function keep(
  shape: Shape,
  inside: (point: Point) => number,
  road?: Road,
): Shape {
  return sidesOf(shape).flatMap((side) => {
    const [from, to] = [inside(side.through), inside(side.end)];
    const corners = from > 0 ? [{ at: side.through, road: side.road }] : [];
    if (from > 0 === to > 0) return corners;
    return [
      ...corners,
      {
        at: between(side.through, side.end, from / (from - to)),
        road: from > 0 ? road : side.road,
      },
    ];
  });
}

/** Cuts along a line, or takes a road's strip out. A part that the line misses is empty. */
export function cut(shape: Shape, line: Line | Road) {
  const road = "width" in line ? line : undefined;
  const half = (road?.width ?? 0) / 2;
  const offset = (point: Point) => leftOf(line, point);
  return {
    left: keep(shape, (point) => offset(point) - half, road),
    right: keep(shape, (point) => -offset(point) - half, road),
    strip: road
      ? keep(
          keep(shape, (point) => half - offset(point)),
          (point) => half + offset(point),
        )
      : [],
  };
}
