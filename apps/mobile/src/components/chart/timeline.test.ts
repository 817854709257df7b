import fc from "fast-check";
import { dateOfMonth, nearestPoint, timelineOf } from "./timeline";

const seriesOf = (dates) => ({
  points: dates.map((date) => ({ date, value: 1 })),
});

test("the timeline is evenly spaced and holds every point", () => {
  const months = fc.array(fc.integer({ min: 24_072, max: 24_330 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(months, months, (first, second) => {
      const timeline = timelineOf(
        [first, second].map((each) => seriesOf(each.map(dateOfMonth))),
      );
      expect(timeline).toEqual(expect.arrayContaining([...first, ...second]));
      expect(
        new Set(
          timeline.slice(1).map((month, index) => month - timeline[index]),
        ).size,
      ).toBeLessThan(2);
    }),
    { seed: 1 },
  );
});

test("years without a point keep their width", () => {
  expect(timelineOf([seriesOf(["2020", "2023"])]).map(dateOfMonth)).toEqual([
    "2020-01",
    "2021-01",
    "2022-01",
    "2023-01",
  ]);
});

test("a tap between points reads the nearer", () => {
  expect(
    nearestPoint(seriesOf(["2020-01-01", "2020-10-01"]).points, 2020 * 12 + 3)
      .date,
  ).toBe("2020-01-01");
});
