import { expect, test } from "vitest";
import {
  mapReady,
  moveMap,
  openApp,
  renderedFeatures,
  setDaysLater,
  setOffline,
  town,
} from "../harness/index.js";
import { bookmarkToggle, button, openTab, shownText } from "./controls.js";

const parcel = town.twoSales;
const savedRow = (page) =>
  page.getByRole("button", { name: new RegExp(`^${parcel.lot}`) });

async function bookmarkParcel() {
  const page = await openApp({
    path: `/parcel/${parcel.pnu}`,
    daysLater: 0,
    farAway: true,
  });
  await bookmarkToggle(page).check();
  return page;
}

test("acceptance 1: a fresh install has no bookmarks, and no markers at zoom 12", async () => {
  const page = await openApp();
  const markers = async () =>
    (await renderedFeatures(page, /^price(s|-dots)$/)).length;
  await expect.poll(markers).toBeGreaterThan(0);
  await moveMap(page, parcel.at, 12);
  await shownText(page, "Zoom in to see transactions").waitFor();
  expect(await markers()).toBe(0);

  await openTab(page, "Saved");
  await shownText(page, "No bookmarks yet").waitFor();
});

test("acceptance 7: Undo restores a deleted bookmark", async () => {
  const page = await bookmarkParcel();
  await openTab(page, "Saved");
  await savedRow(page).waitFor();
  // Undo lasts five seconds, which a busy machine can spend on one click.
  await page.clock.pauseAt(`${town.today}T13:00:00+09:00`);
  await button(page, `Delete ${parcel.lot}`).click();
  await shownText(page, "No bookmarks yet").waitFor();
  await button(page, "Undo").click();
  await page.clock.resume();
  await savedRow(page).waitFor();

  await page.reload();
  await expect.poll(() => savedRow(page).count()).toBe(1);
});

test("acceptance 10: offline, a bookmarked parcel viewed yesterday opens with the Offline banner", async () => {
  const page = await bookmarkParcel();
  await page.waitForFunction(
    (pnu) =>
      Object.keys(localStorage).some((key) => key.endsWith(`/parcels/${pnu}`)),
    parcel.pnu,
  );

  // A browser needs the network to load the app itself, so it restarts where no parcel is read.
  await setDaysLater(page, 1);
  await page.goto("/");
  await mapReady(page);
  await setOffline(page);

  await openTab(page, "Saved");
  await savedRow(page).click();
  await page.getByRole("heading", { name: parcel.lot }).waitFor();
  await shownText(page, `₩${parcel.activeWon.toLocaleString("en")}`)
    .first()
    .waitFor();
  await shownText(page, /^Saved (23 hours|1 day) ago$/)
    .first()
    .waitFor();
  expect(await shownText(page, "Offline").count()).toBeGreaterThan(0);

  await setOffline(page, false);
  await expect.poll(() => shownText(page, "Offline").count()).toBe(0);
});
