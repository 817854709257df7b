import fc from "fast-check";
import { expect, test } from "vitest";
import { slopeDegrees } from "./slope.js";

const CELL = { wide: 24, high: 30 };

test("a plane has its own slope whichever way it faces, also at the model's edge", () => {
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(359),
      fc.nat(2),
      fc.nat(2),
      (degrees, facing, column, row) => {
        const rise = Math.tan((degrees * Math.PI) / 180);
        const plane = (x, y) =>
          Math.min(x, y) < 0 || Math.max(x, y) > 2
            ? NaN
            : rise *
              (x * CELL.wide * Math.cos(facing) +
                y * CELL.high * Math.sin(facing));
        expect(slopeDegrees(plane, column, row, CELL)).toBeCloseTo(degrees);
      },
    ),
    { seed: 20270107 },
  );
});

test("an empty cell, or one with no neighbours, has no slope", () => {
  expect(slopeDegrees((x, y) => (x || y ? 5 : NaN), 0, 0, CELL)).toBeNull();
  expect(slopeDegrees((x, y) => (x || y ? NaN : 5), 0, 0, CELL)).toBeNull();
});
