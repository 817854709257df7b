import { defineStrings } from "../defineStrings";

export const settings = defineStrings({
  en: {
    mapStyle: "Map style",
    style: { light: "Light", dark: "Dark", satellite: "Satellite" },
    language: "Language",
    deviceLanguage: "Device",
    areaUnit: "Area unit",
    unit: { m2: "m²", pyeong: "Pyeong" },
    data: "Data",
    lastUpdate: "Last data update",
    newestContract: "Newest contract",
    noData: "Nothing loaded yet",
    count: { deals: "Deals", parcels: "Parcels", zones: "Renewal zones" },
    placed: "Deals with a known lot",
    placedNote:
      "The ministry masks the lot number of house, building and land sales. We infer one only where a single parcel fits the public registers. The others stay listed under their dong.",
    sources: "Data sources",
    dataOf: "Data of {{date}}",
    loadedOn: "Loaded {{date}}",
    offline: "Offline data",
    offlineNote:
      "What you viewed in the last 7 days opens without a connection. Clearing it keeps your bookmarks and presets.",
    cacheSize: "{{size}} MB on this device",
    clearCache: "Clear cache",
    cacheCleared: "Cache cleared",
    cacheNotCleared: "Could not clear the cache. Please try again.",
    about: "About this service",
    disclaimer:
      "Piljido is a private service that shows public data. It is not run by or tied to any government body.",
    caution:
      "Sources can be late or wrong, and estimates are for reference only. Check the official registers and notices before you sign.",
    promise:
      "No ads, no paid placement and no account. Bookmarks and presets are stored on this device only.",
    mapCredit:
      "Base map © Mapbox © OpenStreetMap. Typeface: Pretendard (SIL Open Font License).",
  },
  ko: {
    mapStyle: "지도 스타일",
    style: { light: "밝게", dark: "어둡게", satellite: "위성" },
    language: "언어",
    deviceLanguage: "기기 설정",
    areaUnit: "면적 단위",
    unit: { m2: "㎡", pyeong: "평" },
    data: "데이터",
    lastUpdate: "마지막 업데이트",
    newestContract: "최근 계약일",
    noData: "아직 자료 없음",
    count: { deals: "실거래", parcels: "필지", zones: "정비구역" },
    placed: "지번을 찾은 거래",
    placedNote:
      "국토교통부는 단독주택·건물·토지 거래의 지번 일부를 가려서 공개해요. 필지도는 공공 대장과 맞는 필지가 하나뿐일 때만 지번을 추정하고, 나머지는 동별 목록으로 보여드려요.",
    sources: "데이터 출처",
    dataOf: "{{date}} 기준",
    loadedOn: "{{date}} 반영",
    offline: "오프라인 데이터",
    offlineNote:
      "최근 7일 동안 본 정보는 인터넷 없이도 열려요. 캐시를 비워도 북마크와 저장한 필터는 남아요.",
    cacheSize: "{{size}}MB 사용 중",
    clearCache: "캐시 비우기",
    cacheCleared: "캐시를 비웠어요",
    cacheNotCleared: "캐시를 비우지 못했어요. 다시 시도해 주세요.",
    about: "서비스 안내",
    disclaimer:
      "필지도는 공공데이터를 보여주는 민간 서비스이며, 정부 기관이 운영하거나 정부 기관과 제휴한 서비스가 아닙니다.",
    caution:
      "원자료에 지연이나 오류가 있을 수 있고 추정치는 참고용입니다. 계약 전에 공적 장부와 고시를 꼭 확인하세요.",
    promise:
      "광고, 유료 노출, 회원 가입이 없습니다. 북마크와 필터는 이 기기에만 저장됩니다.",
    mapCredit:
      "배경 지도 © Mapbox © OpenStreetMap. 글꼴: Pretendard (SIL Open Font License).",
  },
});
