import { headedDataset } from "../../reading/columns.js";
import { LOT_HEADINGS, stageLot, YEAR_HEADINGS } from "../lot-datasets.js";
import { LAND_TRAITS } from "../sources.js";

export const traitTable = headedDataset({
  title: "AL_D195 land characteristics",
  source: LAND_TRAITS,
  required: {
    pnu: "고유번호",
    year: YEAR_HEADINGS,
    category: ["지목명", "지목"],
    zoning: ["용도지역명1", "용도지역1"],
  },
  optional: {
    ...LOT_HEADINGS,
    month: "기준월",
    area: ["토지면적", "면적"],
    secondZoning: ["용도지역명2", "용도지역2"],
    actualUse: ["토지이용상황", "토지이동상황"],
    terrain: "지형높이",
    shape: "지형형상",
    frontageCode: ["도로접면코드", "도로측면코드"],
    price: "공시지가",
  },
  read: stageLot,
});
