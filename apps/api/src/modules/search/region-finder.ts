import {
  searchFit,
  searchKeyOf,
  searchLetters,
  searchPatternOf,
  type SearchPattern,
} from "@piljido/domain";
import { DISTANCE } from "./hits.js";
import { regionsByName, type Region, type RegionRow } from "./regions.js";

/** One word of a name in each way that people write it, the official one first. */
type Word = { letters: string; key: string }[];

interface Name {
  last: Word;
  above: Word[];
  region: Region;
  isFormer: boolean;
}

export interface RegionMatch {
  region: Region;
  distance: number;
  /** Its last word was typed in full: 한남동, not 한남. */
  isSpelledOut: boolean;
}

const SHORTENINGS: [RegExp, string][] = [
  [/(통합)?(특별자치|특별|광역|직할)([시도])$/, "$3"],
  [/(?<=..)(통합)?(특별자치|특별|광역|직할)?[시도군구읍면동리]$/, ""],
  [/^(.).([남북])도$/, "$1$2"],
  [/^전남(광주).*/, "$1"],
  [/(?<=..)동(\d가)$/, "$1"],
];

/** 논현1동 is an office's area; its lots are numbered under 논현동. */
const OFFICE_NUMBER = /(?<=[가-힣]{2})제\d+(?=동$)|(?<=[가-힣])\d+(?=동$)/;

function spellingsOf(word: string): Word {
  const official = searchLetters(word.replace(/\(.*/, ""));
  const spellings = new Set([
    official,
    ...SHORTENINGS.map(([pattern, short]) => official.replace(pattern, short)),
  ]);
  return [...spellings].map((letters) => ({
    letters,
    key: searchKeyOf(letters),
  }));
}

/** Where in the text a name's last word can start: any of the words above it may come first, in their order. */
function startsAfter(above: Word[], text: string): number[] {
  const starts = [0];
  for (const word of above) {
    for (const start of [...starts])
      for (const { letters } of word)
        if (text.startsWith(letters, start))
          starts.push(start + letters.length);
  }
  return starts;
}

const openingOf = (keys: string) => keys.slice(0, keys.startsWith(" ") ? 3 : 2);
const busiestFirst = (a: Region, b: Region) =>
  b.deals - a.deals ||
  a.prefix.length - b.prefix.length ||
  Number(a.prefix) - Number(b.prefix);

/** Finds regions by text without spaces. The whole country has under 30,000 names, so they stay in memory. */
export class RegionFinder {
  /** Each name is filed under the first two keys, and the first two initials, of each of its words. */
  private readonly byOpening = new Map<string, Set<Name>>();

  constructor(rows: RegionRow[]) {
    const known = new Map<string, Word>();
    const spelled = (word: string) => {
      const spellings = known.get(word) ?? spellingsOf(word);
      known.set(word, spellings);
      return spellings;
    };
    for (const [fullName, regions] of regionsByName(rows)) {
      const words = fullName.split(" ").map(spelled);
      const openings = words
        .flat()
        .flatMap(({ key }) =>
          [key, key.slice(key.indexOf(" "))].map(openingOf),
        );
      for (const region of regions) {
        const name = {
          last: words.at(-1) ?? [],
          above: words.slice(0, -1),
          region,
          isFormer: region.name !== fullName,
        };
        for (const opening of openings)
          this.byOpening.set(
            opening,
            (this.byOpening.get(opening) ?? new Set<Name>()).add(name),
          );
      }
    }
  }

  /** The regions that the whole text names, or begins to. The best come first. */
  named(text: string): RegionMatch[] {
    const patterns: SearchPattern[] = [];
    const matches: RegionMatch[] = [];
    for (const { last, above, region, isFormer } of this.candidates(text)) {
      for (const start of startsAfter(above, text)) {
        if (start === text.length) continue;
        const pattern = (patterns[start] ??= searchPatternOf(
          text.slice(start),
        ));
        const fits = last.map(({ key }) => searchFit(pattern, key));
        const fit = fits.includes("whole")
          ? "whole"
          : fits.find((found) => found === "start");
        if (fit)
          matches.push({
            region,
            distance: DISTANCE[fit] + (isFormer ? DISTANCE.reworded : 0),
            isSpelledOut: fits[0] === "whole",
          });
      }
    }
    if (matches.length === 0 && OFFICE_NUMBER.test(text))
      return this.named(text.replace(OFFICE_NUMBER, ""));
    return matches.sort(
      (a, b) => a.distance - b.distance || busiestFirst(a.region, b.region),
    );
  }

  /** Each way to split the text into a region and what follows it, as in 강남구래미안. The longest region comes first. */
  leading(text: string): { regions: Region[]; rest: string }[] {
    const byEnd = new Map<number, Set<Region>>();
    for (const { last, above, region } of this.candidates(text)) {
      for (const start of startsAfter(above, text)) {
        for (const { letters } of last) {
          const end = start + letters.length;
          if (end < text.length && text.startsWith(letters, start))
            byEnd.set(end, (byEnd.get(end) ?? new Set<Region>()).add(region));
        }
      }
    }
    return [...byEnd]
      .sort(([a], [b]) => b - a)
      .map(([end, regions]) => ({
        regions: [...regions].sort(busiestFirst),
        rest: text.slice(end),
      }));
  }

  private candidates(text: string): Iterable<Name> {
    return this.byOpening.get(openingOf(searchPatternOf(text).needle)) ?? [];
  }
}
