import { expect } from "vitest";
import { mapView } from "../harness/index.js";

export const button = (page, name) =>
  page.getByRole("button", { name, exact: true });
export const openTab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).click();
export const bookmarkToggle = (page) =>
  page.getByRole("checkbox", { name: /^(Bookmark|북마크)$/ });

/** Text on the screen in front. Those behind it stay in the page, hidden from readers. */
export const shownText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(":not([aria-hidden=true] *)"));

/** Within about 300 m, since the map leaves room for the panel. */
export async function expectMapNear(page, [lng, lat]) {
  const offset = async () => {
    const { center } = await mapView(page);
    return Math.hypot(center[0] - lng, center[1] - lat);
  };
  await expect.poll(offset).toBeLessThan(0.003);
}

/** Once it has faded in, since axe measures contrast. */
export const dialogShown = (page) => page.getByRole("dialog").waitFor();
