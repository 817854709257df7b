import { STAGES, type Stage, type ZoneStatus } from "@piljido/domain";
import { parseDate } from "../../values/dates.js";
import { required, textOrNull } from "../../values/text.js";
import type { ProjectKind } from "../source-rows.js";
import { SEOUL } from "../sources.js";
import { readSeoulOutline } from "./uq181.js";
import { zoneLayer } from "./zone-dataset.js";

const KINDS: Partial<Record<string, ProjectKind>> = {
  BZ101: { programme: "rapidIntegrated" },
  BZ102: { method: "redevelopment" },
  BZ103: { method: "redevelopment" },
  BZ104: { method: "reconstruction", rebuilds: "houses" },
  BZ105: { method: "reconstruction", rebuilds: "apartments" },
  BZ201: { programme: "moaTown" },
  BZ202: { method: "streetHousing" },
  // A 촉진구역 may use either method, which another table then names.
  BZ402: {},
  BZ502: { method: "urbanPublic" },
};

/** For each procedure, the last step number of each stage in order; null where it has no such stage. */
const LAST_STEPS: Partial<Record<string, (number | null)[]>> = {
  PP01: [4],
  PP02: [3, 5, 7, 8, 9, 10, 11],
  PP04: [5, 6],
  PP05: [0, null, 2, 3, null, 4, 5],
  PP11: [4, 7, 9, 10, 11, 12, 13],
  PP12: [2, 4, null, 5, null, 6, 8],
};
const MOA_TOWN_DESIGNATED_EARLY = "PP0403";
const STATUSES: Partial<Record<string, ZoneStatus>> = {
  PP0104: "suspended",
  PP1209: "canceled",
};

/** The layer uses codes that its own code book lacks. Those say nothing of the stage. */
function stageOf(code: string): Stage | undefined {
  if (code === MOA_TOWN_DESIGNATED_EARLY) return "designated";
  const [, procedure = "", step] = /^(PP\d\d)(\d\d)$/.exec(code) ?? [];
  return STAGES[
    LAST_STEPS[procedure]?.findIndex(
      (last) => last !== null && Number(step) <= last,
    ) ?? -1
  ];
}

export const uq120 = zoneLayer("uq120", {
  matches: (fields) => "PROPEL_CD" in fields && "SCLAS_CL" in fields,
  read(fields) {
    const kind = KINDS[fields.SCLAS_CL?.toUpperCase() ?? ""] ?? {
      isOutOfScope: true,
    };
    const progress = fields.PROPEL_CD?.toUpperCase() ?? "";
    const outline = { ...readSeoulOutline(fields), ...kind };
    return {
      dated: parseDate(fields.CREATE_DAT),
      outline,
      project: {
        sido: SEOUL,
        name: required(textOrNull(fields.DGM_NM), "the zone's name"),
        ...kind,
        stage: stageOf(progress),
        status: STATUSES[progress],
        areaM2: outline.areaM2,
      },
    };
  },
});
