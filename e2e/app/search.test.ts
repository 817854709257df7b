import { expect, test } from "vitest";
import { mapReady, openApp, setOffline, town } from "../harness/index.js";
import { button, expectMapNear } from "./controls.js";
import { expectPanelInSight } from "./panel.js";

const result = (page, name) => page.getByRole("button", { name }).first();

test("a lot typed without a space opens its panel on the map", async () => {
  const { lot, at } = town.shopBuilding;
  const page = await openApp({ farAway: true });
  await mapReady(page);
  await button(page, /^Search/).click();
  await page.getByRole("searchbox").pressSequentially(lot.replace(" ", ""));
  await result(page, lot).click();
  await page.getByRole("heading", { name: lot }).waitFor();
  await expectPanelInSight(page);
  await expectMapNear(page, at);
  const { y } = await page.evaluate(
    (place) => ({ ...window.previewMap.project(place) }),
    at,
  );
  expect(y, "under the search bar").toBeGreaterThan(100);
  expect(y, "over the sheet").toBeLessThan(350);
});

test("offline, search offers a retry, and answers by itself when the connection returns", async () => {
  const [{ name, at }] = town.stations;
  const page = await openApp({ path: "/search", farAway: true });
  await mapReady(page);
  await setOffline(page);
  await page.getByRole("searchbox").fill(name);
  await button(page, "Retry").waitFor();
  expect(await result(page, name).count()).toBe(0);

  await setOffline(page, false);
  await result(page, name).click();
  await expectMapNear(page, at);
});
