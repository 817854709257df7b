import { expect, test } from "vitest";
import {
  accessibilityFaults,
  openApp,
  screenshot,
  town,
  VIEWPORTS,
  zoneIdOf,
} from "../harness/index.js";
import { bookmarkToggle, openTab, shownText } from "./controls.js";

test.each([
  ["ko", "light", "phone"],
  ["en", "dark", "small"],
  ["en", "light", "wide"],
])(
  "Search, Saved and Settings are accessible in %s, %s, %s",
  async (language, colorScheme, size) => {
    const page = await openApp({
      path: `/parcel/${town.complex.pnu}`,
      language,
      colorScheme,
      viewport: VIEWPORTS[size],
    });
    async function inspect(name) {
      await screenshot(page, `${name}-${language}-${colorScheme}-${size}`);
      expect(await accessibilityFaults(page), name).toEqual([]);
    }

    await bookmarkToggle(page).check();
    await page.goto(`/zone/${await zoneIdOf(town.zoneWithEstimates)}`);
    await bookmarkToggle(page).check();

    await page.goto("/search");
    await page.getByRole("searchbox").fill(town.complex.lot.slice(0, 2));
    await page.getByRole("heading", { name: /^(Addresses|주소)$/ }).waitFor();
    await inspect("search");

    await page.goto("/saved");
    await shownText(page, /No change|변동 없음/)
      .nth(1)
      .waitFor();
    await inspect("saved");

    await openTab(page, /Settings|설정/);
    await shownText(page, /Data sources|데이터 출처/).waitFor();
    await inspect("settings");
  },
);
