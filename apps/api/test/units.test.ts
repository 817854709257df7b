import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";
import { dealRow, DONG, parcelRow, pnuOf } from "./rows.js";

const EOK = 100_000_000;
const OLD_DONG = "1188010100";
const [TRADED, REGISTERED, BARE] = [pnuOf(1), pnuOf(2), pnuOf(3)];
let api;

const flat = (deal_type, eok, columns = {}) =>
  dealRow(TRADED, {
    deal_type,
    price_won: eok * EOK,
    area_m2: 84.9,
    building_name: "나루마을",
    ...columns,
  });
const prices = (lowWon, highWon) => [{ year: 2026, lowWon, highWon }];
const ratioPath = (pnu, areaMin, areaMax) =>
  `/parcels/${pnu}/jeonse-ratio?type=apartment&areaMin=${areaMin}&areaMax=${areaMax}`;

beforeAll(async () => {
  api = await startTestApi();
  await api.insert("parcel", parcelRow(BARE));
  await api.insert("region_successor", { old_code: OLD_DONG, new_code: DONG });
  await api.insert(
    "deal",
    flat("sale", 9, { area_m2: 84.2, contract_date: "2025-07-01" }),
    ...[10, 14].map((eok) => flat("sale", eok)),
    ...[5, 6, 7, 9].map((eok) => flat("jeonse", eok)),
    ...[
      { is_canceled: true },
      { is_share: true },
      { is_bulk: true },
      { contract_date: "2025-06-15" },
    ].map((columns) => flat("sale", 1, columns)),
    flat("jeonse", 1, { lease: { isRenewal: true } }),
    flat("monthly", 1),
    flat("sale", 7, { area_m2: 59.9 }),
    flat("sale", 3, { property_type: "officetel" }),
    dealRow(REGISTERED, { property_type: "villa", area_m2: 40 }),
  );
  await api.insert(
    "unit_size",
    {
      pnu: REGISTERED,
      area_m2: 40,
      units: 4,
      low_share_m2: 20,
      high_share_m2: 21,
      prices: prices(100, 120),
    },
    { pnu: REGISTERED, area_m2: 40.5, units: 2, prices: prices(110, 130) },
    {
      pnu: REGISTERED,
      area_m2: 70,
      units: 1,
      property_type: "commercialUnit",
      prices: [],
    },
  );
  await api.insert("unit", {
    id: "u1",
    pnu: REGISTERED,
    complex_name: "나루빌라",
    block: "가",
    ho: "301",
    area_m2: 40,
    official_prices: [{ year: 2026, won: 100 }],
  });
});
afterAll(() => api.close());

test("finds sizes from deals alone, and each size's bounds list its deals", async () => {
  const { body } = await api.get(`/parcels/${pnuOf(1, OLD_DONG)}/units`);
  expect(body).toMatchObject({
    pnu: TRADED,
    complexName: "나루마을",
    sizes: [
      {
        propertyType: "apartment",
        areaMin: 59.9,
        unitCount: null,
        landShareM2: null,
        officialPrices: [],
      },
      {
        areaMin: 84.2,
        areaMax: 84.9,
        counts: { total: 13, sale: 7, jeonse: 5, monthly: 1, canceled: 1 },
      },
      { propertyType: "officetel" },
    ],
  });
  for (const { propertyType, areaMin, areaMax, counts } of body.sizes) {
    const deals = await api.get(
      `/deals?pnu=${TRADED}&types=${propertyType}&areaMin=${areaMin}&areaMax=${areaMax}`,
    );
    expect(deals.body.total).toBe(counts.total);
  }
});

test("adds the register's counts, land shares and prices, and its untraded sizes", async () => {
  expect((await api.get(`/parcels/${REGISTERED}/units`)).body).toMatchObject({
    complexName: "나루빌라",
    sizes: [
      {
        propertyType: "villa",
        areaMax: 40.5,
        unitCount: 6,
        landShareM2: { low: 20, high: 21 },
        officialPrices: prices(100, 130),
      },
      { propertyType: "commercialUnit", unitCount: 1, counts: { total: 0 } },
    ],
  });
  expect((await api.get(`/parcels/${BARE}/units`)).body.sizes).toEqual([]);
});

test("divides the medians of a year's ordinary deals, and lists those deals", async () => {
  const { ratio } = (await api.get(ratioPath(TRADED, 84.2, 84.9))).body;
  expect(ratio).toMatchObject({
    pct: 65,
    saleWon: 10 * EOK,
    jeonseWon: 6.5 * EOK,
    period: { from: "2025-07-01", to: "2026-06-15" },
  });
  expect([ratio.sales.length, ratio.leases.length]).toEqual([3, 4]);
});

test("gives no ratio from too few deals", async () => {
  expect((await api.get(ratioPath(TRADED, 59.9, 59.9))).body).toEqual({
    ratio: null,
    minimumDeals: 3,
    months: 12,
  });
});

test("gives one unit", async () => {
  expect((await api.get("/units/u1")).body).toEqual({
    id: "u1",
    pnu: REGISTERED,
    complexName: "나루빌라",
    dong: "가",
    ho: "301",
    areaM2: 40,
    landShareM2: null,
    officialPrices: [{ year: 2026, won: 100 }],
  });
});

test.each([
  ["/units/none", 404],
  [`/parcels/${pnuOf(9)}/units`, 404],
  [ratioPath(pnuOf(9), 1, 2), 404],
  ["/parcels/12/units", 400],
  [ratioPath(TRADED, 2, 1), 400],
  [`/parcels/${TRADED}/jeonse-ratio`, 400],
])("%s gives %i", async (path, status) => {
  expect((await api.get(path)).status).toBe(status);
});
