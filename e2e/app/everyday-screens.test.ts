import { expect, test } from "vitest";
import {
  accessibilityFaults,
  openApp,
  screenshot,
  town,
  VIEWPORTS,
} from "../harness/index.js";
import {
  bookmarkToggle,
  button,
  dialogShown,
  openTab,
  shownText,
} from "./controls.js";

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
    await page.getByRole("searchbox").waitFor();
    await inspect("search-start");
    await page.getByRole("searchbox").fill(name);
    await result.waitFor();
    await inspect("search");

    await result.click();
    await bookmarkToggle(page).check();
    await button(page, /^(Back|뒤로)/).click();
    await openTab(page, /Saved|저장/);
    await shownText(page, /No change|변동 없음/).waitFor();
    await inspect("saved");
    await button(page, /^Rename|이름 변경$/).click();
    await dialogShown(page);
    await inspect("rename");
    await page.keyboard.press("Escape");
    await openTab(page, /presets|저장한 필터/);
    await inspect("presets");

    await openTab(page, /Settings|설정/);
    await shownText(page, /Data sources|데이터 출처/).waitFor();
    await inspect("settings");
  },
);

test("the map's menus, measuring card and location dialog are accessible", async () => {
  const page = await openApp({
    farAway: true,
    colorScheme: "dark",
    viewport: VIEWPORTS.small,
  });
  for (const name of ["Type", "Sale", "Measure"]) {
    await button(page, name).click();
    expect(await accessibilityFaults(page), name).toEqual([]);
  }
  await button(page, "Close").click();
  await button(page, "My location").click();
  await dialogShown(page);
  expect(await accessibilityFaults(page)).toEqual([]);
});
