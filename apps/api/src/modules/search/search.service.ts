import { Injectable } from "@nestjs/common";
import {
  normalizeSearchText,
  parseSearchQuery,
  searchFit,
  type SearchDto,
} from "@piljido/domain";
import { DataVersion } from "../../infra/database/data-version.js";
import { attemptsFor, type Attempt } from "./attempts.js";
import { DISTANCE, GROUP_SIZE, groupHits, type Hit } from "./hits.js";
import { foundItem, regionItem, type FoundRow } from "./items.js";
import { RegionFinder } from "./region-finder.js";
import type { Region } from "./regions.js";
import { SearchRepository } from "./search.repository.js";

/** What people add after a building's name: its kind, block, floor and unit. */
const AFTER_NAME =
  /(?<=.\S)\s*(아파트|오피스텔|빌딩|빌라)?([\s,]*\d+[동층호])*$/;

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

function hitsOf(row: FoundRow, { lookup, distance, regions }: Attempt): Hit[] {
  const fit = lookup.by === "name" ? searchFit(lookup, row.key) : "whole";
  if (!fit || regions?.every((region) => !liesIn(region, row))) return [];
  return [
    {
      item: foundItem(row),
      distance:
        distance + DISTANCE[fit] + (row.isRetired ? DISTANCE.reworded : 0),
      rank: row.rank,
    },
  ];
}

@Injectable()
export class SearchService {
  private regions:
    { version: string; finder: Promise<RegionFinder> } | undefined;

  constructor(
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
    const attempts = attemptsFor(readings, finder);
    const rows = await this.repository.find(
      attempts.map(({ lookup }) => lookup),
    );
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
      ...rows.flatMap((row) => {
        const attempt = attempts[row.lookup];
        return attempt ? hitsOf(row, attempt) : [];
      }),
    ]);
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
