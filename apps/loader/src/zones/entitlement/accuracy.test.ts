import { addDays } from "@piljido/domain";
import fc from "fast-check";
import { expect, it } from "vitest";
import { holdOut, measureAccuracy, measurePriceLevel } from "./accuracy.js";
import { appraiser, train } from "./model.js";

const UNKNOWN = {
  otherAreaM2: null,
  floor: null,
  lotFloorAreaM2: null,
  slopeDeg: null,
  stationMeters: null,
  landWonPerM2: null,
  officialWonPerM2: null,
};

/** Sales along one street, priced per m² by `priceOf`. */
const street = (priceOf) =>
  Array.from({ length: 400 }, (_, n) => {
    const home = {
      ...UNKNOWN,
      type: "villa",
      pnu: `1199010100${n}`,
      x: (n * 37) % 4000,
      y: 0,
      date: addDays("2025-01-01", n),
      areaM2: 30 + (n % 41),
      buildYear: 2000,
      isDirect: false,
      lotM2: 200,
    };
    return { ...home, priceWon: home.areaM2 * priceOf(home, n) };
  });
const byPlace = ({ x }) => 5e6 + 2500 * x;
const unexplained = (_, n) => 5e6 * 3 ** Math.abs((Math.sin(n) * 1e4) % 1);

it("never trains on a tested day or parcel", () => {
  const sale = fc.record({
    pnu: fc.nat(30).map(String),
    date: fc.nat(40).map((days) => addDays("2025-01-01", days)),
  });
  fc.assert(
    fc.property(fc.array(sale, { minLength: 1, maxLength: 60 }), (sales) => {
      const { training, tested } = holdOut(sales);
      expect(
        training.filter((one) =>
          tested.some(
            (other) => other.pnu === one.pnu || other.date <= one.date,
          ),
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

it("passes where place explains prices, and fails where nothing does", () => {
  expect(measureAccuracy(street(byPlace)).passes).toBe(true);
  expect(measureAccuracy(street(unexplained)).passes).toBe(false);
});

it("fails a small median error whose range is wide", () => {
  const wild = (home, n) => byPlace(home) * ((n > 320 && [0.5, 2][n % 7]) || 1);
  const { medianErrorPct, passes } = measureAccuracy(street(wild));
  expect([medianErrorPct < 10, passes]).toEqual([true, false]);
});

it("finds the price level of another time, unless the model misses its sales", () => {
  const appraise = appraiser(train(street(byPlace)));
  const cheaper = street((home) => 0.6 * byPlace(home));
  expect(measurePriceLevel(appraise, cheaper).level).toBeCloseTo(0.6, 1);
  expect(measurePriceLevel(appraise, cheaper.slice(0, 20))).toBeNull();
  expect(measurePriceLevel(appraise, street(unexplained))).toBeNull();
});

it("is hardly moved by a few sales next door at three times the price", () => {
  const sales = street(
    (home, n) => byPlace(home) * (unexplained(home, n) / 5e6) ** 0.2,
  );
  const home = { ...sales[50], pnu: "next door", y: 60 };
  const hyped = [1, 2, 3].map((n) => ({
    ...home,
    pnu: `hyped ${n}`,
    priceWon: 3 * home.priceWon,
  }));
  expect(
    appraiser(train([...sales, ...hyped]))(home) / home.priceWon,
  ).toBeLessThan(1.2);
});

it("uses official prices where they are loaded", () => {
  const sales = street(unexplained).map((sale) => ({
    ...sale,
    officialWonPerM2: (0.6 * sale.priceWon) / sale.areaM2,
  }));
  expect(measureAccuracy(sales).medianErrorPct).toBeLessThan(2);
});

it("gives nothing for too few sales, far from any, or far larger than any", () => {
  const sales = street(byPlace);
  expect(measureAccuracy(sales.slice(0, 100))).toBeNull();
  expect(appraiser(train(sales))({ ...sales[0], y: 10_000 })).toBeNull();
  expect(appraiser(train(sales))({ ...sales[0], areaM2: 210 })).toBeNull();
});
