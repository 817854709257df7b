import {
  elevationTiff,
  geotaggedJpeg,
  headedCsv,
  project,
  shapefile,
  stationTable,
} from "@piljido/file-writers";
import exifr from "exifr";
import { expect, test } from "vitest";
import { withoutMetadata } from "../../src/places/jpeg.js";
import { cadastre, DONG, square } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import { codeList, DONG_NAME, numberedShapes } from "../land/files.js";

const db = useDatabase();
const rowsOf = async (sql) => (await db.query(sql)).map(Object.values);

/** Rises 1 m in 10 eastward under lot 1, is empty under lot 3, and ends before lot 9. */
const hill = {
  "hill.tif": elevationTiff({
    meters: Float32Array.from({ length: 1600 }, (_, at) =>
      at % 40 < 20 ? at % 40 : -9999,
    ),
    columns: 40,
    cellMeters: 10,
    northWest: project([127, 37.502], 5179),
    srid: 5179,
  }),
};

test.each([
  ["before", [hill, cadastre(1, 3, 9)]],
  ["after", [cadastre(1, 3, 9), hill]],
])(
  "an elevation model loaded %s the parcels gives their slopes",
  async (_, loads) => {
    for (const files of loads) await db.loadFiles(files);
    expect(await rowsOf("SELECT slope_deg FROM parcel ORDER BY pnu")).toEqual([
      [5.7],
      [null],
      [null],
    ]);
    expect((await db.loadFiles(hill)).changed).toBe(false);
  },
);

test("stations of both lists merge by name and distance, under the lines riders know", async () => {
  const files = {
    "master_2026.csv": stationTable(
      [
        ["나루(가람구청)", "경부선", 37.5],
        ["나루", "9호선(연장)", 37.501],
        ["나루", "중앙선", 37.52],
        ["옥수", "경원선", 37.6],
        ["새빛", "진접선", 37.7],
      ].map(([역사명, 호선, 위도]) => ({ 역사명, 호선, 위도, 경도: 127 })),
    ),
    "national.csv": headedCsv(
      [
        ["나루역", "분당선", 37.502],
        ["밤골역", "서울 도시철도 4호선", 37.7],
        ["바다역", "부산도시철도 1호선", 3.5],
      ].map(([역사명, 노선명, 역위도]) => ({
        역사명,
        노선명,
        역위도,
        역경도: 127,
        데이터기준일자: "2021-01-01",
      })),
    ),
  };
  expect((await db.loadFiles(files)).rejections).toMatchObject([
    { cause: expect.stringContaining("outside Korea") },
  ]);
  expect(
    await rowsOf(
      "SELECT name, lines, other_names FROM station ORDER BY ST_Y(point)",
    ),
  ).toEqual([
    ["나루", ["1호선", "9호선", "수인분당선"], ["가람구청"]],
    ["나루", ["경의중앙선"], []],
    ["옥수", ["경의중앙선"], []],
    ["새빛", ["4호선"], ["밤골"]],
  ]);
  expect((await db.loadFiles(files)).changed).toBe(false);
});

test("a district is the union of its dongs, and gets its name when the codes come", async () => {
  const files = {
    ...numberedShapes("AL_D001", 4, {
      1: "11990101",
      2: "나루동",
      3: "2026-01-01",
    }),
    ...shapefile("umd", [
      {
        fields: { EMD_CD: "11990102", EMD_NM: "밤골동" },
        rings: square(127.0001, 37.5),
      },
    ]),
  };
  await db.loadFiles(files);
  await db.loadFiles({ "codes.txt": codeList([DONG, DONG_NAME]) });
  expect(
    await rowsOf(
      "SELECT kind, name, ST_NumGeometries(geom), round((ST_XMax(geom) - ST_XMin(geom)) * 1e4) FROM boundary ORDER BY code",
    ),
  ).toEqual([
    ["district", "가람구", 1, 3],
    ["dong", "나루동", 1, 2],
    ["dong", "밤골동", 1, 2],
  ]);
  expect(
    await rowsOf("SELECT code FROM boundary_outline WHERE zooms @> 11"),
  ).toEqual([["1199000000"]]);
  expect((await db.loadFiles(files)).changed).toBe(false);
});

const photo = geotaggedJpeg(
  { data: Buffer.alloc(256, 200), width: 8, height: 8 },
  [127.25, 37.5],
  "2026-04-05",
);

test("a photo is stored with its place and day, and without its metadata", async () => {
  const { files } = await db.loadFiles({
    "a.jpg": Buffer.concat([photo, Buffer.from("appended clip")]),
    "b.jpg": withoutMetadata(photo, 1),
    "c.jpg": photo.subarray(0, -4),
  });
  expect(files.map(({ cause }) => cause)).toEqual([
    undefined,
    "the photo has no GPS position",
    "the photo is damaged or cut off",
  ]);
  const [[place, day, jpeg]] = await rowsOf(
    "SELECT ST_AsText(point), taken_on, jpeg FROM street_image",
  );
  expect([place, day]).toEqual(["POINT(127.25 37.5)", "2026-04-05"]);
  expect(jpeg.includes("Exif")).toBe(false);
  expect(jpeg.subarray(-500)).toEqual(photo.subarray(-500));
});

test("a photo keeps its orientation", async () => {
  expect(
    await exifr.parse(withoutMetadata(photo, 6), { translateValues: false }),
  ).toEqual({ Orientation: 6 });
});
