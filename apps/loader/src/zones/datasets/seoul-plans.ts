import { parseDate, readDate } from "../../values/dates.js";
import { SEOUL } from "../sources.js";
import { parseRatio, readArea, readIdentity, readSupply } from "./cells.js";
import { readKindAndStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

export const seoulPlans = zoneTable("seoul-plans", {
  required: {
    name: "사업명",
    kind: "사업세부분류",
    district: "자치구",
    stage: "추진단계",
  },
  optional: {
    address: "위치",
    area: "면적",
    ratio: "용적률",
    total: "공급세대",
    rental: "임대",
    stageDate: "추진일시",
    dated: "자료기준일",
  },
  read: (row) => ({
    dated: readDate(row.dated, "the data's date"),
    project: {
      sido: SEOUL,
      ...readIdentity(row),
      ...readKindAndStage(row),
      ...readSupply(row),
      areaM2: readArea(row.area),
      floorAreaRatioPct: parseRatio(row.ratio),
      // A later stage's date may be that of an amendment.
      dates: {
        candidate: row.stage.startsWith("대상지")
          ? parseDate(row.stageDate)
          : null,
      },
    },
  }),
});
