import { M2_PER_PYEONG } from "@piljido/domain";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import { dealRow, dongSummaryRow, parcelRow, pnuOf } from "./rows.js";

const SUBJECT = pnuOf(1);
const zoning = "준주거지역";
const HOUSE = { property_type: "detached", land_area_m2: 200 };
let api: TestApi;
let lots: number;

async function neighbour(deals: Record<string, unknown>[], columns = {}) {
  const pnu = pnuOf(++lots);
  await api.insert(
    "parcel",
    parcelRow(pnu, { zoning, lng: 127 + lots * 0.0002, ...columns }),
  );
  await api.insert("deal", ...deals.map((deal) => dealRow(pnu, deal)));
}

async function comparables(query = "") {
  await api.query(`
    DELETE FROM marker_summary;
    INSERT INTO marker_summary (pnu, property_type, deal_type, year, zone_id, point, lng, lat, deal_count, newest_rank, confirmed_on, price)
    SELECT pnu, property_type, deal_type, date_part('year', contract_date), zone_id, point, ST_X(point), ST_Y(point), count(*), 0, max(confirmed_on), ''
    FROM parcel JOIN deal USING (pnu) LEFT JOIN parcel_zone USING (pnu) GROUP BY 1, 2, 3, 4, 5, 6`);
  return (await api.get(`/parcels/${SUBJECT}/comparables?${query}`)).body;
}

beforeAll(async () => {
  api = await startTestApi();
  await api.insert(
    "dong_summary",
    dongSummaryRow({ newest_contract_date: "2026-08-31" }),
  );
  await api.insert("building", {
    id: "house",
    pnu: SUBJECT,
    use_class: "house",
  });
});
beforeEach(async () => {
  lots = 1;
  await api.query(
    "DELETE FROM deal; DELETE FROM parcel; DELETE FROM parcel_zone",
  );
  await api.insert(
    "parcel",
    parcelRow(SUBJECT, { zoning, land_category: "대" }),
  );
});
afterAll(() => api.close());

test("gives quartiles from five sales, and no figure from four", async () => {
  const sale = (perPyeong: number) => [
    { ...HOUSE, land_area_m2: 50 * M2_PER_PYEONG, price_won: 50 * perPyeong },
  ];
  for (const price of [900, 100, 300, 200]) await neighbour(sale(price));
  expect(await comparables("type=detached")).toMatchObject({
    sales: { length: 4 },
    range: null,
  });
  await neighbour(sale(400));
  const { sales, range, rule } = await comparables("type=detached");
  expect(range).toEqual({
    lowWon: expect.closeTo(200),
    medianWon: expect.closeTo(300),
    highWon: expect.closeTo(400),
  });
  expect(sales[0]).toMatchObject({
    lotLabel: "나루동 2",
    meters: 35,
    sizeDifferencePct: -17,
  });
  expect(rule.period).toEqual({ from: "2023-09-01", to: "2026-08-31" });
});

test("leaves out every sale that differs in one respect", async () => {
  const differences = [
    { is_canceled: true },
    { is_share: true },
    { is_bulk: true },
    { deal_type: "jeonse" },
    { property_type: "commercial" },
    { land_area_m2: 261 },
    { contract_date: "2023-08-31" },
  ];
  await neighbour(
    differences.map((difference) => ({ ...HOUSE, ...difference })),
  );
  await neighbour([HOUSE], { zoning: "일반상업지역" });
  await neighbour([HOUSE], { lng: 127.01, lat: 37.508 });
  await neighbour([
    { ...HOUSE, id: "alike", land_area_m2: 260, contract_date: "2023-09-01" },
  ]);
  await api.insert("deal", dealRow(SUBJECT, HOUSE));
  expect((await comparables()).sales).toMatchObject([
    { deal: { id: "alike" } },
  ]);
});

test("looks out to 1 km only while a whole property has too few sales nearer", async () => {
  await neighbour([HOUSE], { lng: 127.009 });
  await neighbour([HOUSE, HOUSE, HOUSE]);
  expect(await comparables("type=detached")).toMatchObject({
    rule: { radiusM: 1000 },
    sales: { length: 4 },
  });
  await neighbour([HOUSE, HOUSE]);
  expect(await comparables("type=detached")).toMatchObject({
    rule: { radiusM: 500 },
    sales: { length: 5 },
  });
});

test("never values a plot by the sale of a road", async () => {
  await neighbour(
    ["대", "도로"].map((land_category) => ({
      ...HOUSE,
      property_type: "land",
      land_category,
    })),
  );
  expect((await comparables("type=land")).sales).toMatchObject([
    { deal: { landCategory: "대" } },
  ]);
});

test("compares a unit with its own complex, and three sales of each other one", async () => {
  const four = [{}, {}, {}, {}];
  await api.insert("deal", ...four.map(() => dealRow(SUBJECT)));
  await neighbour(four);
  expect((await comparables()).sales.map((sale) => sale.meters)).toEqual([
    0, 0, 0, 0, 35, 35, 35,
  ]);
  expect((await comparables("areaM2=120")).sales).toEqual([]);
});

test("values what stands on the lot today, or nothing", async () => {
  expect(await comparables()).toMatchObject({
    subject: null,
    sales: [],
    range: null,
  });
  await api.insert(
    "deal",
    dealRow(SUBJECT, {
      ...HOUSE,
      property_type: "land",
      contract_date: "2020-01-01",
    }),
  );
  expect((await comparables()).subject.propertyType).toBe("land");
  await api.query(
    "UPDATE parcel SET building_id = 'house', approval_date = '2022'",
  );
  expect((await comparables()).subject).toEqual({
    propertyType: "detached",
    basis: "landArea",
    areaM2: 200,
    zoning,
    inRenewalZone: false,
  });
});

test.each([
  [
    { deal_type: "monthly", area_m2: 31 },
    { propertyType: "villa", areaM2: 31 },
  ],
  [
    { ...HOUSE, is_canceled: true },
    { propertyType: "detached", areaM2: 200 },
  ],
  [{ ...HOUSE, is_share: true, land_area_m2: 9 }, { areaM2: 200 }],
  [{ ...HOUSE, is_share: true, property_type: "land" }, null],
])("a lot's only deal %j makes its subject %j", async (deal, subject) => {
  await api.insert(
    "deal",
    dealRow(SUBJECT, { property_type: "villa", ...deal }),
  );
  expect(await comparables()).toMatchObject({ subject });
});

test("never compares across the edge of a renewal zone", async () => {
  const putInZone = (pnu: string) =>
    api.insert("parcel_zone", { pnu, zone_id: "naru-1", is_label: true });
  await neighbour([{ ...HOUSE, id: "outside" }]);
  await neighbour([{ ...HOUSE, id: "inside" }]);
  await putInZone(pnuOf(lots));
  expect((await comparables("type=detached")).sales).toMatchObject([
    { deal: { id: "outside" } },
  ]);
  await putInZone(SUBJECT);
  expect(await comparables("type=detached")).toMatchObject({
    subject: { inRenewalZone: true },
    sales: [{ deal: { id: "inside" } }],
  });
});

test("takes the land survey's word where the register gives no use", async () => {
  await api.insert("building", { id: "bare", pnu: SUBJECT });
  await api.query(
    "UPDATE parcel SET building_id = 'bare', actual_use = '상업용'",
  );
  expect((await comparables()).subject.propertyType).toBe("commercial");
});

test("refuses an unknown lot and an empty area", async () => {
  expect((await api.get(`/parcels/${pnuOf(999)}/comparables`)).status).toBe(
    404,
  );
  expect((await comparables("areaM2=0")).statusCode).toBe(400);
});
