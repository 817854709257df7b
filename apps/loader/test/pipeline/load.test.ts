import { expect, it } from "vitest";
import { useTable } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import { BUILDINGS, CODES, HOME, PARCELS, RESALE, sales } from "./town.js";

const database = useDatabase();
const SALES = sales({}, RESALE);
const TOWN = { ...CODES, ...PARCELS, ...BUILDINGS, ...SALES };
const PLACED = [
  { pnu: HOME, placement: "inferred" },
  { pnu: HOME, placement: "inferred" },
];

const placements = () => database.query("SELECT pnu, placement FROM deal");
const profits = () => database.query("SELECT profit_won FROM theme_case");

it.each([
  ["buildings", [SALES, CODES, PARCELS, BUILDINGS]],
  ["parcels", [BUILDINGS, CODES, SALES, PARCELS]],
  ["dong codes", [SALES, PARCELS, BUILDINGS, CODES]],
  ["deals", [{ ...CODES, ...PARCELS, ...BUILDINGS }, SALES]],
])(
  "places masked deals and pairs them when the %s come last",
  async (_last, loads) => {
    for (const files of loads) await database.loadFiles(files);
    expect(await placements()).toEqual(PLACED);
    expect(await profits()).toEqual([{ profit_won: 1e9 }]);
  },
);

it("counts parcels once while deals wait for their dong", async () => {
  await database.loadFiles({ ...PARCELS, ...SALES });
  expect(
    await database.query(
      "SELECT sum(parcels) AS parcels, sum(deals) AS deals FROM dong_summary",
    ),
  ).toEqual([{ parcels: 2, deals: 2 }]);
});

it("changes nothing when the same files are loaded again", async () => {
  await database.loadFiles(TOWN);
  const before = await database.query("SELECT * FROM publication");
  expect(await database.loadFiles(TOWN)).toMatchObject({
    changed: false,
    changedDongs: 0,
  });
  expect(await database.query("SELECT * FROM publication")).toEqual(before);
});

it("accounts for every row and names the files that it does not know", async () => {
  const { files, rejections } = await database.loadFiles({
    ...CODES,
    ...sales({}, { "거래금액(만원)": "미정" }, RESALE),
    "notes.txt": "장보기,메모\n",
  });
  expect(files).toMatchObject([
    { outcome: "loaded" },
    { name: expect.stringContaining("notes.txt"), outcome: "skipped" },
    { read: 3, kept: 2, rejected: 1 },
  ]);
  expect(rejections).toEqual([
    {
      file: expect.stringContaining("sales.csv"),
      line: 18,
      cause: expect.stringContaining('"미정"'),
    },
  ]);
});

it("leaves a sale on its lot after the building is demolished", async () => {
  await database.loadFiles(TOWN);
  await database.loadFiles({
    "newer.csv": useTable("2025-01-01", {
      고유번호: HOME,
      건물식별번호: "8",
      건물연면적: 900,
      건물대지면적: 380,
      사용승인일자: "2024-03-01",
    }),
  });
  expect(
    await database.query(
      "SELECT floor_area_m2 FROM building WHERE pnu = $1 AND retired_on IS NULL",
      [HOME],
    ),
  ).toEqual([{ floor_area_m2: 900 }]);
  expect(await placements()).toEqual(PLACED);
});

it("drops a case when one of its sales is canceled", async () => {
  await database.loadFiles(TOWN, { asOf: "2025-01-01" });
  await database.loadFiles(sales({}, { ...RESALE, 해제사유발생일: 20190601 }));
  expect(await profits()).toEqual([]);
  expect(await database.query("SELECT * FROM theme_case_year")).toEqual([]);
});

it("takes loads that start together one after the other", async () => {
  const reports = await Promise.all([
    database.loadFiles(TOWN),
    database.loadFiles(TOWN),
    database.loadFiles(TOWN),
  ]);
  expect(reports.filter(({ changed }) => changed)).toHaveLength(1);
  expect(await placements()).toEqual(PLACED);
});

it("never mixes sample rows with real ones", async () => {
  await database.loadFiles(CODES);
  await expect(database.loadFiles(TOWN, { sample: true })).rejects.toThrow(
    "holds real data",
  );
  expect(await placements()).toEqual([]);
});
