import { englishAmount } from "@piljido/domain";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  openApp,
  screenshot,
} from "../harness/index.js";
import { button, openTab } from "./controls.js";
import { panelOf, textOf } from "./panel.js";

test("Themes lists cases by year, and leads to the parcel and to the overlays", async () => {
  const [loss] = (await getJson("/themes/cases?kind=loss")).items;
  const page = await openApp({ path: "/themes" });
  await page.getByRole("radio", { name: /^Loss/ }).click();
  await page
    .getByRole("heading", { name: `Sold in ${loss.saleYear}` })
    .waitFor();

  const row = page
    .getByTestId("case-row")
    .filter({ hasText: loss.lotLabel })
    .first();
  for (const won of [loss.purchaseWon, loss.saleWon, loss.profitWon])
    await expect.poll(textOf(row)).toContain(englishAmount(won));
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, "themes");

  await row.click();
  await expect
    .poll(textOf(panelOf(page)))
    .toContain(englishAmount(loss.saleWon));

  await openTab(page, "Themes");
  await button(page, /^Theme overlays/).click();
  await page.getByRole("checkbox", { name: /Medical/ }).waitFor();
});
