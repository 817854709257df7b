import { least } from "../lists.js";
import { randomFor, type Random } from "../random.js";
import { heightOf, isWooded } from "./ground.js";
import { PROJECTS, rebuildsApartments, type Project } from "./projects.js";
import {
  areaOf,
  distance,
  middleOf,
  type Point,
  type Shape,
} from "./shapes.js";

export type Character =
  | "oldHouses"
  | "houses"
  | "downtown"
  | "apartments"
  | "factories"
  | "school"
  | "park";

export interface Quarter {
  shape: Shape;
  character: Character;
  /** The usual age of its buildings. */
  ageYears: number;
  project?: Project;
}

const SITES: [Character, Point][] = [
  ["downtown", [-60, -130]],
  ["houses", [20, 70]],
  ["downtown", [-300, 30]],
  ["downtown", [660, 150]],
  ["park", [-330, -270]],
  ["park", [760, -700]],
  ["school", [330, 170]],
  ["school", [-820, -640]],
  ["school", [1120, 120]],
  ["factories", [1060, -560]],
  ["factories", [860, -440]],
  ["factories", [1130, -350]],
];

function projectQuarter(
  shape: Shape,
  project: Project,
  random: Random,
): Quarter {
  if (project.stage === "completed")
    return { shape, project, character: "apartments", ageYears: 2.5 };
  return {
    shape,
    project,
    character: rebuildsApartments(project.kind) ? "apartments" : "oldHouses",
    ageYears: random.between(35, 44),
  };
}

function ordinaryQuarter(shape: Shape, random: Random): Quarter {
  const middle = middleOf(shape);
  if (areaOf(shape) < 5000) return { shape, character: "park", ageYears: 0 };
  if (heightOf(middle) > 48)
    return { shape, character: "oldHouses", ageYears: 36 };
  if (random.chance(distance(middle, [0, 0]) > 520 ? 0.5 : 0.1))
    return { shape, character: "apartments", ageYears: random.between(6, 29) };
  return {
    shape,
    character: "houses",
    ageYears: 22 + 8 * Math.sin(middle[0] / 310 + middle[1] / 240),
  };
}

/** Gives each quarter its character: the projects and sites claim theirs, and place decides the rest. */
export function settleQuarters(shapes: Shape[]): Quarter[] {
  const random = randomFor("quarters");
  const free = new Set(shapes);
  function claim(near: Point): Shape {
    const fitting = [...free].filter(
      (shape) => areaOf(shape) > 20_000 && !isWooded(middleOf(shape)),
    );
    const nearest = least(fitting, (shape) => distance(middleOf(shape), near));
    free.delete(nearest);
    return nearest;
  }
  return [
    ...SITES.map(([character, near]) => ({
      shape: claim(near),
      character,
      ageYears: 24,
    })),
    ...PROJECTS.map((project) =>
      projectQuarter(claim(project.near), project, random),
    ),
    ...[...free].map((shape) => ordinaryQuarter(shape, random)),
  ];
}
