import { expect, test } from "vitest";
import { isNewDeal } from "./new-deal.js";

test.each([
  ["on the day of confirmation", "2027-01-01", true],
  ["west of Korea, a day behind", "2026-12-31", true],
  ["on the device's next day", "2027-01-02", false],
  ["on a clock further behind than any time zone", "2026-12-30", false],
])("NEW %s (%s): %s", (_when, today, expected) => {
  expect(isNewDeal({ confirmedAt: "2027-01-01" }, today)).toBe(expected);
});
