import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  mapView,
  moveMap,
  openApp,
  renderedFeatures,
  screenshot,
  tapMap,
  town,
  VIEWPORTS,
  zoneIdOf,
} from "../harness/index.js";

const markerPlaces = (page) =>
  page.evaluate(() =>
    window.previewMap
      .queryRenderedFeatures({ layers: ["price-dots"] })
      .flatMap(({ geometry: { type, coordinates } }) =>
        type === "Point" ? [coordinates] : coordinates,
      ),
  );

test("acceptance 5: Redevelopment Mode leaves only the markers inside zones", async () => {
  const { features } = await getJson("/layers/zones");
  const outlines = features.filter(({ geometry }) => geometry.type !== "Point");
  const page = await openApp();
  const sides = async () =>
    new Set(
      (await markerPlaces(page)).map((at) =>
        outlines.some((zone) => booleanPointInPolygon(at, zone))
          ? "inside"
          : "outside",
      ),
    );

  await moveMap(page, town.zoneWithEstimates.at, 15.5);
  await expect.poll(sides).toEqual(new Set(["inside", "outside"]));
  const request = page.waitForRequest(/\/markers\?.*zoneOnly=true/);
  await page.getByRole("switch", { name: "Redevelopment Mode" }).click();
  await request;
  await expect.poll(sides).toEqual(new Set(["inside"]));
  await screenshot(page, "map-redevelopment-mode");
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("a drag that is released over the legend ends", async () => {
  const page = await openApp({ farAway: true });
  const { center } = await mapView(page);
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.getByRole("region", { name: "Legend" }).hover({ force: true });
  await page.mouse.up();
  expect((await mapView(page)).center).not.toEqual(center);
});

test("a pan fetches only new cells", async () => {
  const page = await openApp();
  const asked = [];
  page.on(
    "request",
    (request) => request.url().includes("bbox=") && asked.push(request.url()),
  );
  await expect.poll(() => renderedFeatures(page, /^prices$/)).not.toEqual([]);
  const before = asked.length;

  const [lng, lat] = town.center;
  await moveMap(page, [lng + 0.003, lat + 0.003]);
  await expect.poll(() => asked.length).toBeGreaterThan(before);
  await moveMap(page, town.center);
  await expect.poll(() => renderedFeatures(page, /^prices$/)).not.toEqual([]);
  expect(asked).toEqual([...new Set(asked)]);
});

test.each([
  ["phone", [0, -190]],
  ["wide", [380, 0]],
])(
  "on a %s screen a tapped parcel is moved clear of its panel",
  async (size, pan) => {
    const { at, lot, pnu } = town.twoSales;
    const page = await openApp({ viewport: VIEWPORTS[size] });
    await moveMap(page, at, 19);
    await page.evaluate(
      (offset) => void window.previewMap.panBy(offset, { duration: 0 }),
      pan,
    );
    await expect
      .poll(() => renderedFeatures(page, /-fill$/))
      .toContainEqual(expect.objectContaining({ pnu }));
    await tapMap(page, at);
    await page.getByText(lot).first().waitFor();
    await mapView(page);
    const topmost = await page.evaluate((place) => {
      const { x, y } = window.previewMap.project(place);
      const { left, top } = window.previewMap
        .getCanvas()
        .getBoundingClientRect();
      return document.elementFromPoint(left + x, top + y).tagName;
    }, at);
    expect(topmost).toBe("CANVAS");
    expect(await renderedFeatures(page, /^selection-line$/)).not.toEqual([]);
    await screenshot(page, `map-selection-${size}`);
  },
);

test("badges show from zoom 10 to 18, follow the type chips and open their zone", async () => {
  const zone = await getJson(
    `/zones/${await zoneIdOf(town.zoneWithEstimates)}`,
  );
  const at = [zone.lng, zone.lat];
  const page = await openApp();
  const badgeTypes = async () => [
    ...new Set(
      (await renderedFeatures(page, /^zone-badges$/)).map(
        ({ projectType }) => projectType,
      ),
    ),
  ];

  for (const zoom of [10, 13.5]) {
    await moveMap(page, town.center, zoom);
    await expect.poll(badgeTypes).not.toEqual([]);
  }
  await screenshot(page, "map-zones");
  const chip = page.getByRole("checkbox", { name: "Moa Town" });
  await chip.click();
  await expect.poll(badgeTypes).toEqual(["moaTown"]);
  await chip.click();

  await moveMap(page, at, 18);
  await expect
    .poll(() => renderedFeatures(page, /^zone-badges$/))
    .toContainEqual(
      expect.objectContaining({
        id: zone.id,
        stage: "\nImplementation",
        figures: expect.stringMatching(/₩.+ · \d+% old/),
      }),
    );
  await tapMap(page, at);
  await page.getByRole("button", { name: "Add to compare" }).waitFor();
});
