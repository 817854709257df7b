import { koreanDate } from "@piljido/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { deliveriesUpTo } from "./deliveries.js";
import { tradeIn } from "./market/market.js";
import { TOWN_SHAPE } from "./plan/places.js";
import { areaOf } from "./plan/shapes.js";
import { buildTown } from "./town/town.js";

const town = buildTown();

test("the same day gives the same files", () => {
  const [first, second] = [1, 2].map(() =>
    deliveriesUpTo("2027-03-01").flatMap(({ files }) => Object.entries(files)),
  );
  expect(second.map(([name]) => name)).toEqual(first.map(([name]) => name));
  expect(
    first
      .filter(([, bytes], index) => !bytes.equals(second[index][1]))
      .map(([name]) => name),
  ).toEqual([]);
});

test("the parcels cover the town once, each under a number of its own", () => {
  const covered = town.parcels.reduce(
    (sum, { shape }) => sum + areaOf(shape),
    0,
  );
  expect(covered / areaOf(TOWN_SHAPE)).toBeCloseTo(1, 5);
  expect(new Set(town.parcels.map(({ pnu }) => pnu)).size).toBe(
    town.parcels.length,
  );
});

test("on any day, deals run from 2006 to before that day and some are new", () => {
  const days = fc
    .date({
      min: new Date("2027-01-01"),
      max: new Date("2040-01-01"),
      noInvalidDate: true,
    })
    .map(koreanDate);
  fc.assert(
    fc.property(days, (today) => {
      const deals = tradeIn(town, today);
      const dates = deals
        .flatMap(({ date, canceledOn }) => [date, canceledOn ?? date])
        .sort();
      expect(dates[0]).toMatch(/^2006-01/);
      expect(dates.at(-1) < today).toBe(true);
      expect(deals.every(({ priceWon }) => priceWon > 0)).toBe(true);
      expect(deals.some(({ isNew }) => isNew)).toBe(true);
    }),
    { seed: 1, numRuns: 3 },
  );
});
