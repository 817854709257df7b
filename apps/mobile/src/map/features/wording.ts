import type { TFunction } from "i18next";
import type { Formatter } from "../../i18n";

export interface Wording {
  t: TFunction;
  format: Formatter;
}

/** Joins the parts that are there. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

export function onNewLine(text: string): string {
  return text && `\n${text}`;
}
