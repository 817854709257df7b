import { expect, test } from "vitest";
import { describeOnSeoul, getJson } from "./harness.js";

describeOnSeoul("the Seoul folder", () => {
  test("gives every parcel, deal and cancellation once", async () => {
    const { sample, counts } = await getJson("/meta");
    expect(sample).toBe(false);
    expect(counts).toMatchObject({
      parcels: 105_194,
      deals: 254_460,
      canceled: 5_754,
    });
    expect(counts.reported + counts.inferred + counts.unplaced).toBe(
      counts.deals,
    );
  });

  test("puts a complex's sales and leases on its parcel", async () => {
    const total = async (filter) =>
      (await getJson(`/deals?pnu=1159010100103230000&${filter}`)).total;
    expect(await total("types=apartment&dealTypes=sale")).toBe(83);
    expect(await total("dealTypes=jeonse,monthly")).toBe(163);
  });
});
