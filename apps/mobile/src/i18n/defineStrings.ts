interface Strings {
  [key: string]: string | Strings;
}

/**
 * One feature's words. The types hold Korean to the English keys, `_one` forms included:
 * Hermes has no plural rules, so i18next asks for them in every language.
 */
export function defineStrings<English extends Strings>(strings: {
  en: English;
  ko: NoInfer<English>;
}) {
  return strings;
}
