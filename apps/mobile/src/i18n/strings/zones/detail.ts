import { defineStrings } from "../../defineStrings";

export const detail = defineStrings({
  en: {
    zone: "Zone",
    jumpTo: "Sections",
    section: {
      summary: "Summary",
      prices: "Price trend",
      deals: "Transactions",
      progress: "Progress",
      overview: "Project overview",
      supply: "Supply plan",
      analysis: "Zone analysis",
      entitlement: "Entitlement",
      regulations: "Permits and regulations",
      sources: "Sources",
    },
    summary: {
      investmentMeaning:
        "Investment scale is a typical sale price, not the cash needed.",
      calculator: "What will it cost me?",
      calculatorNote: "Premium, contribution and cash needed",
      step: "Stage {{step}} of {{steps}}",
      transferTag: "Transfer may be restricted",
      unlistedAdvice:
        "The public tables dropped this project without saying why. Ask the district office where it stands.",
      unplaced:
        "This zone is not on the map, since we have neither its outline nor its lot's position.",
    },
    prices: {
      note: "Price per pyeong, as the median of each quarter's sales. Canceled, share and bulk sales are left out.",
      group: "Property type and basis",
      showAll: "Show all years",
      showRecent: "Show last {{years}} years",
      unknown: "No prices are known for these zones.",
      none: "No sale with a price per pyeong is on record.",
    },
    deals: {
      type: "Deal type",
      note: "Deals whose lot is unknown cannot be counted in a zone.",
      none: "No such deal is on record in this zone.",
      noOutline:
        "We have no outline for this zone, so it is unknown which deals lie inside it.",
      notLoaded:
        "This area's deals are not loaded, so their number and prices are unknown.",
      seeAll: "See all {{total, grouped}}",
    },
    progress: {
      noDate: "Date not disclosed",
      current: "Now",
      source: "Source: {{source}}",
      noNotice:
        "Where no notice number is published, the table that gave the date is named.",
      withImplementation:
        "Part of the implementation approval in small projects",
      thisZone: "This zone so far",
      peers: "Median of {{zones, grouped}} zones of the same method",
      peersNote:
        "Counts only zones that have left this stage, so it is not a forecast.",
      noPeers: "Too few zones have left this stage to compare.",
    },
    supply: {
      sale: "For sale, by exclusive area",
      rental: "Rental, by exclusive area",
      upTo: "Up to {{max}}",
      over: "Over {{min}}",
    },
    analysis: {
      minimum: "Threshold: {{value}} or more",
      maximum: "Threshold: {{value}} or less",
      inMoaTown: "{{value}} inside a Moa Town",
      deterioration: "Buildings past the legal age, of all buildings.",
      assumed:
        "Buildings of unknown structure or use, held to 30 years: {{buildings, grouped}}.",
      smallParcels: "Lots under {{area}}, of all lots.",
      roadAccess:
        "Buildings on a road open to cars. The ordinance counts only roads of {{width}} m or wider, so its figure may be lower.",
      cleared:
        "From disposition approval on, buildings are vacated and pulled down, so these figures no longer describe the zone.",
      noOutline: "These figures need the zone's outline, which we do not have.",
      lowCoverage:
        "Loaded parcels cover {{covered}} of this zone. These figures need {{needed}}.",
      housingRule:
        "The thresholds are Seoul's, for designating housing redevelopment: area, deterioration and one further test. Other routes exist and Gyeonggi sets its own, so they do not decide whether a zone qualifies.",
      smallRule:
        "The threshold is the usual one for small-scale renewal. It does not decide whether a zone qualifies.",
      otherRule:
        "The thresholds for housing redevelopment do not apply to this kind of project.",
      computed:
        "Computed from parcel and building records, not an official survey.",
    },
    regulations: {
      apartmentsOnly: "Apartments only",
      until: "Until {{date}}",
      granted: "Permits granted",
      grantedOn: "Granted {{date}}",
      checkedOn: "Last checked {{date}}",
      advice:
        "Districts also designate permit areas of their own. Ask the district office before you sign.",
      cutoffAtLatest: "Normally {{date}} or earlier",
      transferTitle: "Membership transfer may be restricted",
      transferBody:
        "At this stage a buyer may be paid out in cash instead of getting a flat. Exceptions depend on the seller, so ask the association and the district office.",
    },
    sources: { asOf: "As of {{date}}" },
  },
  ko: {
    zone: "정비구역",
    jumpTo: "항목",
    section: {
      summary: "요약",
      prices: "평당가 추이",
      deals: "실거래",
      progress: "추진 경과",
      overview: "사업 개요",
      supply: "공급 계획",
      analysis: "구역 분석",
      entitlement: "추정 권리가액",
      regulations: "허가·규제",
      sources: "출처",
    },
    summary: {
      investmentMeaning:
        "투자 규모는 매매가의 중위값이며, 실투자금이 아니에요.",
      calculator: "투자금 계산하기",
      calculatorNote: "프리미엄, 분담금, 초기 투자금",
      step: "{{steps}}단계 중 {{step}}단계",
      transferTag: "지위 양도 제한 가능",
      unlistedAdvice:
        "공개 자료에서 이유 없이 빠진 사업이에요. 현재 상태는 구청에 확인하세요.",
      unplaced: "경계와 좌표 정보가 없어 지도에는 표시되지 않아요.",
    },
    prices: {
      note: "분기별 매매 중위값이에요. 해제·지분·일괄 거래는 뺐어요.",
      group: "부동산 유형과 면적 기준",
      showAll: "전체 기간 보기",
      showRecent: "최근 {{years}}년만 보기",
      unknown: "가격을 알 수 있는 구역이 없어요.",
      none: "평당가를 낼 수 있는 매매가 없어요.",
    },
    deals: {
      type: "거래 유형",
      note: "지번을 알 수 없는 거래는 구역에 포함되지 않아요.",
      none: "수집된 거래 중에는 해당하는 것이 없어요.",
      noOutline:
        "구역 경계 정보가 없어 어떤 거래가 구역 안에 있는지 알 수 없어요.",
      notLoaded:
        "이 지역의 실거래가 수집되지 않아 거래 건수와 가격을 알 수 없어요.",
      seeAll: "{{total, grouped}}건 전체 보기",
    },
    progress: {
      noDate: "날짜 미공개",
      current: "현재",
      source: "출처: {{source}}",
      noNotice: "고시 번호가 공개되지 않은 날짜에는 출처 자료를 적었어요.",
      withImplementation: "소규모 정비는 사업시행인가에 포함",
      thisZone: "이 구역",
      peers: "같은 방식 {{zones, grouped}}개 구역 중위값",
      peersNote: "이 단계를 마친 구역만 집계한 값으로, 예상 기간이 아니에요.",
      noPeers: "이 단계를 마친 구역이 적어 비교할 수 없어요.",
    },
    supply: {
      sale: "분양 (전용면적별)",
      rental: "임대 (전용면적별)",
      upTo: "{{max}} 이하",
      over: "{{min}} 초과",
    },
    analysis: {
      minimum: "기준 {{value}} 이상",
      maximum: "기준 {{value}} 이하",
      inMoaTown: "모아타운 안에서는 {{value}}",
      deterioration: "전체 건물 중 법정 연한을 넘긴 건물의 비율이에요.",
      assumed:
        "구조나 용도를 모르는 {{buildings, grouped}}동은 30년을 기준으로 했어요.",
      smallParcels: "전체 필지 중 {{area}} 미만 필지의 비율이에요.",
      roadAccess:
        "차가 다니는 도로에 접한 건물의 비율이에요. 조례는 폭 {{width}}m 이상 도로만 인정하므로 실제 값은 더 낮을 수 있어요.",
      cleared:
        "관리처분인가 뒤에는 이주와 철거가 진행되어, 아래 수치가 지금의 구역을 나타내지 않아요.",
      noOutline: "구역 경계 정보가 없어 계산할 수 없어요.",
      lowCoverage:
        "수집된 필지가 구역의 {{covered}}뿐이에요. {{needed}} 이상이어야 계산할 수 있어요.",
      housingRule:
        "기준은 서울시 주택정비형 재개발 지정 요건(면적, 노후도, 선택 요건 하나)이에요. 다른 요건으로도 지정될 수 있고 경기도는 기준이 달라, 지정 가능 여부를 뜻하지 않아요.",
      smallRule:
        "소규모주택정비의 일반적인 기준이며, 지정 가능 여부를 뜻하지 않아요.",
      otherRule:
        "주택정비형 재개발의 지정 요건이 적용되지 않는 사업 유형이에요.",
      computed: "필지·건물 자료로 계산한 값이며, 공식 조사 결과가 아니에요.",
    },
    regulations: {
      apartmentsOnly: "아파트 한정",
      until: "{{date}}까지",
      granted: "토지거래 허가 건수",
      grantedOn: "{{date}} 허가",
      checkedOn: "{{date}} 확인 기준",
      advice:
        "구역별로 따로 지정된 허가구역이 있을 수 있어요. 계약 전에 관할 구청에 확인하세요.",
      cutoffAtLatest: "보통 {{date}} 또는 그 이전",
      transferTitle: "조합원 지위 양도가 제한될 수 있어요",
      transferBody:
        "이 단계에서 매수하면 입주권 없이 현금청산될 수 있어요. 매도인의 사정에 따라 예외가 있으니 조합과 구청에 확인하세요.",
    },
    sources: { asOf: "{{date}} 기준" },
  },
});
