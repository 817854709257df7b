import type { FactCells } from "../titles/facts.js";
import type { RegisterRow } from "./fields.js";

/** Titles and permits describe a building in the same fields. */
export function factCells(row: RegisterRow): FactCells {
  return {
    record_key: row.mgmBldrgstPk,
    name: row.bldNm,
    block: row.dongNm,
    road_address: row.newPlatPlc,
    is_strata: row.regstrGbCd,
    is_annex: row.mainAtchGbCd,
    use_code: row.mainPurpsCd,
    use_name: row.mainPurpsCdNm,
    structure_code: row.strctCd,
    structure: row.strctCdNm,
    approval_date: row.useAprDay,
    floor_area_m2: row.totArea,
    site_area_m2: row.platArea,
    footprint_m2: row.archArea,
    coverage_pct: row.bcRat,
    floor_area_ratio_pct: row.vlRat,
    height_m: row.heit,
    floors_above: row.grndFlrCnt,
    floors_below: row.ugrndFlrCnt,
    households: [row.hhldCnt, row.fmlyCnt],
    parking_spaces: [
      row.indrMechUtcnt,
      row.oudrMechUtcnt,
      row.indrAutoUtcnt,
      row.oudrAutoUtcnt,
    ],
    lifts: [row.rideUseElvtCnt, row.emgenUseElvtCnt],
  };
}
