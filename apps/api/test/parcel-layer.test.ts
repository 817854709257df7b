import { ageBandOf, ageInYears } from "@piljido/domain";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import { parcelRow, pnuOf } from "./rows.js";

let api: TestApi;

const features = async () =>
  (await api.get("/layers/parcels?bbox=126.999,37.499,127.001,37.501")).body
    .features;

beforeAll(async () => {
  api = await startTestApi();
});
afterEach(async () => {
  vi.useRealTimers();
  await api.query("DELETE FROM parcel");
});
afterAll(() => api.close());

test("writes six decimals, escapes text and leaves unknown values out", async () => {
  expect(await features()).toEqual([]);
  const known = {
    land_category: '대"\\',
    won_per_m2: 5,
    approval_date: "1980-03",
    under_construction: true,
    use_class: "house",
    slope_deg: 0.1,
  };
  await api.insert(
    "parcel",
    parcelRow(pnuOf(1), known),
    parcelRow(pnuOf(2), { lng: 127.000223456 }),
  );
  const [full, bare] = await features();
  expect(full.properties).toEqual({
    pnu: pnuOf(1),
    landCategory: '대"\\',
    wonPerM2: 5,
    approvalYear: 1980,
    ageBand: "underConstruction",
    use: "house",
    slopeDeg: 0.1,
  });
  expect(bare.properties).toEqual({ pnu: pnuOf(2) });
  expect(bare.geometry.coordinates[0][0]).toEqual([127.000123, 37.4999]);
});

test("holds the standing parcels that touch the box", async () => {
  await api.insert(
    "parcel",
    parcelRow(pnuOf(1), { lng: 127.00105 }),
    parcelRow(pnuOf(2), { retired_on: "2026-01-01" }),
    parcelRow(pnuOf(3), {
      geom: "SRID=4326;POLYGON((127 37.51,127.01 37.5,127.01 37.51,127 37.51))",
    }),
  );
  expect(await features()).toMatchObject([{ properties: { pnu: pnuOf(1) } }]);
});

test("age bands follow the app's rule, and move at midnight in Korea without a load", async () => {
  const dates = [1998, 2008, 2018].flatMap((year) => [
    `${year}`,
    `${year}-03`,
    `${year}-02-28`,
    `${year}-03-01`,
    `${year}-03-02`,
  ]);
  await api.insert(
    "parcel",
    ...dates.map((approval_date, at) =>
      parcelRow(pnuOf(at + 1), { approval_date }),
    ),
  );
  for (const now of ["2028-02-29T23:59+09:00", "2028-03-01T00:00+09:00"]) {
    vi.setSystemTime(now);
    const bands = Object.fromEntries(
      (await features()).map(({ properties }) => [
        properties.pnu,
        properties.ageBand,
      ]),
    );
    expect(dates.map((_, at) => bands[pnuOf(at + 1)])).toEqual(
      dates.map((date) => ageBandOf(ageInYears(date, now.slice(0, 10)))),
    );
  }
});

test.each([
  ["", "bbox is required"],
  ["bbox=124,33,132,39", "bbox must cover at most 10 km²"],
  ["bbox=-180,-90,180,90", "bbox must cover at most 10 km²"],
  ["bbox=127,37,,38", "bbox must be west,south,east,north in degrees"],
  [
    "bbox=127.01,37,127,37.01",
    "bbox must have west below east and south below north",
  ],
])("refuses ?%s", async (query, message) => {
  expect((await api.get(`/layers/parcels?${query}`)).body).toMatchObject({
    statusCode: 400,
    message,
  });
});
