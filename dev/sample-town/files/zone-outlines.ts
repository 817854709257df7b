import type { IsoDate, Stage } from "@piljido/domain";
import { shapefile } from "@piljido/file-writers";
import { undashed } from "../figures.js";
import { ringsOf } from "../plan/ground.js";
import { DISTRICT } from "../plan/places.js";
import type { ProjectKind } from "../plan/projects.js";
import type { Town } from "../town/town.js";
import { editionOf, type Files } from "./files.js";

type StageCodes = Partial<Record<Stage, string>>;

const RENEWAL: StageCodes = {
  candidate: "PP0102",
  designated: "PP0204",
  association: "PP0206",
  implementationApproved: "PP0208",
  dispositionApproved: "PP0209",
  construction: "PP0210",
  completed: "PP0211",
};

const CODES: Record<ProjectKind, [kind: string, stages: StageCodes]> = {
  redevelopment: ["BZ103", RENEWAL],
  reconstruction: ["BZ105", RENEWAL],
  rapidRedevelopment: ["BZ101", RENEWAL],
  rapidReconstruction: ["BZ101", RENEWAL],
  moaTown: ["BZ201", { designated: "PP0403" }],
  streetHousing: [
    "BZ202",
    { association: "PP0501", implementationApproved: "PP0503" },
  ],
  urbanPublic: ["BZ502", { designated: "PP1203" }],
};

/** Seoul's UQ120 layer. */
export function zoneOutlineFiles({ zones }: Town, today: IsoDate): Files {
  const records = zones.map((zone, index) => {
    const [kind, stages] = CODES[zone.kind];
    const fields = {
      PRESENT_SN: `${DISTRICT.code}UQ120PS${202407010001 + index}`,
      LCLAS_CL: `${kind.slice(0, 3)}00`,
      SCLAS_CL: kind,
      NTFC_SN: "",
      DGM_NM: zone.name,
      DGM_AR: zone.areaM2,
      SIGNGU_SE: DISTRICT.code,
      PROPEL_CD: stages[zone.stage],
      GRP: "",
      CREATE_DAT: undashed(editionOf(today)),
    };
    return { fields, rings: ringsOf(zone.shape) };
  });
  return shapefile("UPIS_C_UQ120", records, { srid: 5174 });
}
