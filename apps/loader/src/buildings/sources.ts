import type { Bilingual, SourceCredit } from "@piljido/domain";
import { vworldSource } from "../land/sources.js";

export const BUILDING_OUTLINES = vworldSource(
  "building-outlines",
  { ko: "GIS건물통합정보", en: "Building outlines" },
  18,
);

const VWORLD = "https://www.vworld.kr";
const HUB = "https://www.hub.go.kr";
const PORTAL = "https://www.data.go.kr/data";

function source(
  id: string,
  name: Bilingual,
  url: string,
  publisher = BUILDING_OUTLINES.publisher,
): SourceCredit {
  return { id, name, publisher, url };
}

export const BUILDING_USES = source(
  "building-uses",
  { ko: "용도별건물정보", en: "Buildings by use" },
  VWORLD,
);
export const LAND_SHARES = source(
  "land-shares",
  { ko: "대지권등록정보", en: "Land shares of units" },
  VWORLD,
);
export const REGISTER = source(
  "building-register",
  { ko: "건축물대장", en: "Building register" },
  HUB,
);
export const BUILDING_PERMITS = source(
  "building-permits",
  { ko: "건축인허가", en: "Building permits" },
  HUB,
);
export const HOUSING_PRICES = source(
  "housing-prices",
  { ko: "공동주택 공시가격", en: "Official housing prices" },
  `${PORTAL}/3073746/fileData.do`,
);
export const SHOP_LIST = source(
  "shops",
  { ko: "상가(상권)정보", en: "Shops" },
  `${PORTAL}/15083033/fileData.do`,
  { ko: "소상공인시장진흥공단", en: "Small Enterprise and Market Service" },
);
export const RENT_SURVEY = source(
  "commercial-rent",
  { ko: "상업용부동산 임대동향조사", en: "Commercial rent survey" },
  "https://www.reb.or.kr/r-one",
  { ko: "한국부동산원", en: "Korea Real Estate Board" },
);
export const AGENCY_LIST = source(
  "entertainment-agencies",
  { ko: "대중문화예술기획업", en: "Entertainment agencies" },
  `${PORTAL}/15155155/openapi.do`,
  { ko: "행정안전부", en: "Ministry of the Interior and Safety" },
);
