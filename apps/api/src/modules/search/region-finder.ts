import {
  searchFit,
  searchKeyOf,
  searchLetters,
  searchPatternOf,
} from "@piljido/domain";
import { DISTANCE } from "./hits.js";
import { inSlices } from "./in-slices.js";
import { regionsByName, type Region, type RegionRow } from "./regions.js";

/** One way to write a word, with the names that end in that word. */
interface Spelling {
  key: string;
  names: {
    above: string[][];
    region: Region;
    isFormer: boolean;
    isOfficial: boolean;
  }[];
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

/** Each way that people write a word of a region's name, the official one first. */
function spellingsOf(word: string): string[] {
  const official = searchLetters(word.replace(/\(.*/, ""));
  return [
    ...new Set([
      official,
      ...SHORTENINGS.map(([pattern, short]) =>
        official.replace(pattern, short),
      ),
    ]),
  ];
}

/** Whether the text is made of some of these words, in their order. */
function isMadeOf(text: string, words: string[][]): boolean {
  return (
    text === "" ||
    words.some((word, at) =>
      word.some(
        (letters) =>
          text.startsWith(letters) &&
          isMadeOf(text.slice(letters.length), words.slice(at + 1)),
      ),
    )
  );
}

function getOrAdd<Value>(
  map: Map<string, Value>,
  key: string,
  create: () => Value,
): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

const openingOf = (keys: string) => keys.slice(0, keys.startsWith(" ") ? 3 : 2);
const busiestFirst = (a: Region, b: Region) =>
  b.deals - a.deals ||
  a.prefix.length - b.prefix.length ||
  Number(a.prefix) - Number(b.prefix);

/** Finds regions by text without spaces. The whole country has under 30,000 names, so they stay in memory. */
export class RegionFinder {
  private readonly spellings = new Map<string, Spelling>();
  /** By their first two keys, and by their first two initials. */
  private readonly byOpening = new Map<string, Spelling[]>();

  static async of(rows: RegionRow[]): Promise<RegionFinder> {
    const finder = new RegionFinder();
    const words = new Map<string, string[]>();
    await inSlices(await regionsByName(rows), ([fullName, regions]) => {
      const above = fullName
        .split(" ")
        .map((word) => getOrAdd(words, word, () => spellingsOf(word)));
      for (const [at, letters] of (above.pop() ?? []).entries()) {
        const { names } = getOrAdd(finder.spellings, letters, () =>
          finder.file(letters),
        );
        for (const region of regions)
          names.push({
            above,
            region,
            isFormer: region.name !== fullName,
            isOfficial: at === 0,
          });
      }
    });
    return finder;
  }

  /** The regions that the whole text names, or begins to. The best come first. */
  named(text: string): RegionMatch[] {
    const matches: RegionMatch[] = [];
    for (const start of new Set([
      0,
      ...this.leadingWords(text).map(({ end }) => end),
    ])) {
      const [before, pattern] = [
        text.slice(0, start),
        searchPatternOf(text.slice(start)),
      ];
      for (const { key, names } of this.byOpening.get(
        openingOf(pattern.needle),
      ) ?? []) {
        const fit = searchFit(pattern, key);
        if (fit !== "whole" && fit !== "start") continue;
        for (const { above, region, isFormer, isOfficial } of names) {
          if (!isMadeOf(before, above)) continue;
          matches.push({
            region,
            distance: DISTANCE[fit] + (isFormer ? DISTANCE.reworded : 0),
            isSpelledOut: isOfficial && fit === "whole",
          });
        }
      }
    }
    if (matches.length === 0 && OFFICE_NUMBER.test(text))
      return this.named(text.replace(OFFICE_NUMBER, ""));
    const seen = new Set<Region>();
    return matches
      .sort(
        (a, b) => a.distance - b.distance || busiestFirst(a.region, b.region),
      )
      .filter(({ region }) => !seen.has(region) && seen.add(region));
  }

  /** Each way to split the text into a region and what follows it, as in 강남구래미안. The longest region comes first. */
  leading(text: string): { regions: Region[]; rest: string }[] {
    const byRest = new Map<string, Set<Region>>();
    for (const { start, end, names } of this.leadingWords(text)) {
      for (const { above, region } of names) {
        if (isMadeOf(text.slice(0, start), above))
          getOrAdd(byRest, text.slice(end), () => new Set()).add(region);
      }
    }
    return [...byRest]
      .sort(([a], [b]) => a.length - b.length)
      .map(([rest, regions]) => ({
        regions: [...regions].sort(busiestFirst),
        rest,
      }));
  }

  private file(letters: string): Spelling {
    const spelling = { key: searchKeyOf(letters), names: [] };
    for (const keys of spelling.key.split(/(?= )/))
      getOrAdd(this.byOpening, openingOf(keys), () => []).push(spelling);
    return spelling;
  }

  /** The known words that can follow one another from the start of the text, short of its end. */
  private leadingWords(text: string) {
    const found = [];
    const starts = new Set([0]);
    for (const start of starts) {
      for (let end = start + 1; end < text.length; end++) {
        const names = this.spellings.get(text.slice(start, end))?.names;
        if (!names) continue;
        found.push({ start, end, names });
        starts.add(end);
      }
    }
    return found;
  }
}
