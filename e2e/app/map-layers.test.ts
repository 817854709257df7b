import { THEMES } from "@piljido/domain";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  moveMap,
  openApp,
  renderedFeatures,
  screenshot,
  town,
} from "../harness/index.js";

/** Each pair of a value and the colour that it is drawn in. */
const colorsByValue = (page, property) =>
  page.evaluate((name) => {
    const layers = window.previewMap
      .getLayersOrder()
      .filter((id) => /^parcels-\d-fill$/.test(id));
    const pairs = window.previewMap
      .queryRenderedFeatures({
        layers,
        filter: ["all", ["has", name], ["==", ["get", "landCategory"], "대"]],
      })
      .map(
        ({ properties, layer }) =>
          `${properties[name]} ${layer.paint["fill-color"]}`,
      );
    return [...new Set(pairs)].map((pair) => pair.split(" "));
  }, property);

async function openLayers() {
  const page = await openApp();
  await page.getByRole("button", { name: "Layers" }).click();
  return page;
}

test("each colour layer gives equal values one colour, and has a legend", async () => {
  const page = await openLayers();
  await moveMap(page, town.center, 15);
  for (const [name, property, key] of [
    ["Land price", "wonPerM2", "₩5M"],
    ["Building age", "ageBand", "Under construction"],
    ["Building use", "use", "Retail"],
    ["Slope", "slopeDeg", "35°"],
  ]) {
    await page.getByRole("radio", { name }).click();
    await page.getByRole("region", { name: "Legend" }).getByText(key).waitFor();
    await expect
      .poll(
        async () =>
          new Set(
            (await colorsByValue(page, property)).map(([, color]) => color),
          ).size,
      )
      .toBeGreaterThan(2);
    await renderedFeatures(page, /^prices$/);
    const values = (await colorsByValue(page, property)).map(
      ([value]) => value,
    );
    expect(values).toEqual([...new Set(values)]);
    await screenshot(page, `layer-${property}`);
  }
});

test("the cadastral overlay shows lot numbers", async () => {
  const page = await openLayers();
  await moveMap(page, town.twoSales.at, 19);
  await page.getByRole("switch", { name: "Cadastral map" }).click();
  await screenshot(page, "layers-sheet");
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole("button", { name: "Close" }).click();
  await expect
    .poll(() => renderedFeatures(page, /^lot-numbers$/))
    .toContainEqual({ label: town.twoSales.lot.split(" ").at(-1) });
  await screenshot(page, "layer-cadastral");
});

test("each of the eight overlays draws its places, and they combine", async () => {
  const [lng, lat] = town.center;
  const bbox = [lng - 0.015, lat - 0.012, lng + 0.015, lat + 0.012];
  const { features } = await getJson(
    `/themes/poi?theme=${THEMES}&bbox=${bbox}`,
  );
  const page = await openLayers();
  const choices = page
    .getByRole("group", { name: "Theme overlays" })
    .getByRole("checkbox");
  const drawn = async () => [
    ...new Set(
      (await renderedFeatures(page, /^theme-points$/)).map(
        ({ theme }) => theme,
      ),
    ),
  ];

  for (const [index, theme] of THEMES.entries()) {
    const { properties } = features.find(
      (place) => place.properties.theme === theme,
    );
    await moveMap(page, [properties.lng, properties.lat], 18);
    await choices.nth(index).click();
    await expect.poll(drawn).toEqual([theme]);
    await screenshot(page, `overlay-${theme}`);
    await choices.nth(index).click();
  }

  for (const choice of await choices.all()) await choice.click();
  await moveMap(page, town.center, 15);
  await expect.poll(async () => (await drawn()).length).toBeGreaterThan(3);
  await screenshot(page, "overlays");
});
