import { addDays, koreanDate } from "@piljido/domain";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestApi } from "./harness.js";
import { dealRow, pnuOf, point, REGION, square, zoneRow } from "./rows.js";

const TODAY = koreanDate(new Date());
const SALE = dealRow(pnuOf(1), {
  property_type: "villa",
  price_won: 600e6,
  confirmed_on: TODAY,
});

let api;
const get = async (path) => (await api.get(path)).body;
const idsAt = async (path) =>
  (await get(path)).items.map(({ id }) => id).join();

const market = (zone_id, sales_by_type, propertyType, won) => ({
  zone_id,
  window_end: "2026-06-30",
  sales_by_type,
  popularity: Object.values(sales_by_type).reduce((sum, sales) => sum + sales),
  price: { propertyType, basis: "exclusiveArea", wonPerPyeong: won / 20 },
  investment: { propertyType, won },
});
const estimate = (main, won) => ({
  zone_id: "a",
  pnu: pnuOf(main),
  property_type: "villa",
  appraisal_won: won,
  low_won: won * 0.8,
  high_won: won * 1.2,
  valued_on: "2026-06-30",
});

beforeAll(async () => {
  api = await startTestApi();
  const rebuilt = { method: "reconstruction", project_type: "reconstruction" };
  await api.insert("region", REGION);
  await api.insert(
    "zone",
    zoneRow("a", {
      geom: square(127, 37.5, 0.001),
      point: point(127, 37.5),
      total_households: 900,
      contractors: ["한결건설", "들녘건설"],
      stage_date: addDays(TODAY, -40),
      facts: { proportionalRatePct: 110 },
    }),
    zoneRow("b", {
      name: "나루2",
      project_type: "moaTown",
      method: null,
      status: "suspended",
      geom: square(127, 37.5, 0.002),
      point: point(127, 37.5),
    }),
    zoneRow("c", {
      ...rebuilt,
      name: "나루3",
      project_type: "rapidIntegrated",
      stage_date: "2020-01-01",
      point: point(127.1, 37.5),
      general_sale_units: 0,
    }),
    zoneRow("d", {
      ...rebuilt,
      name: "나루4",
      stage_date: "2015-01-01",
      other_names: ["별빛"],
    }),
    zoneRow("e", { ...rebuilt, name: "나루5", stage: "completed" }),
    zoneRow("f", { name: "나루6", status: "canceled" }),
    zoneRow("g", {
      ...rebuilt,
      name: "나루7",
      district: "한빛시 들녘구",
      stage: "construction",
    }),
  );
  await api.query(
    "INSERT INTO zone_alias SELECT id, id FROM zone UNION SELECT 'old', 'a'",
  );
  await api.insert(
    "zone_market",
    market("a", { villa: 4, detached: 1 }, "villa", 9e8),
    market("b", { villa: 2, detached: 3 }, "villa", 12e8),
    market("c", { apartment: 0 }, "apartment", 20e8),
  );
  await api.insert(
    "parcel_zone",
    { pnu: pnuOf(1), zone_id: "a", is_label: true },
    { pnu: pnuOf(1), zone_id: "b", is_label: false },
  );
  await api.insert(
    "deal",
    SALE,
    dealRow(pnuOf(9), { confirmed_on: TODAY }),
    dealRow(pnuOf(1), { confirmed_on: "2026-05-02" }),
  );
  await api.query(
    `INSERT INTO zone_deal SELECT zone_id, contract_date, id, pnu, confirmed_on, property_type, deal_type, false FROM parcel_zone JOIN deal USING (pnu);
     REFRESH MATERIALIZED VIEW zone_tally; REFRESH MATERIALIZED VIEW new_deal_tally; REFRESH MATERIALIZED VIEW zone_choice`,
  );
  await api.insert("appraisal_model", {
    property_type: "villa",
    as_of: "2026-06-30",
    sales: 500,
    tested_sales: 100,
    median_error_pct: 15,
    baseline_error_pct: 25,
    passes: true,
    fitted: {},
  });
  await api.insert("zone_estimate", estimate(1, 300e6), estimate(2, 400e6));
  await api.insert("zone_sale_appraisal", {
    zone_id: "a",
    deal_id: SALE.id,
    appraisal_won: 300e6,
  });
});
afterAll(() => api?.close());

describe("/zones", () => {
  it.each([
    ["", "a,b,c,d,g"],
    ["stages=completed", "e"],
    ["statuses=canceled", "f"],
    ["projectTypes=reconstruction", "c,d,g"],
    ["projectTypes=rapidIntegrated,moaTown", "b,c"],
    ["districts=한빛시", "g"],
    ["contractors=들녘건설", "a"],
    ["householdsMin=900&householdsMax=900", "a"],
    ["generalUnitsMax=0", "c"],
    ["q=가람 별빛", "d"],
    ["q=%25", ""],
  ])("filters by %s", async (query, ids) => {
    const { items, total } = await get(`/zones?${query}`);
    expect(items.map(({ id }) => id).join()).toBe(ids);
    expect(total).toBe(items.length);
  });

  it("pages through every match", async () => {
    const { nextCursor, total } = await get("/zones?limit=3");
    expect(total).toBe(5);
    expect(await get(`/zones?cursor=${nextCursor}`)).toMatchObject({
      items: [{ id: "d" }, { id: "g" }],
      nextCursor: null,
    });
  });

  it("lists each company of a consortium", async () => {
    expect((await get("/zones/contractors")).items).toEqual([
      { name: "들녘건설", zones: 1 },
      { name: "한결건설", zones: 1 },
    ]);
  });

  it("lists districts with their live zones", async () => {
    expect(await get("/zones/districts")).toMatchObject({
      items: [{ zones: 4 }, { name: "한빛시", zones: 1 }],
      total: 2,
    });
  });

  it("draws outlines, largest first, and a point for a zone without one", async () => {
    const shapes = async (query) =>
      (await get(`/layers/zones?${query}`)).features.map(
        ({ properties, geometry }) => properties.id + geometry.type,
      );
    expect(await shapes("zoom=5")).toEqual(["bPolygon", "aPolygon", "cPoint"]);
    expect(await shapes("bbox=127.05,33,132,39")).toEqual(["cPoint"]);
  });

  it.each([
    ["/zones/gone", 404],
    ["/zones/gone/estimates", 404],
    ["/zones?stages=soon", 400],
    ["/rankings/paid", 400],
    ["/new-deals/redevelopment?date=2026-02-30", 400],
  ])("refuses %s", async (path, status) => {
    expect((await api.get(path)).status).toBe(status);
  });
});

describe("a zone", () => {
  it("answers to an earlier id, with entitlements at its 비례율", async () => {
    expect(await get("/zones/old")).toMatchObject({
      id: "a",
      stageTime: { days: 40, peerMedianDays: null },
      regulations: expect.arrayContaining(["speculationZone"]),
      entitlement: {
        rateIsAssumed: false,
        premiums: [
          { lotLabel: "나루동 1", estimatedWon: 330e6, premiumWon: 270e6 },
        ],
      },
    });
  });

  it("keeps a parcel's rank when only it is asked for", async () => {
    expect(
      (await get(`/zones/a/estimates?pnu=${pnuOf(1)}`)).items,
    ).toMatchObject([
      {
        rank: 2,
        perUnit: true,
        lowWon: 264e6,
        highWon: 396e6,
        premiumWon: 270e6,
      },
    ]);
  });

  it("has null for whatever is not loaded", async () => {
    expect(await get("/zones/d")).toMatchObject({
      entitlement: null,
      dealCounts: null,
      popularityScore: null,
      deteriorationPct: null,
      landPermits: null,
      polygon: null,
    });
  });
});

describe("/rankings", () => {
  it("gives equals one rank, and counts only the chosen types", async () => {
    expect(await get("/rankings/popularity")).toMatchObject({
      items: [{ rank: 1 }, { rank: 1 }],
      period: { from: "2026-04-02" },
    });
    expect(
      (await get("/rankings/popularity?types=detached")).items,
    ).toMatchObject([
      { id: "b", popularityScore: 3 },
      { id: "a", rank: 2 },
    ]);
  });

  it("ranks prices within one type and basis", async () => {
    expect(await get("/rankings/price")).toMatchObject({
      items: [{ id: "b" }, { id: "a" }],
      group: { propertyType: "villa" },
      groups: [{ zones: 2 }, { zones: 1 }],
    });
    expect(await idsAt("/rankings/price?propertyType=apartment")).toBe("c");
    expect(await idsAt("/rankings/price?basis=landShare")).toBe("");
  });

  it("ranks investment by price, and 재건축 by stage and then date", async () => {
    expect(await idsAt("/rankings/investment")).toBe("c,b,a");
    expect(await idsAt("/rankings/reconstruction")).toBe("g,d,c");
  });

  it("ranks within the chosen districts, and on across pages", async () => {
    expect(
      await get("/rankings/reconstruction?districts=가람구"),
    ).toMatchObject({
      items: [
        { id: "d", rank: 1 },
        { id: "c", rank: 2 },
      ],
      total: 2,
    });
    const second = async (tab) =>
      get(
        `/rankings/${tab}?limit=1&cursor=${(await get(`/rankings/${tab}?limit=1`)).nextCursor}`,
      );
    expect(await second("investment")).toMatchObject({
      items: [{ id: "b", rank: 2 }],
      total: 3,
    });
    expect(await second("popularity")).toMatchObject({
      items: [{ id: "b", rank: 1 }],
      total: 2,
    });
  });

  it("ranks a suspended 재건축 after every active one", async () => {
    await api.query("UPDATE zone SET status = 'suspended' WHERE id = 'g'");
    const ranked = await idsAt("/rankings/reconstruction");
    await api.query("UPDATE zone SET status = 'active' WHERE id = 'g'");
    expect(ranked).toBe("d,c,g");
  });
});

describe("/new-deals", () => {
  it("lists a deal in nested zones once, under the smallest that matches", async () => {
    expect(await get("/new-deals/redevelopment")).toMatchObject({
      date: TODAY,
      total: 1,
      items: [{ id: SALE.id, zone: { id: "a" } }],
    });
    expect(
      (await get("/new-deals/redevelopment?projectTypes=moaTown")).items,
    ).toMatchObject([{ zone: { id: "b" } }]);
  });

  it.each(["date=2026-05-02", "districts=가람구", "statuses=suspended"])(
    "counts such a deal once with %s",
    async (query) => {
      expect((await get(`/new-deals/redevelopment?${query}`)).total).toBe(1);
    },
  );

  it("offers the last day that had any", async () => {
    expect(await get("/new-deals/redevelopment?date=2026-06-01")).toMatchObject(
      { total: 0, previousDate: "2026-05-02" },
    );
    expect(await get("/new-deals/reconstruction")).toMatchObject({
      total: 0,
      previousDate: null,
    });
  });
});
