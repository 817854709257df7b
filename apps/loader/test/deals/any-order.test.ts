import fc from "fast-check";
import { expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import { CODES, download, reply } from "./files.js";

const database = useDatabase();
const DAYS = [0, 1, 2];

/** Two floors and two blocks make most deals twins. Days past the last pull never come. */
const day = fc.integer({ min: 0, max: 4 });
const lives = fc.array(
  fc.record({
    floor: fc.constantFrom(1, 2),
    block: fc.constantFrom("101", "102"),
    filedOn: fc.constantFrom(...DAYS),
    canceledOn: day,
  }),
  { minLength: 3, maxLength: 8 },
);
const loadOrder = fc
  .tuple(fc.shuffledSubarray(DAYS, { minLength: 3 }), fc.constantFrom(...DAYS))
  .map(([all, again]) => [...all, again]);

test("any order and repetition of pulls, as CSV or API, ends at the newest pull", async () => {
  const property = fc.asyncProperty(
    lives,
    day,
    loadOrder,
    fc.boolean(),
    async (deals, vanishesOn, order, startsWithCsv) => {
      const pullOn = (today) => [
        { floor: 8, block: "101", canceled: false },
        ...(today < vanishesOn
          ? [{ floor: 9, block: "101", canceled: false }]
          : []),
        ...deals
          .filter(({ filedOn }) => filedOn <= today)
          .map(({ floor, block, canceledOn }) => ({
            floor,
            block,
            canceled: canceledOn <= today,
          })),
      ];
      await database.empty();
      for (const [turn, today] of order.entries()) {
        const write = (today % 2 === 0) === startsWithCsv ? download : reply;
        const { changed } = await database.loadFiles(
          { codes: CODES, pull: write(pullOn(today)) },
          { asOf: `2025-07-0${today + 1}`, complete: true },
        );
        if (turn === DAYS.length) expect(changed).toBe(false);
      }
      const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();
      expect(
        sorted(
          await database.query(
            "SELECT floor, block, is_canceled AS canceled FROM deal",
          ),
        ),
      ).toEqual(sorted(pullOn(2)));
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 8, endOnFailure: true });
});
