import type { PropertyType } from "@piljido/domain";

export type Coded = [code: string, name: string];

export interface BuildingKind {
  /** How it is sold, if ever. */
  type?: PropertyType;
  use: Coded;
  landUse: Coded;
  floors: [least: number, most: number];
  /** The share of the site that it covers. */
  coverage: number;
  /** Sizes of its units, where they are owned apart. */
  unitsM2?: number[];
  nameEndings?: string[];
}

const HOUSE: Coded = ["01000", "단독주택"];
const FLATS: Coded = ["02000", "공동주택"];
const OFFICE: Coded = ["14000", "업무시설"];
const FACTORY: Coded = ["17000", "공장"];
export const SHOPS: Coded = ["04000", "제2종근린생활시설"];

const kinds = {
  detached: {
    type: "detached",
    use: HOUSE,
    landUse: ["110", "단독"],
    floors: [1, 2],
    coverage: 0.5,
  },
  multiFamily: {
    type: "multiFamily",
    use: HOUSE,
    landUse: ["110", "단독"],
    floors: [3, 3],
    coverage: 0.54,
  },
  villa: {
    type: "villa",
    use: FLATS,
    landUse: ["130", "다세대"],
    floors: [3, 5],
    coverage: 0.55,
    unitsM2: [44, 52, 59, 68, 76],
    nameEndings: ["빌라", "맨션", "하우스", "빌", "타운"],
  },
  apartment: {
    type: "apartment",
    use: FLATS,
    landUse: ["140", "아파트"],
    floors: [15, 24],
    coverage: 0.16,
    unitsM2: [59.96, 84.92, 84.92, 114.7],
    nameEndings: ["파크뷰", "마을", "리버힐", "포레", "센트럴"],
  },
  shops: {
    type: "commercial",
    use: SHOPS,
    landUse: ["210", "상업용"],
    floors: [3, 7],
    coverage: 0.55,
  },
  cornerShop: {
    type: "commercial",
    use: ["03000", "제1종근린생활시설"],
    landUse: ["310", "주상용"],
    floors: [2, 4],
    coverage: 0.54,
  },
  office: {
    type: "commercial",
    use: OFFICE,
    landUse: ["220", "업무용"],
    floors: [7, 14],
    coverage: 0.52,
    nameEndings: ["빌딩", "타워"],
  },
  hotel: {
    type: "commercial",
    use: ["15000", "숙박시설"],
    landUse: ["210", "상업용"],
    floors: [5, 10],
    coverage: 0.52,
    nameEndings: ["호텔"],
  },
  officetel: {
    type: "officetel",
    use: OFFICE,
    landUse: ["220", "업무용"],
    floors: [8, 13],
    coverage: 0.45,
    unitsM2: [28, 36, 48],
    nameEndings: ["오피스텔", "시티"],
  },
  mall: {
    type: "commercialUnit",
    use: ["07000", "판매시설"],
    landUse: ["210", "상업용"],
    floors: [4, 7],
    coverage: 0.55,
    unitsM2: [48, 66],
    nameEndings: ["프라자", "스퀘어"],
  },
  factory: {
    type: "factory",
    use: FACTORY,
    landUse: ["410", "공업용"],
    floors: [1, 4],
    coverage: 0.54,
  },
  warehouse: {
    type: "factory",
    use: ["18000", "창고시설"],
    landUse: ["410", "공업용"],
    floors: [1, 2],
    coverage: 0.5,
  },
  knowledgeCenter: {
    type: "knowledgeCenter",
    use: FACTORY,
    landUse: ["410", "공업용"],
    floors: [7, 10],
    coverage: 0.45,
    unitsM2: [110, 160],
    nameEndings: ["지식산업센터"],
  },
  school: {
    use: ["10000", "교육연구시설"],
    landUse: ["160", "주거기타"],
    floors: [4, 5],
    coverage: 0.18,
    nameEndings: ["초등학교", "중학교", "고등학교"],
  },
  church: {
    use: ["06000", "종교시설"],
    landUse: ["160", "주거기타"],
    floors: [2, 4],
    coverage: 0.5,
  },
} satisfies Record<string, BuildingKind>;

export type KindName = keyof typeof kinds;
export const KINDS: Record<KindName, BuildingKind> = kinds;
