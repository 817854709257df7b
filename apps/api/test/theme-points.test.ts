import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";
import { parcelRow, pnuOf, point, square } from "./rows.js";

const BBOX = "126.99,37.49,127.01,37.51";
const [HERE, LOT] = [point(127, 37.5), pnuOf(1)];
let api;

const features = async (themes) =>
  (await api.get(`/themes/poi?theme=${themes}&bbox=${BBOX}`)).body.features;

beforeAll(async () => {
  api = await startTestApi();
  await api.insert("parcel", parcelRow(LOT));
  await api.insert(
    "theme_point",
    { pnu: LOT, theme: "food", name: '"나루" 국수\\', count: 3, point: HERE },
    { pnu: LOT, theme: "medical", name: "나루의원", count: 1, point: HERE },
    { pnu: pnuOf(2), theme: "food", count: 1, point: point(127.2, 37.5) },
  );
  const edition = "2026-01-01";
  await api.insert(
    "agency",
    ...[true, true, false].map((is_open, id) => ({
      id,
      name: "나루기획",
      is_open,
      point: HERE,
      edition,
    })),
  );
  await api.insert(
    "rent_district",
    ...["나루", "가람"].map((id) => ({
      id,
      name: id,
      geom: square(127, 37.5),
      edition,
    })),
  );
  const figures = [
    [0, "2025-Q2", 50_000],
    [0, "2025-Q3", 51_800],
    [3, "2025-Q4", 20_000],
  ];
  await api.insert(
    "rent_figure",
    ...figures.map(([survey, quarter, won_per_m2]) => ({
      district_id: "나루",
      survey,
      quarter,
      won_per_m2,
      edition,
    })),
  );
});
afterAll(() => api.close());

test("gives only the chosen themes inside the box, with names as text", async () => {
  expect(await features("food,lodging")).toEqual([
    {
      type: "Feature",
      geometry: { type: "Point", coordinates: [127, 37.5] },
      properties: {
        id: `food:${LOT}`,
        theme: "food",
        pnu: LOT,
        value: '"나루" 국수\\',
        count: 3,
        lng: 127,
        lat: 37.5,
      },
    },
  ]);
  expect(await features("lodging")).toEqual([]);
  expect(await features("food,medical,entertainment,rent")).toHaveLength(4);
});

test("counts an address's open agencies and finds their parcel", async () => {
  expect(await features("entertainment")).toMatchObject([
    { properties: { pnu: LOT, value: "나루기획", count: 2 } },
  ]);
});

test("draws a rent district with the newest quarter of one survey", async () => {
  expect(await features("rent")).toMatchObject([
    {
      geometry: { type: "Polygon" },
      properties: {
        value: "나루",
        rentWonPerM2: 51_800,
        quarter: "2025-Q3",
        pnu: null,
      },
    },
  ]);
});

test.each([
  `bbox=${BBOX}`,
  `theme=,&bbox=${BBOX}`,
  `theme=casino&bbox=${BBOX}`,
  "theme=food&bbox=126,37,127,38",
])("refuses %s", async (query) => {
  expect((await api.get(`/themes/poi?${query}`)).status).toBe(400);
});
