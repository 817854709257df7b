import { discreetTable } from "../discreetly.js";
import { BUILDING_USES } from "../sources.js";
import { stageRecord } from "../titles/vworld-record.js";

export const useTable = discreetTable({
  title: "AL_D199 buildings by use",
  source: BUILDING_USES,
  required: {
    pnu: "고유번호",
    floor_area_m2: "건물연면적",
    approval_date: "사용승인일자",
  },
  optional: {
    lot: "지번",
    record_key: "건물식별번호",
    is_strata: "집합건물구분코드",
    name: "건물명",
    block: "건물동명",
    is_annex: "건물주부구분코드",
    site_area_m2: "건물대지면적",
    footprint_m2: "건물건축면적",
    floor_area_ratio_pct: ["용적율", "용적률"],
    coverage_pct: "건폐율",
    structure_code: "건축물구조코드",
    structure: "건축물구조명",
    use_code: "주요용도코드",
    use_name: "주요용도명",
    height_m: "건물높이",
    floors_above: "지상층수",
    floors_below: "지하층수",
    edition: "데이터기준일자",
  },
  read: (row, out, edition) => stageRecord("uses", row, out, edition),
});
