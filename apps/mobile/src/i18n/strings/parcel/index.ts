import { defineStrings } from "../../defineStrings";
import { deals } from "./deals";
import { market } from "./market";
import { panel } from "./panel";
import { placement } from "./placement";
import { registers } from "./registers";

const wordsIn = (language: "en" | "ko") => ({
  ...panel[language],
  ...deals[language],
  ...market[language],
  ...registers[language],
  placement: placement[language],
});

export const parcel = defineStrings({ en: wordsIn("en"), ko: wordsIn("ko") });
