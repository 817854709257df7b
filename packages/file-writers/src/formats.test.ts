import { fromArrayBuffer } from "geotiff";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import {
  dealDownload,
  elevationTiff,
  project,
  registerBulkFile,
  registerLot,
} from "./index.js";

test("a deal download is quoted CP949 with its header on line 16", () => {
  const bytes = dealDownload(
    {
      kind: "토지(매매)",
      from: "2026-01-01",
      to: "2026-12-31",
      province: "서울특별시",
    },
    [
      {
        시군구: "서울특별시 가온구 똠방동",
        번지: "7**",
        "거래금액(만원)": "26,000",
        단지명: "not a column of land sales",
      },
    ],
  );
  const lines = iconv.decode(bytes, "cp949").split("\n");
  expect(lines.slice(7, 9)).toEqual([
    '"계약일자 : 2026-01-01 ~ 2026-12-31"',
    '"실거래구분 : 토지(매매)"',
  ]);
  expect(lines[15]).toMatch(/^"NO","시군구","번지","지목",/);
  expect(lines[16]).toBe(
    '"1","서울특별시 가온구 똠방동","7**","","","","","","","26,000","","","",""',
  );
});

test("a bulk row has its file's width, and counts land kinds from 0", () => {
  const cells = registerBulkFile("titles", [
    { 0: ["key"], 8: registerLot("1199010100200120003") },
  ])
    .toString()
    .trim()
    .split("|");
  expect(cells).toHaveLength(77);
  expect(cells.slice(7, 14)).toEqual([
    "",
    "11990",
    "10100",
    "1",
    "0012",
    "0003",
    "",
  ]);
});

test("the Bessel system is shifted onto its own datum", () => {
  const [x, y] = project([127.029066, 37.514423], 5174);
  expect(Math.hypot(x - 202_500, y - 445_800)).toBeLessThan(1);
});

test("an elevation model reads back with its place and heights", async () => {
  const meters = Float32Array.of(1.5, 2, 3, 4, 5, 6);
  const bytes = elevationTiff({
    meters,
    columns: 3,
    cellMeters: 10,
    northWest: [200_000, 550_000],
    srid: 5186,
  });
  const image = await (
    await fromArrayBuffer(new Uint8Array(bytes).buffer)
  ).getImage();
  expect(image.getBoundingBox()).toEqual([200_000, 549_980, 200_030, 550_000]);
  expect([...(await image.readRasters({ interleave: true }))]).toEqual([
    ...meters,
  ]);
});
