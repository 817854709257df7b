import type { LandUsePlan } from "@piljido/domain";
import iconv from "iconv-lite";
import { quoted, RowError } from "../errors.js";
import { textOrNull } from "../values/text.js";

export interface PlanEntry {
  code: string;
  /** Null where the source cut it off. */
  name: string | null;
  relation: LandUsePlan["relation"];
}

const RELATIONS = new Map<string, LandUsePlan["relation"]>([
  ["1", "inside"],
  ["포함", "inside"],
  ["2", "partlyInside"],
  ["저촉", "partlyInside"],
  ["3", "adjoining"],
  ["접함", "adjoining"],
]);

const FIELD_BYTES = 254;
const LETTER_BYTES = 3;
const COMMA_OUTSIDE_BRACKETS = /(?<!\([^)]*),/;

export function readRelation(cell: string): LandUsePlan["relation"] {
  const relation = RELATIONS.get(cell);
  if (relation) return relation;
  throw new RowError(`저촉여부 ${quoted(cell)} is none of 포함, 저촉 and 접함`);
}

/** A list that fills its field, to within a letter, was cut there, so its last item is left out. */
function wholeItems(list: string): { items: string[]; isCut: boolean } {
  const isCut = ["cp949", "utf8"].some(
    (encoding) =>
      Math.abs(iconv.encode(list, encoding).length - FIELD_BYTES) <
      LETTER_BYTES,
  );
  const items =
    list === ""
      ? []
      : list.split(COMMA_OUTSIDE_BRACKETS).map((item) => item.trim());
  return { items: isCut ? items.slice(0, -1) : items, isCut };
}

/** Pairs up the shapefile's three comma lists. Names that cannot be lined up with the codes are unknown. */
export function planEntriesOf(
  codeList: string,
  nameList: string,
  relationList: string,
): PlanEntry[] {
  const codes = wholeItems(codeList).items;
  const names = wholeItems(nameList);
  const relations = relationList.split(",");
  const linesUp = names.isCut
    ? names.items.length < codes.length
    : names.items.length === codes.length;
  return codes.map((code, index) => ({
    code,
    name: linesUp ? textOrNull(names.items[index]) : null,
    relation: readRelation(relations[index]?.trim() ?? ""),
  }));
}
