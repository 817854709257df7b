import { headedDataset } from "../../reading/columns.js";
import { required, textOrNull } from "../../values/text.js";
import { LOT_HEADINGS, stageLot } from "../lot-datasets.js";
import { readRelation } from "../plan-entries.js";
import { LAND_PLANS } from "../sources.js";

export const planTable = headedDataset({
  title: "AL_D155 land use plans",
  source: LAND_PLANS,
  required: {
    pnu: "고유번호",
    code: "용도지역지구코드",
    name: "용도지역지구명",
    relation: ["저촉여부코드", "저촉여부"],
  },
  optional: LOT_HEADINGS,
  read({ pnu, label, dongName, dataDate, code, name, relation }, out, edition) {
    const plan = {
      code: required(textOrNull(code), "용도지역지구코드").toUpperCase(),
      name: textOrNull(name),
      relation: readRelation(relation),
    };
    stageLot({ pnu, label, dongName, dataDate, plans: [plan] }, out, edition);
  },
});
