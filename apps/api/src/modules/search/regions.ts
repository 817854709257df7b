import type { Bbox } from "@piljido/domain";
import { inSlices } from "./in-slices.js";

/** A province, city, district, 읍면 or dong in which something is loaded. */
export interface Region {
  name: string;
  /** What its PNUs start with. */
  prefix: string;
  bbox: Bbox;
  deals: number;
}

/** A full name as its province, district and place, each of which can be several words or none. */
type NameLevels = (string | null)[];

export interface RegionRow extends Omit<Region, "name"> {
  levels: NameLevels;
  /** `goneFrom` is the first level that no longer exists: a district that lost a dong may live on. */
  formerNames: { levels: NameLevels; goneFrom: number }[];
}

const wordsOf = (levels: NameLevels) =>
  levels.flatMap((level) => level?.split(" ") ?? []);

function widened(region: Region, { prefix, bbox, deals }: RegionRow): Region {
  const [west, south, east, north] = region.bbox;
  const differsAt = [...region.prefix].findIndex(
    (digit, at) => digit !== prefix[at],
  );
  return {
    name: region.name,
    prefix: differsAt < 0 ? region.prefix : prefix.slice(0, differsAt),
    bbox: [
      Math.min(west, bbox[0]),
      Math.min(south, bbox[1]),
      Math.max(east, bbox[2]),
      Math.max(north, bbox[3]),
    ],
    deals: region.deals + deals,
  };
}

/** The rows and every region above them, by today's names and by former ones, which can stand for several. */
export async function regionsByName(
  rows: RegionRow[],
): Promise<Map<string, Set<Region>>> {
  const current = new Map<string, Region>();
  await inSlices(rows, (row) => {
    const words = wordsOf(row.levels);
    for (const at of words.keys()) {
      const name = words.slice(0, at + 1).join(" ");
      current.set(
        name,
        widened(current.get(name) ?? { ...row, name, deals: 0 }, row),
      );
    }
  });
  const byName = new Map(
    [...current].map(([name, region]) => [name, new Set([region])]),
  );
  await inSlices(rows, ({ levels, formerNames }) => {
    for (const former of formerNames) {
      for (let depth = former.goneFrom; depth < levels.length; depth++) {
        const formerName = wordsOf(former.levels.slice(0, depth + 1)).join(" ");
        const heir = current.get(wordsOf(levels.slice(0, depth + 1)).join(" "));
        if (heir && !current.has(formerName))
          byName.set(
            formerName,
            (byName.get(formerName) ?? new Set<Region>()).add(heir),
          );
      }
    }
  });
  return byName;
}
