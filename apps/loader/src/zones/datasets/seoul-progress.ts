import { headingKey } from "../../reading/columns.js";
import type { TableDataset } from "../../reading/dataset.js";
import { SEOUL } from "../sources.js";
import {
  readIdentity,
  readStageDates,
  readSupply,
  readUnits,
} from "./cells.js";
import { readKindAndStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

const flat = zoneTable("seoul-progress", {
  required: {
    district: ["DISTRICT", "자치구"],
    name: ["ZONE_NM", "구역명"],
    kind: ["BIZ_TYPE", "사업유형"],
    stage: ["BIZ_STAGE", "사업추진단계"],
  },
  optional: {
    address: ["JIBUN_ADDR", "위치", "지번주소"],
    existing: ["EXISTING_HOUSEHOLDS", "기존가구수", "기존가구수(멸실량)"],
    total: ["TOT_BUILT_HOUSEHOLDS", "총합계"],
    rental: ["RENT_BUILT_HOUSEHOLDS", "임대"],
    designated: ["ZONE_DESIGNATION_INIT_YMD", "구역지정최초"],
    association: ["ASSOCIATION_ESTABLISHMENT_YMD", "조합설립인가"],
    implementationApproved: ["BIZ_IMPLEMENTATION_INIT_YMD", "사업시행인가최초"],
    dispositionApproved: ["MGMT_DISPOSITION_INIT_YMD", "관리처분계획인가최초"],
    construction: ["CONSTRUCTION_START_YMD", "착공"],
  },
  read: (row) => ({
    project: {
      sido: SEOUL,
      ...readIdentity(row),
      ...readKindAndStage(row),
      ...readSupply(row),
      existingHouseholds: readUnits(row.existing, "existing households"),
      dates: readStageDates(row),
    },
  }),
});

/** The workbook stacks three header rows. A column is named by its lowest heading, and 최초 by the one above too. */
function withFlatHeader(head: string[][]): string[][] {
  const rowOf = (heading: string) =>
    head.findIndex((row) => row.map(headingKey).includes(heading));
  const [top, bottom] = [rowOf("사업추진단계"), rowOf("최초")];
  if (top < 0 || bottom <= top) return head;
  const stack = head.slice(top, bottom + 1);
  const header = Array.from(
    { length: Math.max(...stack.map((row) => row.length)) },
    (_, column) => {
      const headings = stack
        .map((row) => headingKey(row[column] ?? "").replace(/\(.*\)/, ""))
        .filter(Boolean);
      return headings.slice(headings.at(-1) === "최초" ? -2 : -1).join("");
    },
  );
  return [...head.slice(0, bottom).map(() => []), header];
}

/** OA-22856, as the quarterly workbook or under its API field names. */
export const seoulProgress: TableDataset = {
  ...flat,
  open: (head, file) => flat.open(withFlatHeader(head), file),
};
