import type { Step } from "../../pipeline/step.js";
import { mergeStage } from "../../sql/merge-newest.js";
import { mergeParts } from "../register/merge-parts.js";
import { UNIT_AREAS, UNIT_PRICES, UNITS } from "./stages.js";

export const linkUnits: Step = {
  title: "Linking units",
  async run(context) {
    await mergeStage(context, UNITS, ["pnu", "record_key"], "units");
    await mergeStage(
      context,
      UNIT_PRICES,
      ["pnu", "record_key", "year"],
      "units",
    );
    await mergeParts(context, {
      stage: UNIT_AREAS,
      table: "unit_area",
      partKeys: ["part"],
      change: "units",
    });
  },
};
