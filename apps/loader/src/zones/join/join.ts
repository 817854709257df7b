import { groupBy } from "../../collections.js";
import { listsProjects } from "../sources.js";
import { assignOutlines } from "./assign-outlines.js";
import { attachRows, groupRows, ownRows } from "./group-rows.js";
import { assignIds } from "./ids.js";
import type { Geography } from "./match-outline.js";
import { mergeZone, type MergedZone } from "./merge.js";
import type { Prepared } from "./prepare.js";

export interface Joined {
  zones: (MergedZone & { id: string; row_keys: string[] })[];
  aliases: Map<string, string>;
}

/** Every table's rows and every layer's outlines, as one zone for each project. */
export function joinZones(
  { projects: rows, outlines, records }: Prepared,
  geography: Geography,
  knownAliases: Map<string, string>,
): Joined {
  const groups = groupRows(rows.filter(({ source }) => listsProjects(source)));
  attachRows(
    groups,
    rows.filter(({ source }) => !listsProjects(source)),
  );
  const projects = assignOutlines(groups, outlines, geography);
  const { ids, aliases } = assignIds(
    projects.map((project) => project.rows),
    knownAliases,
  );
  const context = {
    places: geography.places,
    copiesByShape: groupBy(outlines, ({ shapeId }) => shapeId),
    recordsByName: groupBy(records, ({ nameKey }) => nameKey || null),
  };
  const zones = projects.map((project) => ({
    ...mergeZone({ ...project, rows: ownRows(project.rows) }, context),
    id: ids.get(project.rows) ?? "",
    row_keys: project.rows.map(({ key }) => key),
  }));
  return { zones, aliases };
}
