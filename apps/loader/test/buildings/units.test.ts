import { headedCsv } from "@piljido/file-writers";
import { expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import {
  apiReply,
  attachedLots,
  cadastre,
  DONG,
  lot,
  registerPrices,
  titles,
  unitAreas,
  units,
} from "./files.js";

const db = useDatabase();
const allUnits = () =>
  db.query("SELECT * FROM unit ORDER BY block, ho, floor, complex_name");

const PRICED = {
  기준연도: 2025,
  기준월: 1,
  동명: "101",
  호명: "301",
  전용면적: 59.9,
  공시가격: 350_000_000,
};
const portalPrices = (...list) =>
  headedCsv(
    list.map((row) => ({
      ...PRICED,
      법정동코드: DONG,
      특수지코드: 0,
      본번: 1,
      부번: 0,
      단지명: "햇살",
      건축물대장PK: "",
      ...row,
    })),
    { quotes: true },
  );
const vworldPrices = (...list) =>
  headedCsv(
    list.map((row) => ({
      고유번호: lot(1),
      ...PRICED,
      공동주택명: "햇살(1)",
      층명: 3,
      ...row,
    })),
  );
const shares = (...list) =>
  headedCsv(
    list.map((row, index) => ({
      고유번호: lot(1),
      대지권일련번호: index,
      건축물명: "햇살",
      동명: "0101",
      층명: 3,
      호명: "301",
      대지권비율: "30.5/400",
      폐쇄구분코드: 0,
      데이터기준일자: "2025-01-18",
      ...row,
    })),
    { delimiter: "|" },
  );

it("joins the register, both price lists and land shares into one unit, in any order", async () => {
  const files = Object.entries({
    "03.txt": titles({ 25: 400 }),
    "06.txt": unitAreas({}, { 26: 2, 37: 20 }),
    "09.txt": units({}),
    "08.txt": registerPrices({}),
    "portal.csv": portalPrices({ 건축물대장PK: "9001", 동명: "일백일" }),
    "vworld.csv": vworldPrices({ 기준연도: 2024, 공시가격: 320_000_000 }, {}),
    "shares.csv": shares({}, { 대지권비율: "99/400", 폐쇄구분코드: 1 }),
  });
  await db.loadFiles(Object.fromEntries(files));
  const together = await allUnits();
  expect(together).toMatchObject([
    {
      property_type: "apartment",
      complex_name: "햇살아파트",
      block: "101",
      ho: "301",
      floor: 3,
      area_m2: 59.9,
      land_share_m2: 30.5,
      official_prices: [
        { year: 2023, won: 300_000_000 },
        { year: 2024, won: 320_000_000 },
        { year: 2025, won: 350_000_000 },
      ],
    },
  ]);
  expect((await db.loadFiles(Object.fromEntries(files))).changed).toBe(false);

  await db.empty();
  for (const [name, content] of files.toReversed())
    await db.loadFiles({ [name]: content });
  expect(await allUnits()).toEqual(together);
});

it("sums a unit's exclusive areas across pages, and takes a newer edition's in their place", async () => {
  const item = {
    mgmBldrgstPk: "9001",
    hoNm: "301",
    flrGbCd: 20,
    exposPubuseGbCd: 1,
    crtnDay: 20220101,
  };
  await db.loadFiles({
    "1.xml": apiReply([{ ...item, flrNo: 3, area: 40.1 }], 2),
  });
  await db.loadFiles({
    "2.xml": apiReply([{ ...item, flrNo: 4, area: 20.2 }], 2),
  });
  expect(await allUnits()).toMatchObject([{ area_m2: 60.3 }]);
  await db.loadFiles({ "06.txt": unitAreas({}) });
  expect(await allUnits()).toMatchObject([{ area_m2: 59.9 }]);
});

it("declines a reply that is cut off", async () => {
  const { files } = await db.loadFiles({
    "1.xml": apiReply([{ mgmBldrgstPk: "9001", hoNm: "301" }]).slice(0, -30),
  });
  expect(files).toMatchObject([
    { outcome: "declined", cause: "the file is cut off" },
  ]);
});

it("keeps apart units that share a number but not a block, floor or building", async () => {
  await db.loadFiles({
    "a.csv": vworldPrices(
      {},
      { 동명: "102" },
      { 동명: "", 호명: "1", 층명: 1 },
      { 동명: "", 호명: "1", 층명: 2 },
      { 동명: "", 호명: "1", 층명: 2, 공동주택명: "햇살B" },
    ),
  });
  expect(new Set((await allUnits()).map(({ id }) => id)).size).toBe(5);
});

it("sums up the units of each area", async () => {
  await db.loadFiles({
    "a.csv": portalPrices(
      {},
      { 호명: "302", 공시가격: 360_000_000 },
      { 호명: "303", 전용면적: 84 },
    ),
  });
  expect(
    await db.query("SELECT * FROM unit_size ORDER BY area_m2"),
  ).toMatchObject([
    {
      area_m2: 59.9,
      units: 2,
      prices: [{ year: 2025, lowWon: 350_000_000, highWon: 360_000_000 }],
    },
    { area_m2: 84, units: 1 },
  ]);
});

it("follows a unit through a renaming of its complex", async () => {
  await db.loadFiles({
    "a.csv": portalPrices({}),
    "b.csv": portalPrices({ 기준연도: 2026, 단지명: "햇살파크" }),
  });
  expect(await allUnits()).toMatchObject([
    {
      complex_name: "햇살파크",
      official_prices: [{ year: 2025 }, { year: 2026 }],
    },
  ]);
});

it("knows a land share only once the site bears it out", async () => {
  await db.loadFiles({
    "a.csv": shares(
      { 대지권비율: "30.5/790" },
      { 호명: "302", 대지권비율: "불명" },
    ),
    ...cadastre(1, 2),
  });
  expect(await allUnits()).toMatchObject([
    { land_share_m2: null },
    { land_share_m2: null },
  ]);
  await db.loadFiles({ "05.txt": attachedLots({}) });
  expect(await allUnits()).toMatchObject([
    { land_share_m2: 30.5 },
    { land_share_m2: null },
  ]);
});

it("drops the units of a building that has been replaced", async () => {
  await db.loadFiles({
    "a.csv": portalPrices({ 기준연도: 2019, 호명: "1" }, {}),
    "03.txt": titles({ 60: "20220501" }),
  });
  expect(await allUnits()).toMatchObject([{ ho: "301" }]);
});
