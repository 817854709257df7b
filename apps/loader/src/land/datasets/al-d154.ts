import { hasNumberedColumns, lotShapes } from "../lot-datasets.js";
import { planEntriesOf } from "../plan-entries.js";
import { LAND_PLANS } from "../sources.js";

export const planShapes = lotShapes({
  title: "AL_D154 land use plans",
  source: LAND_PLANS,
  fits: (fields) =>
    hasNumberedColumns(fields, { pnuAt: 0, lastAt: [11, 12] }) &&
    /^(포함|저촉|접함)/.test(fields.A10 ?? ""),
  recordOf: ({ A0, A2, A6, A7 = "", A8 = "", A9 = "", A11 }) => ({
    pnu: A0,
    dongName: A2,
    label: A6,
    dataDate: A11,
    plans: planEntriesOf(A7, A8, A9),
  }),
});
