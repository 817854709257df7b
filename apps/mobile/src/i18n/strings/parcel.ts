import { defineStrings } from "../defineStrings";

export const parcel = defineStrings({ en: {}, ko: {} });
