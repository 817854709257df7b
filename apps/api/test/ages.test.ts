import {
  addDays,
  closePolygon,
  koreanDate,
  polygonFault,
} from "@piljido/domain";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";
import { pnuOf, point } from "./rows.js";

let api;
let count = 0;

const today = koreanDate(new Date());
const yearsBefore = (years, day = today) =>
  `${Number(day.slice(0, 4)) - years}${day.slice(4)}`;
const building = (lng, date, columns = {}) => ({
  id: `b${++count}`,
  pnu: pnuOf(1),
  point: point(lng, 37.5),
  approval_date: date,
  approval_year: date?.slice(0, 4),
  ...columns,
});

/** A triangle whose box also holds the points 0.0009 degrees to either side. */
const around = async (lng) =>
  (
    await api.get(
      `/layers/age?polygon=${lng - 0.001},37.499;${lng + 0.001},37.499;${lng},37.501`,
    )
  ).body;

beforeAll(async () => {
  api = await startTestApi();
  await api.insert(
    "building",
    building(127, yearsBefore(5), { old_after_years: 30 }),
    building(127, yearsBefore(25), { old_after_years: 20 }),
    building(127, yearsBefore(35).slice(0, 4)),
    building(127, null),
    building(127, yearsBefore(60), { retired_on: "2020-01-01" }),
    building(127.0009, yearsBefore(15)),
    building(127.5, yearsBefore(30)),
    building(127.5, yearsBefore(30, addDays(today, 2))),
    building(127.5, null, { under_construction: true }),
  );
});
afterAll(() => api.close());

test("a thin strip across a city counts each of its buildings once", async () => {
  const { body } = await api.get(
    "/layers/age?polygon=126.8,37.3998;127.2,37.5998;127.2,37.6002;126.8,37.4002",
  );
  expect(body.bands.map(({ count }) => count)).toEqual([1, 0, 1, 1, 0]);
});

test("buildings of 5, 25 and 35 years give a third each, with unknown ages apart", async () => {
  const ages = await around(127);
  expect(ages.bands.map(({ band, pct }) => [band, Math.round(pct)])).toEqual([
    ["under10", 33],
    ["10to19", 0],
    ["20to29", 33],
    ["30plus", 33],
    ["underConstruction", 0],
  ]);
  expect(ages).toMatchObject({
    total: 3,
    unknown: 1,
    deterioration: { old: 2, total: 3, assumed: 1 },
  });
});

test("a building ages on its anniversary, and building work is neither old nor new", async () => {
  const ages = await around(127.5);
  expect(ages.bands.map((band) => band.count)).toEqual([0, 0, 1, 1, 1]);
  expect(ages.deterioration).toEqual({ pct: 50, old: 1, total: 2, assumed: 2 });
});

test("an empty area has no deterioration", async () => {
  expect(await around(128)).toMatchObject({
    total: 0,
    unknown: 0,
    deterioration: null,
  });
});

test.each([
  "",
  "127,37.5;127.01,37.51;127.01,37.5;127,37.51",
  "127,37.5;127.1,37.5;127.1,37.6",
])("refuses the polygon %j", async (polygon) => {
  expect((await api.get(`/layers/age?polygon=${polygon}`)).status).toBe(400);
});

test("any shape counts the centroids that Turf finds inside it", async () => {
  const offset = fc.noBias(fc.nat(99_999));
  const place = fc
    .tuple(offset, offset)
    .map((steps) =>
      steps.map((step, axis) =>
        Number(([129, 36][axis] + step / 1e7).toFixed(7)),
      ),
    );
  const centroids = fc.sample(place, { seed: 1, numRuns: 40 });
  await api.insert(
    "building",
    ...centroids.map(([lng, lat]) =>
      building(lng, "2000", { point: point(lng, lat) }),
    ),
  );
  const shape = fc
    .array(place, { minLength: 3, maxLength: 7 })
    .filter((vertices) => !polygonFault(vertices));
  await fc.assert(
    fc.asyncProperty(shape, async (vertices) => {
      const inside = centroids.filter((centroid) =>
        booleanPointInPolygon(centroid, closePolygon(vertices)),
      );
      const { body } = await api.get(
        `/layers/age?polygon=${vertices.join(";")}`,
      );
      expect(body.total).toBe(inside.length);
    }),
    { seed: 2, numRuns: 25 },
  );
});
