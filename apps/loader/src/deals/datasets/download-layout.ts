import { FileError } from "../../errors.js";
import { findHeader, type Header } from "../../reading/columns.js";
import {
  businessFamilyOfFile,
  kindOf,
  presaleRights,
  type DealKind,
  type Family,
} from "../kinds.js";

export const REQUIRED = { place: "시군구", month: "계약년월", day: "계약일" };

export const OPTIONAL = {
  lot: ["번지", "지번"],
  mainNumber: "본번",
  subNumber: "부번",
  price: "거래금액(만원)",
  deposit: "보증금(만원)",
  rent: ["월세금(만원)", "월세(만원)"],
  area: [
    "전용면적(㎡)",
    "전용/연면적(㎡)",
    "연면적(㎡)",
    "계약면적(㎡)",
    "계약면적",
  ],
  landArea: "대지면적(㎡)",
  landShare: "대지권면적(㎡)",
  floor: "층",
  block: "동",
  buildingName: ["단지명", "건물명"],
  buildYear: "건축년도",
  buildingType: "유형",
  buildingUse: ["건축물주용도", "건물주용도"],
  houseType: "주택유형",
  zoning: "용도지역",
  landCategory: "지목",
  road: "도로명",
  roadWidth: "도로조건",
  share: "지분구분",
  channel: "거래유형",
  canceledOn: "해제사유발생일",
  leaseTerm: "계약기간",
  leaseType: "계약구분",
  renewalRight: "갱신요구권 사용",
  previousDeposit: "종전계약 보증금(만원)",
  previousRent: "종전계약 월세(만원)",
};

export type DownloadHeader = Header<
  keyof typeof REQUIRED | keyof typeof OPTIONAL
>;

export function findDownloadHeader(head: string[][]): DownloadHeader | null {
  return findHeader(head, REQUIRED, OPTIONAL);
}

const LABELS: [RegExp, Family][] = [
  [/오피스텔|officetel/i, "Offi"],
  [/아파트|apartment/i, "Apt"],
  [/연립|다세대/, "RH"],
  [/단독|다가구/, "SH"],
  [/토지/, "Land"],
  [/상업/, "Nrg"],
  [/공장/, "Indu"],
];

function familyNamed(label: string): Family | undefined {
  return LABELS.find(([pattern]) => pattern.test(label))?.[1];
}

/** For a file that has lost its search conditions. */
function familyByColumns(
  head: string[][],
  header: DownloadHeader,
  fileName: string,
): Family {
  const has = (heading: string) => findHeader(head, { heading }) !== null;
  const width = head[header.skip - 1]?.length;
  const rows = head
    .slice(header.skip)
    .map((cells) => header.pick(cells.slice(0, width)));
  if (header.has("landCategory")) return "Land";
  if (header.has("buildingType"))
    return businessFamilyOfFile(
      rows.map((row) => row.buildingUse),
      fileName,
    );
  if (has("건물명") || header.has("landShare")) return "RH";
  if (!has("전용면적(㎡)")) return "SH";
  if (/분양|입주권/.test(fileName + head[header.skip - 1]?.join()))
    throw presaleRights();
  if (header.has("block") || has("등기일자")) return "Apt";

  const named = familyNamed(rows[0]?.houseType ?? "") ?? familyNamed(fileName);
  if (named) return named;
  // Since 2024 only officetels come without a block or a house type.
  if (
    header.has("buildYear") &&
    (has("매수자") || has("매수") || has("월세금(만원)"))
  )
    return "Offi";
  throw new FileError(
    "nothing in it says whether it lists apartments or officetels; put 아파트 or 오피스텔 in its name",
  );
}

function requireColumns(
  header: DownloadHeader,
  names: (keyof typeof OPTIONAL)[],
): void {
  const missing = names
    .filter((name) => !header.has(name))
    .map((name) => [OPTIONAL[name]].flat()[0]);
  if (missing.length === 0) return;
  throw new FileError(
    `it has no ${missing.join(" or ")} column, so its deals could not be told from those of a full download and would be doubled`,
  );
}

/** Declines the downloads whose rows could not be matched with the same deals from elsewhere. */
export function kindOfDownload(
  head: string[][],
  header: DownloadHeader,
  label: string,
  fileName: string,
): DealKind {
  if (/분양|입주권/.test(label)) throw presaleRights();
  if (
    head
      .slice(header.skip)
      .some((cells) =>
        cells.some((cell) =>
          /^\s*(1~10|11~20|21~(2[89]|3[01]))\s*$/.test(cell),
        ),
      )
  )
    throw new FileError(
      "it has the 2017 layout, whose ten-day date ranges (1~10) would double deals; download the period again",
    );

  const isLease = header.has("deposit");
  requireColumns(header, ["area", isLease ? "rent" : "price"]);
  if (!isLease) requireColumns(header, ["lot"]);
  const family = familyNamed(label) ?? familyByColumns(head, header, fileName);
  if (family !== "SH" && family !== "Land")
    requireColumns(header, ["lot", "floor"]);
  return kindOf(family, isLease);
}
