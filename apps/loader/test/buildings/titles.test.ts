import { cp949, headedCsv, shapefile } from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import {
  apiReply,
  cadastre,
  DONG,
  KEY,
  lot,
  numberedFields,
  panelIn,
  square,
  titles,
  useTable,
} from "./files.js";

const db = useDatabase();
const panel = panelIn(db);
const buildings = () =>
  db.query(
    "SELECT *, ST_X(point) AS lng FROM building ORDER BY retired_on DESC, floor_area_m2, id",
  );

describe("layouts", () => {
  const same = {
    pnu: lot(1),
    floor_area_m2: 300,
    approval_date: "1990-05-01",
    approval_year: 1990,
    use_code: "04000",
    use_class: "retail",
  };

  it.each([
    ["AL_D199", { "a.csv": cp949(useTable("2023-01-11", {})) }],
    [
      "AL_D198",
      shapefile("a", [
        {
          fields: numberedFields(35, {
            2: lot(1),
            3: DONG,
            19: 300,
            24: "04000",
            34: "1990-05-01",
          }),
          rings: square(127, 37.5),
        },
      ]),
    ],
    [
      "AL_D010",
      shapefile("a", [
        {
          fields: numberedFields(28, {
            2: lot(1),
            3: DONG,
            8: "4000",
            13: "1990-05-01",
            14: 300,
          }),
          rings: square(127, 37.5),
        },
      ]),
    ],
    [
      "a bulk file with spaces and a closing separator",
      {
        "a.txt": titles({ 34: "04000" })
          .replaceAll("|", "| ")
          .replace("\n", "|\n"),
      },
    ],
    ["a bulk file", { "a.txt": titles({ 34: "04000" }) }],
    [
      "a download",
      {
        "a.csv": headedCsv([
          {
            시군구코드: 11990,
            법정동코드: 10100,
            대지구분코드: 0,
            번: 1,
            지: 0,
            "연면적(㎡)": 300,
            주용도코드: 4000,
            지상층수: 3,
            사용승인일: 19900501,
          },
        ]),
      },
    ],
    [
      "an API reply",
      {
        "a.xml": apiReply([
          {
            mgmBldrgstPk: KEY,
            totArea: 300,
            mainPurpsCd: "04000",
            grndFlrCnt: 3,
            useAprDay: 19900501,
          },
        ]),
      },
    ],
  ])(
    "reads %s, and writes nothing when it comes again on a later day",
    async (_layout, files) => {
      await db.loadFiles(files, { asOf: "2026-01-01" });
      expect(await buildings()).toMatchObject([same]);
      expect((await db.loadFiles(files)).changed).toBe(false);
    },
  );

  it("fills the panel from a title, with zeros and absurd figures as unknown", async () => {
    await db.loadFiles({
      "a.txt": titles({
        6: "서울특별시 가상구 새뜰로3길 12 (새뜰동)",
        7: "햇살빌딩",
        25: 0,
        27: 79095,
        30: 150,
        43: 3,
        44: 0,
        45: 1,
        50: 2,
        56: 3,
        60: "19831100",
      }),
    });
    expect((await panel()).buildings).toMatchObject([
      {
        name: "햇살빌딩",
        siteAreaM2: null,
        coveragePct: null,
        floorAreaRatioPct: 150,
        floorsAbove: 3,
        floorsBelow: 0,
        lifts: 1,
        parkingSpaces: 5,
        households: null,
        approvalDate: "1983-11",
      },
    ]);
    expect(await buildings()).toMatchObject([
      { road_name: "새뜰로3길", is_strata: false },
    ]);
    expect(await panel(2)).toEqual({ buildings: [], otherTenants: [] });
  });

  it("maps the register's land kinds, and rejects a lot that has no PNU", async () => {
    const { rejections } = await db.loadFiles({
      "a.txt": titles({ 10: 1 }, { 10: 2 }),
    });
    expect(await buildings()).toMatchObject([{ pnu: `${DONG}200010000` }]);
    expect(rejections).toMatchObject([
      { line: 2, cause: expect.stringContaining("special lot") },
    ]);
  });

  it("takes a mistyped date as unknown, but rejects one that a spreadsheet respelt", async () => {
    const dates = ["09980207", "01/05/1990", "1 May 1990", "32994"];
    const { rejections } = await db.loadFiles({
      "a.txt": titles(...dates.map((date) => ({ 60: date }))),
    });
    expect(await buildings()).toMatchObject([{ approval_date: null }]);
    expect(rejections.map(({ line }) => line)).toEqual([2, 3, 4]);
  });

  it("rejects a PNU whose last digits a spreadsheet turned to zeros", async () => {
    const { rejections } = await db.loadFiles({
      "a.csv": useTable(
        "2023-01-11",
        { 지번: "1" },
        { 지번: "1-16" },
        { 지번: "01월 05일" },
      ),
    });
    expect(rejections).toMatchObject(
      [3, 4].map((line) => ({
        line,
        cause: expect.stringContaining("spreadsheet"),
      })),
    );
  });

  it("keeps owners out of the database and out of messages", async () => {
    const report = await db.loadFiles({
      "a.csv": useTable(
        "",
        { 건물명: "새뜰동 1 단독주택 (김철수)", 건물동명: "김철수씨 주택" },
        { 건물연면적: "김철수" },
        { 고유번호: "김철수" },
      ),
      "b.txt": titles({ 7: "김철수 외 2인" }, { 7: "주택|김철수" }),
    });
    expect(report.rejections).toHaveLength(3);
    expect(
      JSON.stringify([
        report,
        await buildings(),
        await db.query("TABLE building_source"),
      ]),
    ).not.toContain("철수");
  });
});

describe("one building from many records", () => {
  it("merges sources field by field, newest first, under the same id", async () => {
    await db.loadFiles({
      "a.csv": useTable("2023-01-11", { 건물명: "옛빌딩" }),
    });
    const [{ id }] = await buildings();
    await db.loadFiles({ "b.txt": titles({ 7: "새빌딩", 25: 0, 60: "1990" }) });
    expect(await buildings()).toMatchObject([
      {
        id,
        name: "새빌딩",
        site_area_m2: 200,
        approval_date: "1990-05-01",
        old_after_years: 30,
      },
    ]);
  });

  it.each([
    ["twins with their own ids", [{}, { 건물식별번호: "8" }], 2],
    ["twins without ids", [{ 건물식별번호: "" }, { 건물식별번호: "" }], 2],
    [
      "different buildings under one id",
      [{}, { 건물연면적: 40 }, { 고유번호: lot(2) }],
      3,
    ],
    ["one record repeated", [{}, {}], 1],
  ])("counts %s", async (_case, records, count) => {
    const file = useTable("2023-01-11", ...records);
    await db.loadFiles({ "a.csv": file, "copy.csv": file });
    expect(await buildings()).toHaveLength(count);
  });

  it("stands on its parcel until its outline is loaded", async () => {
    await db.loadFiles({ "a.txt": titles({}) });
    await db.loadFiles(cadastre(1));
    expect(await buildings()).toMatchObject([
      { lng: expect.closeTo(127.0011, 6) },
    ]);
    await db.loadFiles(
      shapefile("a", [
        {
          fields: numberedFields(28, { 2: lot(1), 3: DONG, 20: "Y" }),
          rings: square(127.001, 37.5, 0.0001),
        },
      ]),
    );
    expect(await buildings()).toMatchObject([
      { lng: expect.closeTo(127.00105, 6), has_violation: true },
    ]);
  });
});

describe("editions", () => {
  const shed = {
    건물식별번호: "8",
    건물연면적: 20,
    사용승인일자: "1975-01-01",
  };
  const editions = [
    useTable("2020-01-01", {}, shed),
    useTable("2022-01-01", { 건물연면적: 380 }),
    useTable("2024-01-01", { 건물연면적: 380 }),
  ];

  it("retires a demolished building and the state before an extension, in any order", async () => {
    await db.loadFiles({ "a.csv": editions[0] });
    const { id } = (await buildings())[1];
    for (const loads of [[[0], [1], [2]], [[2], [0], [1]], [[1, 2, 0]]]) {
      await db.empty();
      for (const load of loads)
        await db.loadFiles(
          Object.fromEntries(
            load.map((index) => [`${index}.csv`, editions[index]]),
          ),
        );
      expect(await buildings()).toMatchObject([
        { id, floor_area_m2: 380, retired_on: null },
        { floor_area_m2: 20, retired_on: "2022-01-01", became_id: null },
        {
          floor_area_m2: 300,
          retired_on: "2022-01-01",
          became_id: id,
          approval_year: 1990,
          site_area_m2: 200,
        },
      ]);
    }
    expect((await panel()).buildings).toMatchObject([{ id }]);
  });

  it.each([
    [
      "a bad figure",
      titles({}, { 0: "8", 28: 20 }),
      titles({ 74: "20250301" }, { 0: "8", 28: "2O", 74: "20250301" }),
    ],
    [
      "shifted cells",
      titles({}, { 0: "8", 28: 20 }),
      titles({ 74: "20250301" }, { 0: "8", 7: "가|나" }),
    ],
    [
      "an undated file",
      editions[0],
      useTable("", {}, { ...shed, 건폐율: "?" }),
    ],
  ])(
    "keeps a building whose row was rejected: %s",
    async (_case, older, newer) => {
      await db.loadFiles({ older });
      expect((await db.loadFiles({ newer })).rejections).toHaveLength(1);
      expect((await panel()).buildings).toHaveLength(2);
    },
  );

  it.each(["2020-01-01", "2025-01-01"])(
    "retires a rebuilt building that another source still lists on %s",
    async (day) => {
      await db.loadFiles({
        "a.csv": useTable(day, {}),
        "b.txt": titles({ 28: 900, 60: "20230601" }),
      });
      expect(await buildings()).toMatchObject([
        { approval_year: 2023, retired_on: null },
        { approval_year: 1990, retired_on: "2024-03-01" },
      ]);
    },
  );

  it("takes a corrected file of the same edition as the same building", async () => {
    for (const area of [300, 310])
      await db.loadFiles({
        "a.csv": useTable("2020-01-01", { 건물연면적: area }),
      });
    expect((await panel()).buildings).toMatchObject([
      { totalFloorAreaM2: 310 },
    ]);
  });

  it("dates an undated file by its load", async () => {
    await db.loadFiles(
      { "a.csv": useTable("", {}, shed) },
      { asOf: "2025-01-01" },
    );
    await db.loadFiles({ "a.csv": useTable("", {}) }, { asOf: "2026-01-01" });
    expect(await buildings()).toMatchObject([
      { retired_on: null },
      { floor_area_m2: 20, retired_on: "2026-01-01" },
    ]);
  });

  it("retires nothing for a file without the lot, another source or one page of a reply", async () => {
    const item = { totArea: 70, grndFlrCnt: 1, useAprDay: 20010101 };
    await db.loadFiles({
      "a.csv": editions[0],
      "other-lot.csv": useTable("2024-01-01", { 고유번호: lot(2) }),
      "register.txt": titles({ 74: "20210101" }),
      "page1.xml": apiReply(
        [{ ...item, mgmBldrgstPk: 1, crtnDay: 20220101 }],
        3,
      ),
      "page2.xml": apiReply(
        [{ ...item, mgmBldrgstPk: 2, crtnDay: 20250101 }],
        3,
      ),
    });
    expect((await buildings()).map((building) => building.retired_on)).toEqual(
      Array(5).fill(null),
    );
  });
});
