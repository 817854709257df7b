import { expect, test } from "vitest";
import { lot, square, useTable } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import { lsmd, traitShapes } from "./files.js";

const db = useDatabase();
const retirements = async () =>
  (await db.query("SELECT retired_on FROM parcel ORDER BY pnu")).map(
    (row) => row.retired_on,
  );

test("the newest value of each field wins in any order, and loading again writes nothing", async () => {
  const editions = [
    traitShapes("2023", {
      12: "100",
      14: "자연녹지지역",
      16: "개발제한구역",
      25: "10",
    }),
    traitShapes("2024", {
      12: "120",
      14: "준주거지역",
      16: "지정되지않음",
      25: "20",
    }),
    {
      ...traitShapes("2025", { 12: "130" }),
      ...lsmd("202606", { [lot(1)]: square(127, 37.5, 0.0003) }),
    },
  ];
  const together = Object.assign({}, ...editions);
  await db.loadFiles(together);
  const expected = await db.query("SELECT * FROM parcel");
  expect(expected).toMatchObject([
    { area_m2: 130, zoning: "준주거지역", second_zoning: null, won_per_m2: 20 },
  ]);
  for (const order of [
    [0, 1, 2],
    [2, 0, 1],
  ]) {
    await db.empty();
    for (const at of order) await db.loadFiles(editions[at]);
    expect(await db.query("SELECT * FROM parcel")).toEqual(expected);
    expect((await db.loadFiles(together)).changed).toBe(false);
  }
});

const before = lsmd("202401", {
  [lot(1)]: square(127, 37.5),
  [lot(2)]: square(127.0002, 37.5),
  [lot(3)]: square(127.0004, 37.5),
});
const merged = (month) => lsmd(month, { [lot(1)]: square(127, 37.5, 0.0004) });

test.each([
  ["oldest", [before, merged("202501"), merged("202601")]],
  ["newest", [merged("202601"), before, merged("202501")]],
])(
  "a merged lot is retired as of the merger, and one that is only left out is not (%s first)",
  async (_, loads) => {
    for (const files of loads) await db.loadFiles(files);
    expect(await retirements()).toEqual([null, "2025-01-01", null]);
  },
);

test("a piece cut from a lot's middle does not retire it", async () => {
  await db.loadFiles({
    ...before,
    ...lsmd("202501", { [lot(4)]: square(127.00005, 37.50005, 0.0001) }),
  });
  expect(await retirements()).toEqual([null, null, null, null]);
});

test("a retired lot returns with a newer cadastre that has it", async () => {
  await db.loadFiles({ ...before, ...merged("202501") });
  await db.loadFiles(
    lsmd("202601", {
      [lot(1)]: square(127, 37.5),
      [lot(2)]: square(127.0002, 37.5),
    }),
  );
  expect(await retirements()).toEqual([null, null, null]);
});

test("a parcel describes its largest building, which may come later", async () => {
  await db.loadFiles(before);
  await db.loadFiles({
    "uses.csv": useTable(
      "2026-01-01",
      { 건물식별번호: "1", 건물연면적: 90, 사용승인일자: "1980-01-02" },
      { 건물식별번호: "2", 건물연면적: 900, 사용승인일자: "2001-03-04" },
    ),
  });
  expect(
    await db.query(
      "SELECT pnu, approval_date FROM parcel WHERE building_id IS NOT NULL",
    ),
  ).toEqual([{ pnu: lot(1), approval_date: "2001-03-04" }]);
});
