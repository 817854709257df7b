import { expect, it } from "vitest";
import { investmentScaleOf, priceFigureOf } from "./price-figures.js";

const PERIOD = { from: "2025-01-01", to: "2025-12-31" };
const group = (propertyType, basis, count) => ({
  propertyType,
  basis,
  count,
  medianWon: count * 1e8,
  medianWonPerPyeong: 3e7,
});
const [FLATS, VILLAS] = [
  group("apartment", "exclusiveArea", 20),
  group("villa", "exclusiveArea", 9),
];
const zone = (method, stage = "association") => ({
  method,
  stage,
  rebuilds: null,
});

it.each([
  [zone("reconstruction"), [FLATS, VILLAS], "apartment"],
  [
    zone("redevelopment"),
    [FLATS, VILLAS, group("detached", "landArea", 5)],
    "detached",
  ],
  [
    zone("redevelopment"),
    [FLATS, VILLAS, group("detached", "landArea", 4)],
    "villa",
  ],
  [zone("redevelopment"), [FLATS], undefined],
  [zone("reconstruction", "construction"), [FLATS], undefined],
])("prices %o by the type that its buyers compare", (priced, groups, type) => {
  expect(priceFigureOf(priced, groups, PERIOD)?.propertyType).toBe(type);
});

it("takes the investment scale from three sales of the most traded home type", () => {
  const shops = group("commercialUnit", "exclusiveArea", 30);
  expect(
    investmentScaleOf([shops, group("villa", "exclusiveArea", 3)], PERIOD),
  ).toMatchObject({ propertyType: "villa", won: 3e8 });
  expect(
    investmentScaleOf([shops, group("villa", "exclusiveArea", 2)], PERIOD),
  ).toBeNull();
});
