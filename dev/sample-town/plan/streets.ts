import { cycle } from "../lists.js";
import { randomFor, type Random } from "../random.js";
import { STREAM } from "./ground.js";
import { AVENUES, NAME_STEMS, TOWN_SHAPE } from "./places.js";
import {
  areaOf,
  cut,
  extentOf,
  leftOf,
  middleOf,
  shiftedLeft,
  type Line,
  type Road,
  type Shape,
} from "./shapes.js";

const QUARTER_M2 = 72_000;
const STREAM_WIDTH = 30;
const BANK_ROADS: Road[] = [
  {
    ...shiftedLeft(STREAM, STREAM_WIDTH / 2 + 4),
    name: "여울천북로",
    width: 8,
  },
  {
    ...shiftedLeft(STREAM, -STREAM_WIDTH / 2 - 4),
    name: "여울천남로",
    width: 8,
  },
];

/** A line near the shape's middle. `disorder` is how far, in radians, it may stray from square. */
export function dividingLine(
  shape: Shape,
  way: "along" | "across",
  disorder: number,
  random: Random,
): Line {
  const { radians, length, depth } = extentOf(shape);
  const turn =
    (way === "across" ? Math.PI / 2 : 0) + random.between(-disorder, disorder);
  const offset =
    way === "across"
      ? length * random.between(-0.12, 0.12)
      : depth * random.between(-0.07, 0.07);
  return shiftedLeft(
    { through: middleOf(shape), radians: radians + turn },
    offset,
  );
}

/** The avenues, the stream and the streets, and the quarters that they leave between them. */
export function layStreets() {
  const random = randomFor("streets");
  const roads: Shape[] = [];
  let streets = 0;

  function pave(shape: Shape, road: Road) {
    const parts = cut(shape, road);
    roads.push(parts.strip);
    return [parts.left, parts.right].filter((part) => part.length > 0);
  }

  function intoQuarters(shape: Shape): Shape[] {
    const area = areaOf(shape);
    if (area < QUARTER_M2) return [shape];
    const name = `${cycle(NAME_STEMS, streets)}${cycle(["", "중앙", "북", "남", "동"], Math.floor(streets++ / NAME_STEMS.length))}로`;
    const isMain = area > 3 * QUARTER_M2;
    const line = dividingLine(shape, "across", isMain ? 0.42 : 0.2, random);
    return pave(shape, { ...line, name, width: isMain ? 15 : 10 }).flatMap(
      intoQuarters,
    );
  }

  const pieces = [...AVENUES, ...BANK_ROADS].reduce(
    (shapes, road) => shapes.flatMap((shape) => pave(shape, road)),
    [TOWN_SHAPE],
  );
  const isWater = (shape: Shape) =>
    Math.abs(leftOf(STREAM, middleOf(shape))) < STREAM_WIDTH / 2;
  const quarters = pieces
    .filter((shape) => !isWater(shape))
    .flatMap(intoQuarters);
  return {
    quarters,
    water: pieces.filter(isWater),
    roads: roads.filter((shape) => shape.length > 0),
  };
}
