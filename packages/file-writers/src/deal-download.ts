import type { Row } from "./layout.js";
import { cp949, csv, type Cell } from "./tables.js";

const LOT = "번지,본번,부번";
const DAY = "계약년월,계약일";
const FILING = "해제사유발생일,거래유형,중개사소재지";
const RENT = "보증금(만원),월세금(만원)";
const LEASE =
  "건축년도,도로명,계약기간,계약구분,갱신요구권 사용,종전계약 보증금(만원),종전계약 월세(만원)";
const PARTIES = `매수자,매도자,건축년도,도로명,${FILING}`;
const UNIT_RENT = `전월세구분,전용면적(㎡),${DAY},${RENT},층,${LEASE}`;
const BUSINESS = `유형,지번,도로명,용도지역,건축물주용도,도로조건,전용/연면적(㎡),대지면적(㎡),거래금액(만원),층,매수,매도,${DAY},지분구분,건축년도,${FILING}`;

const HEADERS = {
  "상업업무용(매매)": BUSINESS,
  "공장창고등(매매)": BUSINESS,
  "아파트(매매)": `${LOT},단지명,전용면적(㎡),${DAY},거래금액(만원),동,층,${PARTIES},등기일자`,
  "연립다세대(매매)": `${LOT},건물명,전용면적(㎡),대지권면적(㎡),${DAY},거래금액(만원),층,${PARTIES},등기일자,주택유형`,
  "단독다가구(매매)": `번지,주택유형,도로조건,연면적(㎡),대지면적(㎡),${DAY},거래금액(만원),${PARTIES}`,
  "오피스텔(매매)": `${LOT},단지명,전용면적(㎡),${DAY},거래금액(만원),층,${PARTIES}`,
  "토지(매매)": `번지,지목,용도지역,도로조건,${DAY},계약면적,거래금액(만원),지분구분,${FILING}`,
  "아파트(전월세)": `${LOT},단지명,${UNIT_RENT},주택유형`,
  "연립다세대(전월세)": `${LOT},건물명,${UNIT_RENT},주택유형`,
  "오피스텔(전월세)": `${LOT},단지명,${UNIT_RENT}`,
  "단독다가구(전월세)": `번지,도로조건,계약면적(㎡),전월세구분,${DAY},${RENT},${LEASE},주택유형`,
} as const;

export type DownloadKind = keyof typeof HEADERS;

/** Each kind of download takes the columns that it has. */
export type DownloadRow = Row<`시군구,${(typeof HEADERS)[DownloadKind]}`>;

export interface DownloadSearch {
  kind: DownloadKind;
  from: string;
  to: string;
  province: string;
  district?: string;
}

/** The columns after the row's number. */
export function downloadHeadings(kind: DownloadKind): string[] {
  return ["시군구", ...HEADERS[kind].split(",")];
}

/** A CSV from rt.molit.go.kr in the layout used since 2024, with its header on line 16. */
export function dealDownload(
  search: DownloadSearch,
  rows: DownloadRow[],
): Buffer {
  const preamble = [
    ...new Array<string>(4).fill("□ 안내"),
    "",
    "* 국토교통부 실거래가 공개시스템의 형식으로 만든 예시 파일입니다.",
    "□ 검색조건",
    `계약일자 : ${search.from} ~ ${search.to}`,
    `실거래구분 : ${search.kind}`,
    "주소구분 : 지번주소",
    `시도 : ${search.province}`,
    `시군구 : ${search.district ?? "전체"}`,
    "읍면동 : 전체",
    "면적 : 전체",
    "금액선택 : 전체",
  ];
  const headings = downloadHeadings(search.kind);
  const body = rows.map((row: Record<string, Cell>, index) => [
    index + 1,
    ...headings.map((heading) => row[heading] ?? ""),
  ]);
  return cp949(
    csv([...preamble.map((line) => [line]), ["NO", ...headings], ...body], {
      quotes: true,
    }),
  );
}
