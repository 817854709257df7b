import { defineStrings } from "../defineStrings";

export const calculator = defineStrings({ en: {}, ko: {} });
