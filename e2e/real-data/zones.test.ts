import { PROJECT_TYPES } from "@piljido/domain";
import { expect, it } from "vitest";
import { describeOnSeoul, getAll, getJson } from "./harness.js";

async function onlyZone(words) {
  const { items } = await getJson(`/zones?q=${words}`);
  expect(items).toHaveLength(1);
  return getJson(`/zones/${items[0].id}`);
}

describeOnSeoul("zones", () => {
  it("draws every type of project", async () => {
    const drawn = (await getAll("/zones")).filter((zone) => zone.hasOutline);
    expect(new Set(drawn.map((zone) => zone.projectType))).toEqual(
      new Set(PROJECT_TYPES),
    );
  });

  it("has 한남3 once", async () => {
    expect(await onlyZone("한남3")).toMatchObject({
      hasOutline: true,
      stage: "dispositionApproved",
      totalHouseholds: 5970,
      stageDates: expect.arrayContaining([
        expect.objectContaining({ stage: "designated", date: "2009-10-01" }),
      ]),
    });
  });

  it("finds 노량진1's parcels and villa sales", async () => {
    const { id, parcelCount } = await onlyZone("노량진1");
    expect(parcelCount).toBeCloseTo(1208, -1);
    expect(
      (await getJson(`/deals?zoneId=${id}&types=villa&dealTypes=sale`)).total,
    ).toBe(22);
  });

  it("does not draw the old namesakes of 흑석1 and 마천1", async () => {
    expect((await onlyZone("흑석1재정비")).areaM2).toBeLessThan(40_000);
    expect((await onlyZone("마천1재정비")).areaM2).toBeGreaterThan(140_000);
  });

  it.each(["신사동200", "목동7단지", "신반포 25차"])(
    "lists %s once",
    async (words) => {
      expect((await onlyZone(words)).status).toBe("active");
    },
  );

  it("estimates no house, and nothing appraised before the loaded sales", async () => {
    const { id } = await onlyZone("장위14");
    const estimates = await getAll(`/zones/${id}/estimates`);
    expect(new Set(estimates.map((each) => each.propertyType))).toEqual(
      new Set(["villa"]),
    );
    expect((await onlyZone("노량진1")).entitlement).toBeNull();
  });

  it("values villas within 18%, a quarter better than the dong's median", async () => {
    const { accuracy } = (await onlyZone("장위14")).entitlement;
    const villas = accuracy.find(
      ({ propertyType }) => propertyType === "villa",
    );
    expect(villas.medianErrorPct).toBeLessThanOrEqual(
      Math.min(18, 0.75 * villas.baselineErrorPct),
    );
  });
});
