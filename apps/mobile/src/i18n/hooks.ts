import { useLocales } from "expo-localization";
import { use, useLayoutEffect, useMemo } from "react";
import { useSettings } from "../stores/settings";
import type { Formatter } from "./format";
import { i18n } from "./i18n";
import type { Language } from "./resources";
import { useWording, WordingContext, wordingFor } from "./wording";

export function useT() {
  return useWording().t;
}

export function useFormat(): Formatter {
  return useWording().format;
}

export function useLanguage(): Language {
  return use(WordingContext).language;
}

/** In the chosen language, or in the first of the device's that the app speaks. */
export function useChosenWording() {
  const chosen = useSettings((settings) => settings.language);
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const preferred = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "ko" || code === "en");
  const language = chosen === "device" ? (preferred ?? "en") : chosen;
  // For what is worded outside React.
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return useMemo(() => wordingFor(language, areaUnit), [language, areaUnit]);
}
