import { quoted, RowError } from "../../errors.js";
import { readDate } from "../../values/dates.js";
import { readNumber } from "../../values/numbers.js";
import { required, textOrNull } from "../../values/text.js";
import type { ProjectFields } from "../source-rows.js";
import { readCount, readIdentity, readUnits } from "./cells.js";
import { kindInName } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

const STAGE_HEADINGS = {
  designated: "구역지정일",
  designatedNotice: "구역지정고시",
  association: "조합설립인가일",
  associationNotice: "조합설립인가고시",
  implementationApproved: "사업시행인가일",
  implementationApprovedNotice: "사업시행인가고시",
  dispositionApproved: "관리처분인가일",
  dispositionApprovedNotice: "관리처분인가고시",
  construction: "착공일",
  constructionNotice: "착공고시",
  completed: "준공일",
  completedNotice: "준공고시",
};
const DATED_STAGES = [
  "designated",
  "association",
  "implementationApproved",
  "dispositionApproved",
  "construction",
  "completed",
] as const;

function readTimeline(row: Record<keyof typeof STAGE_HEADINGS, string>) {
  const dates: ProjectFields["dates"] = {};
  const notices: ProjectFields["notices"] = {};
  for (const stage of DATED_STAGES) {
    const date = readDate(row[stage], STAGE_HEADINGS[stage]);
    const ref = textOrNull(row[`${stage}Notice`]);
    if (date) dates[stage] = date;
    if (ref) notices[stage] = { date, ref };
  }
  return { dates, notices };
}

/** The bounds catch a value in another unit, such as 1.05 for 105% or a cost in 억. */
function readWithin(
  cell: string,
  field: string,
  [least, most]: [number, number],
  unit: string,
): number | null {
  const value = readNumber(cell.replace(/[%원]$/, ""), field);
  if (value === null || (value >= least && value <= most)) return value;
  throw new RowError(
    `${field} ${quoted(cell)} is out of range; write it in ${unit}`,
  );
}

/** Our own layout, for facts that no open dataset has. */
export const zoneFacts = zoneTable("zone-facts", {
  required: {
    district: "시군구",
    name: "구역명",
    source: "출처",
    dated: "기준일",
  },
  optional: {
    address: "대표지번",
    contractor: "시공사",
    members: "조합원수",
    cost: ["공사비", "공사비(원)"],
    plannedName: "단지명",
    total: "총세대수",
    member: "조합원분양세대수",
    general: "일반분양세대수",
    rental: "임대세대수",
    rate: ["비례율", "비례율(%)"],
    cutoff: "권리산정기준일",
    outline: "구역도형",
    ...STAGE_HEADINGS,
  },
  read(row) {
    const date = required(readDate(row.dated, "기준일"), "기준일");
    return {
      dated: date,
      project: {
        ...readIdentity(row),
        ...kindInName(row.name),
        ...readTimeline(row),
        citation: { name: required(textOrNull(row.source), "출처"), date },
        contractor: textOrNull(row.contractor),
        memberCount: readUnits(row.members, "조합원수"),
        constructionCostWon: readWithin(row.cost, "공사비", [1e8, 1e14], "won"),
        plannedName: textOrNull(row.plannedName),
        totalHouseholds: readUnits(row.total, "총세대수"),
        memberSaleUnits: readCount(row.member, "조합원분양세대수"),
        generalSaleUnits: readCount(row.general, "일반분양세대수"),
        rentalUnits: readCount(row.rental, "임대세대수"),
        proportionalRatePct: readWithin(
          row.rate,
          "비례율",
          [10, 1000],
          "percent",
        ),
        rightsCutoffDate: readDate(row.cutoff, "권리산정기준일"),
        outlineOverride: textOrNull(row.outline),
      },
    };
  },
});
