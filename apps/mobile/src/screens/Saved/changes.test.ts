import fc from "fast-check";
import { changesBetween } from "./changes";

const PAGE = 5;
const deals = fc.subarray([..."abcdefghijkl"]);

function reported(before, now) {
  const lookAt = (ids) => ({
    deals: { total: ids.length, canceled: 0 },
    dealIds: [...ids].slice(0, PAGE),
    zones: [],
  });
  const counts = new Map(changesBetween(lookAt(before), lookAt(now)).counts);
  return [counts.get("dealsAdded") ?? 0, counts.get("dealsRemoved") ?? 0];
}

test.each([
  ["the only deal is replaced", "b", "a", [1, 1]],
  ["a new deal pushes one off the page", "bcdefg", "abcdefg", [1, 0]],
  ["a withdrawal pulls one onto the page", "abcdefg", "acdefg", [0, 1]],
  [
    "one is new, and one past the page is withdrawn",
    "bcdefgh",
    "abcdefg",
    [1, 1],
  ],
])("%s", (_, before, now, addedAndRemoved) =>
  expect(reported(before, now)).toEqual(addedAndRemoved),
);

test("no change is ever invented, and none is missed within one page", () => {
  fc.assert(
    fc.property(deals, deals, (before, now) => {
      const [added, removed] = reported(before, now);
      const gone = before.filter((id) => !now.includes(id)).length;
      expect(added - removed).toBe(now.length - before.length);
      expect(removed).toBeLessThanOrEqual(gone);
      if (Math.max(before.length, now.length) <= PAGE)
        expect(removed).toBe(gone);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
