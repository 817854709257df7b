import { englishAmount, walkingMinutes } from "@piljido/domain";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  renderedFeatures,
  screenshot,
  town,
  VIEWPORTS,
} from "../harness/index.js";
import { button, openTab } from "./controls.js";
import { dealRows, openPanel, panelOf, textOf } from "./panel.js";

test("a shop building's tabs show its registers, stations and photo", async () => {
  const { assessedPrices, landUse, plans, buildings, nearestStations } =
    await getJson(`/parcels/${town.shopBuilding.pnu}`);
  const [station] = nearestStations;
  const page = await openPanel(town.shopBuilding, { viewport: VIEWPORTS.wide });

  for (const [tab, texts] of Object.entries({
    History: ["Latest sale", "Lot inferred · by floor area"],
    "Assessed value": assessedPrices.map(
      ({ wonPerM2 }) => `${englishAmount(wonPerM2)}/m²`,
    ),
    "Land use": [landUse, plans[0].name, "Inside"],
    Building: [
      "Reinforced concrete",
      "B1",
      ...buildings[0].tenants.map(({ name }) => name),
    ],
    Subway: [
      station.name,
      `${walkingMinutes(station.meters)} min walk ${station.meters} m`,
    ],
    "Street view": ["from the lot"],
  })) {
    await openTab(page, tab);
    for (const text of texts)
      await expect.poll(textOf(panelOf(page))).toContain(text);
    expect(await accessibilityFaults(page), tab).toEqual([]);
    await screenshot(page, `parcel-${tab.toLowerCase().replace(" ", "-")}`);
  }
  await expect
    .poll(() =>
      page
        .getByAltText(/^Street photo/)
        .evaluate((photo) => photo.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test("Units filters a complex's deals and gives the jeonse-to-sale ratio", async () => {
  const page = await openPanel(town.complex, {
    language: "ko",
    colorScheme: "dark",
  });
  const firstRow = textOf(dealRows(page).first());
  await openTab(page, "세대별");
  await page.getByLabel("거래 유형").selectOption({ label: "전세" });
  await expect.poll(firstRow).toMatch(/^전세 /);
  await page.getByLabel("거래 유형").selectOption({ label: "매매" });
  await expect
    .poll(firstRow)
    .toMatch(/^\d.*층 전용면적 .+\/평 대지지분 .+\/평/);
  await screenshot(page, "parcel-units");

  await button(page, /^전세가율 \d+%/).click();
  await expect
    .poll(textOf(panelOf(page)))
    .toMatch(/계산에 쓴 매매 · \d+건.*계산에 쓴 전세 · \d+건.*공시가격 20\d\d/);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("Comparables lists the sales with their reasons, and pins them on the map", async () => {
  const { sales } = await getJson(
    `/parcels/${town.shopBuilding.pnu}/comparables`,
  );
  const page = await openPanel(town.shopBuilding);
  await openTab(page, "Comparables");
  await page.getByText("Median of comparable sales").waitFor();
  await expect
    .poll(() =>
      dealRows(page)
        .filter({ hasText: /m away · .* same type and zoning/ })
        .count(),
    )
    .toBe(sales.length);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, "Expand the panel").click();
  await button(page, "Lower the panel").waitFor();
  await button(page, "Show them on the map").click();
  const pins = async () =>
    new Set(
      (await renderedFeatures(page, /^highlight-discs$/)).map((pin) =>
        JSON.stringify(pin),
      ),
    ).size;
  await expect.poll(pins).toBe(new Set(sales.map(({ deal }) => deal.pnu)).size);
  await screenshot(page, "parcel-comparables");
});
