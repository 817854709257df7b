import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  addDays,
  ageBandOf,
  ageInYears,
  cellBbox,
  cellsTouching,
  composePnu,
  daysBetween,
  englishAmount,
  englishShortAmount,
  isoDate,
  isPnu,
  koreanAmount,
  koreanDate,
  koreanShortAmount,
  lotNumberOf,
  parseLot,
  polygonFault,
  pricePerPyeong,
  shownPerPyeong,
} from "../index.js";

fc.configureGlobal({ seed: 20270107, numRuns: 300 });

describe("price per pyeong", () => {
  it("computes unrounded and shows cut down to 10,000 won", () => {
    const won = pricePerPyeong(330_580_000, 50);
    expect(Math.floor(won)).toBe(21_856_627);
    expect(shownPerPyeong(won)).toBe(21_850_000);
  });

  it.each([
    [999_999, 999_000],
    [45_678, 45_600],
    [1_234, 1_230],
    [87.9, 87],
  ])("keeps three digits of %d", (won, shown) => {
    expect(shownPerPyeong(won)).toBe(shown);
  });

  it("loses no step to floating point when the price is exact", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 50_000 }),
        fc.integer({ min: 1, max: 900 }),
        (man, pyeong) => {
          expect(
            shownPerPyeong(
              pricePerPyeong(man * 10_000 * pyeong, pyeong * 3.3058),
            ),
          ).toBe(man * 10_000);
        },
      ),
    );
  });
});

describe("money", () => {
  it.each([
    [1_250_000_000, "12억 5,000만", "12.5억", "₩1,250,000,000", "₩1.25B"],
    [85_000_000, "8,500만", "8,500만", "₩85,000,000", "₩85M"],
    [99_996_000, "9,999만 6,000원", "1억", "₩99,996,000", "₩100M"],
    [999_600_000, "9억 9,960만", "10억", "₩999,600,000", "₩1B"],
    [-400_000_000, "-4억", "-4억", "-₩400,000,000", "-₩400M"],
    [
      10_522_840_230_000,
      "10조 5,228억 4,023만",
      "10.5조",
      "₩10,522,840,230,000",
      "₩10.5T",
    ],
  ])("writes %d", (won, ...written) => {
    expect(
      [koreanAmount, koreanShortAmount, englishAmount, englishShortAmount].map(
        (write) => write(won),
      ),
    ).toEqual(written);
  });

  it("writes every Korean amount exactly", () => {
    const units = { 조: 1e12, 억: 1e8, 만: 1e4, 원: 1 };
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2e13 }), (won) => {
        const words = koreanAmount(won).replaceAll(",", "").split(" ");
        expect(
          words.reduce(
            (sum, word) => sum + parseInt(word) * units[word.at(-1)],
            0,
          ),
        ).toBe(won);
      }),
    );
  });
});

describe("lots", () => {
  it("survive the trip to a PNU and back", () => {
    const lots = fc.record({
      isMountain: fc.boolean(),
      main: fc.integer({ min: 1, max: 9999 }),
      sub: fc.nat(9999),
    });
    fc.assert(
      fc.property(lots, (lot) => {
        const pnu = composePnu("1199010100", lot);
        expect(isPnu(pnu)).toBe(true);
        expect(parseLot(lotNumberOf(pnu))).toEqual(lot);
      }),
    );
  });

  it.each(["7**", "BL-3-1", "가-238", "0", "12345", ""])(
    "do not include %j",
    (text) => {
      expect(parseLot(text)).toBeNull();
    },
  );
});

describe("dates", () => {
  it("turn over at midnight in Korea", () => {
    expect(koreanDate(new Date("2026-12-31T14:59:59Z"))).toBe("2026-12-31");
    expect(koreanDate(new Date("2026-12-31T15:00:00Z"))).toBe("2027-01-01");
  });

  it("refuse days that do not exist", () => {
    expect([
      isoDate(1986, 2, 29),
      isoDate(1991, 6, 31),
      isoDate(998, 2, 7),
      isoDate(2024, 2, 29),
    ]).toEqual([null, null, null, "2024-02-29"]);
  });

  it("count days both ways", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -9000, max: 9000 }),
        (days) =>
          daysBetween("2026-03-01", addDays("2026-03-01", days)) === days,
      ),
    );
  });

  it("move a building to the next band on its anniversary", () => {
    const bandOn = (today) => ageBandOf(ageInYears("1997-01-08", today));
    expect(
      ["2007-01-07", "2007-01-08", "2027-01-07", "2027-01-08"].map(bandOn),
    ).toEqual(["under10", "10to19", "20to29", "30plus"]);
  });
});

describe("drawn areas", () => {
  const square = (size) => [
    [127, 37.5],
    [127 + size, 37.5],
    [127 + size, 37.5 + size],
    [127, 37.5 + size],
  ];

  it("are refused by cause", () => {
    const [a, b, c, d] = square(0.001);
    expect(polygonFault([a, b, c, d])).toBeNull();
    expect(polygonFault([a, b, b, c, d, a])).toBeNull();
    expect(polygonFault([a, b])).toBe("tooFewVertices");
    expect(polygonFault([a, c, b, d])).toBe("invalid");
    expect(polygonFault(square(0.03))).toBe("tooLarge");
  });
});

describe("cells", () => {
  it("hold the point that they were found for", () => {
    fc.assert(
      fc.property(
        fc.double({ min: 124, max: 132, noNaN: true }),
        fc.double({ min: 33, max: 39, noNaN: true }),
        (lng, lat) => {
          const [west, south, east, north] = cellBbox(
            cellsTouching([lng, lat, lng, lat], 16)[0],
          );
          expect(
            Math.min(lng - west, east - lng, lat - south, north - lat),
          ).toBeGreaterThan(-1e-6);
        },
      ),
    );
  });
});
