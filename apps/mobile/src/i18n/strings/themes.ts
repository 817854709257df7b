import { defineStrings } from "../defineStrings";

export const themes = defineStrings({
  en: {
    overlays: "Theme overlays on the map",
    overlaysNote: "Clinics, academies, restaurants, district rents and more",
    cases: "Exit and loss cases",
    rule: "Two sales in a row of one whole property. Profit is before tax, interest and fees.",
    kind: "Kind of case",
    saleYear: "Year of sale",
    allYears: "All years",
    soldIn: "Sold in {{year}}",
    count_one: "{{count, grouped}} case",
    count_other: "{{count, grouped}} cases",
    purchase: "Purchase",
    construction: "Construction (estimate)",
    noConstruction: "Construction",
    noRebuild: "No rebuild found",
    rebuild:
      "Rebuilt in {{year}}: {{area}} at the standard cost of {{rate}}. Real costs are often higher.",
    sale: "Sale",
    profit: "Profit before tax",
    held: "Held {{duration}}",
    heldBriefly: "Held under a month",
    none: "No cases here",
    noneAdvice:
      "Try another kind or year. A case needs two sales placed on the same lot.",
  },
  ko: {
    overlays: "지도에서 테마 보기",
    overlaysNote: "병의원, 학원, 식음료, 상권 임대료 등",
    cases: "엑시트·손실 사례",
    rule: "같은 부동산을 통째로 사고판 연속된 두 거래예요. 손익은 세금·이자·수수료를 빼기 전 금액이에요.",
    kind: "사례 구분",
    saleYear: "매도 연도",
    allYears: "전체 연도",
    soldIn: "{{year}}년 매도",
    count_one: "{{count, grouped}}건",
    count_other: "{{count, grouped}}건",
    purchase: "매입",
    construction: "건축비 (추정)",
    noConstruction: "건축비",
    noRebuild: "신축 확인 안 됨",
    rebuild:
      "{{year}}년 신축 {{area}}에 표준건축비 {{rate}}를 적용했어요. 실제 공사비는 더 클 수 있어요.",
    sale: "매도",
    profit: "세전 손익",
    held: "{{duration}} 보유",
    heldBriefly: "1개월 미만 보유",
    none: "해당하는 사례가 없어요",
    noneAdvice:
      "다른 구분이나 연도를 골라 보세요. 같은 필지에서 매매가 두 번 확인되어야 사례가 돼요.",
  },
});
