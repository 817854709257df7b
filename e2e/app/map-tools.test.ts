import { expect, test } from "vitest";
import {
  accessibilityFaults,
  moveMap,
  openApp,
  renderedFeatures,
  screenshot,
  tapMap,
  town,
} from "../harness/index.js";

const METERS_PER_DEGREE = 111_195;

function fromCenter([east, north]) {
  const [lng, lat] = town.center;
  return [
    lng + east / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
    lat + north / METERS_PER_DEGREE,
  ];
}

const square = (side) =>
  [
    [-side / 2, 0],
    [side / 2, 0],
    [side / 2, side],
    [-side / 2, side],
  ].map(fromCenter);

const card = (page) => page.getByRole("region", { name: "Measure" });
const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

async function tapAll(page, places) {
  for (const at of places) await tapMap(page, at);
}

/** Taps land on whole pixels, so a figure is right if it is within 2%. */
function expectFigure(page, pattern, expected) {
  return expect
    .poll(async () =>
      Math.abs(
        Number(
          (await card(page).innerText())
            .match(pattern)?.[1]
            .replaceAll(",", ""),
        ) /
          expected -
          1,
      ),
    )
    .toBeLessThan(0.02);
}

test("acceptance 8: buildings aged 5, 25 and 35 give 33% for each of three bands", async () => {
  const { at, polygon } = town.ageTrio;
  const page = await openApp();
  await press(page, "Layers");
  await page.getByRole("radio", { name: "Building age" }).click();
  await press(page, "Close");
  await press(page, "Draw an area");
  await moveMap(page, [at[0], at[1] - 0.0006], 17.3);
  await tapAll(page, polygon);
  await expect
    .poll(() => renderedFeatures(page, /^drawing-start$/))
    .not.toEqual([]);
  await tapMap(page, polygon[0]);

  await expect
    .poll(async () =>
      (await card(page).getByRole("listitem").allInnerTexts()).map((row) =>
        row.split("\n"),
      ),
    )
    .toEqual([
      ["Under 10 years", "1", "33%"],
      ["10–19 years", "0", "0%"],
      ["20–29 years", "1", "33%"],
      ["30 years or more", "1", "33%"],
      ["Under construction", "0", "0%"],
    ]);
  await screenshot(page, "tool-ages");
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("distance and area keep running totals, with undo and clear", async () => {
  const page = await openApp();
  const [a, b, c, d] = square(100);
  await moveMap(page, town.center, 17);
  await press(page, "Measure");
  await tapAll(page, [a, b, c]);
  await expectFigure(page, /(\d+) m\b/, 200);
  await screenshot(page, "tool-distance");
  await press(page, "Undo");
  await expectFigure(page, /(\d+) m\b/, 100);

  await page.getByRole("radio", { name: "Area" }).click();
  await tapAll(page, [c, d]);
  await expectFigure(page, /([\d,]+) m²/, 10_000);
  await expectFigure(page, /([\d,.]+) pyeong/, 3025);
  await expectFigure(page, /Perimeter (\d+) m/, 400);
  await screenshot(page, "tool-area");

  await press(page, "Clear");
  await expect.poll(() => renderedFeatures(page, /^drawing/)).toEqual([]);
});

test("a crossed or oversized shape is refused without asking the server", async () => {
  const page = await openApp();
  const asked = [];
  page.on(
    "request",
    (request) =>
      request.url().includes("/layers/age") && asked.push(request.url()),
  );
  const [a, b, c, d] = square(2200);
  await moveMap(page, town.center, 12.5);
  await press(page, "Measure");
  await page.getByRole("radio", { name: "Age ratio" }).click();
  await tapAll(page, [a, c, b, d]);
  await press(page, "Finish");
  await page.getByText("Shape is invalid").waitFor();
  await screenshot(page, "tool-invalid");

  await press(page, "Clear");
  await tapAll(page, [a, b, c, d]);
  await press(page, "Finish");
  await page.getByText("The area may not exceed 4 km²").waitFor();
  expect(asked).toEqual([]);
});
