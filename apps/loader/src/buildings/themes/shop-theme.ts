import type { Theme } from "@piljido/domain";

/** By the trade codes of 2023. Pharmacies, vets, 고시원 and three kinds of school only look alike. */
const THEME_CODES: [Theme, RegExp][] = [
  ["medical", /^Q10[12]\d\d$/],
  ["academy", /^P10(?!607|619|621)[56]\d\d$/],
  ["professional", /^M10(?:[34]\d\d|901)$/],
  ["food", /^I2\d{4}$/],
  ["lodging", /^I101\d\d$/],
];

export function shopTheme(tradeCode: string): Theme | null {
  return THEME_CODES.find(([, codes]) => codes.test(tradeCode))?.[0] ?? null;
}
