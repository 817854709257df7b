import { expect, test } from "vitest";
import {
  mapView,
  openApp,
  renderedFeatures,
  screenshot,
  town,
  VIEWPORTS,
} from "../harness/index.js";

test("the app opens on the sample town, and says that it is a sample", async () => {
  const page = await openApp({ viewport: VIEWPORTS.wide });
  await page.getByText("Sample data").first().waitFor();

  expect((await mapView(page)).center).toEqual(
    town.center.map((degrees) => expect.closeTo(degrees, 2)),
  );
  await expect
    .poll(async () => (await renderedFeatures(page, /^prices$/)).length)
    .toBeGreaterThan(20);
  await expect
    .poll(() => renderedFeatures(page, "zone-badges"))
    .not.toEqual([]);
  await screenshot(page, "first-launch");
});
