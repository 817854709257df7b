import { derivedId, groupBy } from "../../collections.js";
import { listsProjects } from "../sources.js";
import { leadRow, type Group } from "./group-rows.js";
import type { ProjectRow } from "./model.js";

const ID_LENGTH = 12;

/** The same in every database, so that a link works in one that was loaded in another order. */
function mintedId(row: ProjectRow, repeat = 0): string {
  return derivedId(
    row.district,
    row.nameKey,
    row.lots[0],
    row.programme === "moaTown",
    repeat,
  ).slice(0, ID_LENGTH);
}

/**
 * A project keeps the id that most of its rows had. Every other id that it had, or could have been
 * given, becomes an alias. `known` maps each alias so far to its zone.
 */
export function assignIds(
  groups: Group[],
  known: Map<string, string>,
): { ids: Map<Group, string>; aliases: Map<string, string> } {
  const listings = (group: Group) =>
    group.filter(({ source }) => listsProjects(source));
  const claims = groups
    .flatMap((group) =>
      [...groupBy(listings(group), ({ zoneId }) => zoneId)].map(
        ([id, rows]) => ({ group, id, rows: rows.length }),
      ),
    )
    .sort((a, b) => b.rows - a.rows);
  const ids = new Map<Group, string>();
  const heirs = new Map<string, string>();
  for (const { group, id } of claims) {
    if (heirs.has(id)) continue;
    heirs.set(id, ids.get(group) ?? id);
    if (!ids.has(group)) ids.set(group, id);
  }

  const aliases = new Map(
    [...known].map(([alias, id]) => [alias, heirs.get(id) ?? id]),
  );
  const taken = new Set(ids.values());
  for (const group of groups.filter((unnamed) => !ids.has(unnamed))) {
    let id = mintedId(leadRow(group));
    for (let repeat = 1; taken.has(id); repeat++)
      id = mintedId(leadRow(group), repeat);
    ids.set(group, id);
    taken.add(id);
  }
  for (const id of taken) aliases.set(id, id);
  for (const [group, id] of ids) {
    for (const alias of listings(group).map((row) => mintedId(row)))
      if (!aliases.has(alias)) aliases.set(alias, id);
  }
  return { ids, aliases };
}
