import type { Step } from "../../pipeline/step.js";
import { dongsWrittenBy, mergeStage } from "../../sql/merge-newest.js";
import { mergeParts } from "../register/merge-parts.js";
import { ATTACHED_LOTS, FLOORS, PERMITS } from "./stages.js";

export const linkDetails: Step = {
  title: "Linking floors, attached lots and permits",
  async run(context) {
    await mergeParts(context, {
      stage: FLOORS,
      table: "building_floor",
      partKeys: ["floor", "is_rooftop", "use_name"],
      labels: ["block"],
      change: "buildings",
    });
    if (context.hasRows(ATTACHED_LOTS)) {
      await context.markChangedBy(
        "buildings",
        dongsWrittenBy(`INSERT INTO attached_lot AS known
          SELECT DISTINCT pnu, attached_pnu FROM ${ATTACHED_LOTS.table} WHERE pnu <> attached_pnu ON CONFLICT DO NOTHING`),
      );
    }
    await mergeStage(context, PERMITS, ["pnu", "permit_key"], "buildings");
  },
};
