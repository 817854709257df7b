import { least } from "../lists.js";
import { randomFor } from "../random.js";
import { isWooded } from "./ground.js";
import { isAvenue } from "./places.js";
import { settleQuarters, type Character, type Quarter } from "./quarters.js";
import {
  areaOf,
  cut,
  extentOf,
  middleOf,
  shiftedLeft,
  sidesOf,
  type Road,
  type Shape,
} from "./shapes.js";
import { dividingLine, layStreets } from "./streets.js";

export type LotUse = Character | "strip" | "road" | "stream" | "forest";

export interface Lot {
  shape: Shape;
  use: LotUse;
  /** The land between roads that the lot was cut from. */
  block: Shape;
  quarter?: Quarter;
}

/** The largest lot, the deepest and longest block, the alleys' width, and how crooked the cuts are. */
const GRAINS = {
  oldHouses: { lotM2: 280, depth: 48, length: 95, alley: 3.5, disorder: 0.26 },
  houses: { lotM2: 400, depth: 56, length: 125, alley: 6, disorder: 0.05 },
  downtown: { lotM2: 900, depth: 72, length: 115, alley: 8, disorder: 0.1 },
  factories: { lotM2: 2400, depth: 110, length: 170, alley: 8, disorder: 0.06 },
};
const STRIP = { depth: 32, lotM2: 900 };
const CAMPUS_M2 = { school: 24_000, apartments: 50_000 };

export const widestRoadOf = (shape: Shape) =>
  least(shape, ({ road }) => -(road?.width ?? 0)).road;

/** Cuts the whole town into lots, roads and water included. */
export function layLots(): Lot[] {
  const random = randomFor("lots");
  const lots: Lot[] = [];
  const alleyCounts = new Map<string, number>();

  function divide(
    shape: Shape,
    fits: (part: Shape) => boolean,
    disorder: number,
  ): Shape[] {
    if (fits(shape)) return [shape];
    const { left, right } = cut(
      shape,
      dividingLine(shape, "across", disorder, random),
    );
    return [left, right].flatMap((part) => divide(part, fits, disorder));
  }
  const smallerThan = (m2: number) => (part: Shape) =>
    areaOf(part) < m2 * random.wobble(0.2);

  function addRibbon(ribbon: Shape, use: "road" | "stream") {
    for (const shape of divide(
      ribbon,
      (part) => extentOf(part).length < 170,
      0,
    ))
      lots.push({
        shape,
        block: shape,
        use: shape.every(({ at }) => isWooded(at)) ? "forest" : use,
      });
  }

  function paveAlley(
    shape: Shape,
    alley: Omit<Road, "name">,
    quarter: Quarter,
  ) {
    const street = widestRoadOf(quarter.shape)?.name ?? "둘레";
    const number = (alleyCounts.get(street) ?? 0) + 1;
    alleyCounts.set(street, number);
    const parts = cut(shape, { ...alley, name: `${street}${number}길` });
    addRibbon(parts.strip, "road");
    return parts;
  }

  function addBlocks(block: Shape, use: keyof typeof GRAINS, quarter: Quarter) {
    const grain = GRAINS[use];
    const { length, depth } = extentOf(block);
    const isBlock = depth < grain.depth && length < grain.length;
    if (
      isBlock
        ? isWooded(middleOf(block))
        : block.every(({ at }) => isWooded(at))
    ) {
      lots.push({ shape: block, block, use: "forest" });
    } else if (isBlock && areaOf(block) < 2200 && random.chance(0.03)) {
      lots.push({ shape: block, block, use: "park", quarter });
    } else if (isBlock) {
      const { left, right } = cut(
        block,
        dividingLine(block, "along", grain.disorder / 4, random),
      );
      for (const row of depth > 1.3 * Math.sqrt(grain.lotM2)
        ? [left, right]
        : [block])
        for (const shape of divide(
          row,
          smallerThan(grain.lotM2),
          grain.disorder / 2,
        ))
          lots.push({ shape, block, use, quarter });
    } else {
      const way =
        depth < grain.depth || length > Math.max(grain.length, 1.5 * depth)
          ? "across"
          : "along";
      const line = dividingLine(
        block,
        way,
        way === "across" ? grain.disorder : grain.disorder / 2,
        random,
      );
      const { left, right } = paveAlley(
        block,
        { ...line, width: grain.alley + (areaOf(block) > 15_000 ? 2.5 : 0) },
        quarter,
      );
      for (const part of [left, right]) addBlocks(part, use, quarter);
    }
  }

  /** Lines the quarter's avenues with shops and offices, and gives back the land behind them. */
  function addStrips(quarter: Quarter): Shape {
    return sidesOf(quarter.shape).reduce((land, side) => {
      const backAlley = { ...shiftedLeft(side, STRIP.depth), width: 6 };
      if (
        !isAvenue(side.road) ||
        side.length < 40 ||
        areaOf(cut(land, backAlley).left) < 2000
      )
        return land;
      const { left, right: block } = paveAlley(land, backAlley, quarter);
      for (const shape of divide(block, smallerThan(STRIP.lotM2), 0.04))
        lots.push({ shape, block, use: "strip" });
      return left;
    }, quarter.shape);
  }

  function addQuarter(quarter: Quarter) {
    const { shape, character: use, project } = quarter;
    if (use !== "park" && use !== "school" && use !== "apartments")
      return addBlocks(shape, use, quarter);
    if (use === "park" || project || areaOf(shape) < CAMPUS_M2[use])
      return void lots.push({ shape, block: shape, use, quarter });
    const { left, right } = paveAlley(
      shape,
      { ...dividingLine(shape, "across", 0.1, random), width: 8 },
      quarter,
    );
    lots.push({ shape: left, block: left, use, quarter });
    addBlocks(right, "houses", quarter);
  }

  const { quarters, roads, water } = layStreets();
  for (const quarter of settleQuarters(quarters))
    addQuarter(
      quarter.character === "park"
        ? quarter
        : { ...quarter, shape: addStrips(quarter) },
    );
  for (const road of roads) addRibbon(road, "road");
  for (const reach of water) addRibbon(reach, "stream");
  return lots.filter(({ shape }) => areaOf(shape) >= 1);
}
