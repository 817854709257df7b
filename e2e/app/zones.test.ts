import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import {
  getAll,
  getJson,
  moveMap,
  holdNewDealsDay,
  openApp,
  renderedFeatures,
  setOffline,
  town,
  VIEWPORTS,
  zoneIdOf,
} from "../harness/index.js";
import { button, expectMapNear, openTab, shownText } from "./controls.js";

const control = (page, role, name) =>
  page.getByRole(role, { name, exact: true });
const heading = (page, name) => control(page, "heading", name);
const compareToggles = (page) =>
  page.getByRole("checkbox", { name: /^Compare / });
const labelsOf = (locator) =>
  locator.evaluateAll((all) =>
    all.map((each) => each.getAttribute("aria-label")),
  );

async function openZone(page, { name }) {
  await page.getByLabel("Zone name or district").fill(name);
  await shownText(page, name).click();
  await heading(page, name).waitFor();
}

test("acceptance 4: a fifth zone is refused with “Up to 4 zones”, and Compare is unchanged", async () => {
  const zones = (await getJson("/zones?limit=5")).items;
  const four = zones.slice(0, 4).map(({ name }) => name);
  const page = await openApp({ path: "/zones?section=all" });
  for (const name of four)
    await control(page, "checkbox", `Compare ${name}`).check();

  await openZone(page, zones[4]);
  await button(page, "Add to compare").click();
  await shownText(page, "Up to 4 zones").waitFor();
  await button(page, "Back").click();
  await control(page, "radio", "Compare 4").click();
  await expect
    .poll(() => labelsOf(button(page, /^Remove /)))
    .toEqual(four.map((name) => `Remove ${name}`));

  const last = await button(page, `Remove ${four[3]}`).boundingBox();
  expect(last.x + last.width).toBeLessThanOrEqual(VIEWPORTS.phone.width);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /Export/).click(),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain(
    four.join('","'),
  );
});

test("acceptance 6: a preset named “Early stage” brings back the same filters after a restart", async () => {
  const early = await getAll(
    "/zones?stages=candidate,designated&householdsMin=700",
  );
  const page = await openApp({ path: "/zones" });
  await button(page, "Filters").click();
  for (const stage of ["Candidate", "Designated"])
    await control(page, "checkbox", stage).check();
  await page.getByLabel("Households, min").fill("700");
  await shownText(page, `${early.length} zones match`).waitFor();
  await button(page, "Save as preset").click();
  await control(page, "textbox", "Name").fill("Early stage");
  await button(page, "Save").click();
  await shownText(page, "Saved “Early stage”").waitFor();

  await page.goto("/saved");
  await openTab(page, /^Filter presets/);
  await button(page, /^Early stage/).click();
  await openTab(page, "Zones");
  await button(page, "Filters").click();
  await heading(page, "Contract year").waitFor();
  expect(
    await page.getByRole("checkbox", { checked: true }).allInnerTexts(),
  ).toEqual(["Candidate", "Designated", "Sale"]);
  expect(await page.getByLabel("Households, min").inputValue()).toBe("700");

  await button(page, "Apply").click();
  await control(page, "radio", "All zones").click();
  await expect
    .poll(() => labelsOf(compareToggles(page)))
    .toEqual(early.map(({ name }) => `Compare ${name}`));
  await openTab(page, "Map");
  await moveMap(page, town.center, 12.5);
  const drawn = async () =>
    new Set(
      (await renderedFeatures(page, /zone-(fills|dots)/)).map(({ id }) => id),
    );
  await expect
    .poll(drawn)
    .toEqual(new Set(early.filter(({ lat }) => lat).map(({ id }) => id)));
});

test("acceptance 11: a zone without estimates shows no entitlement section", async () => {
  const page = await openApp({ path: "/zones?section=all" });
  await openZone(page, town.zoneWithEstimates);
  await heading(page, "Entitlement").waitFor();
  await shownText(page, "Reference estimate").waitFor();

  await button(page, "Back").click();
  await openZone(page, town.zoneWithoutEstimates);
  await heading(page, "Permits and regulations").waitFor();
  expect(await shownText(page, /entitlement|reference estimate/i).count()).toBe(
    0,
  );
});

test("the zone detail's tabs and scrolling follow each other, and Show on map goes there", async () => {
  const page = await openApp({ path: "/zones?section=all" });
  await openZone(page, town.zoneWithEstimates);
  await button(page, /^See all \d+$/).waitFor();
  await openTab(page, "Supply plan");
  await expect
    .poll(async () =>
      Math.abs((await heading(page, "Supply plan").boundingBox()).y - 125),
    )
    .toBeLessThan(25);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -20_000);
  await page.getByRole("tab", { name: "Summary", selected: true }).waitFor();

  await button(page, "Show on map").click();
  await expectMapNear(page, town.zoneWithEstimates.at);
});

test("on a tablet a ranked zone opens beside the ranking", async () => {
  const { items } = await getJson("/rankings/investment?limit=3");
  const page = await openApp({ path: "/zones", viewport: VIEWPORTS.wide });
  await openTab(page, "Investment");
  await expect
    .poll(async () => (await labelsOf(compareToggles(page))).slice(0, 3))
    .toEqual(items.map(({ name }) => `Compare ${name}`));
  await shownText(page, items[0].name).click();
  const [detail, row] = [
    await heading(page, items[0].name).boundingBox(),
    await compareToggles(page).first().boundingBox(),
  ];
  expect(detail.x).toBeGreaterThan(row.x + row.width);
});

test("today's deals ask for a retry offline, and open their zone", async () => {
  const { items, total } = await getJson(
    `/new-deals/redevelopment?dealTypes=sale&date=${town.today}`,
  );
  const page = await openApp({ path: "/zones", daysLater: 0 });
  await holdNewDealsDay(page);
  await compareToggles(page).first().waitFor();
  await setOffline(page);
  await control(page, "radio", "New deals").click();
  await button(page, "Retry").waitFor();

  await setOffline(page, false);
  await heading(page, `New deals today · ${total} deals`).waitFor();
  await button(page, /NEW/).first().click();
  await heading(page, items[0].zone.name).waitFor();
});

test("the calculator takes a parcel's estimate and keeps what was typed", async () => {
  const id = await zoneIdOf(town.zoneWithEstimates);
  const [first] = (await getJson(`/zones/${id}/estimates`)).items;
  const page = await openApp({ path: "/zones?section=all" });
  const field = (name) => control(page, "textbox", name);
  await openZone(page, town.zoneWithEstimates);
  await button(page, /^What will it cost me/).click();
  await field("Member price of the new flat").fill("800");
  await button(page, /^Take an estimate/).click();
  await button(page, new RegExp(`^1 .*${first.lotLabel}`)).click();
  await expect
    .poll(async () =>
      Number((await field("Appraisal").inputValue()).replace(",", "")),
    )
    .toBe(Number((first.appraisalWon / 1e6).toPrecision(3)));

  await field("Purchase price").fill("600");
  await field("Appraisal").fill("300");
  await field("Proportional rate").fill("110");
  await expect.poll(() => shownText(page, "₩1,070,000,000").count()).toBe(2);
});
