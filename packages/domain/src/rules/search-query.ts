import { isPnu, parseLot, type Lot } from "./pnu.js";
import {
  normalizeSearchText,
  searchKeyOf,
  searchLetters,
} from "./search-text.js";

export interface RoadAddress {
  /** The letters before the number. They end in the road's name. */
  place: string;
  main: number;
  sub: number;
}

/** Every way to read what was typed: 한남3 is both a zone's name and a lot in 한남동. */
export interface SearchReadings {
  pnu: string | null;
  /** `place` is empty where only a number was typed. */
  lots: { place: string; lot: Lot }[];
  roadAddress: RoadAddress | null;
  letters: string;
  /** Where among the letters a space was typed. */
  spaces: number[];
}

/** The first number that ends a word, so not those in 종로1가 or 학동로2길. A floor or a name may follow. */
const ADDRESS =
  /^(.*?)(?<![\d-])(\d{1,5})(?:-(\d{0,4}))? ?(?:ㅂ|버|번[ㅈ지]?|벉)?(?=$|[ ,.])(?! (?:번?길|가)(?:[ \d]|$))/;

const SUB_NUMBER_SPELLINGS = [
  /(?<=\d) ?[-의] ?(\d+)호?/,
  /(?<=\d) ?번지 ?(\d{1,2})호/,
  /(?<=[가-힣] ?\d+) (\d+)$/,
];

function lotsAt(before: string, number: string): SearchReadings["lots"] {
  const lot = parseLot(number);
  if (!lot) return [];
  const place = searchLetters(before);
  if (!place.endsWith("산")) return [{ place, lot }];
  const mountain = {
    place: place.slice(0, -1),
    lot: { ...lot, isMountain: true },
  };
  // Unless it stands alone, 산 can also be the end of a name such as 독산.
  return /(^| )산 ?$/.test(before) ? [mountain] : [mountain, { place, lot }];
}

export function parseSearchQuery(query: string): SearchReadings {
  const words = normalizeSearchText(query)
    .split(" ")
    .map(searchLetters)
    .filter(Boolean);
  const letters = words.join("");
  const spaces = words
    .slice(1)
    .map((_, at) => words.slice(0, at + 1).join("").length);
  const asName = { pnu: null, lots: [], roadAddress: null, letters, spaces };
  if (isPnu(letters)) return { ...asName, pnu: letters };
  const address = SUB_NUMBER_SPELLINGS.reduce(
    (text, spelling) =>
      /\d-\d+(?![\d호])/.test(text) ? text : text.replace(spelling, "-$1"),
    normalizeSearchText(query).replace(/ ?\([^)]*\)?/g, ""),
  );
  const [, before = "", main, sub] = ADDRESS.exec(address) ?? [];
  if (main === undefined) return asName;
  const road = searchLetters(before).replace(/지하$/, "");
  return {
    ...asName,
    lots: lotsAt(before, sub ? `${main}-${sub}` : main),
    roadAddress: /.(로|길|거리)$/.test(road)
      ? { place: road, main: Number(main), sub: Number(sub ?? 0) }
      : null,
  };
}

/** The key under which a road address is filed. Its place is the road alone. */
export function roadAddressKey({ place, main, sub }: RoadAddress): string {
  return `${searchKeyOf(place)} ${main}-${sub}`;
}

const GENERIC_ENDING =
  /(?<=..)(아파트|주택|재개발|재건축|재정비|촉진|정비|사업|구역|지구|조합)+$/;

/** A name's letters without the words that people add or drop at will: 한남 제3재정비촉진구역 gives 한남3. */
export function coreName(name: string): string {
  return searchLetters(name.replace(/(?<=.)\([^)]*\)/g, ""))
    .replace(GENERIC_ENDING, "")
    .replace(/(?<=..)제(?=\d)/, "");
}
