import type { Bilingual, SourceCredit } from "@piljido/domain";

/** A dataset that the land ministry publishes on VWorld. */
export function vworldSource(
  id: string,
  name: Bilingual,
  datasetId: number,
): SourceCredit {
  return {
    id,
    name,
    publisher: {
      ko: "국토교통부",
      en: "Ministry of Land, Infrastructure and Transport",
    },
    url: `https://www.vworld.kr/dtmk/dtmk_ntads_s002.do?svcCde=NA&dsId=${datasetId}`,
  };
}

/** A dataset on Seoul's open data portal. */
export function seoulSource(
  id: string,
  name: Bilingual,
  page: string,
): SourceCredit {
  return {
    id,
    name,
    publisher: { ko: "서울특별시", en: "Seoul Metropolitan Government" },
    url: `https://data.seoul.go.kr/dataList/${page}/1/datasetView.do`,
  };
}

export const CADASTRE = vworldSource(
  "cadastre",
  { ko: "연속지적도", en: "Cadastral map" },
  23,
);
export const LAND_TRAITS = vworldSource(
  "land-traits",
  { ko: "토지특성정보", en: "Land characteristics" },
  4,
);
export const LAND_PRICES = vworldSource(
  "land-prices",
  { ko: "개별공시지가", en: "Assessed land prices" },
  6,
);
export const LAND_PLANS = vworldSource(
  "land-plans",
  { ko: "토지이용계획정보", en: "Land use plans" },
  14,
);
