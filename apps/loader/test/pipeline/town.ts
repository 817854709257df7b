import { dealDownload, dongCodeTable } from "@piljido/file-writers";
import { cadastre, DONG, lot, useTable } from "../buildings/files.js";

const PLACE = "서울특별시 새빛구 가람동";

export const HOME = lot(71);
export const CODES = {
  "codes.txt": dongCodeTable([
    { 법정동코드: DONG, 법정동명: PLACE, 폐지여부: "존재" },
  ]),
};
export const PARCELS = cadastre(71, 72);
export const BUILDINGS = {
  "buildings.csv": useTable(
    "2020-01-01",
    { 고유번호: HOME, 건물연면적: 412.37, 건물대지면적: 392.4 },
    { 고유번호: lot(72) },
  ),
};

/** Masked sales of the building on HOME. */
export const sales = (...rows) => ({
  "sales.csv": dealDownload(
    {
      kind: "상업업무용(매매)",
      from: "2015-01-01",
      to: "2024-12-31",
      province: "서울특별시",
    },
    rows.map((row) => ({
      시군구: PLACE,
      유형: "일반",
      지번: "7*",
      "전용/연면적(㎡)": 412.37,
      "대지면적(㎡)": 392.4,
      "거래금액(만원)": "200,000",
      계약년월: 201603,
      계약일: 2,
      건축년도: 1990,
      ...row,
    })),
  ),
});
export const RESALE = { 계약년월: 201905, "거래금액(만원)": "300,000" };
