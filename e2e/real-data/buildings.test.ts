import { expect, test } from "vitest";
import { describeOnSeoul, getJson } from "./harness.js";

describeOnSeoul("buildings, units and rents", () => {
  test("논현동 has ages, held to 30 years for want of structures", async () => {
    const ages = await getJson(
      "/layers/age?polygon=127.025,37.51;127.035,37.51;127.035,37.518;127.025,37.518",
    );
    expect(ages.total).toBeGreaterThan(1000);
    expect(ages.deterioration).toMatchObject({
      total: ages.total,
      assumed: ages.total,
      old: ages.bands.find(({ band }) => band === "30plus").count,
    });
  });

  test("명동 is a rent district", async () => {
    const { features } = await getJson(
      "/themes/poi?theme=rent&bbox=126.98,37.56,126.99,37.566",
    );
    expect(features.map(({ properties }) => properties)).toContainEqual(
      expect.objectContaining({
        value: "명동",
        rentWonPerM2: 141_500,
        quarter: "2025-Q3",
      }),
    );
  });

  test("a complex's sizes hold all its deals, and the most traded has a jeonse ratio", async () => {
    const parcel = "/parcels/1159010100103230000";
    const { sizes } = await getJson(`${parcel}/units`);
    expect(sizes.reduce((sum, { counts }) => sum + counts.total, 0)).toBe(
      83 + 163,
    );
    const [{ areaMin, areaMax }] = sizes.toSorted(
      (a, b) => b.counts.total - a.counts.total,
    );
    const { ratio } = await getJson(
      `${parcel}/jeonse-ratio?type=apartment&areaMin=${areaMin}&areaMax=${areaMax}`,
    );
    expect(ratio.pct).toBeGreaterThan(30);
    expect(ratio.pct).toBeLessThan(80);
  });
});
