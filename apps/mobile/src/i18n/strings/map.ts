import { defineStrings } from "../defineStrings";

export const map = defineStrings({ en: {}, ko: {} });
