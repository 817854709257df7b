import fc from "fast-check";
import { expect, test } from "vitest";
import { readLot } from "./reported-lot.js";

test.each([
  ["37-16", "37-16", "100370016"],
  ["산 0012", "산12", "200120000"],
  ["03월 05일", "3-5", "100030005"],
  ["7**", "7**", null],
  ["산*", "산*", null],
  ["-", null, null],
])("%s reads as %s", (cell, readable, key) => {
  expect(readLot(cell)).toMatchObject({ readable, key, unreadable: null });
});

test.each(["09월 13일", "Jan-43", "5-Mar", "2024-03-05", "BL-3-1", "가-238"])(
  "%s is never guessed",
  (cell) => {
    expect(readLot(cell)).toMatchObject({
      readable: null,
      key: null,
      unreadable: cell,
    });
  },
);

test("a lot keeps its identity as whichever date that a spreadsheet makes of it", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 2, max: 99 }),
    fc.boolean(),
    (month, other, monthFirst) => {
      const name = new Date(2001, month - 1).toLocaleString("en", {
        month: "short",
      });
      const dates =
        other <= 28
          ? [
              `${month}월 ${other}일`,
              `${other}-${name}`,
              `2024-${month}-${other}`,
            ]
          : [`${name}-${other}`, `19${other}-${month}-01`];
      const { identity } = readLot(
        monthFirst ? `${month}-${other}` : `${other}-${month}`,
      );
      for (const date of dates) expect(readLot(date).identity).toBe(identity);
    },
  );
  fc.assert(property, { seed: 7 });
});
