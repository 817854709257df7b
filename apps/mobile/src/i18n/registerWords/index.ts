import { useLanguage } from "../hooks";
import { BUILDING_WORDS } from "./buildings";
import { LAND_WORDS } from "./land";
import { PLAN_WORDS } from "./plans";

/** Sources differ in spaces and dots, and deal reports drop the 시설 that ends a use. */
const keyOf = (word: string) => word.replace(/[\s.·ㆍ/]|시설$/g, "");

const ENGLISH = new Map(
  Object.entries({ ...LAND_WORDS, ...PLAN_WORDS, ...BUILDING_WORDS }).map(
    ([korean, english]) => [keyOf(korean), english],
  ),
);

/** Puts the government's vocabulary into the app's language. A word that we lack stays Korean. */
export function useRegisterWord() {
  const isKorean = useLanguage() === "ko";
  return <Word extends string | null>(word: Word): Word | string =>
    isKorean || word === null ? word : (ENGLISH.get(keyOf(word)) ?? word);
}
