import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { placeGroup } from "./matcher.js";
import { surveyOf } from "./survey.js";

const deal = (facts = {}) => ({
  id: "deal",
  propertyType: "commercial",
  isSale: true,
  isShare: false,
  contractYear: 2020,
  areaM2: 412.37,
  siteM2: 198.4,
  buildYear: 1991,
  landCategory: null,
  zoning: null,
  roadName: null,
  roadWidth: null,
  previous: null,
  ...facts,
});
const structure = (facts = {}) => ({
  floorM2: 412.37,
  siteM2: 198.4,
  year: 1991,
  roadName: null,
  useClass: null,
  ...facts,
});
const lot = (pnu, building, facts = {}) => ({
  pnu,
  parcelM2: building?.siteM2 ?? 198.4,
  areaIsRegistered: true,
  attachedM2: null,
  landCategory: "대",
  zonings: [],
  frontageCode: null,
  hasRetired: false,
  structures: building ? [structure(building)] : [],
  units: [],
  ...facts,
});
const outcomes = (deals, lots, isPartlyLoaded = false) =>
  placeGroup({
    prefix: "",
    isPartlyLoaded,
    deals,
    lots,
    survey: surveyOf("", lots),
  }).map(({ outcome }) => outcome);
const place = (facts, lots, isPartlyLoaded) =>
  outcomes([deal(facts)], lots, isPartlyLoaded)[0];

const STRANGER = lot("stranger", {
  floorM2: 980.11,
  siteM2: 331.2,
  year: 2014,
});
const LAND = {
  propertyType: "land",
  landCategory: "대",
  areaM2: 198.4,
  buildYear: null,
};

describe("a masked deal is placed", () => {
  it.each([
    ["floorAreaAndYear", {}, lot("A", { floorM2: 412.42, siteM2: 190 })],
    ["floorAreaAndYear", { isShare: true, siteM2: 20 }, lot("A", {})],
    [
      "floorAndSiteArea",
      { propertyType: "detached" },
      lot("A", { year: 1985 }),
    ],
    [
      "siteAreaAndYear",
      { propertyType: "factory" },
      lot("A", { floorM2: 250 }),
    ],
    ["registeredLand", LAND, lot("A", null)],
    ["cadastreAndYear", {}, lot("A", { floorM2: 250, siteM2: null })],
    [
      "cadastreAndYear",
      {},
      lot(
        "A",
        { floorM2: 250, siteM2: null },
        { parcelM2: 150, attachedM2: 48.4 },
      ),
    ],
    [
      "summedFloorArea",
      { siteM2: 210 },
      lot(
        "A",
        {},
        {
          structures: [
            structure({ floorM2: 400 }),
            structure({ floorM2: 12.37 }),
          ],
        },
      ),
    ],
    ["floorArea", { isShare: true, siteM2: 20, buildYear: null }, lot("A", {})],
    ["rebuilt", {}, lot("A", { floorM2: 760, year: 2022 })],
    ["rebuilt", { buildYear: 2018 }, lot("A", { floorM2: 120, year: 1975 })],
    [
      "unitArea",
      { propertyType: "commercialUnit", areaM2: 33.12, siteM2: null },
      lot("A", {}, { units: [{ areaM2: 33.12, year: null, roadName: null }] }),
    ],
  ])("by %s", (rule, facts, home) => {
    expect(place(facts, [STRANGER, home])).toMatchObject({
      pnu: "A",
      evidence: { rule },
    });
  });

  it("without taking itself for another sale", () => {
    expect(
      place({ roadName: "새빛로" }, [lot("A", { floorM2: 760, year: 2022 })])
        .evidence.rule,
    ).toBe("rebuilt");
  });

  it("by another sale of the same site on the same road", () => {
    const lots = [
      lot("A", { floorM2: 760, year: 2022 }),
      lot("B", { floorM2: 555, year: 2021 }),
    ];
    const [earlier] = outcomes(
      [
        deal({ roadName: "새빛로" }),
        deal({ roadName: "새빛로", areaM2: 760, buildYear: 2022 }),
      ],
      lots,
    );
    expect(earlier).toEqual({
      pnu: "A",
      evidence: {
        rule: "otherSale",
        matched: ["otherSale", "siteArea", "roadName"],
      },
    });
  });

  it.each([
    ["site area", {}, lot("B", { siteM2: 205 })],
    ["road", { roadName: "새빛로" }, lot("B", { roadName: "달빛로" })],
    [
      "zoning",
      { zoning: "일반상업" },
      lot("B", {}, { zonings: ["제2종일반주거지역"] }),
    ],
    ["road width", { roadWidth: "25m이상" }, lot("B", {}, { frontageCode: 8 })],
  ])("on the twin whose %s fits", (_fact, facts, twin) => {
    expect(place(facts, [twin, lot("A", {})]).pnu).toBe("A");
  });
});

describe("a masked deal stays unplaced", () => {
  it.each([
    ["ambiguous", {}, [lot("A", {}), lot("B", {})]],
    ["ambiguous", {}, [lot("A", {}), lot("B", {}, { parcelM2: null })]],
    ["ambiguous", LAND, [lot("A", null), lot("B", null)]],
    ["noMatch", {}, [STRANGER]],
    ["noMatch", {}, [STRANGER, lot("A", { floorM2: 760, year: 2002 })]],
    [
      "noMatch",
      { roadName: "새빛로" },
      [lot("A", { floorM2: 760, year: 2022, roadName: "달빛로" })],
    ],
    ["noMatch", LAND, [lot("A", null, { areaIsRegistered: false })]],
    ["tooFewFacts", { ...LAND, isShare: true }, [lot("A", null)]],
    ["tooFewFacts", { isSale: false }, [lot("A", {})]],
    ["parcelsNotLoaded", {}, []],
  ])("as %s (%#)", (reason, facts, lots) => {
    expect(place(facts, lots)).toEqual({ pnu: null, reason });
  });

  it("on a cadastre whose areas seldom equal the register's", () => {
    const computed = Array.from({ length: 30 }, (_, index) =>
      lot(String(index), { siteM2: 300 + index }, { parcelM2: 301.3 + index }),
    );
    expect(place(LAND, [...computed, lot("A", null)]).pnu).toBeNull();
  });

  it("on two facts in a partly loaded dong, but not on three", () => {
    expect(place({}, [lot("A", { siteM2: 150 })], true).pnu).toBeNull();
    expect(place({}, [lot("A", {})], true).pnu).toBe("A");
  });
});

it("never moves a deal whose lot was merged or whose building is gone", () => {
  const previous = {
    pnu: "A",
    evidence: { rule: "floorAreaAndYear", matched: ["floorArea", "buildYear"] },
  };
  expect(
    place({ previous }, [lot("A", {}, { hasRetired: true }), lot("B", {})]),
  ).toEqual(previous);
});

it("gives the same outcomes in any order of deals and lots", () => {
  const facts = fc.record({
    floor: fc.constantFrom(100.5, 200.5, 300.5),
    site: fc.constantFrom(80, 81, 120),
    year: fc.constantFrom(1980, 1995, 2022),
  });
  fc.assert(
    fc.property(
      fc.array(facts, { maxLength: 8 }),
      fc.array(facts, { maxLength: 8 }),
      (sold, standing) => {
        const deals = sold.map(({ floor, site, year }) =>
          deal({
            areaM2: floor,
            siteM2: site,
            buildYear: year,
            roadName: "새빛로",
          }),
        );
        const lots = standing.map(({ floor, site, year }, index) =>
          lot(String(index), { floorM2: floor, siteM2: site, year }),
        );
        expect(
          outcomes(deals.toReversed(), lots.toReversed()).reverse(),
        ).toEqual(outcomes(deals, lots));
      },
    ),
    { seed: 20270107, numRuns: 300 },
  );
});
