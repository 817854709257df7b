import { defineStrings } from "../defineStrings";

export const themes = defineStrings({ en: {}, ko: {} });
