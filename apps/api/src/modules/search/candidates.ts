import { searchFit } from "@piljido/domain";
import type { Attempt } from "./attempts.js";
import { DISTANCE, GROUP_SIZE, type Hit } from "./hits.js";
import { foundItem, type FoundRow, type Match } from "./items.js";
import type { Region } from "./regions.js";

/** A match whose place is not yet read. That can only move it down, or rule it out. */
interface Candidate extends Omit<Attempt, "lookup"> {
  match: Match;
}

export function candidatesOf(
  match: Match,
  { lookup, distance, regions }: Attempt,
): Candidate[] {
  const fit = lookup.by === "name" ? searchFit(lookup, match.key) : "whole";
  return fit ? [{ match, regions, distance: distance + DISTANCE[fit] }] : [];
}

function liesIn(
  { name, bbox: [west, south, east, north] }: Region,
  { lng, lat, within }: FoundRow,
): boolean {
  const isInBox =
    lng !== null &&
    lat !== null &&
    lng >= west &&
    lng <= east &&
    lat >= south &&
    lat <= north;
  return isInBox || (within?.startsWith(name) ?? false);
}

function hitOf(
  { distance, regions }: Candidate,
  row: FoundRow | undefined,
): Hit | undefined {
  if (!row || regions?.every((region) => !liesIn(region, row)))
    return undefined;
  return {
    item: foundItem(row),
    distance: distance + (row.isRetired ? DISTANCE.reworded : 0),
    rank: row.rank,
  };
}

/** The best of each kind, enough to fill its group. */
function shortlistOf(candidates: Candidate[]): Candidate[] {
  const targetsByKind = new Map<Match["kind"], Set<string>>();
  return candidates
    .toSorted((a, b) => a.distance - b.distance || a.match.rank - b.match.rank)
    .filter(({ match: { kind, target } }) => {
      const targets = targetsByKind.get(kind) ?? new Set();
      if (targets.size === GROUP_SIZE) return false;
      targetsByKind.set(kind, targets.add(target));
      return true;
    });
}

/** Places lie all over their tables, so those past the shortlist are read only where one on it fell back. */
export async function hitsAmong(
  candidates: Candidate[],
  describe: (matches: Match[]) => Promise<Map<Match, FoundRow>>,
): Promise<Hit[]> {
  const shortlist = shortlistOf(candidates);
  const best = await describe(shortlist.map(({ match }) => match));
  const openKinds = shortlist
    .filter((one) => hitOf(one, best.get(one.match))?.distance !== one.distance)
    .map(({ match }) => match.kind);
  const others = await describe(
    candidates
      .filter(
        (one) => openKinds.includes(one.match.kind) && !shortlist.includes(one),
      )
      .map(({ match }) => match),
  );
  return candidates.flatMap(
    (one) => hitOf(one, best.get(one.match) ?? others.get(one.match)) ?? [],
  );
}
