import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";
import { DONG, point, square } from "./rows.js";

let api;

beforeAll(async () => {
  api = await startTestApi();
  for (const [code, kind, name, zooms] of [
    ["1199000000", "district", "가람구", "(,)"],
    [DONG, "dong", "나루동", "[12,)"],
  ]) {
    const geom = square(127, 37.5, 0.01);
    await api.insert("boundary", {
      code,
      kind,
      name,
      geom,
      point: point(127, 37.5),
    });
    await api.insert("boundary_outline", { code, zooms, geom });
  }
  await api.insert("station", {
    id: "s",
    name: '나루"',
    lines: ["2호선"],
    point: point(127, 37.5),
  });
  await api.insert(
    "street_image",
    {
      id: "near",
      point: point(127, 37.5001),
      taken_on: "2026-04-05",
      jpeg: "picture",
    },
    { id: "far", point: point(127, 37.5004), jpeg: "other" },
  );
});
afterAll(() => api.close());

test("the base layer adds dongs and stations from zoom 12", async () => {
  const at = async (zoom) =>
    (
      await api.get(`/layers/base?bbox=126.9,37.4,127.1,37.6&zoom=${zoom}`)
    ).body.features.map(({ properties }) => properties);
  expect((await at(11.9)).map(({ kind }) => kind)).toEqual([
    "district",
    "districtLabel",
  ]);
  expect((await at(12)).slice(2)).toMatchObject([
    { kind: "dong" },
    { kind: "dongLabel", name: "나루동" },
    { kind: "station", name: '나루"', lines: ["2호선"] },
  ]);
});

test("the whole country is served only without that detail", async () => {
  expect((await api.get("/layers/base?bbox=124,33,132,39&zoom=6")).status).toBe(
    200,
  );
  expect(
    (await api.get("/layers/base?bbox=124,33,132,39&zoom=12")).body.message,
  ).toContain("10000 km²");
});

test("the nearest photo is served at the address given for it", async () => {
  const { image } = (await api.get("/street-images/nearest?lat=37.5&lng=127"))
    .body;
  expect(image).toEqual({
    url: "/street-images/near",
    meters: 11,
    takenOn: "2026-04-05",
    credit: null,
  });
  const { body, headers } = await api.get(image.url);
  expect([body, headers.get("content-type")]).toEqual([
    "picture",
    "image/jpeg",
  ]);
  expect(headers.get("cache-control")).toContain("immutable");
});

test("with no photo near there is none, and a missing one is not cached", async () => {
  expect(
    (await api.get("/street-images/nearest?lat=37.501&lng=127")).body,
  ).toEqual({ image: null });
  const { status, headers } = await api.get("/street-images/unknown");
  expect([status, headers.get("cache-control")]).toEqual([404, "no-store"]);
});
