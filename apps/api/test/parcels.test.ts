import { M2_PER_PYEONG, shownPerPyeong } from "@piljido/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import {
  dealRow,
  DONG,
  parcelRow,
  pnuOf,
  point,
  REGION,
  zoneRow,
} from "./rows.js";

let api: TestApi;
let lots = 100;

async function parcelWith(
  deals: Record<string, unknown>[],
  columns = {},
  dong = DONG,
) {
  const pnu = pnuOf(++lots, dong);
  await api.insert("parcel", parcelRow(pnu, columns));
  await api.insert("deal", ...deals.map((deal) => dealRow(pnu, deal)));
  return (await api.get(`/parcels/${pnu}`)).body;
}

const onePyeong = (contract_date: string, price_won: number, more = {}) => ({
  contract_date,
  price_won,
  area_m2: M2_PER_PYEONG,
  ...more,
});

beforeAll(async () => {
  api = await startTestApi();
  await api.insert("region", REGION);
});
afterAll(() => api.close());

test("gives all that is known of a lot, also under its earlier code", async () => {
  const pnu = pnuOf(37);
  await api.insert("region_successor", {
    old_code: "1188010100",
    new_code: DONG,
  });
  await api.insert(
    "parcel",
    parcelRow(pnu, {
      zoning: "준주거지역",
      road_frontage_code: 9,
      slope_deg: 3.3,
      building_id: "b",
    }),
  );
  await api.insert("building", {
    id: "b",
    pnu,
    name: "나루빌딩",
    road_address: "나루로 1",
  });
  const prices = [
    [2025, 7, 30],
    [2025, 1, 20],
    [2024, 1, 10],
  ];
  await api.insert(
    "land_price",
    ...prices.map(([year, month, won_per_m2]) => ({
      pnu,
      year,
      month,
      won_per_m2,
    })),
  );
  await api.insert(
    "land_plan",
    { pnu, plan_code: "A", relation: "adjoining", name: "소로" },
    { pnu, plan_code: "B", relation: "inside", name: "도시지역" },
  );
  await api.insert(
    "zone",
    zoneRow("dead", { status: "canceled" }),
    zoneRow("live"),
  );
  await api.insert(
    "parcel_zone",
    { pnu, zone_id: "dead", is_label: false },
    { pnu, zone_id: "live", is_label: true },
  );
  await api.insert(
    "station",
    { id: "1", name: "북쪽", lines: ["1호선"], point: point(127, 37.509) },
    {
      id: "2",
      name: "동쪽",
      lines: ["2호선", "9호선"],
      point: point(127.01, 37.5),
    },
    { id: "3", name: "먼곳", lines: ["3호선"], point: point(127.02, 37.515) },
  );
  expect(
    (await api.get(`/parcels/${pnuOf(37, "1188010100")}`)).body,
  ).toMatchObject({
    pnu,
    lotLabel: "나루동 37",
    address: "서울특별시 가람구 나루동 37",
    roadAddress: "나루로 1",
    name: "나루빌딩",
    geometry: { type: "Polygon" },
    landUse: "준주거지역",
    roadFrontage: "carLane",
    slopeDeg: 3.3,
    plans: [{ name: "도시지역" }, { name: "소로" }],
    assessedPrices: [
      { year: 2024, wonPerM2: 10 },
      { year: 2025, wonPerM2: 30 },
    ],
    buildings: [{ id: "b" }],
    zoneId: "live",
    zones: [{ id: "live" }, { id: "dead", status: "canceled" }],
    nearestStations: [
      { name: "동쪽", line: "2호선 · 9호선", meters: 884 },
      { name: "북쪽", meters: 999 },
    ],
    hasUnits: false,
    history: {
      counts: { total: 0 },
      averages: [],
      trends: [],
      deals: { items: [], total: 0, nextCursor: null },
    },
  });
});

test("lists canceled and share sales but averages without them", async () => {
  const { history } = await parcelWith([
    { price_won: 330_580_000 },
    { is_canceled: true, contract_date: "2028-01-01" },
    { is_share: true },
  ]);
  expect(history.counts).toEqual({
    total: 3,
    sale: 3,
    jeonse: 0,
    monthly: 0,
    canceled: 1,
  });
  expect(history.deals.items).toHaveLength(3);
  expect(history.averages).toMatchObject([
    { count: 1, averagePriceWon: 330_580_000 },
  ]);
  expect(shownPerPyeong(history.averages[0].wonPerPyeong)).toBe(21_850_000);
  expect(history.trends).toMatchObject([
    { interval: "month", points: [{ date: "2026-06-01", count: 1 }] },
  ]);
});

test("averages each type and basis over the 12 months up to its own newest deal", async () => {
  const { history } = await parcelWith([
    onePyeong("2025-03-10", 9000),
    onePyeong("2025-03-11", 100),
    onePyeong("2026-03-10", 300, { land_share_m2: M2_PER_PYEONG / 2 }),
    onePyeong("2026-05-01", 700, { property_type: "commercialUnit" }),
    ...[1, 2, 3].map(() =>
      onePyeong("2010-01-01", 10, { property_type: "villa" }),
    ),
    onePyeong("2026-06-01", 50, { deal_type: "jeonse" }),
    onePyeong("2026-06-01", 5, { deal_type: "monthly" }),
  ]);
  expect(
    history.averages.map((a) => [
      a.propertyType,
      a.dealType,
      a.basis,
      a.count,
      Math.round(a.wonPerPyeong),
    ]),
  ).toEqual([
    ["apartment", "sale", "exclusiveArea", 2, 200],
    ["commercialUnit", "sale", "exclusiveArea", 1, 700],
    ["apartment", "sale", "landShare", 1, 600],
    ["villa", "sale", "exclusiveArea", 3, 10],
    ["apartment", "jeonse", "exclusiveArea", 1, 50],
  ]);
  expect(history.averages[0].period).toEqual({
    from: "2025-03-11",
    to: "2026-03-10",
  });
});

test("a long history goes by quarter, weighted by deal, and continues in /deals", async () => {
  const monthly = Array.from({ length: 63 }, (_, month) =>
    onePyeong(new Date(Date.UTC(2020, month, 5)).toISOString(), 100),
  );
  const { pnu, history } = await parcelWith([
    ...monthly,
    onePyeong("2020-03-31", 500),
  ]);
  expect(history.trends[0].interval).toBe("quarter");
  expect(history.trends[0].points).toHaveLength(21);
  expect(history.trends[0].points[0]).toEqual({
    date: "2020-01-01",
    count: 4,
    wonPerPyeong: expect.closeTo(200),
  });
  expect(history.deals).toEqual((await api.get(`/deals?pnu=${pnu}`)).body);
});

test("has units only in the metropolitan area", async () => {
  expect((await parcelWith([{}])).hasUnits).toBe(true);
  expect((await parcelWith([{}], {}, "2699010100")).hasUnits).toBe(false);
});

test("takes a name from deals unless it is a lot number or an earlier building's", async () => {
  expect((await parcelWith([{ building_name: "나루맨션" }])).name).toBe(
    "나루맨션",
  );
  expect((await parcelWith([{ building_name: "(37-16)" }])).name).toBeNull();
  expect(
    (
      await parcelWith([{ building_name: "나루맨션" }], {
        approval_date: "2026-12",
      })
    ).name,
  ).toBeNull();
});

test("tells an unknown lot from a malformed number", async () => {
  expect((await api.get(`/parcels/${pnuOf(9999)}`)).status).toBe(404);
  expect((await api.get("/parcels/37-16")).status).toBe(400);
});
