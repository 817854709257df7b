import type { Bilingual } from "@piljido/domain";

/** Credited for files whose content does not tell who published them. */
export const OPERATOR: Bilingual = {
  ko: "서비스 운영자 제공",
  en: "Supplied by the operator",
};
