import { expect, it } from "vitest";
import { landShareM2 } from "./land-share.js";

it.each([
  ["the site's area", 30.5, 200, [203.1], 30.5],
  ["the register's site", 30.5, 600, [200, 600], 30.5],
  ["pyeong", 10, 60.5, [200], 33.058],
  ["hundredths", 3050, 20000, [200], 30.5],
  ["a plain part", 1, 8, [200], 25],
  ["some other area", 30.5, 900, [200], null],
  ["an unknown site", 30.5, 200, [], null],
  ["less than its top", 200, 30.5, [30.5], null],
])("a fraction over %s", (_case, top, bottom, sites, share) => {
  expect(landShareM2(top, bottom, sites)).toBe(share);
});
