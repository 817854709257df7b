import { required, textOrNull } from "../../values/text.js";
import { LOT_HEADINGS, lotTable } from "../lot-datasets.js";
import { readRelation } from "../plan-entries.js";
import { LAND_PLANS } from "../sources.js";

export const planTable = lotTable({
  title: "AL_D155 land use plans",
  source: LAND_PLANS,
  required: {
    pnu: "고유번호",
    code: "용도지역지구코드",
    name: "용도지역지구명",
    relation: ["저촉여부코드", "저촉여부"],
  },
  optional: LOT_HEADINGS,
  recordOf: ({ pnu, label, dongName, dataDate, code, name, relation }) => ({
    pnu,
    label,
    dongName,
    dataDate,
    plans: [
      {
        code: required(textOrNull(code), "용도지역지구코드").toUpperCase(),
        name: textOrNull(name),
        relation: readRelation(relation),
      },
    ],
  }),
});
