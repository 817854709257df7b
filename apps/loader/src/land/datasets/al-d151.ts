import { headedDataset } from "../../reading/columns.js";
import { LOT_HEADINGS, stageLot, YEAR_HEADINGS } from "../lot-datasets.js";
import { LAND_PRICES } from "../sources.js";

export const priceTable = headedDataset({
  title: "AL_D151 land prices",
  source: LAND_PRICES,
  required: { pnu: "고유번호", year: YEAR_HEADINGS, price: "공시지가" },
  optional: { ...LOT_HEADINGS, month: "기준월" },
  read: stageLot,
});
