import { Injectable } from "@nestjs/common";
import {
  normalizeSearchText,
  parseSearchQuery,
  type SearchDto,
} from "@piljido/domain";
import { DataVersion } from "../../infra/database/data-version.js";
import { Database } from "../../infra/database/database.js";
import { attemptsFor, type Attempt } from "./attempts.js";
import { candidatesOf, hitsAmong } from "./candidates.js";
import { GROUP_SIZE, groupHits, type Hit } from "./hits.js";
import { regionItem } from "./items.js";
import { RegionFinder } from "./region-finder.js";
import { SearchRepository } from "./search.repository.js";

/** What people add after a building's name: its kind, block, floor and unit. */
const AFTER_NAME =
  /(?<=.\S)\s*(아파트|오피스텔|빌딩|빌라)?([\s,]*\d+[동층호])*$/;

@Injectable()
export class SearchService {
  private regions:
    { version: string; finder: Promise<RegionFinder> } | undefined;

  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly versions: DataVersion,
  ) {}

  async find(query: string): Promise<SearchDto> {
    const typed = normalizeSearchText(query);
    const name = typed.replace(AFTER_NAME, "");
    const found = await this.findAsTyped(query);
    return found.groups.length > 0 || name === typed
      ? found
      : this.findAsTyped(name);
  }

  private async findAsTyped(query: string): Promise<SearchDto> {
    const readings = parseSearchQuery(query);
    if (readings.letters === "") return { groups: [] };
    const finder = await this.regionFinder();
    const hits = await this.hitsFor(attemptsFor(readings, finder));
    return groupHits([
      // They are in order already, and come before roads.
      ...finder
        .named(readings.letters)
        .slice(0, 3 * GROUP_SIZE)
        .map(({ region, distance }) => ({
          item: regionItem(region),
          distance,
          rank: Number.MIN_SAFE_INTEGER,
        })),
      ...hits,
    ]);
  }

  private hitsFor(attempts: Attempt[]): Promise<Hit[]> {
    return this.database.snapshot(async (reader) => {
      const matches = await this.repository.find(
        reader,
        attempts.map(({ lookup }) => lookup),
      );
      const candidates = matches.flatMap((match) => {
        const attempt = attempts[match.lookup];
        return attempt ? candidatesOf(match, attempt) : [];
      });
      return hitsAmong(candidates, (chosen) =>
        this.repository.describe(reader, chosen),
      );
    });
  }

  private async regionFinder(): Promise<RegionFinder> {
    const version = await this.versions.current();
    if (this.regions?.version !== version) {
      const finder = this.repository
        .regions()
        .then((rows) => RegionFinder.of(rows));
      this.regions = { version, finder };
      // The waiting requests report the failure, and the next one tries again.
      finder.catch(() => (this.regions = undefined));
    }
    return this.regions.finder;
  }
}
