import { addDays, koreanDate } from "@piljido/domain";
import { headedCsv, shapefile } from "@piljido/file-writers";

export const DONG = "1199010100";
export const lot = (main) => `${DONG}1${String(main).padStart(4, "0")}0000`;
export const daysAgo = (days) => addDays(koreanDate(new Date()), -days);

/** About 18 by 22 m. */
export const square = (lng, lat, side = 0.0002) => [
  [
    [lng, lat],
    [lng + side, lat],
    [lng + side, lat + side],
    [lng, lat + side],
    [lng, lat],
  ],
];

export const cadastre = (...mains) =>
  shapefile(
    "cadastre",
    mains.map((main) => ({
      fields: { PNU: lot(main), JIBUN: `${main}대`, BCHK: "1" },
      rings: square(127 + main / 1000, 37.5),
    })),
  );

/** VWorld's fields A0 to A`last`. */
export const numberedFields = (last, values) =>
  Object.fromEntries(
    Array.from({ length: last + 1 }, (_, index) => [
      `A${index}`,
      values[index] ?? "",
    ]),
  );

export const useTable = (edition, ...rows) =>
  headedCsv(
    rows.map((row) => ({
      고유번호: lot(1),
      건물식별번호: "7",
      집합건물구분코드: "1",
      건물명: "",
      건물동명: "",
      건물대지면적: 200,
      건물연면적: 300,
      건폐율: "",
      건축물구조코드: "21",
      주요용도코드: "04000",
      주요용도명: "제2종근린생활시설",
      사용승인일자: "1990-05-01",
      데이터기준일자: edition,
      ...row,
    })),
  );

/** Each row gives its cells by position, and its lot's main number as `main`. */
function bulk(width, lotAt, defaults) {
  return (...rows) =>
    rows
      .map(({ main = 1, ...cells }) => {
        const line = Array(width).fill("");
        line.splice(
          lotAt,
          5,
          "11990",
          "10100",
          "0",
          String(main).padStart(4, "0"),
          "0000",
        );
        return `${Object.assign(line, defaults, cells).join("|")}\n`;
      })
      .join("");
}

export const KEY = "1000000000000001234567";
export const titles = bulk(77, 8, {
  0: KEY,
  1: 1,
  28: 300,
  60: "19900501",
  74: "20240301",
});
export const floors = bulk(33, 4, {
  0: KEY,
  18: 20,
  20: 1,
  26: "소매점",
  28: 100,
  32: "20240301",
});
export const attachedLots = bulk(33, 8, {
  0: KEY,
  23: "11990",
  24: "10100",
  25: 0,
  26: "0002",
  27: "0000",
});
export const permits = bulk(41, 3, {
  0: "55",
  19: "0100",
  24: 800,
  30: "업무시설",
  37: daysAgo(100),
  40: daysAgo(90),
});
const UNIT = {
  0: "9001",
  7: "햇살아파트 제101동",
  21: "101동",
  22: "301호",
  23: 20,
  25: 3,
};
export const unitAreas = bulk(39, 8, {
  ...UNIT,
  26: 1,
  34: "02001",
  37: 59.9,
  38: "20240301",
});
export const units = bulk(27, 8, { ...UNIT, 26: "20240301" });
export const registerPrices = bulk(25, 8, {
  0: "9001",
  22: "20230101",
  23: 300_000_000,
  24: "20240301",
});

export function apiReply(items, totalCount = items.length) {
  const place = {
    sigunguCd: "11990",
    bjdongCd: "10100",
    platGbCd: 0,
    bun: "0001",
    ji: "0000",
  };
  const tags = (item) =>
    Object.entries({ ...place, ...item })
      .map(([tag, value]) => `<${tag}>${value}</${tag}>`)
      .join("");
  return `<response><header><resultCode>00</resultCode></header><body><items>${items.map((item) => `<item>${tags(item)}</item>`).join("")}</items><totalCount>${totalCount}</totalCount></body></response>`;
}

export const shopList = (...rows) =>
  headedCsv(
    rows.map((row, index) => ({
      상가업소번호: `MA${index}`,
      상호명: "새뜰국수",
      상권업종소분류코드: "I20105",
      상권업종소분류명: "국수",
      지번코드: lot(1),
      도로명주소: "",
      동정보: "",
      층정보: "1",
      경도: 127.0011,
      위도: 37.5001,
      ...row,
    })),
  );

export const panelIn =
  (db) =>
  async (main = 1) =>
    (await db.query("SELECT parcel_buildings($1) AS panel", [lot(main)]))[0]
      .panel;
