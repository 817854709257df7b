import { defineStrings } from "../../defineStrings";
import { compare } from "./compare";
import { detail } from "./detail";
import { entitlement } from "./entitlement";
import { facts } from "./facts";
import { lists } from "./lists";

export const zones = defineStrings({
  en: {
    ...facts.en,
    ...detail.en,
    ...lists.en,
    compare: compare.en,
    entitlement: entitlement.en,
  },
  ko: {
    ...facts.ko,
    ...detail.ko,
    ...lists.ko,
    compare: compare.ko,
    entitlement: entitlement.ko,
  },
});
