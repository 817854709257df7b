import type { Bilingual, SourceCredit } from "@piljido/domain";
import { vworldSource } from "../land/sources.js";

export const BUILDING_USES = vworldSource(
  "building-uses",
  { ko: "용도별건물정보", en: "Buildings by use" },
  2,
);
export const BUILDING_OUTLINES = vworldSource(
  "building-outlines",
  { ko: "GIS건물통합정보", en: "Building outlines" },
  18,
);
export const LAND_SHARES = vworldSource(
  "land-shares",
  { ko: "대지권등록정보", en: "Land shares of units" },
  20,
);

function portalSource(
  id: string,
  name: Bilingual,
  datasetId: number,
  publisher = BUILDING_USES.publisher,
): SourceCredit {
  return {
    id,
    name,
    publisher,
    url: `https://www.data.go.kr/data/${datasetId}/fileData.do`,
  };
}

function hubSource(id: string, name: Bilingual): SourceCredit {
  return {
    id,
    name,
    publisher: BUILDING_USES.publisher,
    url: "https://www.hub.go.kr",
  };
}

export const REGISTER = hubSource("building-register", {
  ko: "건축물대장",
  en: "Building register",
});
export const BUILDING_PERMITS = hubSource("building-permits", {
  ko: "건축인허가",
  en: "Building permits",
});
export const HOUSING_PRICES = portalSource(
  "housing-prices",
  { ko: "공동주택 공시가격", en: "Official housing prices" },
  3073746,
);
export const SHOP_LIST = portalSource(
  "shops",
  { ko: "상가(상권)정보", en: "Shops" },
  15083033,
  { ko: "소상공인시장진흥공단", en: "Small Enterprise and Market Service" },
);
export const RENT_SURVEY = portalSource(
  "commercial-rent",
  { ko: "상업용부동산 임대동향조사", en: "Commercial rent survey" },
  15086933,
  { ko: "한국부동산원", en: "Korea Real Estate Board" },
);
export const AGENCY_LIST: SourceCredit = {
  id: "entertainment-agencies",
  name: { ko: "대중문화예술기획업", en: "Entertainment agencies" },
  publisher: { ko: "행정안전부", en: "Ministry of the Interior and Safety" },
  url: "https://www.data.go.kr/data/15155155/openapi.do",
};
