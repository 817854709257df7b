import fc from "fast-check";
import { expect, it } from "vitest";
import { findCases } from "./find-cases.js";

const sale = (date, priceWon, facts = {}) => ({
  id: date,
  propertyType: "commercial",
  date,
  priceWon,
  landAreaM2: 200,
  floorAreaM2: 400,
  buildYear: 1988,
  roadName: "새빛로",
  isShare: false,
  ...facts,
});
const casesOf = (sales, { unplaced = [], buildings = [] } = {}) =>
  findCases(
    { pnu: "1199010100107010000", areaM2: 200, sales, buildings },
    unplaced,
  );
const BOUGHT = sale("2016-03-02", 2e9);

it("pairs each sale with the one before it", () => {
  expect(
    casesOf([BOUGHT, sale("2019-05-01", 3e9), sale("2023-01-09", 2.8e9)]),
  ).toMatchObject([
    {
      kind: "exit",
      purchaseWon: 2e9,
      saleWon: 3e9,
      buildCostWon: 0,
      profitWon: 1e9,
    },
    { kind: "loss", purchaseDate: "2019-05-01", profitWon: -2e8 },
  ]);
});

it("charges a rebuild at the standard cost of its year, which can make a loss", () => {
  expect(
    casesOf([
      BOUGHT,
      sale("2021-06-01", 3.5e9, { buildYear: 2020, floorAreaM2: 800 }),
    ]),
  ).toMatchObject([
    {
      kind: "loss",
      buildCostWon: 1.6e9,
      profitWon: -1e8,
      rebuild: { year: 2020, floorAreaM2: 800, wonPerM2: 2_000_000 },
    },
  ]);
});

it("takes the rebuild from the register when the sale gives no year", () => {
  const sales = [
    BOUGHT,
    sale("2021-06-01", 5e9, { buildYear: null, floorAreaM2: null }),
  ];
  expect(
    casesOf(sales, {
      buildings: [{ approvalDate: "2018-04", floorAreaM2: 1000 }],
    }),
  ).toMatchObject([{ buildCostWon: 1_859_000_000 }]);
  expect(
    casesOf(sales, {
      buildings: [{ approvalDate: "2023-04", floorAreaM2: 1000 }],
    }),
  ).toMatchObject([{ buildCostWon: 0 }]);
});

it("charges nothing for a building that was new when it was bought", () => {
  expect(
    casesOf([
      sale("2016-09-01", 2e9, { buildYear: 2016 }),
      sale("2020-01-01", 3e9, { buildYear: 2016 }),
    ]),
  ).toMatchObject([{ rebuild: null }]);
});

it.each([
  ["equal prices", [BOUGHT, sale("2020-01-01", 2e9)], []],
  ["a share sale", [BOUGHT, sale("2020-01-01", 1e9, { isShare: true })], []],
  [
    "halves of a house, which carry no share flag",
    [
      sale("2016-01-01", 1e9, { landAreaM2: 100 }),
      sale("2020-01-01", 2e9, { landAreaM2: 100 }),
    ],
    [],
  ],
  [
    "land areas over 2% apart",
    [BOUGHT, sale("2020-01-01", 3e9, { landAreaM2: 205 })],
    [],
  ],
  [
    "a share sold in between",
    [
      BOUGHT,
      sale("2018-01-01", 1e9, { isShare: true }),
      sale("2020-01-01", 3e9),
    ],
    [],
  ],
  ["two prices on one day", [BOUGHT, sale("2016-03-02", 2.1e9)], []],
  [
    "an unplaced sale in between that fits the lot",
    [BOUGHT, sale("2020-01-01", 3e9)],
    [sale("2018-01-01", 2.5e9, { landAreaM2: 201, buildYear: 1970 })],
  ],
])("makes no case of %s", (_why, sales, unplaced) => {
  expect(casesOf(sales, { unplaced })).toEqual([]);
});

it("ignores unplaced sales of other sizes or dates", () => {
  const unplaced = [
    sale("2018-01-01", 9e9, { landAreaM2: 330 }),
    sale("2022-01-01", 9e9),
  ];
  expect(casesOf([BOUGHT, sale("2020-01-01", 3e9)], { unplaced })).toHaveLength(
    1,
  );
});

it("accounts for the whole change in price along any chain of sales", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 20 }), {
        minLength: 2,
        maxLength: 12,
      }),
      (prices) => {
        const found = casesOf(
          prices.map((price, index) =>
            sale(`${2010 + index}-01-01`, price * 1e8),
          ),
        );
        expect(found.reduce((sum, { profitWon }) => sum + profitWon, 0)).toBe(
          (prices.at(-1) - prices[0]) * 1e8,
        );
      },
    ),
    { seed: 20270107 },
  );
});
