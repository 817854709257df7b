import { layout, utf8WithBom } from "./layout.js";

/** Seoul's 정비사업 추진현황 (OA-22856), under its API field names. */
export const zoneProgressTable = layout(
  "ZONE_NM,DISTRICT,JIBUN_ADDR,BIZ_TYPE,BIZ_STAGE,EXISTING_HOUSEHOLDS,TOT_BUILT_HOUSEHOLDS,SALE_BUILT_HOUSEHOLDS,RENT_BUILT_HOUSEHOLDS,ZONE_DESIGNATION_INIT_YMD,PROMOTION_COMMITTEE_YMD,ASSOCIATION_ESTABLISHMENT_YMD,BIZ_IMPLEMENTATION_INIT_YMD,MGMT_DISPOSITION_INIT_YMD,CONSTRUCTION_START_YMD",
  { encode: utf8WithBom },
);

/** 서울플랜+'s project list. */
export const zonePlanTable = layout(
  "사업명,사업대분류,사업세부분류,자치구,면적,위치,용도지역(기존),용도지역(변경),용적률,건폐율,층수(지상/지하),높이,공급세대,분양,임대,임대비율,유형,권역,추진단계,추진일시,자료기준일,시 담당부서,시 연락처,구 담당부서,구 연락처",
  { encode: utf8WithBom },
);

export const moaTownTable = layout(
  "구분,연번,자치구,대표 지번,면적(㎡),권리산정기준일,비고",
  { encode: utf8WithBom },
);

/** Seoul's granted land transaction permits. */
export const landPermitTable = layout("SGG_CD,ADDRESS,HNDL_YMD", {
  encode: utf8WithBom,
});

/** The operator's own table of facts that no open dataset has. */
export const zoneFactsTable = layout(
  "시군구,구역명,대표지번,시공사,조합원수,공사비,단지명,총세대수,조합원분양세대수,일반분양세대수,임대세대수,비례율,권리산정기준일,구역지정일,구역지정고시,조합설립인가일,조합설립인가고시,사업시행인가일,사업시행인가고시,관리처분인가일,관리처분인가고시,착공일,착공고시,준공일,준공고시,구역도형,출처,기준일",
  { encode: utf8WithBom },
);
