import { quoted, RowError } from "../../errors.js";
import { textOrNull } from "../../values/text.js";
import type {
  ListedStage,
  ProjectFields,
  ProjectKind,
} from "../source-rows.js";

const STAGE_WORDS: [ListedStage, string][] = [
  [
    "candidate",
    "예정구역 정비예정구역 기본계획수립 안전진단 정비계획수립 입안제안 대상지선정 기획완료 관리계획수립중 도시계획심의",
  ],
  [
    "committee",
    "추진위 추진위원회 추진위구성 추진위승인 추진위원회구성 추진위원회승인 조합설립추진위원회승인 주민대표회의구성통지 조합규약작성 조합창립총회",
  ],
  ["designated", "구역지정 정비구역지정 정비구역 관리계획승인고시"],
  ["association", "조합설립 조합설립인가 건축심의 사업시행자지정"],
  [
    "implementationApproved",
    "사업시행 사업시행인가 사업시행계획인가 사업계획승인",
  ],
  [
    "dispositionApproved",
    "관리처분 관리처분인가 관리처분계획인가 이주 철거 철거신고",
  ],
  ["construction", "착공 착공신고 분양 일반분양승인"],
  ["completed", "준공 준공인가 이전고시 조합해산 조합청산 청산"],
];
const STAGE_BY_WORD = new Map(
  STAGE_WORDS.flatMap(([stage, words]) =>
    words.split(" ").map((word) => [word, stage] as const),
  ),
);

/** Matches whole words, since 사업시행자지정 contains 사업시행. */
export function readStage(
  cell: string,
): Pick<ProjectFields, "stage" | "status"> {
  const word = textOrNull(cell.replace(/^\d+\)|\(.*?\)|\s/g, ""));
  if (word === null) return {};
  if (/^(정비구역|구역)?(해제|폐지|실효|취소)$/.test(word))
    return { status: "canceled" };
  const stage = STAGE_BY_WORD.get(word);
  if (!stage) throw new RowError(`stage ${quoted(cell)} is not a known stage`);
  return { stage };
}

export function readKind(cell: string): ProjectKind {
  if (/소규모|자율주택/.test(cell)) return { isOutOfScope: true };
  if (cell.includes("신속통합")) return { programme: "rapidIntegrated" };
  if (cell.includes("가로주택")) return { method: "streetHousing" };
  if (/도심.*복합/.test(cell)) return { method: "urbanPublic" };
  if (/재개발|도시환경|도시정비형/.test(cell))
    return { method: "redevelopment" };
  if (!cell.includes("재건축"))
    return textOrNull(cell) ? { isOutOfScope: true } : {};
  if (cell.includes("단독"))
    return { method: "reconstruction", rebuilds: "houses" };
  return {
    method: "reconstruction",
    ...(/공동|아파트/.test(cell) && { rebuilds: "apartments" }),
  };
}

/** The kinds that a name settles, and that lists file under 재개발 or 재건축 or not at all. */
export function kindInName(name: string): ProjectKind {
  if (name.endsWith("모아타운")) return { programme: "moaTown" };
  return readKind(
    /가로주택|소규모\s?재(건축|개발)|도심\s?공공.*복합/.exec(name)?.[0] ?? "",
  );
}

/** Other kinds of project have stages of their own, which are not read. */
export function readKindAndStage(row: {
  kind: string;
  stage: string;
}): Omit<ProjectFields, "name"> {
  const kind = readKind(row.kind);
  return kind.isOutOfScope ? kind : { ...kind, ...readStage(row.stage) };
}
