export { createFormatter, type Formatter } from "./format";
export { useChosenWording, useFormat, useLanguage, useT } from "./hooks";
export type { Language } from "./resources";
