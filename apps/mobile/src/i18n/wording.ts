import type { TFunction } from "i18next";
import { useMemo } from "react";
import type { Formatter } from "./format";
import { useFormat, useT } from "./hooks";

/** What a pure function needs to put figures into the user's words. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}

export function useWording(): Wording {
  const t = useT();
  const format = useFormat();
  return useMemo(() => ({ t, format }), [t, format]);
}
