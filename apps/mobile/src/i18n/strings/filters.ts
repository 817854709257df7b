import { defineStrings } from "../defineStrings";

export const filters = defineStrings({ en: {}, ko: {} });
