import { heightOf } from "../plan/ground.js";
import type { LotUse } from "../plan/lots.js";
import { distance } from "../plan/shapes.js";
import type { Parcel } from "./parcels.js";

const ZONINGS = {
  lowRise: { code: "13", planCode: "UQA121", name: "제1종일반주거지역" },
  midRise: { code: "14", planCode: "UQA122", name: "제2종일반주거지역" },
  highRise: { code: "15", planCode: "UQA123", name: "제3종일반주거지역" },
  mixed: { code: "16", planCode: "UQA130", name: "준주거지역" },
  commercial: { code: "22", planCode: "UQA220", name: "일반상업지역" },
  industrial: { code: "33", planCode: "UQA330", name: "준공업지역" },
  green: { code: "43", planCode: "UQA430", name: "자연녹지지역" },
};

export function zoningOf({ use, middle }: Parcel) {
  switch (use) {
    case "forest":
    case "stream":
    case "park":
      return ZONINGS.green;
    case "factories":
      return ZONINGS.industrial;
    case "downtown":
      return ZONINGS.commercial;
    case "strip":
      return distance(middle, [0, 0]) < 700
        ? ZONINGS.commercial
        : ZONINGS.mixed;
    case "apartments":
      return ZONINGS.highRise;
    default:
      return heightOf(middle) > 48 ? ZONINGS.lowRise : ZONINGS.midRise;
  }
}

type Category = [code: string, name: string, letter: string];

const CATEGORIES: Partial<Record<LotUse, Category>> = {
  forest: ["05", "임야", "임"],
  factories: ["09", "공장용지", "장"],
  school: ["10", "학교용지", "학"],
  road: ["14", "도로", "도"],
  stream: ["17", "하천", "천"],
  park: ["22", "공원", "공"],
};

/** 지목. */
export const categoryOf = ({ use }: Parcel): Category =>
  CATEGORIES[use] ?? ["08", "대", "대"];
