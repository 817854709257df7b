import { dealDownload } from "@piljido/file-writers";
import fc from "fast-check";
import { expect, test } from "vitest";
import { lot, useTable } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import {
  block,
  CODES,
  outlines,
  parcels,
  PLACE,
  progress,
  upTo,
} from "../zones/files.js";

const keptUp = useDatabase();
const fresh = useDatabase();

/** Lots 1 and 2 are twins. */
const building = (main) => ({
  floorM2: 150.37 + 40 * Math.max(2, main),
  siteM2: 90.4 + 10 * Math.max(2, main),
});
const TOWN = {
  ...CODES,
  ...parcels(12, (main) => ({ 12: building(main).siteM2 })),
  ...outlines(
    { rings: block(1, 4), DGM_AR: 392 },
    { DGM_NM: "나루2", rings: block(4, 5), DGM_AR: 196 },
    { DGM_NM: "나루3", rings: block(8, 9), DGM_AR: 196 },
  ),
  "progress_202503.csv": progress(
    {},
    { ZONE_NM: "나루2", JIBUN_ADDR: "가람동5" },
    { ZONE_NM: "나루3", JIBUN_ADDR: "가람동8" },
  ),
  "buildings.csv": useTable(
    "2025-01-01",
    ...upTo(12).map((main) => ({
      고유번호: lot(main),
      건물식별번호: main,
      건물연면적: building(main).floorM2,
      건물대지면적: building(main).siteM2,
      사용승인일자: "1990-05-01",
    })),
  ),
};

const whole = (main, cells) => ({
  유형: "일반",
  지번: "*",
  도로명: main % 2 ? "가람로" : "나루로",
  "전용/연면적(㎡)": building(main).floorM2,
  "대지면적(㎡)": building(main).siteM2,
  ...cells,
});
const home = (main) => ({
  번지: main,
  건물명: `가람빌라${main}차`,
  "전용면적(㎡)": 50,
  층: 2,
});
const unit = (지번) => ({ 유형: "집합", 지번, "전용/연면적(㎡)": 31.5 });
const SHOPS = "상업업무용(매매)";
const KINDS = {
  building: [SHOPS, whole],
  roadless: [SHOPS, (main) => whole(main, { 도로명: "" })],
  // Only another sale can place it.
  extended: [
    SHOPS,
    (main) =>
      whole(main, { "대지면적(㎡)": 20, 지분구분: "지분", 건축년도: 2001 }),
  ],
  stray: [
    SHOPS,
    (main) =>
      whole(main, { "전용/연면적(㎡)": 77, 도로명: "", 건축년도: 1970 }),
  ],
  reportedUnit: [SHOPS, unit],
  maskedUnit: [SHOPS, () => unit("*")],
  villa: ["연립다세대(매매)", home],
  lease: ["연립다세대(전월세)", home],
};

function downloads(deals) {
  const kinds = new Set(Object.values(KINDS).map(([kind]) => kind));
  return Object.fromEntries(
    [...kinds].map((kind) => [
      `${kind}.csv`,
      dealDownload(
        { kind, from: "2024-01-01", to: "2025-12-31", province: "서울특별시" },
        deals
          .filter((deal) => KINDS[deal.kind][0] === kind)
          .map(({ kind, main, month, manwon, isCanceled }) => ({
            시군구: PLACE,
            계약년월: month,
            계약일: 1 + (manwon % 28),
            건축년도: 1990,
            "거래금액(만원)": manwon,
            "보증금(만원)": manwon,
            해제사유발생일: isCanceled ? "20251230" : "-",
            ...KINDS[kind][1](main),
          })),
      ),
    ]),
  );
}

const TABLES =
  "deal theme_case theme_case_year zone_deal zone_market zone_history dong_summary dong_tally marker_summary marker search_entry".split(
    " ",
  );
const contents = (database) =>
  database.query(
    TABLES.map(
      (table) => `SELECT '${table} ' || t::text AS row FROM ${table} t`,
    ).join(" UNION ALL ") + " ORDER BY 1",
  );

const DAYS = [1, 2, 3, 4, 5, 6];

test("loads day by day leave what one load of the same deals does", async () => {
  // Days past the last one never come.
  const day = (max) => fc.integer({ min: 1, max });
  const drawn = fc.sample(
    fc.record({
      kind: fc.constantFrom(...Object.keys(KINDS)),
      main: day(6),
      month: fc.constantFrom(202403, 202409, 202412, 202503),
      filedOn: day(6),
      canceledOn: day(60),
      withdrawnOn: day(60),
    }),
    { seed: 3, numRuns: 56, unbiased: true },
  );
  // These move the zones' year forward, and back again.
  const newest = [202501, 202504, 202507, 202510, 202512].map((month, at) => ({
    kind: at % 2 ? "villa" : "lease",
    main: 12,
    month,
    filedOn: at + 1,
    withdrawnOn: at === 4 ? 6 : 9,
  }));
  // These give the third zone its prices, in a year that moves on without it.
  const steady = upTo(5).map(() => ({
    kind: "villa",
    main: 8,
    month: 202501,
    filedOn: 1,
    withdrawnOn: 9,
  }));
  const deals = [...drawn, ...newest, ...steady].map((deal, at) => ({
    ...deal,
    manwon: 50_000 + at,
  }));

  for (const today of DAYS) {
    const pull = downloads(
      deals
        .filter(
          ({ filedOn, withdrawnOn }) => filedOn <= today && today < withdrawnOn,
        )
        .map((deal) => ({ ...deal, isCanceled: deal.canceledOn <= today })),
    );
    const options = { asOf: `2026-07-0${today}`, complete: true };
    await fresh.empty();
    const [report] = await Promise.all([
      keptUp.loadFiles(today === 1 ? { ...TOWN, ...pull } : pull, options),
      fresh.loadFiles({ ...TOWN, ...pull }, options),
    ]);
    expect(report.rejections).toEqual([]);
    expect(await contents(keptUp)).toEqual(await contents(fresh));
  }
  const rows = (await contents(fresh)).map(({ row }) => row).join();
  for (const exercised of [
    ...TABLES,
    "period",
    "otherSale",
    "ambiguous",
    "noMatch",
  ])
    expect(rows).toContain(exercised);
});
