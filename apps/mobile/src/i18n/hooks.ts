import { useLocales } from "expo-localization";
import { useLayoutEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "../stores/settings";
import { createFormatter, type Formatter } from "./format";
import { i18n } from "./i18n";
import type { Language } from "./resources";

export function useT() {
  return useTranslation().t;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === "ko" ? "ko" : "en";
}

export function useFormat(): Formatter {
  const language = useLanguage();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  return useMemo(
    () => createFormatter(language, areaUnit),
    [language, areaUnit],
  );
}

/** Keeps the app in the chosen language, or in the first of the device's that it speaks. */
export function useLanguageSetting(): void {
  const chosen = useSettings((settings) => settings.language);
  const preferred = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "ko" || code === "en");
  const language = chosen === "device" ? (preferred ?? "en") : chosen;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
