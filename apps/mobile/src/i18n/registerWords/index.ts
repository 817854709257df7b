import { ENGLISH_ZONINGS } from "@piljido/domain";
import { useLanguage } from "../hooks";
import { BUILDING_WORDS } from "./buildings";
import { LAND_WORDS } from "./land";
import { PLAN_WORDS } from "./plans";
import { TRADE_WORDS } from "./trades";

/** Sources differ in spaces and punctuation, deal reports drop the 시설 that ends a use, and a road's class implies its width (폭). */
const keyOf = (word: string) => word.replace(/[\s.,;·ㆍ/]|시설$|\(폭.*/g, "");

const ENGLISH = new Map(
  Object.entries({
    ...LAND_WORDS,
    ...ENGLISH_ZONINGS,
    ...PLAN_WORDS,
    ...BUILDING_WORDS,
    ...TRADE_WORDS,
  }).map(([korean, english]) => [keyOf(korean), english]),
);

/** A remark in brackets is looked up by itself. A word that we lack stays Korean. */
function inEnglish(word: string): string {
  const [remark = "", inner = ""] = /\(([^()]+)\)/.exec(word) ?? [];
  const rest = ENGLISH.get(keyOf(word.replace(remark, "")));
  return (
    ENGLISH.get(keyOf(word)) ?? (rest ? `${rest} (${inEnglish(inner)})` : word)
  );
}

/** Puts the government's vocabulary into the app's language. */
export function useRegisterWord() {
  const isKorean = useLanguage() === "ko";
  return <Word extends string | null>(word: Word): Word | string =>
    isKorean || word === null ? word : inEnglish(word);
}
