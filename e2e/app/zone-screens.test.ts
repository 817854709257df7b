import { expect, test } from "vitest";
import {
  accessibilityFaults,
  getJson,
  holdNewDealsDay,
  openApp,
  screenshot,
  town,
  VIEWPORTS,
} from "../harness/index.js";
import { button, dialogShown, shownText } from "./controls.js";

test.each([
  { language: "ko", colorScheme: "light", size: "phone" },
  { language: "en", colorScheme: "dark", size: "small" },
  { language: "ko", colorScheme: "dark", size: "wide" },
])(
  "the zone screens are accessible in $language, $colorScheme, $size",
  async ({ size, ...device }) => {
    const page = await openApp({
      path: "/zones",
      viewport: VIEWPORTS[size],
      daysLater: 0,
      ...device,
    });
    await holdNewDealsDay(page);
    const show = (name) => page.getByRole("radio", { name }).click();
    async function inspect(name, landmark) {
      await shownText(page, landmark).first().waitFor();
      await screenshot(page, [name, ...Object.values(device), size].join("-"));
      expect(await accessibilityFaults(page), name).toEqual([]);
    }

    await inspect("rankings", /At least|건 이상/);
    await button(page, /All districts|모든 지역/).click();
    await dialogShown(page);
    await inspect("districts", /^가온구$/);
    await button(page, /^(Done|완료)$/).click();
    for (const { name } of (await getJson("/rankings/popularity?limit=4"))
      .items)
      await page
        .getByRole("checkbox", { name: new RegExp(`${name}( 비교)?$`) })
        .check();
    await show(/New deals|신규 거래/);
    await inspect("new-deals", "NEW");
    await show(/Compare|비교/);
    await button(page, /CSV/).waitFor();
    await inspect("compare", /Price trend|평당가 추이/);

    await button(page, /^(Filters|필터)$/).click();
    await inspect("filters", /zones match|조건에 맞는 구역/);
    await button(page, /^(Back|뒤로)$/).click();

    await show(/All zones|전체 구역/);
    await inspect("all-zones", /By district|지역순/);
    await page.getByRole("textbox").fill(town.zoneWithEstimates.name);
    await shownText(page, town.zoneWithEstimates.name).click();
    await inspect("zone-detail", /^See all \d+$|건 전체 보기/);
    await button(page, /parcels$|필지 전체 보기/).click();
    await inspect("zone-estimates", /Tap one|누르면/);
    await button(page, /^1 .*(₩.* – |억~)/).click();
    await inspect(
      "calculator",
      /estimate, tested on sale prices|검증한 참고용/,
    );
  },
);
