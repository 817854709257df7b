import { readFile } from "node:fs/promises";
import { englishAmount } from "@piljido/domain";
import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getAll,
  moveMap,
  openApp,
  setDaysLater,
  tapMap,
  town,
  VIEWPORTS,
} from "../harness/index.js";
import { button } from "./controls.js";
import { dealRows, openPanel, panelOf, textOf } from "./panel.js";

test("acceptance 2: both deals are listed, one Canceled, and the average uses the other", async () => {
  const { at, activeWon, canceledWon } = town.twoSales;
  const page = await openApp();
  await moveMap(page, at, 16);
  await tapMap(page, at);

  await expect.poll(() => dealRows(page).count()).toBe(2);
  const [canceled, active] = await dealRows(page).allInnerTexts();
  expect(canceled).toContain(englishAmount(canceledWon));
  expect(canceled).toContain("Canceled");
  expect(active).toContain(englishAmount(activeWon));
  expect(active).not.toContain("Canceled");

  const perPyeong = Math.floor(activeWon / (59.5 / 3.3058) / 10_000) * 10_000;
  await expect
    .poll(textOf(page.getByTestId("averages")))
    .toContain(`Sale · Exclusive area ${englishAmount(perPyeong)} 1 deal ·`);
});

test("acceptance 3: a deal confirmed today is NEW, and the next day it is not", async () => {
  const page = await openPanel(town.newDeal, { daysLater: 0 });
  const row = textOf(dealRows(page));
  await expect.poll(row).toContain("NEW");

  await setDaysLater(page, 1);
  await page.goto(`/parcel/${town.newDeal.pnu}`);
  await expect.poll(row).toContain(englishAmount(town.newDeal.priceWon));
  expect(await panelOf(page).innerText()).not.toContain("NEW");
});

test("acceptance 12: 50 m² at 330,580,000 won shows 21,850,000 won per pyeong", async () => {
  const page = await openPanel(town.fiftySquareMeters);
  await expect
    .poll(textOf(dealRows(page)))
    .toMatch(/₩330,580,000.* 50 m² .*Exclusive area ₩21,850,000\/pyeong/);
});

test("the sheet rests with the price in sight, and a finger drags it up, back and away", async () => {
  const page = await openPanel(town.shopBuilding, {
    hasTouch: true,
    viewport: VIEWPORTS.small,
  });
  const touch = await page.context().newCDPSession(page);
  const top = async () => (await panelOf(page).boundingBox()).y;
  async function dragTo(end) {
    // A trial click waits for the sheet to stand still.
    await page
      .getByRole("heading", { name: town.shopBuilding.lot })
      .click({ trial: true });
    const start = (await top()) + 20;
    for (let step = 0; step <= 10; step++)
      await touch.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: 150, y: start + ((end - start) * step) / 10 }],
      });
    await touch.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
  }
  const isResting = async () => {
    const price = await page.getByTestId("headline").boundingBox();
    const map = await page.getByTestId("map-screen").boundingBox();
    return (await top()) > 250 && price.y + price.height / 2 < map.height;
  };

  await expect.poll(isResting).toBe(true);
  // Past the top, so that the drag ends exactly on a stop.
  await dragTo(1);
  await expect.poll(top).toBeLessThan(30);
  await button(page, "Lower the panel").click();
  await expect.poll(isResting).toBe(true);
  await dragTo(570);
  await panelOf(page).waitFor({ state: "detached" });
});

test("the sheet moves without being laid out again", async () => {
  const page = await openPanel(town.shopBuilding);
  await dealRows(page).first().waitFor();
  const heightOfSheet = () =>
    panelOf(page).evaluate(
      (panel) => panel.closest("[style*=translateY]").offsetHeight,
    );
  const resting = await heightOfSheet();
  await button(page, "Expand the panel").click();
  await button(page, "Lower the panel").click({ trial: true });
  expect(await heightOfSheet()).toBe(resting);
});

test("a complex's whole list pages as it scrolls, and exports every deal", async () => {
  const deals = await getAll(`/deals?pnu=${town.complex.pnu}`);
  expect(deals.length).toBeGreaterThan(200);
  const page = await openPanel(town.complex);
  await button(page, /^See all/).click();

  let pages = 0;
  page.on("request", (request) => request.url().includes("cursor=") && pages++);
  await page.getByRole("main").getByTestId("deal-row").first().hover();
  await expect
    .poll(() => page.mouse.wheel(0, 3000).then(() => pages))
    .toBeGreaterThan(1);
  expect(await dealRows(page).count()).toBeLessThan(40);
  expect(await accessibilityFaults(page)).toEqual([]);

  const download = page.waitForEvent("download");
  await button(page, "Export as CSV").click();
  const file = await readFile(await (await download).path());
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const [, ...lines] = file.toString().trimEnd().split("\r\n");
  expect(lines.map((line) => line.slice(1, 11))).toEqual(
    deals.map((deal) => deal.contractDate),
  );
  expect(lines[0]).toContain(`"${town.complex.pnu}\t"`);
});

test("the panel leads to its dong's unplaced deals, each with its reason", async () => {
  const page = await openPanel(town.shopBuilding);
  await button(page, /^Unplaced deals in/).click();
  await expect
    .poll(textOf(page.getByRole("main")))
    .toMatch(
      /Lot unknown · (the report says too little|no lot|more than one lot)/,
    );
});
