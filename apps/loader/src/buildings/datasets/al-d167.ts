import { readPnu } from "../../values/text.js";
import { discreetTable } from "../discreetly.js";
import { HOUSING_PRICES } from "../sources.js";
import { PRICE_HEADINGS, stagePricedUnit } from "../units/stage-unit.js";

export const vworldHousingPrices = discreetTable({
  title: "AL_D167 official housing prices",
  source: HOUSING_PRICES,
  required: { ...PRICE_HEADINGS, pnu: "고유번호" },
  optional: {
    lot: "지번",
    month: "기준월",
    kind: "공동주택구분코드",
    name: "공동주택명",
    floor: "층명",
  },
  read: (row, out) => stagePricedUnit(readPnu(row.pnu, row.lot), row, out),
});
