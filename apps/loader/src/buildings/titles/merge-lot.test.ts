import fc from "fast-check";
import { expect, it } from "vitest";
import { mergeLot } from "./merge-lot.js";

const PNU = "1199010100100010000";
const SEEDED = { seed: 1, numRuns: 300 };

const lot = fc.array(
  fc.record({
    floor_area_m2: fc.constantFrom(50, 120.5, 900),
    approval_date: fc.constantFrom("1980-01-05", "1980-07-01", "2004-03-02"),
  }),
  { minLength: 1, maxLength: 8 },
);

const edition = (source, day, buildings) =>
  buildings.map((facts, index) => ({
    pnu: PNU,
    source,
    facts: { ...facts, record_key: `${day}-${index}` },
    centroid: null,
    listedOn: [day],
    lotListedOn: [day],
  }));
const standing = (...editions) =>
  mergeLot(PNU, editions.flat()).filter((building) => !building.retired_on);
const ids = (buildings) =>
  buildings.map(({ id, floor_area_m2 }) => `${id} ${floor_area_m2}`).sort();

it("neither doubles a building nor changes its id, whichever sources repeat the lot", () => {
  fc.assert(
    fc.property(lot, (buildings) => {
      const first = edition("uses", "2020-01-01", buildings);
      const yearsOnly = buildings.map((facts) => ({
        ...facts,
        approval_date: facts.approval_date.slice(0, 4),
      }));
      const merged = standing(
        first,
        edition("register", "2022-01-01", buildings.toReversed()),
        edition("outlines", "2019-01-01", yearsOnly),
        edition("uses", "2024-01-01", buildings),
      );
      expect(merged).toHaveLength(buildings.length);
      expect(ids(merged)).toEqual(ids(standing(first)));
    }),
    SEEDED,
  );
});

it("leaves the newest edition standing, and every earlier building on record under an id of its own", () => {
  fc.assert(
    fc.property(lot, lot, lot, (...lots) => {
      const all = mergeLot(
        PNU,
        lots.flatMap((buildings, index) =>
          edition("uses", `202${index}-01-01`, buildings),
        ),
      );
      const described = (buildings) =>
        buildings
          .map(
            (facts) =>
              `${facts.floor_area_m2} ${facts.approval_date.slice(0, 4)}`,
          )
          .sort();
      expect(described(all.filter((building) => !building.retired_on))).toEqual(
        described(lots[2]),
      );
      expect(described(all)).toEqual(
        expect.arrayContaining(described(lots.flat())),
      );
      expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
    }),
    SEEDED,
  );
});

it("pairs hundreds of equal buildings one to one", () => {
  const sheds = Array.from({ length: 300 }, () => ({
    floor_area_m2: 50,
    approval_date: "1999",
  }));
  expect(
    standing(
      edition("uses", "2020-01-01", sheds),
      edition("register", "2021-01-01", sheds),
      edition("outlines", "2022-01-01", sheds),
    ),
  ).toHaveLength(300);
});
