import { defineStrings } from "../../defineStrings";

export const entitlement = defineStrings({
  en: {
    label: "Reference estimate",
    caveat:
      "A model's estimate, not an appraisal. It is tested on sale prices, since appraisals are not published.",
    rateAssumed: "Assumed, as none is published",
    ratePublished: "As published",
    ranking: "Parcel ranking",
    rankingNote:
      "{{total, grouped}} parcels by estimated entitlement. Tap one to work out its cost.",
    allParcels: "See all {{total, grouped}} parcels",
    perUnit: "Villa, one typical unit",
    wholeHouse: "House with its land",
    lastPremium: "Latest premium {{amount}}",
    premiums: "Premiums in the past year",
    premiumsNote:
      "Sale price less the estimated entitlement, so also only a reference estimate.",
    morePremiums: "Show more ({{shown}} of {{total}})",
    noPremiums: "No estimated parcel was sold in the past year.",
    premiumSum: "Sold {{price}} − estimate {{estimate}}",
    showLot: "Show {{lot}} on the map",
    method: "Method and accuracy",
    methodBody:
      "A model trained on sales outside renewal zones estimates each appraisal, per unit for villas, with official prices where they are loaded. The entitlement is that appraisal times the proportional rate. A range this wide held 8 in 10 of the tested sale prices.",
    pricedOn:
      "At the prices of {{date}}. The real appraisal is made at implementation approval.",
    fixedOn:
      "At the prices of {{date}}, when implementation approval fixed the appraisals.",
    unranked:
      "{{homes}} are left out, as the model cannot estimate them well enough.",
    villas: "Villas",
    houses: "Houses",
    error: "Median error {{error}}",
    tested:
      "{{sales, grouped}} sales tested; the area's median price errs by {{baseline}}",
    tooRough: "Too rough to show",
    none: "This zone has no estimates",
    noneAdvice:
      "They need a redevelopment zone with a disclosed plan and enough sales nearby.",
  },
  ko: {
    label: "참고용 추정치",
    caveat:
      "모델이 추정한 값이며 감정평가가 아니에요. 감정평가액은 공개되지 않아 실거래가로 검증했어요.",
    rateAssumed: "공개된 값이 없어 가정함",
    ratePublished: "공개된 값",
    ranking: "필지 순위",
    rankingNote:
      "{{total, grouped}}개 필지의 추정 권리가액 순위예요. 누르면 투자금을 계산해요.",
    allParcels: "{{total, grouped}}개 필지 전체 보기",
    perUnit: "연립·다세대 1세대",
    wholeHouse: "단독·다가구",
    lastPremium: "최근 프리미엄 {{amount}}",
    premiums: "최근 1년 프리미엄",
    premiumsNote: "매매가에서 추정 권리가액을 뺀 참고용 추정치예요.",
    morePremiums: "더 보기 ({{shown}}/{{total}})",
    noPremiums: "추정치가 있는 필지 중 최근 1년 안에 매매된 곳이 없어요.",
    premiumSum: "매매 {{price}} − 추정 {{estimate}}",
    showLot: "{{lot}} 지도에서 보기",
    method: "추정 방법과 정확도",
    methodBody:
      "정비구역 밖의 매매로 학습한 모델이 감정평가액을 추정해요. 연립·다세대는 세대별로 추정하고, 공시가격이 있으면 함께 써요. 여기에 비례율을 곱한 값이 권리가액이에요. 검증한 실거래 10건 중 8건이 표시된 폭 안에 들었어요.",
    pricedOn: "{{date}} 시세 기준이에요. 실제 감정평가는 사업시행인가 때 해요.",
    fixedOn: "감정평가 기준일인 사업시행인가일({{date}}) 시세 기준이에요.",
    unranked: "{{homes}}는 추정 오차가 커서 순위에서 뺐어요.",
    villas: "연립·다세대",
    houses: "단독·다가구",
    error: "오차 중위값 {{error}}",
    tested: "{{sales, grouped}}건 검증, 동 중위가격의 오차는 {{baseline}}",
    tooRough: "오차가 커서 표시하지 않음",
    none: "추정치가 없는 구역이에요",
    noneAdvice:
      "정비계획이 공개되고 주변 매매가 충분한 재개발 구역만 추정해요.",
  },
});
