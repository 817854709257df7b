import { expect, test } from "vitest";
import { describeOnSeoul, getJson } from "./harness.js";

describeOnSeoul("Seoul's land", () => {
  test("a lot has its price, zoning, slope and stations", async () => {
    const parcel = await getJson("/parcels/1168010800100370016");
    expect(parcel.assessedPrices).toContainEqual({
      year: 2024,
      wonPerM2: 16_320_000,
    });
    expect(parcel.landUse).toBe("제3종일반주거지역");
    expect(parcel.slopeDeg).toBeGreaterThan(0);
    expect(parcel.nearestStations[0]).toMatchObject({
      name: "학동",
      lines: ["7호선"],
    });
  });

  test("the base layer has all 25 districts", async () => {
    const { features } = await getJson(
      "/layers/base?bbox=126.7,37.4,127.2,37.8&zoom=10",
    );
    expect(
      features.filter(
        ({ properties }) =>
          properties.kind === "district" && properties.name.endsWith("구"),
      ),
    ).toHaveLength(25);
  });
});
