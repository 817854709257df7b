import { withConnection } from "@piljido/database";
import { addDays, pricePerPyeong } from "@piljido/domain";
import { landPermitTable } from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import { auditZones } from "../../src/zones/audit.js";
import { lot, useTable } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import {
  block,
  CODES,
  outlines,
  parcels,
  progress,
  upTo,
  villaSales,
} from "./files.js";

const db = useDatabase();
const ZONE = { ...CODES, ...outlines({}), "progress_202503.csv": progress({}) };
const load = (files) => db.loadFiles(files, { asOf: "2026-01-01" });
const only = async (table) => (await db.query(`SELECT * FROM ${table}`))[0];

describe("a zone's parcels", () => {
  const BUILDINGS = {
    "buildings.csv": useTable(
      "2025-01-01",
      ...upTo(5).map((main) => ({
        고유번호: lot(main),
        건물식별번호: main,
        사용승인일자: main < 5 ? "1986-01-01" : "2016-01-01",
      })),
    ),
  };

  it("give its deterioration, age, small parcels, road access and permits", async () => {
    const permit = (main) => ({
      SGG_CD: "11990",
      ADDRESS: `새빛구 가람동 ${main} `,
      HNDL_YMD: "20251203",
    });
    await load({
      ...ZONE,
      ...BUILDINGS,
      ...parcels(12, (main) => ({
        12: main <= 3 ? 89.9 : 90,
        23: main <= 2 ? "06" : "10",
      })),
      "permits.csv": landPermitTable([2, 2, 12].map(permit)),
    });
    expect(await only("zone_analysis")).toMatchObject({
      parcel_count: 10,
      deterioration: { pct: 80, old: 4, total: 5, assumed: 0 },
      avg_age_years: 34,
      small_parcels: { pct: 30, count: 3, total: 10 },
      road_access: { pct: 40, count: 2, total: 5 },
    });
    expect((await only("zone_permits")).permits).toMatchObject({
      count: 2,
      latest: [{ lotLabel: "가람동 2", date: "2025-12-03" }],
    });
  });

  it("give no figure while they cover under 80% of it", async () => {
    await load({
      ...ZONE,
      ...BUILDINGS,
      ...parcels(7),
      "sales.csv": villaSales([{}]),
    });
    expect(await only("zone_analysis")).toMatchObject({
      coverage_pct: expect.closeTo(70, 0),
      deterioration: null,
      small_parcels: null,
    });
    expect(await only("zone_market")).toMatchObject({ popularity: null });
  });

  it("are labelled by their smallest live zone", async () => {
    const inner = { ZONE_NM: "나루2", JIBUN_ADDR: "가람동2" };
    const labels = () =>
      db.query(
        "SELECT name, count(*) FROM parcel_zone JOIN zone ON id = zone_id WHERE is_label GROUP BY 1 ORDER BY 1",
      );
    await load({
      ...CODES,
      ...parcels(12),
      ...outlines({}, { DGM_NM: "나루2", rings: block(1, 3) }),
      "progress_202503.csv": progress({}, inner),
    });
    expect(await labels()).toEqual([
      { name: "가람1", count: 7 },
      { name: "나루2", count: 3 },
    ]);
    await load({
      "progress_202512.csv": progress({}, { ...inner, BIZ_STAGE: "준공" }),
    });
    expect(await labels()).toEqual([{ name: "가람1", count: 10 }]);
  });
});

describe("a zone's deals", () => {
  it("are unknown until its dong's are loaded, and then may be none", async () => {
    await load({ ...ZONE, ...parcels(12) });
    expect(await only("zone_market")).toBeUndefined();
    await load({ "sales.csv": villaSales([{ main: 12 }]) });
    expect(await only("zone_market")).toMatchObject({
      popularity: 0,
      price: null,
      investment: null,
    });
    await load({ "sales.csv": villaSales([{ main: 3 }]) });
    expect((await only("zone_history")).deal_counts).toMatchObject({
      total: 1,
    });
  });

  it("are listed and counted as deals come and the outline moves", async () => {
    const listed = async () => [
      (await db.query("SELECT FROM zone_deal")).length,
      (await only("(SELECT sum(deals) FROM new_deal_tally) tally")).sum,
    ];
    await load({
      ...ZONE,
      ...parcels(12),
      "sales.csv": villaSales([{ main: 2, date: "2025-12-20" }, { main: 12 }]),
    });
    expect(await listed()).toEqual([1, 1]);
    await load({ "sales.csv": villaSales([{ main: 7 }, { main: 8 }]) });
    expect(await listed()).toEqual([3, 3]);
    await load(outlines({ rings: block(1, 7) }));
    expect(await listed()).toEqual([2, 2]);
  });

  it("are priced without canceled, bulk and older sales, and a bulk sale counts once", async () => {
    await load({
      ...ZONE,
      ...parcels(10),
      "sales.csv": villaSales(
        [
          ...upTo(5).map((main) => ({
            main,
            manwon: main * 10_000,
            date: main === 1 ? "2024-12-02" : "2025-12-01",
          })),
          ...upTo(5).map(() => ({ main: 6, manwon: 900_000 })),
          { main: 7, manwon: 900_000, 해제사유발생일: "20251210" },
          { main: 8, manwon: 900_000, date: "2024-12-01" },
        ].map((sale) => ({ ...sale, "대지권면적(㎡)": 20 })),
      ),
    });
    expect(await only("zone_market")).toMatchObject({
      popularity: 5,
      price: {
        basis: "landShare",
        count: 5,
        wonPerPyeong: expect.closeTo(pricePerPyeong(300e6, 20)),
        period: { from: "2024-12-02", to: "2025-12-01" },
      },
      investment: { propertyType: "villa", won: 300e6, count: 5 },
    });
    const [trend] = (await only("zone_history")).trends;
    expect(trend.points.at(-1)).toEqual({
      date: "2025-10-01",
      count: 4,
      wonPerPyeong: expect.closeTo(pricePerPyeong(350e6, 50)),
    });

    await load({
      "later.csv": villaSales([{ main: 9, manwon: 1000, date: "2025-11-15" }]),
    });
    const { trends } = await only("zone_history");
    expect(trends.find(({ basis }) => basis === trend.basis).points).toEqual([
      ...trend.points.slice(0, -1),
      {
        date: "2025-10-01",
        count: 5,
        wonPerPyeong: expect.closeTo(pricePerPyeong(300e6, 50)),
      },
    ]);
  });
});

it("appraises a zone's homes from the sales outside it, and keeps the model over a day's deals", async () => {
  const priced = (main, area, year) => ({
    main,
    "전용면적(㎡)": area,
    건축년도: year,
    manwon: Math.round(area * 1000 * 1.025 ** (year - 1995)),
  });
  const outside = upTo(300).map((n) => ({
    ...priced(20 + n, 30 + ((n * 7) % 40), 1990 + ((n * 11) % 30)),
    date: addDays("2025-01-01", n),
  }));
  await load({
    ...ZONE,
    ...parcels(320),
    "sales.csv": villaSales([
      ...outside,
      { main: 1, date: "2025-10-01", manwon: 90_000 },
    ]),
  });
  const model = await only("appraisal_model");
  // Eleven lots lie on the zone's edge.
  expect(model).toMatchObject({ sales: 289, tested_sales: 58, passes: true });
  expect((await only("zone_estimate")).appraisal_won / 500e6).toBeCloseTo(1, 1);
  expect((await only("zone_sale_appraisal")).appraisal_won / 500e6).toBeCloseTo(
    1,
    1,
  );

  await load({ "sales.csv": villaSales([{ main: 1, date: "2025-10-30" }]) });
  expect(await only("appraisal_model")).toEqual(model);
  expect(await db.query("SELECT FROM zone_sale_appraisal")).toHaveLength(2);
  await load({
    "sales.csv": villaSales([
      { main: 1, date: "2025-10-30", 해제사유발생일: "20251210" },
    ]),
  });
  expect(await db.query("SELECT FROM zone_sale_appraisal")).toHaveLength(1);
  const audit = await withConnection(db.url(), auditZones);
  expect(audit.at(-1).rows).toMatchObject([
    { homes: "villas", estimates: "shown" },
  ]);

  await load({
    "progress_202509.csv": progress({
      BIZ_STAGE: "사업시행",
      BIZ_IMPLEMENTATION_INIT_YMD: "2021-06-01",
    }),
  });
  expect(await only("zone_estimate")).toBeUndefined();
  expect(await only("zone_sale_appraisal")).toBeUndefined();
  await load({
    "earlier.csv": villaSales(
      outside.slice(0, 60).map((sale) => ({
        ...sale,
        date: "2021-07-01",
        manwon: Math.round(sale.manwon / 2),
      })),
    ),
  });
  const fixed = await only("zone_estimate");
  expect(fixed.valued_on).toBe("2021-06-01");
  for (const { appraisal_won } of [fixed, await only("zone_sale_appraisal")])
    expect(appraisal_won / 250e6).toBeCloseTo(1, 1);

  await load({ "progress_202512.csv": progress({ BIZ_STAGE: "착공" }) });
  expect(await only("zone_estimate")).toBeUndefined();
});
