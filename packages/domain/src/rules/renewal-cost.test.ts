import fc from "fast-check";
import { expect, it } from "vitest";
import {
  latestRightsCutoff,
  mayBeBuiltAfter,
  renewalCost,
} from "./renewal-cost.js";

const example = {
  priceWon: 600_000_000,
  appraisalWon: 300_000_000,
  ratePct: 110,
  memberPriceWon: 800_000_000,
  depositWon: 150_000_000,
};

it("works out a purchase at 600M of a home appraised at 300M, at 110%", () => {
  expect(renewalCost(example)).toEqual({
    entitlementWon: 330_000_000,
    premiumWon: 270_000_000,
    contributionWon: 470_000_000,
    cashNeededWon: 450_000_000,
    totalWon: 1_070_000_000,
  });
});

it("refunds what the entitlement exceeds the member price by", () => {
  expect(
    renewalCost({ ...example, memberPriceWon: 300_000_000 }),
  ).toMatchObject({
    contributionWon: -30_000_000,
    totalWon: 570_000_000,
  });
});

it.each([
  ["priceWon", ["premiumWon", "cashNeededWon", "totalWon"]],
  [
    "appraisalWon",
    ["entitlementWon", "premiumWon", "contributionWon", "totalWon"],
  ],
  ["ratePct", ["entitlementWon", "premiumWon", "contributionWon", "totalWon"]],
  ["memberPriceWon", ["contributionWon", "totalWon"]],
  ["depositWon", ["cashNeededWon"]],
])("leaves unknown only what depends on an unknown %s", (input, unknown) => {
  const cost = Object.entries(renewalCost({ ...example, [input]: null }));
  expect(cost.filter(([, won]) => won === null).map(([name]) => name)).toEqual(
    unknown,
  );
});

it("always totals the member price plus the premium, in whole won", () => {
  const won = fc.integer({ min: 0, max: 1e12 });
  const inputs = fc.record({
    priceWon: won,
    appraisalWon: won,
    ratePct: fc.double({ min: 1, max: 500, noNaN: true }),
    memberPriceWon: won,
    depositWon: won,
  });
  fc.assert(
    fc.property(inputs, (given) => {
      const cost = renewalCost(given);
      expect(cost.totalWon).toBe(
        given.memberPriceWon + Number(cost.premiumWon),
      );
      expect(Object.values(cost).every(Number.isInteger)).toBe(true);
    }),
    { seed: 8 },
  );
});

it("takes the designation day where no cut-off is published", () => {
  const stageDates = [
    {
      stage: "designated" as const,
      date: "2021-06-15",
      noticeRef: null,
      source: "",
    },
  ];
  expect(
    latestRightsCutoff({ rightsCutoffDate: "2020-09-21", stageDates }),
  ).toBe("2020-09-21");
  expect(latestRightsCutoff({ rightsCutoffDate: null, stageDates })).toBe(
    "2021-06-15",
  );
  expect(
    latestRightsCutoff({ rightsCutoffDate: null, stageDates: [] }),
  ).toBeNull();
  const chosen = (projectType) =>
    latestRightsCutoff({
      projectType,
      rightsCutoffDate: null,
      stageDates: [{ stage: "candidate", date: "2019-12-27" }, ...stageDates],
    });
  expect(["rapidIntegrated", "redevelopment"].map(chosen)).toEqual([
    "2019-12-27",
    "2021-06-15",
  ]);
});

it.each([
  ["2021-06-15", false, false],
  ["2021-06-16", false, true],
  ["2021-06", false, true],
  ["2021-05", false, false],
  ["2021", false, true],
  ["2020", false, false],
  [null, false, false],
  [null, true, true],
])(
  "approved %s, under construction %s: after 2021-06-15 is %s",
  (approvalDate, underConstruction, expected) => {
    expect(
      mayBeBuiltAfter({ approvalDate, underConstruction }, "2021-06-15"),
    ).toBe(expected);
  },
);
