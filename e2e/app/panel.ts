import { expect } from "vitest";
import { openApp } from "../harness/index.js";

export const panelOf = (page) =>
  page.getByRole("region", { name: /^(Parcel details|필지 정보)$/ });
export const dealRows = (page) =>
  page.getByTestId("deal-row").and(page.locator(":not([aria-hidden=true] *)"));

/** For `expect.poll`: an element's text on one line. */
export const textOf = (locator) => async () =>
  (await locator.innerText()).replace(/\s+/g, " ");

/** Opens a landmark's panel by its link. */
export async function openPanel({ pnu, lot }, options = {}) {
  const page = await openApp({ path: `/parcel/${pnu}`, ...options });
  await page.getByRole("heading", { name: lot }).waitFor();
  return page;
}

/** A sheet that stays under the screen's edge still counts as visible. */
export const expectPanelInSight = (page) =>
  expect
    .poll(async () => (await panelOf(page).boundingBox()).y)
    .toBeLessThan(page.viewportSize().height * 0.6);
