import type { TFunction } from "i18next";
import { createContext, use } from "react";
import type { Settings } from "../storage/schemas";
import { createFormatter, type Formatter } from "./format";
import { i18n } from "./i18n";
import type { Language } from "./resources";

/** What a pure function needs to put figures into the user's words. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}

/** i18next searches and interpolates on every call, and lists and markers repeat a few dozen phrases. */
function rememberingPlainPhrases(translate: TFunction): TFunction {
  const phrases = new Map<unknown, unknown>();
  return new Proxy(translate, {
    apply(target, self, args: unknown[]): unknown {
      const [key, options] = args;
      if (options) return Reflect.apply(target, self, args);
      if (!phrases.has(key))
        phrases.set(key, Reflect.apply(target, self, args));
      return phrases.get(key);
    },
  });
}

export function wordingFor(
  language: Language,
  areaUnit?: Settings["areaUnit"],
) {
  return {
    language,
    t: rememberingPlainPhrases(i18n.getFixedT(language)),
    format: createFormatter(language, areaUnit),
  };
}

/** Made once for the whole app, since nearly every row reads it. */
export const WordingContext = createContext(wordingFor("en"));

export function useWording(): Wording {
  return use(WordingContext);
}
