import { defineStrings } from "../defineStrings";

export const search = defineStrings({
  en: {
    title: "Search",
    placeholder: "Address, building, station, zone",
    kind: {
      address: "Addresses",
      lot: "Lots",
      building: "Buildings",
      station: "Subway stations",
      zone: "Zones",
    },
    more: "Show {{rest}} more",
    recent: "Recent searches",
    clearRecent: "Clear all",
    forget: "Remove {{name}} from recent searches",
    examples: "Ways to search",
    example: {
      lot: "Lot number",
      road: "Road address",
      station: "Subway station",
      zone: "Renewal zone",
      initials: "Initial consonants",
    },
    none: "No results for “{{query}}”",
    instead: "Search for {{place}}",
    noneAdvice:
      "Names are in Korean. Try a dong with its lot number, or a shorter name.",
  },
  ko: {
    title: "검색",
    placeholder: "주소, 지번, 건물, 지하철역, 구역",
    kind: {
      address: "주소",
      lot: "지번",
      building: "건물",
      station: "지하철역",
      zone: "정비구역",
    },
    more: "{{rest}}개 더 보기",
    recent: "최근 검색",
    clearRecent: "전체 삭제",
    forget: "최근 검색에서 {{name}} 삭제",
    examples: "이렇게 검색해 보세요",
    example: {
      lot: "지번",
      road: "도로명 주소",
      station: "지하철역",
      zone: "정비구역",
      initials: "초성",
    },
    none: "‘{{query}}’ 검색 결과가 없어요",
    instead: "‘{{place}}’ 검색",
    noneAdvice: "동 이름과 지번을 함께 쓰거나 더 짧은 이름으로 검색해 보세요.",
  },
});
