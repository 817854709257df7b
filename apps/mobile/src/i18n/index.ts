export { createFormatter, type Formatter } from "./format";
export { useFormat, useLanguage, useLanguageSetting, useT } from "./hooks";
export type { Language } from "./resources";
