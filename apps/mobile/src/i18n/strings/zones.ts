import { defineStrings } from "../defineStrings";

export const zones = defineStrings({ en: {}, ko: {} });
