import { englishAmount } from "@piljido/domain";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  openApp,
  screenshot,
} from "../harness/index.js";
import { button, dialogShown, openTab } from "./controls.js";
import { expectPanelInSight, panelOf, textOf } from "./panel.js";

test("Themes lists cases by year, and leads to the parcel and to the overlays", async () => {
  const [loss] = (await getJson("/themes/cases?kind=loss")).items;
  const page = await openApp({ path: "/themes" });
  const [dong] = loss.lotLabel.split(" ");
  await button(page, "All areas").click();
  await dialogShown(page);
  await page.getByRole("textbox").fill(dong);
  const region = page.getByRole("dialog").getByRole("button", { name: dong });
  await region.waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await region.click();
  const { total } = await getJson(
    `/themes/cases?kind=loss&dong=${loss.pnu.slice(0, 10)}`,
  );
  await page.getByRole("radio", { name: `Loss ${total}`, exact: true }).click();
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
  await expectPanelInSight(page);
  await expect
    .poll(textOf(panelOf(page)))
    .toContain(englishAmount(loss.saleWon));

  await openTab(page, "Themes");
  await button(page, /^Theme overlays/).click();
  await page.getByRole("checkbox", { name: /Medical/ }).waitFor();
});
