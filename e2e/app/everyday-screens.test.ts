import { expect, test } from "vitest";
import {
  accessibilityFaults,
  openApp,
  screenshot,
  town,
  VIEWPORTS,
} from "../harness/index.js";
import { bookmarkToggle, button, openTab, shownText } from "./controls.js";

test.each([
  ["ko", "light", "phone"],
  ["en", "dark", "small"],
  ["en", "light", "wide"],
])(
  "Search, Saved and Settings are accessible in %s, %s, %s",
  async (language, colorScheme, size) => {
    const page = await openApp({
      path: "/search",
      farAway: true,
      language,
      colorScheme,
      viewport: VIEWPORTS[size],
    });
    async function inspect(name) {
      await screenshot(page, `${name}-${language}-${colorScheme}-${size}`);
      expect(await accessibilityFaults(page), name).toEqual([]);
    }

    const { name } = town.zoneWithEstimates;
    const result = page.getByRole("button", { name }).first();
    await page.getByRole("searchbox").fill(name);
    await result.waitFor();
    await inspect("search");

    await result.click();
    await bookmarkToggle(page).check();
    await button(page, /^(Back|뒤로)/).click();
    await openTab(page, /Saved|저장/);
    await shownText(page, /No change|변동 없음/).waitFor();
    await inspect("saved");

    await openTab(page, /Settings|설정/);
    await shownText(page, /Data sources|데이터 출처/).waitFor();
    await inspect("settings");
  },
);
