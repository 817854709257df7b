import { groupBy } from "../../collections.js";
import { absorb, canMerge, leadRow, type Group } from "./group-rows.js";
import {
  matchOutline,
  OUTLINE_RULES,
  type Geography,
  type OutlineMatch,
} from "./match-outline.js";
import { namesOf, shareAny, type Outline } from "./model.js";
import { areOfOneTime } from "./same-project.js";

export interface Project {
  rows: Group;
  match: OutlineMatch | null;
}

/** Lower is stronger: being still listed counts most, then a name and a lot in common, then the rule. */
function claimOf({ rows, match }: Project): number {
  if (!match) return Infinity;
  const { outline, rule } = match;
  if (rule === "override" || rule === "own row") return 0;
  const isNamed = shareAny(
    namesOf(outline),
    rows.map(({ nameKey }) => nameKey),
  );
  const isLocated = shareAny(
    outline.records.flatMap(({ lots }) => lots),
    rows.flatMap(({ lots }) => lots),
  );
  const isListed = rows.some(({ replacedOn, stage }) => stage && !replacedOn);
  return (
    OUTLINE_RULES.indexOf(rule) +
    (isLocated ? 0 : 10) +
    (isNamed ? 0 : 20) +
    (isListed ? 0 : 40)
  );
}

/** Projects that claim one shape are one project if they can be. Otherwise only a strongest claim keeps it. */
export function assignOutlines(
  groups: Group[],
  outlines: Outline[],
  geography: Geography,
): Project[] {
  const projects = new Set<Project>();
  for (const [district, districtGroups] of groupBy(
    groups,
    ([row]) => row.district,
  )) {
    const nearby = outlines.filter(
      ({ districts }) => districts.length === 0 || districts.includes(district),
    );
    for (const rows of districtGroups)
      projects.add({ rows, match: matchOutline(rows, nearby, geography) });
  }
  for (const claimants of groupBy(
    projects,
    ({ match }) => match?.outline.shapeId ?? null,
  ).values()) {
    const rivals: Project[] = [];
    for (const project of claimants.sort((a, b) => claimOf(a) - claimOf(b))) {
      const same = rivals.find(
        ({ rows }) =>
          canMerge(rows, project.rows) &&
          areOfOneTime(leadRow(rows), leadRow(project.rows)),
      );
      if (same) {
        absorb(same.rows, project.rows);
        projects.delete(project);
      } else rivals.push(project);
    }
    const beaten = rivals.filter(
      (project) =>
        claimOf(project) > 0 &&
        rivals.some(
          (other) => other !== project && claimOf(other) <= claimOf(project),
        ),
    );
    for (const project of beaten) project.match = null;
  }
  return [...projects];
}
