import { Injectable } from "@nestjs/common";
import type { SearchPattern } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import type { Reader } from "../../infra/database/reader.js";
import type { FoundRow, Match } from "./items.js";
import type { RegionRow } from "./regions.js";
import { DESCRIBE, FIND, REGIONS } from "./search-sql.js";

type EntryKind = Exclude<FoundRow["kind"], "lot">;

/** One way to look for what was typed. `prefix` narrows it to the PNUs of a region. */
export type Lookup =
  | { by: "pnu"; key: string }
  | { by: "lot"; key: string; prefix: string; among: number }
  | { by: "key"; kind: EntryKind; key: string; prefix: string }
  | ({ by: "name"; kind: EntryKind; prefix: string } & SearchPattern);

const numbered = (items: object[]) =>
  JSON.stringify(items.map((item, position) => ({ ...item, position })));

@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  regions(): Promise<RegionRow[]> {
    return this.database.query<RegionRow>(REGIONS);
  }

  /** Runs all the look-ups as one statement. Each row names the position of the one that found it. */
  find(
    reader: Reader,
    lookups: Lookup[],
  ): Promise<(Match & { lookup: number })[]> {
    return reader.query(FIND, [numbered(lookups)]);
  }

  /** Leaves out a match that cannot be shown. */
  async describe(
    reader: Reader,
    matches: Match[],
  ): Promise<Map<Match, FoundRow>> {
    const described = new Map<Match, FoundRow>();
    if (matches.length === 0) return described;
    for (const row of await reader.query<FoundRow & { position: number }>(
      DESCRIBE,
      [numbered(matches)],
    )) {
      const match = matches[row.position];
      if (match) described.set(match, row);
    }
    return described;
  }
}
