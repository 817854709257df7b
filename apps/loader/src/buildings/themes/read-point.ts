import { pointValue } from "../../values/geometry.js";
import { readNumber } from "../../values/numbers.js";

/** Null where the coordinates are blank or 0. */
export function readPoint(
  xCell: string,
  yCell: string,
  srid: number,
): string | null {
  const [x, y] = [xCell, yCell].map((cell) =>
    readNumber(cell, "the coordinate"),
  );
  return x && y ? pointValue(x, y, srid) : null;
}
