import { cp949, csv, headedCsv, shapefile } from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import { lot, panelIn, shopList, square, titles } from "./files.js";

const db = useDatabase();
const panel = panelIn(db);
const points = () =>
  db.query("SELECT pnu, theme, count FROM theme_point ORDER BY 1, 2");

describe("shops", () => {
  it("count under their theme, and look-alikes under none", async () => {
    const codes = [
      "Q10101",
      "Q10201",
      "P10501",
      "M10301",
      "M10901",
      "I21201",
      "I10102",
      "Q10402",
      "G21501",
      "P10607",
      "M10703",
      "I10201",
    ];
    const files = {
      "a.csv": shopList(...codes.map((code) => ({ 상권업종소분류코드: code }))),
    };
    await db.loadFiles(files, { asOf: "2026-01-01" });
    expect(
      Object.fromEntries(
        (await points()).map(({ theme, count }) => [theme, count]),
      ),
    ).toEqual({ medical: 2, academy: 1, professional: 2, food: 1, lodging: 1 });
    expect((await db.loadFiles(files)).changed).toBe(false);
  });

  it("are tenants of the one building that fits, or else of the lot", async () => {
    await db.loadFiles({
      "03.txt": titles(
        { 22: "1동" },
        { 0: "2", 22: "2동", 28: 90, 6: "가상시 새뜰로 5 (새뜰동)" },
        { main: 2 },
      ),
      "a.csv": shopList(
        { 동정보: "1", 층정보: "B1" },
        { 도로명주소: "가상시 새뜰로 5", 층정보: "2" },
        { 층정보: "" },
        { 지번코드: lot(2) },
      ),
    });
    expect(await panel()).toMatchObject({
      buildings: [
        { tenants: [{ floor: -1, name: "새뜰국수", category: "국수" }] },
        { tenants: [{ floor: 2 }] },
      ],
      otherTenants: [{ floor: null }],
    });
    expect(await panel(2)).toMatchObject({
      buildings: [{ tenants: [{ floor: 1 }] }],
      otherTenants: [],
    });
  });

  it("close or move with a newer edition, in either order", async () => {
    const editions = [
      { "shops_202503.csv": shopList({}, {}) },
      { "shops_202506.csv": shopList({ 지번코드: lot(2) }) },
    ];
    for (const loads of [editions, editions.toReversed()]) {
      await db.empty();
      for (const files of loads) await db.loadFiles(files);
      expect(await points()).toEqual([
        { pnu: lot(2), theme: "food", count: 1 },
      ]);
      expect((await panel()).otherTenants).toEqual([]);
    }
  });

  it("are declined under the codes from before 2023", async () => {
    const { files } = await db.loadFiles({
      "a.csv": shopList({ 상권업종소분류코드: "Q10A01" }),
    });
    expect(files).toMatchObject([
      { outcome: "declined", cause: expect.stringContaining("before 2023") },
    ]);
  });
});

describe("agencies", () => {
  const licences = (...list) =>
    headedCsv(
      list.map((row, index) => ({
        개방자치단체코드: 3990000,
        관리번호: `CD${index}`,
        영업상태코드: "01",
        전화번호: "02-000-0000",
        사업장명: "새뜰기획",
        최종수정일자: "2025-01-01 10:00:00",
        "좌표정보(X)": 199194.46,
        "좌표정보(Y)": 448636.988,
        문화체육업종명: "대중문화예술기획업",
        ...row,
      })),
    );
  const open = () =>
    db.query(
      "SELECT name, ST_X(point) AS lng, ST_Y(point) AS lat FROM agency WHERE is_open",
    );

  it("are placed from EPSG:5174 while they are open", async () => {
    await db.loadFiles({
      "a.csv": cp949(licences({}, { 영업상태코드: "03" })),
    });
    expect(await open()).toEqual([
      {
        name: "새뜰기획",
        lng: expect.closeTo(126.991674, 4),
        lat: expect.closeTo(37.539987, 4),
      },
    ]);
    await db.loadFiles({
      "a.csv": licences({ 영업상태코드: "03", 최종수정일자: "2026-01-01" }),
    });
    await db.loadFiles({ "a.csv": licences({}) });
    expect(await open()).toEqual([]);
  });

  it("are not taken from another trade's list, whatever its name", async () => {
    const { files } = await db.loadFiles({
      "대중문화예술기획업.csv": licences({ 문화체육업종명: "관광숙박업" }),
    });
    expect(files).toMatchObject([
      { outcome: "declined", cause: expect.stringContaining("관광숙박업") },
    ]);
  });
});

describe("commercial rent", () => {
  const table = (measure, unit) =>
    csv([
      ...[
        ["2025년 2분기", "2025년 3분기"],
        [measure, measure],
        [unit, unit],
      ].map((cells) => ["No", "지역", "지역", "지역", ...cells]),
      [1, "서울", "서울", "서울", 50, 51],
      [2, "서울", "도심", "도심", 60, 61],
      [3, "서울", "도심", "새뜰/햇살", 70.1, "-"],
      [4, "부산", "갯마을", "갯마을", "", 19.2],
    ]);

  it("keeps districts without totals, in won, for outlines that come later", async () => {
    await db.loadFiles({ "a.csv": cp949(table("임대료", "천원/㎡")) });
    await db.loadFiles(
      shapefile(
        "a",
        [
          {
            fields: { 상권명: "새뜰·햇살", 시도코드: "11" },
            rings: square(127, 37.5),
          },
        ],
        { srid: 5179 },
      ),
    );
    expect(
      await db.query(
        "SELECT name, quarter, won_per_m2 FROM rent_figure LEFT JOIN rent_district ON id = district_id ORDER BY 2",
      ),
    ).toEqual([
      { name: "새뜰·햇살", quarter: "2025-Q2", won_per_m2: 70_100 },
      { name: null, quarter: "2025-Q3", won_per_m2: 19_200 },
    ]);
  });

  it("declines the survey's vacancy table", async () => {
    const { files } = await db.loadFiles({ "a.csv": table("공실률", "%") });
    expect(files).toMatchObject([
      {
        outcome: "declined",
        cause: expect.stringContaining("no table of rents"),
      },
    ]);
  });
});
