import { composePnu, parseLot } from "@piljido/domain";
import { RowError } from "../../errors.js";
import { readInteger } from "../../values/numbers.js";
import { readRecordKey } from "../labels.js";

/** The fields that we read: their names in the API, and their headings in downloads without the unit. */
export const HEADINGS = {
  mgmBldrgstPk: "관리건축물대장PK",
  mgmPmsrgstPk: "관리허가대장PK",
  sigunguCd: "시군구코드",
  bjdongCd: "법정동코드",
  platGbCd: "대지구분코드",
  bun: "번",
  ji: "지",
  crtnDay: "생성일자",
  regstrGbCd: "대장구분코드",
  newPlatPlc: "도로명대지위치",
  bldNm: "건물명",
  dongNm: ["동명칭", "동명"],
  hoNm: ["호명칭", "호명"],
  mainAtchGbCd: "주부속구분코드",
  platArea: "대지면적",
  archArea: "건축면적",
  bcRat: "건폐율",
  totArea: "연면적",
  vlRat: "용적률",
  strctCd: "구조코드",
  strctCdNm: "구조코드명",
  mainPurpsCd: "주용도코드",
  mainPurpsCdNm: "주용도코드명",
  hhldCnt: "세대수",
  fmlyCnt: "가구수",
  heit: "높이",
  grndFlrCnt: "지상층수",
  ugrndFlrCnt: "지하층수",
  rideUseElvtCnt: "승용승강기수",
  emgenUseElvtCnt: "비상용승강기수",
  indrMechUtcnt: "옥내기계식대수",
  oudrMechUtcnt: "옥외기계식대수",
  indrAutoUtcnt: "옥내자주식대수",
  oudrAutoUtcnt: "옥외자주식대수",
  useAprDay: "사용승인일",
  flrGbCd: "층구분코드",
  flrNo: "층번호",
  area: "면적",
  exposPubuseGbCd: "전유공용구분코드",
  stdDay: "기준일자",
  hsprc: "주택가격",
  atchSigunguCd: "부속시군구코드",
  atchBjdongCd: "부속법정동코드",
  atchPlatGbCd: "부속대지구분코드",
  atchBun: "부속번",
  atchJi: "부속지",
  archGbCd: "건축구분코드",
  realStcnsDay: "실제착공일",
};

export type Field = keyof typeof HEADINGS;
export type RegisterRow = Partial<Record<Field, string>>;

/** The register counts land kinds from 0 where a PNU counts from 1. */
export function registerPnu(
  dongCode: string,
  landKind = "",
  main = "",
  sub = "",
): string {
  if (!/^\d{10}$/.test(dongCode))
    throw new RowError("its district and dong codes are not ten digits");
  if (landKind !== "0" && landKind !== "1")
    throw new RowError("it is on a block or special lot, which has no PNU");
  const lot = parseLot(`${main}-${sub || 0}`);
  if (!lot) throw new RowError("it has no lot number");
  return composePnu(dongCode, { ...lot, isMountain: landKind === "1" });
}

export function requiredKey(cell: string | undefined): string {
  const key = readRecordKey(cell);
  if (key === null)
    throw new RowError(
      "its register key is missing, or a spreadsheet turned it into a number",
    );
  return key;
}

const BASEMENT = "10";
export const ROOFTOP = "30";

/** Negative below ground. A lone basement (지층) is often numbered 0. */
export function floorOf({ flrGbCd, flrNo }: RegisterRow): number | null {
  const number = readInteger(flrNo, "the floor");
  return flrGbCd === BASEMENT ? -Math.abs(number || 1) : number || null;
}
