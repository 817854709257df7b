import { layout } from "./layout.js";

/** code.go.kr's 법정동 codes. */
export const dongCodeTable = layout("법정동코드,법정동명,폐지여부", {
  delimiter: "\t",
});

/** AL_D151, 개별공시지가. */
export const landPriceTable = layout(
  "고유번호,법정동코드,법정동명,특수지구분코드,특수지구분명,지번,기준연도,기준월,공시지가,공시일자,표준지여부,데이터기준일자,원천시도시군구코드",
);

/** AL_D155, 토지이용계획. */
export const landPlanTable = layout(
  "고유번호,법정동코드,법정동명,대장구분코드,대장구분명,지번,도면번호,저촉여부코드,저촉여부,용도지역지구코드,용도지역지구명,등록일자,데이터기준일자,원천시도시군구코드,비고내용",
);

/** AL_D006, 대지권등록정보. */
export const landShareTable = layout(
  "고유번호,대지권일련번호,법정동코드,법정동명,지번,대장구분코드,대장구분명,건축물명,동명,층명,호명,실명,대지권비율,폐쇄구분코드,폐쇄구분명,관련토지소재지코드,데이터기준일자,원천시도시군구코드",
  { delimiter: "|" },
);

/** 서울시 역사마스터. */
export const stationTable = layout("역사_ID,역사명,호선,위도,경도", {
  quotes: true,
});
