import { defineStrings } from "../defineStrings";

export const layers = defineStrings({ en: {}, ko: {} });
