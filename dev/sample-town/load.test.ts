import { startApi } from "@piljido/api";
import { openScratchDatabase } from "@piljido/database/scratch";
import {
  koreanDate,
  PROJECT_TYPES,
  PROPERTY_TYPES,
  RANKING_TABS,
  STAGES,
  THEMES,
} from "@piljido/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { findLandmarks, loadSampleTown } from "./index.js";

const WHOLE_TOWN = "126.962,37.557,126.994,37.576";
const today = koreanDate(new Date());
const town = findLandmarks();
const rejections = [];
let database, api, reports;

beforeAll(async () => {
  database = await openScratchDatabase();
  reports = await loadSampleTown(today, {
    databaseUrl: database.url,
    onRejection: (rejection) => rejections.push(rejection),
  });
  api = await startApi({
    databaseUrl: database.url,
    port: 0,
    logLevel: "error",
  });
});
afterAll(async () => {
  await api?.close();
  await database?.drop();
});

const get = async (path) => (await fetch(api.url + path)).json();
const dealsOn = async ({ pnu }) => (await get(`/deals?pnu=${pnu}`)).items;
const distinct = async (column) =>
  new Set(
    (await database.query(`SELECT DISTINCT ${column} AS value FROM deal`)).map(
      ({ value }) => value,
    ),
  );

test("every file and row loads", () => {
  expect(
    reports
      .flatMap(({ files }) => files)
      .filter(({ outcome }) => outcome !== "loaded"),
  ).toEqual([]);
  expect(rejections).toEqual([]);
});

test("there are deals of every type and placement", async () => {
  expect(await distinct("property_type")).toEqual(new Set(PROPERTY_TYPES));
  expect(await distinct("deal_type")).toEqual(
    new Set(["sale", "jeonse", "monthly"]),
  );
  expect(await distinct("placement")).toEqual(
    new Set(["reported", "inferred", "unplaced"]),
  );
  for (const flag of ["is_share", "is_direct", "is_canceled"])
    expect(await distinct(flag)).toContain(true);
});

test("the landmarks have the deals that they promise", async () => {
  expect(await dealsOn(town.twoSales)).toMatchObject([
    { status: "canceled", priceWon: town.twoSales.canceledWon },
    { status: "active", priceWon: town.twoSales.activeWon },
  ]);
  expect(await dealsOn(town.newDeal)).toMatchObject([{ confirmedAt: today }]);
  expect(await dealsOn(town.fiftySquareMeters)).toMatchObject([
    { areaM2: 50, priceWon: 330_580_000 },
  ]);
  expect(await dealsOn(town.shopBuilding)).toMatchObject(
    Array(3).fill({ placement: "inferred" }),
  );
});

test("zones of every type and stage join up, some with estimates", async () => {
  const { items } = await get(`/zones?limit=200&stages=${STAGES}`);
  const labels = (zones) =>
    zones.map(({ name, stage }) => `${name} ${stage}`).sort();
  expect(labels(items)).toEqual(labels(town.zones));
  expect(new Set(items.map(({ projectType }) => projectType))).toEqual(
    new Set(PROJECT_TYPES),
  );
  expect(new Set(items.map(({ stage }) => stage))).toEqual(new Set(STAGES));

  const detail = ({ name }) =>
    get(`/zones/${items.find((zone) => zone.name === name).id}`);
  expect((await detail(town.zoneWithEstimates)).entitlement).toBeTruthy();
  expect((await detail(town.zoneWithoutEstimates)).entitlement).toBeNull();
});

test.each([
  ...RANKING_TABS.map((tab) => `/rankings/${tab}`),
  `/new-deals/redevelopment?date=${today}`,
  `/new-deals/reconstruction?date=${today}`,
])("%s has rows", async (path) => {
  expect((await get(path)).total).toBeGreaterThan(1);
});

test.each(["exit", "loss"])(
  "there are %s cases with and without a rebuild",
  async (kind) => {
    const { items } = await get(`/themes/cases?kind=${kind}&limit=200`);
    expect(new Set(items.map(({ buildCostWon }) => buildCostWon > 0))).toEqual(
      new Set([true, false]),
    );
  },
);

test.each(THEMES)("the %s overlay has points", async (theme) => {
  expect(
    (await get(`/themes/poi?theme=${theme}&bbox=${WHOLE_TOWN}`)).features
      .length,
  ).toBeGreaterThan(2);
});
