import { defineStrings } from "../../defineStrings";

export const lists = defineStrings({
  en: {
    view: {
      rankings: "Rankings",
      all: "All zones",
      newDeals: "New deals",
      compare: "Compare",
    },
    choose: "Choose a zone",
    chooseAdvice: "Its prices, progress and plan open here.",
    filtered: "Filters: {{criteria}}",
    all: {
      find: "Zone name or district",
      example: "In Korean, such as 용산 or 경기 성남",
      order: "By district, with each zone's typical price",
      none: "No zone matches",
      noneAdvice: "Try fewer words or filters.",
    },
    ranking: {
      tab: {
        popularity: "Popularity",
        price: "Price",
        investment: "Investment",
        reconstruction: "Reconstruction",
      },
      rule: {
        popularity:
          "Most sales in the {{days}} days up to the newest contract. A bulk sale counts once, and views are never tracked.",
        price:
          "Highest {{months}}-month median price per pyeong, within one property type and basis. Zones under construction are left out.",
        investment:
          "Highest {{months}}-month median price of each zone's most traded home type. It is a price, not the cash needed.",
        reconstruction:
          "Reconstruction projects by furthest stage, then the earliest to reach it, then households. Suspended ones come last, and no sales are needed.",
      },
      minimum_one: "At least {{count}} sale",
      minimum_other: "At least {{count}} sales",
      loadedOnly: "Only zones whose deals are loaded are ranked.",
      none: "No zone can be ranked",
      noneAdvice:
        "None that matches meets this ranking's rule. Every zone is still under All zones.",
    },
    newDeals: {
      today: "New deals today",
      note: {
        redevelopment:
          "By the day first published. Includes Moa Town, Street Housing and other renewal projects.",
        reconstruction:
          "By the day first published, which can be weeks after the contract.",
      },
      backfilled:
        "Deals that were loaded in bulk count under their contract day.",
      noneToday: "No new deals today",
      noneThatDay: "No new deals that day",
      lastDay: "The last day with any was {{date}}.",
      noEarlier: "Deals appear here on the day they are first published.",
      show: "Show {{date}}",
      backToToday: "Back to today",
    },
  },
  ko: {
    view: {
      rankings: "랭킹",
      all: "전체 구역",
      newDeals: "신규 거래",
      compare: "비교",
    },
    choose: "구역을 선택하세요",
    chooseAdvice: "시세와 추진 경과, 사업 계획을 여기에서 볼 수 있어요.",
    filtered: "필터: {{criteria}}",
    all: {
      find: "구역 이름 또는 지역",
      example: "예: 용산, 경기 성남",
      order: "지역순, 금액은 투자 규모(중위 매매가)",
      none: "조건에 맞는 구역이 없어요",
      noneAdvice: "검색어나 필터를 줄여 보세요.",
    },
    ranking: {
      tab: {
        popularity: "인기",
        price: "평당가",
        investment: "투자 규모",
        reconstruction: "재건축",
      },
      rule: {
        popularity:
          "가장 최근 계약일까지 {{days}}일간 매매가 많은 순이에요. 일괄 거래는 1건으로 세고, 조회수는 쓰지 않아요.",
        price:
          "같은 유형·면적 기준 안에서 {{months}}개월 중위 평당가가 높은 순이에요. 착공한 구역은 뺐어요.",
        investment:
          "가장 많이 거래된 주택 유형의 {{months}}개월 중위 매매가가 높은 순이에요. 실투자금이 아니에요.",
        reconstruction:
          "재건축 사업을 단계가 앞선 순, 그 단계에 먼저 이른 순, 세대수 순으로 정렬했어요. 중단된 사업은 맨 뒤에 두고, 거래가 없어도 포함해요.",
      },
      minimum_one: "매매 {{count}}건 이상",
      minimum_other: "매매 {{count}}건 이상",
      loadedOnly: "실거래가 수집된 구역만 순위에 올라요.",
      none: "순위를 매길 구역이 없어요",
      noneAdvice:
        "이 랭킹의 기준을 채운 구역이 없어요. 모든 구역은 전체 구역에서 볼 수 있어요.",
    },
    newDeals: {
      today: "오늘의 신규 거래",
      note: {
        redevelopment:
          "처음 공개된 날 기준이에요. 모아타운, 가로주택 등도 포함해요.",
        reconstruction:
          "처음 공개된 날 기준이라 계약일과는 몇 주 차이가 날 수 있어요.",
      },
      backfilled: "한꺼번에 수집한 과거 거래는 계약일 기준이에요.",
      noneToday: "오늘은 신규 거래가 없어요",
      noneThatDay: "이날은 신규 거래가 없어요",
      lastDay: "마지막으로 신규 거래가 있던 날: {{date}}",
      noEarlier: "거래가 처음 공개되는 날 여기에 표시돼요.",
      show: "{{date}} 거래 보기",
      backToToday: "오늘로",
    },
  },
});
