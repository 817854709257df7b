import { defineStrings } from "../defineStrings";

export const search = defineStrings({ en: {}, ko: {} });
