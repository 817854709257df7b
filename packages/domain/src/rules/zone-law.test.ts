import { describe, expect, it } from "vitest";
import { isPermitArea, regulationsOf } from "./regulated-areas.js";
import {
  popularityPeriod,
  pricePeriod,
  transferMayBeRestricted,
} from "./zone-law.js";

const place = (sido, district, rest = {}) => ({
  sido,
  district,
  dong: null,
  name: "가람1",
  method: "reconstruction",
  ...rest,
});

describe("regulated areas", () => {
  it("has a permit area from its first day, and one that needs checking after its last", () => {
    const days = ["2025-10-19", "2025-10-20", "2026-12-31", "2027-01-01"];
    expect(
      days.map((day) =>
        isPermitArea(regulationsOf(place("서울특별시", "동작구"), day)),
      ),
    ).toEqual([false, true, true, null]);
  });

  it("keeps a project area's own permit in force", () => {
    expect(
      isPermitArea(
        regulationsOf(
          place("서울특별시", "강남구", { dong: "압구정동" }),
          "2027-01-07",
        ),
      ),
    ).toBe(true);
  });

  it.each([
    ["수원시 영통구", "inForce"],
    ["수원시 권선구", undefined],
    ["수원시", "needsChecking"],
    ["성남시 분당구", "inForce"],
  ])("goes by the ward in %s", (district, state) => {
    expect(
      regulationsOf(place("경기도", district), "2026-01-01")[0]?.state,
    ).toBe(state);
  });
});

it.each([
  ["reconstruction", "designated", true, null, false],
  ["reconstruction", "association", true, null, true],
  ["reconstruction", "association", false, null, false],
  ["redevelopment", "implementationApproved", true, "2020-01-01", false],
  ["redevelopment", "dispositionApproved", true, "2020-01-01", true],
  ["redevelopment", "dispositionApproved", true, "2017-01-01", false],
])(
  "warns of %s at %s by the law's cut-off",
  (method, stage, regulated, approved, warns) => {
    expect(
      transferMayBeRestricted(
        { method, stage, status: "active" },
        regulated,
        approved,
      ),
    ).toBe(warns);
  },
);

it("counts windows back from their last day", () => {
  expect(
    ["2026-07-14", "2024-02-28"].map((day) => pricePeriod(day).from),
  ).toEqual(["2025-07-15", "2023-03-01"]);
  expect(popularityPeriod("2026-03-31").from).toBe("2026-01-01");
});
