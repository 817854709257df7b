import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  openApp,
  town,
  zoneIdOf,
} from "../harness/index.js";
import { button, expectMapNear, shownText } from "./controls.js";
import { expectPanelInSight } from "./panel.js";

const pathOf = (page) => new URL(page.url()).pathname;

test("acceptance 9: a zone's link opens Zone detail, and Back leads to the map centred on it", async () => {
  const zone = await getJson(
    `/zones/${await zoneIdOf(town.zoneWithEstimates)}`,
  );
  const page = await openApp({ farAway: true, path: `/zone/${zone.id}` });
  await page.getByRole("heading", { name: zone.name }).waitFor();
  await button(page, "Add to compare").waitFor();
  expect(pathOf(page)).toBe(`/zone/${zone.id}`);

  await button(page, "Back").click();
  await expectMapNear(page, [zone.lng, zone.lat]);
});

test("a parcel's link opens its panel over the map", async () => {
  const { pnu, lot, at } = town.complex;
  const page = await openApp({ farAway: true, path: `/parcel/${pnu}` });
  await page.getByRole("heading", { name: lot }).waitFor();
  await expectPanelInSight(page);
  await expectMapNear(page, at);
});

test.each(["/zone/gone", "/parcel/12"])("%s no longer exists", async (path) => {
  const page = await openApp({ farAway: true, path, expectedErrors: [/404/] });
  await shownText(page, "This item no longer exists").waitFor();
  await expect.poll(() => pathOf(page)).toBe("/");
});

test.each(["light", "dark"])(
  "shared pages are accessible in %s",
  async (colorScheme) => {
    const page = await openApp({
      path: `/api/s/parcel/${town.complex.pnu}`,
      colorScheme,
    });
    await page.getByText("최근 매매").waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
    await page.goto(
      `/api/s/zone/${await zoneIdOf(town.zoneWithEstimates)}?lang=en`,
    );
    await page.getByText("Median sale per pyeong").waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
  },
);
