import {
  dealDownload,
  dongCodeTable,
  headedCsv,
  shapefile,
  zoneFactsTable,
  zoneProgressTable,
} from "@piljido/file-writers";
import { DONG, lot, numberedFields } from "../buildings/files.js";

export const PLACE = "서울특별시 새빛구 가람동";
const STEP = 0.0001;
const ROW = 20;

export const CODES = {
  "codes.txt": dongCodeTable([
    { 법정동코드: DONG, 법정동명: PLACE, 폐지여부: "존재" },
    {
      법정동코드: "4199110100",
      법정동명: "경기도 한결시 들녘구 솔내동",
      폐지여부: "존재",
    },
  ]),
};

/** Lots lie in rows of twenty, each about 98 m². This is the rectangle from one lot to another. */
export function block(first, last = first) {
  const corner = (main, beyond) => [
    127 + (((main - 1) % ROW) + beyond) * STEP,
    37.5 + (Math.floor((main - 1) / ROW) + beyond) * STEP,
  ];
  const [[west, south], [east, north]] = [corner(first, 0), corner(last, 1)];
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

export const upTo = (count) =>
  Array.from({ length: count }, (_, index) => index + 1);

export const parcels = (count, fieldsOf = () => ({})) =>
  shapefile(
    "parcels",
    upTo(count).map((main) => ({
      rings: block(main),
      fields: numberedFields(26, {
        0: main,
        1: lot(main),
        2: DONG,
        3: PLACE,
        4: "1",
        5: "일반",
        6: `${main}`,
        7: `${main}대`,
        8: "2025",
        9: "01",
        10: "08",
        11: "대",
        12: 98,
        26: "2025-06-01",
        ...fieldsOf(main),
      }),
    })),
  );

export const progress = (...rows) =>
  zoneProgressTable(
    rows.map((row) => ({
      ZONE_NM: "가람1",
      DISTRICT: "새빛구",
      JIBUN_ADDR: "가람동1",
      BIZ_TYPE: "주택정비형재개발",
      BIZ_STAGE: "조합설립",
      TOT_BUILT_HOUSEHOLDS: 900,
      ZONE_DESIGNATION_INIT_YMD: "2012-05-03",
      ...row,
    })),
  );

export const sites = (...rows) =>
  headedCsv(
    rows.map((row) => ({
      자치구: "새빛구",
      사업구분: "재개발(주택정비형)",
      사업장명: "가람 제1구역 주택재개발정비사업 조합",
      대표지번: "가람동 1",
      진행단계: "조합설립인가",
      운영구분: "운영",
      ...row,
    })),
  );

export const facts = (...rows) =>
  zoneFactsTable(
    rows.map((row) => ({
      시군구: "새빛구",
      구역명: "가람1",
      출처: "조합 총회 자료",
      기준일: "2025-09-01",
      ...row,
    })),
  );

export const outlines = (...rows) =>
  shapefile(
    "outlines",
    rows.map(({ rings = block(1, 10), ...fields }) => ({
      rings,
      fields: {
        ATRB_SE: "UQ1221",
        DGM_NM: "가람1구역주택재개발사업",
        DGM_AR: 980,
        SIGNGU_SE: "11000",
        NTFC_SN: "11000NTC201205030001",
        ...fields,
      },
    })),
    { srid: 5174 },
  );

export const records = (...rows) =>
  headedCsv(
    rows.map((row) => ({
      "조서유형(구분)": "신설",
      위치명: "새빛구 가람동 1번지 일대",
      지역명: "가람제1주택재개발정비구역",
      면적변경후: 1000,
      결정고시관리코드: "11000NTC201205030001",
      ...row,
    })),
  );

export const villaSales = (rows) =>
  dealDownload(
    {
      kind: "연립다세대(매매)",
      from: "2024-01-01",
      to: "2025-12-31",
      province: "서울특별시",
    },
    rows.map(({ main = 1, date = "2025-12-01", manwon = 50_000, ...row }) => ({
      시군구: PLACE,
      번지: main,
      "전용면적(㎡)": 50,
      계약년월: date.slice(0, 7).replace("-", ""),
      계약일: Number(date.slice(8)),
      "거래금액(만원)": manwon,
      층: 2,
      건축년도: 1995,
      ...row,
    })),
  );
