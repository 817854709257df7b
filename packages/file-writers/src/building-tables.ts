import { layout, utf8WithBom } from "./layout.js";
import { cp949, csv, type Cell } from "./tables.js";

const BULK_WIDTHS = {
  titles: 77,
  floors: 33,
  attachedLots: 33,
  unitAreas: 39,
  permits: 41,
};

/** Runs of cells, each keyed by the position (from 0) of its first column. */
export type BulkRow = Record<number, Cell[]>;

/** A 건축HUB bulk file: no header, no quoting. */
export function registerBulkFile(
  kind: keyof typeof BULK_WIDTHS,
  rows: BulkRow[],
): Buffer {
  const lines = rows.map((row) => {
    const cells = new Array<Cell>(BULK_WIDTHS[kind]);
    for (const [start, run] of Object.entries(row))
      cells.splice(Number(start), run.length, ...run);
    return `${cells.join("|")}\n`;
  });
  return Buffer.from(lines.join(""));
}

/** A PNU as the register's five columns, whose land kind counts from 0. */
export function registerLot(pnu: string): Cell[] {
  return [
    pnu.slice(0, 5),
    pnu.slice(5, 10),
    Number(pnu[10]) - 1,
    pnu.slice(11, 15),
    pnu.slice(15),
  ];
}

/** 공동주택 공시가격, one year to a file. */
export const officialPriceTable = layout(
  "기준연도,기준월,법정동코드,도로명주소,시도,시군구,읍면,동리,특수지코드,본번,부번,특수지명,단지명,동명,호명,전용면적,공시가격,단지코드,동코드,호코드,건축물대장PK",
  { quotes: true, encode: utf8WithBom },
);

/** 상가(상권)정보. */
export const shopTable = layout(
  "상가업소번호,상호명,지점명,상권업종대분류코드,상권업종대분류명,상권업종중분류코드,상권업종중분류명,상권업종소분류코드,상권업종소분류명,표준산업분류코드,표준산업분류명,시도코드,시도명,시군구코드,시군구명,행정동코드,행정동명,법정동코드,법정동명,지번코드,대지구분코드,대지구분명,지번본번지,지번부번지,지번주소,도로명코드,도로명,건물본번지,건물부번지,건물관리번호,건물명,도로명주소,구우편번호,신우편번호,동정보,층정보,호정보,경도,위도",
  { quotes: true, encode: utf8WithBom },
);

/** LOCALDATA's licensed businesses, placed in EPSG:5174. */
export const licensedBusinessTable = layout(
  "개방자치단체코드,관리번호,인허가일자,인허가취소일자,영업상태코드,영업상태명,상세영업상태코드,상세영업상태명,폐업일자,전화번호,지번주소,도로명주소,사업장명,최종수정일자,데이터갱신구분,데이터갱신일자,업태구분명,좌표정보(X),좌표정보(Y),문화체육업종명",
);

export interface RentRow {
  place: [province: string, area: string, district: string];
  thousandWonPerM2: number[];
}

/** 임대동향조사, with quarters written like `2025년 3분기`. */
export function rentTable(quarters: string[], rows: RentRow[]): Buffer {
  const header = (cell?: string) => [
    "No",
    "지역",
    "지역",
    "지역",
    ...quarters.map((quarter) => cell ?? quarter),
  ];
  const body = rows.map((row, index) => [
    index + 1,
    ...row.place,
    ...row.thousandWonPerM2,
  ]);
  return cp949(csv([header(), header("임대료"), header("천원/㎡"), ...body]));
}
