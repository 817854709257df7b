import { groupBy, onlyOne } from "../../collections.js";
import { byTrust, listsProjects } from "../sources.js";
import type { ProjectRow } from "./model.js";
import { byNewestRow } from "./prepare.js";
import {
  areDistinct,
  isLeftBehindBy,
  SIGNS,
  type RowTest,
} from "./same-project.js";

/** The rows of one project, newest first. */
export type Group = [ProjectRow, ...ProjectRow[]];

/** The row that names a project: a current one of the most trusted table. */
export function leadRow(rows: Group): ProjectRow {
  const rank = (row: ProjectRow) =>
    2 * Number(!!row.replacedOn) + Number(!row.nameKey);
  return (
    rows
      .filter(({ source }) => listsProjects(source))
      .sort(
        (a, b) =>
          rank(a) - rank(b) ||
          byTrust(a, b) ||
          Number(!a.method) - Number(!b.method),
      )[0] ?? rows[0]
  );
}

/** Without the pages of an earlier site, whose stage and plan are not this project's. */
export function ownRows(rows: Group): Group {
  const [first = rows[0], ...others] = rows.filter(
    (row) => !rows.some((other) => isLeftBehindBy(row, other)),
  );
  return [first, ...others];
}

function anyPair(a: ProjectRow[], b: ProjectRow[], test: RowTest): boolean {
  return a.some((one) => b.some((other) => test(one, other)));
}

export function canMerge(a: Group, b: Group): boolean {
  return !anyPair(a, b, areDistinct);
}

export function absorb(group: Group, rows: ProjectRow[]): void {
  group.push(...rows);
  group.sort(byNewestRow);
}

/** A sign counts only where it points one way: a row that fits two distinct projects joins neither. */
function mergeBy(groups: Set<Group>, sign: RowTest): void {
  const partnersOf = (group: Group) => {
    const found = [...groups].filter(
      (other) =>
        other !== group &&
        anyPair(group, other, sign) &&
        canMerge(group, other),
    );
    return found.every((one) =>
      found.every((other) => one === other || canMerge(one, other)),
    )
      ? found
      : [];
  };
  for (const group of groups) {
    for (const partner of partnersOf(group)) {
      if (!partnersOf(partner).includes(group)) continue;
      absorb(group, partner);
      groups.delete(partner);
    }
  }
}

/** Sorts the rows of tables that list projects into one group for each project. */
export function groupRows(rows: ProjectRow[]): Group[] {
  return [...groupBy(rows, ({ district }) => district).values()].flatMap(
    (districtRows) => {
      const groups = new Set(districtRows.map((row): Group => [row]));
      for (const sign of SIGNS) mergeBy(groups, sign);
      return [...groups];
    },
  );
}

/** Adds rows that found no project of their own to the one project that each fits, if there is one. */
export function attachRows(groups: Group[], rows: ProjectRow[]): void {
  const byDistrict = groupBy(groups, ([{ district }]) => district);
  const homes = groupBy(rows, (row) => {
    const open = (byDistrict.get(row.district) ?? []).filter((group) =>
      canMerge(group, [row]),
    );
    for (const sign of SIGNS) {
      const home = onlyOne(open.filter((group) => anyPair(group, [row], sign)));
      if (home) return home;
    }
    return null;
  });
  for (const [group, attached] of homes) absorb(group, attached);
}
