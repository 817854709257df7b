import { parseDate } from "../../values/dates.js";
import { required, textOrNull } from "../../values/text.js";
import { SEOUL } from "../sources.js";
import { readArea, readIdentity } from "./cells.js";
import { readStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

export const moaTowns = zoneTable("moa-towns", {
  required: {
    district: "자치구",
    address: "대표지번",
    cutoff: "권리산정기준일",
    stage: "비고",
  },
  optional: { area: "면적(㎡)" },
  read(row) {
    // A site that grew has a date for each part. The earliest is the one that can cost a buyer a flat.
    const cutoffs = [row.cutoff, ...row.cutoff.split(/[/,\n]/)]
      .flatMap((part) => parseDate(part) ?? [])
      .sort();
    return {
      dated: cutoffs.at(-1),
      project: {
        sido: SEOUL,
        ...readIdentity({
          ...row,
          name: `${required(textOrNull(row.address), "the lot")} 모아타운`,
        }),
        ...readStage(row.stage),
        programme: "moaTown",
        areaM2: readArea(row.area),
        rightsCutoffDate: cutoffs[0],
      },
    };
  },
});
