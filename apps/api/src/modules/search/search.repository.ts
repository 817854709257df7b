import { Injectable } from "@nestjs/common";
import type { SearchPattern } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import type { FoundRow } from "./items.js";
import type { RegionRow } from "./regions.js";
import { FIND, REGIONS } from "./search-sql.js";

type EntryKind = Exclude<FoundRow["kind"], "lot">;

/** One way to look for what was typed. `prefix` narrows it to the PNUs of a region. */
export type Lookup =
  | { by: "pnu"; key: string }
  | { by: "lot"; key: string; prefix: string; among: number }
  | { by: "key"; kind: EntryKind; key: string; prefix: string }
  | ({ by: "name"; kind: EntryKind; prefix: string } & SearchPattern);

@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  regions(): Promise<RegionRow[]> {
    return this.database.query<RegionRow>(REGIONS);
  }

  /** Runs all the look-ups as one statement. Each row names the position of the one that found it. */
  find(lookups: Lookup[]): Promise<(FoundRow & { lookup: number })[]> {
    return this.database.query(FIND, [
      JSON.stringify(
        lookups.map((lookup, position) => ({ ...lookup, position })),
      ),
    ]);
  }
}
