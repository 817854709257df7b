import { act, screen } from "@testing-library/react-native";
import { parse } from "papaparse";
import { fittingVariant } from "../../src/screens/Zones/compare/fit";
import { addToCompare, useCompare } from "../../src/stores/compare";
import { pass, press, renderApp } from "../renderApp";
import { backendOf, bareZone, expectTexts, fullZone, trend } from "./zones";

const flats = {
  ...fullZone,
  id: "flats",
  name: "다솜아파트",
  pricePerPyeong: {
    ...fullZone.pricePerPyeong,
    propertyType: "apartment",
    basis: "exclusiveArea",
  },
  trends: [trend("apartment", "exclusiveArea", 90_000_000)],
};
const villas = {
  ...fullZone,
  id: "villas",
  name: "라온3구역",
  trends: [trend("villa", "exclusiveArea", 25_000_000)],
};

async function compare(ids, replies = {}) {
  const app = await renderApp({
    url: "app://zones?section=compare",
    backend: backendOf([fullZone, bareZone, flats, villas], replies),
  });
  act(() => ids.forEach(addToCompare));
  await pass();
  return app;
}

test("an empty comparison leads to the list, where zones are added", async () => {
  await compare([]);
  await press("Add a zone");
  await press("Compare 가람1구역", "checkbox");
  await press("Compare");
  expectTexts("1 of 4 zones", /Add one more zone/);
  await press("Remove 가람1구역");
  expectTexts("No zones to compare yet");
});

test("the chart draws the basis that most zones share, and names those without it", async () => {
  await compare([flats.id, fullZone.id, villas.id]);
  expectTexts(
    "₩30,000,000/pyeong",
    "₩25,000,000/pyeong",
    "No line of this type and basis: 다솜아파트",
    /differ in type or basis/,
  );
  expect(screen.queryByText(/₩[69]0,000,000\/pyeong/)).toBeNull();
  await press("Apartment · Exclusive area", "radio");
  expectTexts("₩90,000,000/pyeong", /basis: 가람1구역, 라온3구역/);
});

test("a line that ended over five years ago shows with all years", async () => {
  const points = [{ date: "2010-01-01", wonPerPyeong: 9_000_000, count: 2 }];
  const quiet = { ...villas, trends: [{ ...villas.trends[0], points }] };
  await compare([fullZone.id, quiet.id], {
    zone: ({ id }) => (id === quiet.id ? quiet : fullZone),
  });
  expect(screen.queryByText("₩9,000,000/pyeong")).toBeNull();
  await press("Show all years");
  expectTexts("₩9,000,000/pyeong");
});

test("the export has numbers with their units and bases, and no zero for the unknown", async () => {
  const { saveFile } = await compare([fullZone.id, bareZone.id]);
  await press(/Export/);
  const [name, text] = saveFile.mock.lastCall;
  expect(name).toMatch(/^Zone comparison .*\.csv$/);
  expect(parse(text).data).toEqual(
    expect.arrayContaining([
      ["Item", "Unit", "가람1구역", "나래2구역"],
      ["Price per pyeong", "won", "61230000", "Not disclosed"],
      [
        "Price per pyeong (basis)",
        "",
        "Villa · Land share · Median of 12 · Sep 2025 – Aug 2026",
        "No outline",
      ],
      ["Sales in 90 days", "sales", "1", "Not disclosed"],
    ]),
  );
});

test("words that every zone shares are said once", async () => {
  await compare([flats.id, fullZone.id, villas.id]);
  expectTexts("All: Redevelopment");
  expect(screen.getAllByText("₩61,230,000")).toHaveLength(3);
});

test.each([
  ["93%", 83, "bodyStrong"],
  ["145,358 m²", 83, "captionStrong"],
  ["사업시행인가", 80, "captionStrong"],
  ["사업시행인가", 83 / 1.3, null],
  ["Implementation approved", 83, null],
  ["₩124,980,000", 90, null],
])("%s in a column of %d dp is set in %s", (text, width, variant) =>
  expect(fittingVariant([{ text, notes: [] }], width)).toBe(variant),
);

test("a zone that is gone leaves the others standing, and can be removed", async () => {
  await compare([fullZone.id, "gone"]);
  expectTexts("₩61,230,000");
  await press("Remove This item no longer exists");
  expect(useCompare.getState().zoneIds).toEqual([fullZone.id]);
});

test("a zone under an earlier id is not compared with itself", async () => {
  await compare(["earlier", fullZone.id], { zone: fullZone });
  expect(useCompare.getState().zoneIds).toEqual([fullZone.id]);
});
