import type { Stage } from "@piljido/domain";
import type { Point } from "./shapes.js";

export type ProjectKind =
  | "redevelopment"
  | "reconstruction"
  | "rapidRedevelopment"
  | "rapidReconstruction"
  | "moaTown"
  | "streetHousing"
  | "urbanPublic";

export interface Project {
  kind: ProjectKind;
  stage: Stage;
  /** The project takes the quarter nearest to this point. */
  near: Point;
  /** 비례율, where the association has published one. */
  proportionalPct?: number;
}

export const PROJECTS: Project[] = [
  {
    kind: "redevelopment",
    stage: "implementationApproved",
    near: [90, 260],
    proportionalPct: 108.4,
  },
  { kind: "redevelopment", stage: "association", near: [-420, 200] },
  {
    kind: "redevelopment",
    stage: "dispositionApproved",
    near: [-620, -420],
    proportionalPct: 112.7,
  },
  { kind: "redevelopment", stage: "designated", near: [800, 380] },
  {
    kind: "redevelopment",
    stage: "construction",
    near: [230, 780],
    proportionalPct: 103.1,
  },
  { kind: "redevelopment", stage: "completed", near: [880, -110] },
  { kind: "reconstruction", stage: "association", near: [330, -230] },
  { kind: "reconstruction", stage: "implementationApproved", near: [0, -520] },
  { kind: "reconstruction", stage: "designated", near: [-1000, -340] },
  { kind: "rapidRedevelopment", stage: "candidate", near: [-930, 260] },
  { kind: "rapidRedevelopment", stage: "designated", near: [-230, 560] },
  { kind: "rapidReconstruction", stage: "designated", near: [330, -720] },
  { kind: "moaTown", stage: "designated", near: [370, 400] },
  { kind: "urbanPublic", stage: "designated", near: [-520, -740] },
];

/** Each takes one block of the Moa Town. */
export const STREET_HOUSING_STAGES: Stage[] = [
  "association",
  "implementationApproved",
];

export const rebuildsApartments = (kind: ProjectKind) =>
  kind === "reconstruction" || kind === "rapidReconstruction";

export const isRapid = (project?: Project) =>
  project?.kind === "rapidRedevelopment" ||
  project?.kind === "rapidReconstruction";
