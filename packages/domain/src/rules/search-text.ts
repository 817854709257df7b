import { convertHangulToQwerty } from "es-hangul";

const KEYBOARD_JAMO = Array.from({ length: 51 }, (_, index) =>
  String.fromCharCode("ㄱ".charCodeAt(0) + index),
);
const BY_DECOMPOSED_FORM = new Map(
  KEYBOARD_JAMO.map((jamo) => [jamo.normalize("NFKD"), jamo]),
);

/** The dots that a phone's 천지인 keypad shows in the middle of a vowel. */
const VOWEL_DOTS = /\u318d|\u119e|\u11a2/g;

const MOST_INITIALS = 4;

/** Composes Hangul, and evens out width, case, dashes and spaces. A lone ㄱ stays as a keyboard types it. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(VOWEL_DOTS, "")
    .replace(/[^ㄱ-ㅣ]+/g, (run) => run.normalize("NFKC"))
    .replace(/[\u1100-\u1175]/g, (jamo) => BY_DECOMPOSED_FORM.get(jamo) ?? "")
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** Only the letters and digits, which is all that a search compares. */
export function searchLetters(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, "");
}

const keysByHangul = new Map<string, string>();

/** Latin letters turn full-width, so that `sk` is not taken for the keys of 나. */
function keysOf(letter: string): string {
  if (/[a-z]/.test(letter))
    return String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  if (!/[ㄱ-ㅣ가-힣]/.test(letter)) return letter;
  const keys = keysByHangul.get(letter) ?? convertHangulToQwerty(letter);
  keysByHangul.set(letter, keys);
  return keys;
}

function keysByLetter(text: string): string[] {
  return [...searchLetters(text)].map(keysOf);
}

const firstKeys = (keys: string, count = 1) =>
  [...keys].slice(0, count).join("");
const initialsOf = (letters: string[]) =>
  letters.map((keys) => firstKeys(keys)).join("");

/**
 * A name as the keys that type it, then a space and its initials: 한남 is `gksska gs`.
 * Whatever a keyboard shows on the way there (하, 한ㄴ, 한나) is a prefix of that.
 */
export function searchKeyOf(name: string): string {
  const letters = keysByLetter(name);
  return `${letters.join("")} ${initialsOf(letters)}`;
}

/** Each run of whole letters with the first key of the next, so that a half-typed last letter changes none. */
function runsOf(letters: string[], wholeLetters: number): string[] {
  return letters
    .slice(wholeLetters)
    .map(
      (next, at) =>
        letters.slice(at, at + wholeLetters).join("") + firstKeys(next),
    );
}

const openingGram = ([first = ""]: string[]) => `^${firstKeys(first, 2)}`;
const initialsGram = (initials: string, count: number) =>
  ` ${firstKeys(initials, count)}`;

/** The grams that a name is filed under. */
export function searchGramsOf(name: string): string[] {
  const letters = keysByLetter(name);
  const byInitials = [2, 3, MOST_INITIALS]
    .filter((count) => count <= letters.length)
    .map((count) => initialsGram(initialsOf(letters), count));
  return [
    ...new Set([
      openingGram(letters),
      ...runsOf(letters, 1),
      ...runsOf(letters, 2),
      ...byInitials,
    ]),
  ];
}

/** What typed text looks for. A name matches if its key holds the needle and it has the grams. */
export interface SearchPattern {
  needle: string;
  grams: string[];
  /** The key of a name that is just this text. */
  key: string;
}

/** One letter matches the start of a name, as do initials. Anything longer matches anywhere in it. */
export function searchPatternOf(text: string): SearchPattern {
  const letters = keysByLetter(text);
  const [needle, key] = [letters.join(""), searchKeyOf(text)];
  if (/^[ㄱ-ㅎ]+$/.test(searchLetters(text)))
    return {
      key,
      needle: ` ${needle}`,
      grams: [initialsGram(needle, MOST_INITIALS)],
    };
  const grams =
    letters.length < 2
      ? [openingGram(letters)]
      : runsOf(letters, Math.min(2, letters.length - 1));
  return { key, needle, grams: [...new Set(grams)] };
}

/** How much of a name the typed text is. */
export function searchFit(
  { needle }: SearchPattern,
  key: string,
): "whole" | "start" | "part" | null {
  const at = key.indexOf(needle);
  if (at < 0) return null;
  if (at > 0 && !needle.startsWith(" ")) return "part";
  return (key[at + needle.length] ?? " ") === " " ? "whole" : "start";
}
