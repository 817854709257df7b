import { GYEONGGI, SEOUL } from "../sources.js";
import { readIdentity, readUnits } from "./cells.js";
import { readKindAndStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

export const nationalProjects = zoneTable("national-projects", {
  required: {
    sido: "시도",
    district: "시군구",
    name: "구역명칭",
    stage: "현 사업추진단계",
    kind: "사업유형",
  },
  optional: { total: "공급 예정 세대수" },
  read(row) {
    const sido = [SEOUL, GYEONGGI].find((name) =>
      row.sido.startsWith(name.slice(0, 2)),
    );
    if (!sido)
      return {
        project: { ...readIdentity(row), sido: row.sido, isOutOfScope: true },
      };
    return {
      project: {
        sido,
        ...readIdentity(row),
        ...readKindAndStage(row),
        totalHouseholds: readUnits(row.total, "total households"),
      },
    };
  },
});
