import {
  addDays,
  groupDigits,
  lotNumberOf,
  type IsoDate,
  type PropertyType,
} from "@piljido/domain";
import {
  dealDownload,
  type DownloadKind,
  type DownloadRow,
} from "@piljido/file-writers";
import { undashed, yearsBefore } from "../figures.js";
import type { Deal } from "../market/deal.js";
import { HOME_UNIT_TYPES } from "../market/unit-deals.js";
import { DISTRICT, PROVINCE } from "../plan/places.js";
import { streetAddressOf } from "../town/parcels.js";
import { categoryOf, zoningOf } from "../town/zoning.js";
import type { Files } from "./files.js";

const HOUSES: PropertyType[] = ["detached", "multiFamily"];
const DOWNLOADS: [DownloadKind, PropertyType[]][] = [
  ["아파트(매매)", ["apartment"]],
  ["연립다세대(매매)", ["villa"]],
  ["오피스텔(매매)", ["officetel"]],
  ["단독다가구(매매)", HOUSES],
  ["상업업무용(매매)", ["commercial", "commercialUnit"]],
  ["공장창고등(매매)", ["factory", "knowledgeCenter"]],
  ["토지(매매)", ["land"]],
  ["아파트(전월세)", ["apartment"]],
  ["연립다세대(전월세)", ["villa"]],
  ["오피스텔(전월세)", ["officetel"]],
  ["단독다가구(전월세)", HOUSES],
];
const HOUSE_TYPES: Partial<Record<PropertyType, string>> = {
  apartment: "아파트",
  villa: "다세대",
  detached: "단독",
  multiFamily: "다가구",
};

/** From this day the ministry names the parties' kinds and the lots of shop and factory units. */
const FULLER_SINCE = "2024-01-01";

const manwon = (won = 0) => groupDigits(Math.round(won / 10_000));
const month = (date: IsoDate) => undashed(date).slice(0, 6);

function publishedLot({ parcel, unit, type, date }: Deal): string {
  const lot = lotNumberOf(parcel.pnu);
  if (HOME_UNIT_TYPES.includes(type) || (unit && date >= FULLER_SINCE))
    return lot;
  return lot.replace(/(\d)(\d*).*/, (_, first: string, rest: string) =>
    rest ? first + "*".repeat(rest.length) : "*",
  );
}

function roadWidthClass(width?: number): string {
  if (width === undefined) return "-";
  const limit = [8, 12, 25].find((meters) => width < meters);
  return limit ? `${limit}m미만` : "25m이상";
}

function propertyCells(deal: Deal): DownloadRow {
  const { parcel, site, unit, type } = deal;
  const area = deal.areaM2.toFixed(2);
  const lot = publishedLot(deal);
  const use = site?.kind.use[1];
  return {
    시군구: parcel.dong.fullName,
    번지: lot,
    지번: lot,
    본번: parcel.pnu.slice(11, 15),
    부번: parcel.pnu.slice(15),
    도로명: HOME_UNIT_TYPES.includes(type)
      ? streetAddressOf(parcel)
      : parcel.road?.name,
    도로조건: roadWidthClass(parcel.road?.width),
    용도지역:
      type === "land"
        ? zoningOf(parcel).name
        : zoningOf(parcel).name.replace(/지역$/, ""),
    지목: categoryOf(parcel)[1],
    유형: unit ? "집합" : "일반",
    주택유형:
      deal.dealType !== "sale" && !unit ? "단독다가구" : HOUSE_TYPES[type],
    건축물주용도: type === "factory" ? use : use?.replace(/시설$/, ""),
    단지명: site?.name,
    건물명: site?.name,
    동: unit?.block ?? "-",
    층: unit?.floor,
    건축년도: deal.buildYear,
    "전용면적(㎡)": area,
    "연면적(㎡)": area,
    "전용/연면적(㎡)": area,
    "계약면적(㎡)": area,
    계약면적: area,
    "대지권면적(㎡)": unit?.landShareM2,
    "대지면적(㎡)":
      site && !unit ? (site.areaM2 / (deal.isShare ? 2 : 1)).toFixed(2) : " ",
  };
}

function contractCells(deal: Deal): DownloadRow {
  const party =
    deal.date < FULLER_SINCE ? "-" : deal.priceWon > 5e9 ? "법인" : "개인";
  const movingIn = addDays(deal.date, 40);
  return {
    계약년월: month(deal.date),
    계약일: deal.date.slice(8),
    "거래금액(만원)": manwon(deal.priceWon),
    매수: party,
    매도: party,
    매수자: party,
    매도자: party,
    지분구분: deal.isShare ? "지분" : "",
    해제사유발생일: deal.canceledOn ? undashed(deal.canceledOn) : "-",
    거래유형: deal.isDirect ? "직거래" : "중개거래",
    중개사소재지: deal.isDirect ? "-" : `서울 ${DISTRICT.name}`,
    등기일자: "-",
    전월세구분: deal.dealType === "jeonse" ? "전세" : "월세",
    "보증금(만원)": manwon(deal.priceWon),
    "월세금(만원)": manwon(deal.monthlyRentWon),
    계약기간: `${month(movingIn)}~${month(yearsBefore(movingIn, -2))}`,
    계약구분: "신규",
    "갱신요구권 사용": "-",
  };
}

/** The ministry's eleven downloads for contracts in a period. */
export function dealFiles(deals: Deal[], from: IsoDate, to: IsoDate): Files {
  const newestFirst = deals
    .filter(({ date }) => date >= from)
    .toSorted((a, b) => b.date.localeCompare(a.date));
  return Object.fromEntries(
    DOWNLOADS.map(([kind, types]) => {
      const rows = newestFirst
        .filter(
          ({ type, dealType }) =>
            types.includes(type) &&
            (dealType === "sale") === kind.endsWith("(매매)"),
        )
        .map((deal) => Object.assign(propertyCells(deal), contractCells(deal)));
      const search = {
        kind,
        from,
        to,
        province: PROVINCE.name,
        district: DISTRICT.name,
      };
      return [
        `${kind}_실거래가_${undashed(to)}000000.csv`,
        dealDownload(search, rows),
      ];
    }),
  );
}
