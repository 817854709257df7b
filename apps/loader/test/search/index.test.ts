import { dealDownload, stationTable } from "@piljido/file-writers";
import { expect, test } from "vitest";
import {
  cadastre,
  DONG,
  KEY,
  lot,
  titles as titleRegister,
  useTable,
} from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import { codeList, DONG_NAME } from "../land/files.js";

const db = useDatabase();
const titles = async (kind) =>
  (
    await db.query(
      "SELECT title FROM search_entry WHERE kind = $1 ORDER BY rank, title",
      [kind],
    )
  ).map(({ title }) => title);

test("a renamed building leaves nothing of its old name, and one off the map is not listed", async () => {
  await db.loadFiles({
    ...cadastre(1),
    "a.csv": useTable(
      "2025-01-01",
      { 건물명: "나루타워" },
      { 고유번호: lot(2), 건물식별번호: "8", 건물명: "가람타워" },
    ),
  });
  expect(await titles("building")).toEqual(["나루타워"]);
  const renamed = { "a.csv": useTable("2026-01-01", { 건물명: "새빛스퀘어" }) };
  await db.loadFiles(renamed);
  expect(await titles("building")).toEqual(["새빛스퀘어"]);
  expect(await db.query("SELECT gram FROM search_gram ORDER BY 1")).toEqual(
    await db.query("SELECT unnest(grams) AS gram FROM search_entry ORDER BY 1"),
  );
  expect((await db.loadFiles(renamed)).changed).toBe(false);
});

test("a later load of deals adds its complex, ahead of buildings with no deals", async () => {
  await db.loadFiles({
    ...cadastre(1, 2, 3),
    "codes.txt": codeList([DONG, DONG_NAME]),
    "a.csv": useTable("2025-01-01", { 건물명: "나루타워" }),
  });
  const sale = {
    시군구: DONG_NAME,
    "전용면적(㎡)": 59,
    계약년월: 202601,
    계약일: 5,
    "거래금액(만원)": "90,000",
  };
  await db.loadFiles({
    "deals.csv": dealDownload(
      {
        kind: "아파트(매매)",
        from: "2026-01-01",
        to: "2026-01-31",
        province: "서울특별시",
      },
      [
        { ...sale, 번지: "2", 단지명: "나루파크뷰" },
        { ...sale, 번지: "3", 단지명: "(3-0)" },
      ],
    ),
  });
  expect(await titles("building")).toEqual(["나루파크뷰", "나루타워"]);
});

test("road addresses, roads and stations are listed", async () => {
  const addresses = [
    "서울특별시 종로구 나루로2길 15-1 (나루동)",
    "서울특별시 구로구 나루로 2길 지하 7",
    "경기도 들녘군 솔읍 밤골로12번길 3, 2층",
  ];
  await db.loadFiles({
    ...cadastre(1, 2, 3),
    "stations.csv": stationTable([
      { 역사명: "나루", 호선: "2호선", 위도: 37.5, 경도: 127 },
    ]),
    "titles.txt": titleRegister(
      ...addresses.map((address, at) => ({
        main: at + 1,
        0: `${KEY}${at}`,
        6: address,
      })),
    ),
  });
  expect(await titles("roadAddress")).toEqual([
    "나루로2길 15-1",
    "나루로2길 7",
    "밤골로12번길 3",
  ]);
  expect(await titles("road")).toEqual(["나루로2길", "밤골로12번길"]);
  expect(new Set(await titles("station"))).toEqual(new Set(["나루역"]));
});
