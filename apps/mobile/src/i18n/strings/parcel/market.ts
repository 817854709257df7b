import { defineStrings } from "../../defineStrings";

export const market = defineStrings({
  en: {
    units: {
      type: "Unit type",
      area: "Area",
      allSizes: "All sizes",
      chooseSize:
        "Choose an area to see its jeonse-to-sale ratio, official prices and land share.",
      count: "Units of this size",
      none: "No units are known on this lot",
    },
    ratio: {
      title: "Jeonse-to-sale ratio",
      tooFew: "Too few deals",
      highTag: "High",
      needs:
        "It takes {{minimum}} sales and {{minimum}} new jeonse leases of this size within {{months}} months.",
      jeonse: "Median jeonse",
      sale: "Median sale",
      period: "Period",
      high: "Deposits are close to sale prices. If prices fall, a sale may not repay the deposit.",
      caveat:
        "From the newest deals of this size, without renewed leases. Mortgages and other claims on a home are not counted. Check its property register (등기부등본).",
      salesBehind: "Sales behind it",
      leasesBehind: "Leases behind it",
    },
    comparables: {
      title: "Comparable sales",
      unit: "Unit to compare",
      latestUnit: "As in the latest deal",
      median: "Median of comparable sales",
      middleHalf: "Middle half, per pyeong",
      atThisSize: "For {{area}}",
      caveat:
        "For reference, not an appraisal. Age, condition and road access are not weighed.",
      tooFew: "Too few comparable sales for a figure",
      needs: "It takes {{minimum}}, and we found {{found}}.",
      noSubject: "What stands on this lot?",
      noSubjectAdvice: "Our records do not say. Choose a type to compare with.",
      within: "within {{distance}}",
      away: "{{distance}} away",
      showAll: "Show them on the map",
      sameLot: "Same lot",
      sameSize: "same size",
      larger: "{{pct}} larger",
      smaller: "{{pct}} smaller",
      sameType: "same type",
      sameTypeAndZoning: "same type and zoning",
    },
  },
  ko: {
    units: {
      type: "주택·건물 유형",
      area: "전용면적",
      allSizes: "전체 면적",
      chooseSize: "면적을 고르면 전세가율, 공시가격, 대지지분을 볼 수 있어요.",
      count: "같은 면적 호수",
      none: "이 필지의 세대 정보가 없어요",
    },
    ratio: {
      title: "전세가율",
      tooFew: "거래 부족",
      highTag: "높음",
      needs:
        "최근 {{months}}개월 동안 같은 면적의 매매와 신규 전세가 각각 {{minimum}}건 이상이어야 계산해요.",
      jeonse: "전세 중위가",
      sale: "매매 중위가",
      period: "기간",
      high: "보증금이 매매가에 가까워요. 집값이 내리면 보증금을 돌려받기 어려울 수 있어요.",
      caveat:
        "같은 면적의 최근 거래로 계산했고, 갱신 계약은 제외했어요. 근저당 등 선순위 권리는 반영하지 않았어요. 등기부등본을 꼭 확인하세요.",
      salesBehind: "계산에 쓴 매매",
      leasesBehind: "계산에 쓴 전세",
    },
    comparables: {
      title: "유사 거래",
      unit: "비교할 면적",
      latestUnit: "최근 거래와 같은 면적",
      median: "유사 거래 중위 평당가",
      middleHalf: "평당가 중간 50% 범위",
      atThisSize: "{{area}} 환산",
      caveat:
        "감정평가가 아닌 참고 자료예요. 연식, 상태, 도로 조건은 반영하지 않았어요.",
      tooFew: "유사 거래가 적어 가격 범위를 내지 않았어요",
      needs: "{{minimum}}건 이상 필요한데 {{found}}건을 찾았어요.",
      noSubject: "어떤 부동산과 비교할까요?",
      noSubjectAdvice:
        "거래나 대장에서 이 필지의 부동산 유형을 알 수 없어요. 유형을 골라 주세요.",
      within: "반경 {{distance}}",
      away: "{{distance}} 거리",
      showAll: "지도에서 위치 보기",
      sameLot: "같은 필지",
      sameSize: "같은 면적",
      larger: "면적 {{pct}} 큼",
      smaller: "면적 {{pct}} 작음",
      sameType: "같은 유형",
      sameTypeAndZoning: "같은 유형·용도지역",
    },
  },
});
