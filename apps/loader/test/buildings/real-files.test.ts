import { join } from "node:path";
import { expect, it } from "vitest";
import { describeOnRealData, REAL_DATA, useDatabase } from "../harness.js";

describeOnRealData("real building files", () => {
  const db = useDatabase();
  const load = (...paths) =>
    db.loadPaths(paths.map((path) => join(REAL_DATA, path)));

  it.each([
    ["title_hubcsv_seoul_10gu_subset.csv", 4269, "building", 4269],
    ["title_hubcsv_suwon_yeongtong.csv", 1488, "building", 1488],
    ["expos_area_api_bucheon_jungdong_1051.xml", 100, "unit", 25],
    ["expos_area_api_seoul_gaepo_12.xml", 100, "unit", 34],
  ])("loads %s", async (name, read, table, count) => {
    expect((await load(`samples/buildings/${name}`)).files).toMatchObject([
      { outcome: "loaded", read, rejected: 0 },
    ]);
    expect(
      await db.query(
        `SELECT count(*) FROM ${table} kept WHERE kept::text NOT LIKE '%○%'`,
      ),
    ).toEqual([{ count }]);
  });

  it("declines a list of hotels", async () => {
    const { files } = await load(
      "samples/buildings/localdata_seoul_tourist_hotels.csv",
    );
    expect(files).toMatchObject([
      {
        outcome: "declined",
        cause: expect.stringContaining("not entertainment agencies"),
      },
    ]);
  });

  it("finds an outline for every district with a rent", async () => {
    await load(
      "seoul/places/reb_districts_368.zip",
      "seoul/places/reb_rent_small_retail_2024q3_2025q3.csv",
    );
    expect(
      await db.query(
        "SELECT count(DISTINCT district_id) AS priced, count(DISTINCT id) AS drawn FROM rent_figure LEFT JOIN rent_district ON id = district_id",
      ),
    ).toEqual([{ priced: 254, drawn: 254 }]);
  });
});
