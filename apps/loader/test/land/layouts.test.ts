import {
  headedCsv,
  landPlanTable,
  landPriceTable,
  shapefile,
} from "@piljido/file-writers";
import { expect, test } from "vitest";
import { DONG, lot, square } from "../buildings/files.js";
import { describeOnRealData, REAL_DATA, useDatabase } from "../harness.js";
import { DONG_NAME, lsmd, numberedShapes, traitShapes } from "./files.js";

const db = useDatabase();
const prices = async () =>
  (
    await db.query(
      "SELECT year, month, won_per_m2 FROM land_price ORDER BY 1, 2",
    )
  ).map(Object.values);
const plans = async () =>
  (
    await db.query("SELECT plan_code, name, relation FROM land_plan ORDER BY 1")
  ).map(Object.values);

const features = (properties, coordinates, crs?) =>
  JSON.stringify({
    type: "FeatureCollection",
    crs,
    features: [
      {
        type: "Feature",
        properties,
        geometry: { type: "Polygon", coordinates },
      },
    ],
  });

test("a Bessel coordinate lands within a metre of its surveyed place", async () => {
  const crs = { type: "name", properties: { name: "EPSG:5174" } };
  await db.loadFiles({
    "a.geojson": features(
      { pnu: lot(1), jibun: "1대" },
      square(202_495, 445_795, 10),
      crs,
    ),
  });
  const [parcel] = await db.query(
    "SELECT area_m2, ST_Distance(point::geography, 'POINT(127.029066 37.514423)') AS meters FROM parcel",
  );
  expect(parcel.meters).toBeLessThan(1);
  expect(parcel.area_m2).toBe(100);
});

test.each([5174, 5179, 5186])(
  "a cadastre in EPSG:%i gives the same polygon",
  async (srid) => {
    await db.loadFiles(
      lsmd("202501", { [lot(1)]: square(127, 37.5) }, { srid }),
    );
    expect(
      await db.query(
        "SELECT GeometryType(geom) AS type, ST_X(point) AS lng, ST_Y(point) AS lat, land_category, area_is_registered FROM parcel",
      ),
    ).toEqual([
      {
        type: "POLYGON",
        lng: expect.closeTo(127.0001, 4),
        lat: expect.closeTo(37.5001, 4),
        land_category: "대",
        area_is_registered: false,
      },
    ]);
  },
);

test("pieces of a lot join, a crossed outline is mended, and a flat one is rejected", async () => {
  const [[a, b, c, d]] = square(127.01, 37.5);
  const records = [
    [1, square(127, 37.5)],
    [1, square(127.001, 37.5)],
    [2, [[a, c, b, d, a]]],
    [3, [[a, b, b, a]]],
  ];
  const { rejections } = await db.loadFiles(
    shapefile(
      "lots",
      records.map(([main, rings]) => ({
        fields: { PNU: lot(main), JIBUN: "1장" },
        rings,
      })),
    ),
  );
  expect(rejections).toMatchObject([
    { line: 4, cause: "its outline has no area" },
  ]);
  expect(
    await db.query(
      "SELECT ST_NumGeometries(geom) AS parts, ST_IsValid(geom) AND ST_Contains(geom, point) AS sound, land_category FROM parcel",
    ),
  ).toEqual(
    Array(2).fill({ parts: 2, sound: true, land_category: "공장용지" }),
  );
});

test("AL_D194 fills the parcel and names its dong", async () => {
  await db.loadFiles(
    traitShapes("2025", {
      11: "대",
      12: "330.5",
      14: "준주거지역",
      16: "지정되지않음",
      18: "상업용",
      20: "평지",
      22: "정방형",
      23: "04",
      25: "7100000",
    }),
  );
  expect(await db.query("SELECT * FROM parcel, region")).toMatchObject([
    {
      area_m2: 330.5,
      area_is_registered: true,
      zoning: "준주거지역",
      second_zoning: null,
      actual_use: "상업용",
      terrain: "평지",
      shape: "정방형",
      road_frontage_code: 4,
      won_per_m2: 7_100_000,
      district: "가람구",
      place_name: "나루동",
    },
  ]);
});

test("a VWorld feature gives its price and its 리's name", async () => {
  const properties = {
    pnu: "4199025021200120000",
    jibun: "산12임",
    addr: "경기도 들녘군 솔읍 밤골리 산 12",
    jiga: "9100",
    gosi_year: "2025",
    gosi_month: "01",
  };
  await db.loadFiles({ "a.json": features(properties, square(127.5, 37.5)) });
  expect(await db.query("SELECT * FROM parcel, region")).toMatchObject([
    {
      land_category: "임야",
      won_per_m2: 9100,
      district: "들녘군",
      place_name: "솔읍 밤골리",
    },
  ]);
});

test("prices of four layouts make one history, in which a year's own record beats a later recollection", async () => {
  await db.loadFiles({
    ...numberedShapes("d150", 19, {
      0: lot(1),
      1: DONG,
      2: DONG_NAME,
      7: "2025",
      8: "01",
      9: "500",
      14: "2025-06-01",
      16: "401",
      17: "300",
      18: "0",
    }),
    "d151.csv": landPriceTable([
      {
        고유번호: lot(1),
        기준연도: 2024,
        기준월: "01",
        공시지가: 400,
        데이터기준일자: "2024-06-01",
      },
    ]),
    "d195.csv": headedCsv([
      {
        고유번호: lot(1),
        기준년도: 2020,
        지목명: "대",
        용도지역명1: "일반상업지역",
        토지이동상황: "업무용",
        공시지가: 100,
      },
    ]),
    "seoul.csv": headedCsv([
      {
        토지코드: lot(1),
        "공시지가(원/㎡)": "1,550",
        기준년도: 2025,
        기준년월: "2025-07-01",
      },
    ]),
  });
  expect(await prices()).toEqual([
    [2020, 1, 100],
    [2023, 1, 300],
    [2024, 1, 400],
    [2025, 1, 500],
    [2025, 7, 1550],
  ]);
  expect(await db.query("SELECT * FROM parcel")).toMatchObject([
    { won_per_m2: 1550, zoning: "일반상업지역", actual_use: "업무용" },
  ]);
});

test("a bad row is rejected with its cause", async () => {
  const rows = [
    { 고유번호: "1.19901E+18", 기준연도: 2024 },
    { 고유번호: lot(1) },
    { 고유번호: lot(1), 기준연도: 24 },
  ];
  const { rejections } = await db.loadFiles({
    "a.csv": landPriceTable(rows.map((row) => ({ ...row, 공시지가: 400 }))),
  });
  expect(rejections.map(({ cause }) => cause)).toEqual(
    [/spreadsheet/, /year is missing/, /year 24/].map((cause) =>
      expect.stringMatching(cause),
    ),
  );
});

const planList = (데이터기준일자, 고유번호, ...entries) => ({
  "plans.csv": landPlanTable(
    entries.map(([용도지역지구코드, 용도지역지구명, 저촉여부코드]) => ({
      고유번호,
      데이터기준일자,
      용도지역지구코드,
      용도지역지구명,
      저촉여부코드,
    })),
  ),
});

test("a plan that a newer list leaves out is lifted, and an older list does not bring it back", async () => {
  const older = planList(
    "2025-01-01",
    lot(1),
    ["UQA1", "도시지역", 1],
    ["UQQ6", "허가구역", 1],
  );
  await db.loadFiles(older);
  await db.loadFiles(
    planList(
      "2026-01-01",
      lot(1),
      ["UQA1", "도시지역", 2],
      ["UQS1", "도로", 3],
    ),
  );
  expect((await db.loadFiles(older)).changed).toBe(false);
  expect(await plans()).toEqual([
    ["UQA1", "도시지역", "partlyInside"],
    ["UQS1", "도로", "adjoining"],
  ]);
});

test("a plan's name that the shapefile cut off is taken from another lot", async () => {
  const long = `${"가".repeat(116)}(소,말)`;
  await db.loadFiles(
    numberedShapes("d154", 12, {
      0: lot(1),
      1: DONG,
      2: DONG_NAME,
      7: "UQA1,UQQ6",
      8: `${long},토지거래계약에`,
      9: "1,2",
      10: "포함,저촉",
    }),
  );
  expect(await plans()).toEqual([
    ["UQA1", long, "inside"],
    ["UQQ6", "UQQ6", "partlyInside"],
  ]);
  await db.loadFiles(
    planList("2026-01-01", lot(2), ["UQQ6", "토지거래계약에관한허가구역", 1]),
  );
  expect(await plans()).toContainEqual([
    "UQQ6",
    "토지거래계약에관한허가구역",
    "partlyInside",
  ]);
});

describeOnRealData("the land samples", () => {
  test("each loads or is turned away with its cause", async () => {
    const { files } = await db.loadPaths([`${REAL_DATA}/samples/land`]);
    const named = (part) => files.filter(({ name }) => name.includes(part));
    expect(named(".geojson")).toMatchObject([{ kept: 618 }, { kept: 159 }]);
    expect(named("official_")).toMatchObject(
      Array(2).fill({ outcome: "skipped" }),
    );
    expect([...named(".dbf"), ...named(".prj")]).toMatchObject(
      Array(2).fill({ cause: expect.stringContaining("alone has no shapes") }),
    );
  });
});
