import { hasNumberedColumns, lotShapes } from "../lot-datasets.js";
import { CADASTRE } from "../sources.js";

export const cadastreShapes = lotShapes({
  title: "AL_D002 cadastral map",
  source: CADASTRE,
  fits: (fields) => hasNumberedColumns(fields, { pnuAt: 1, lastAt: [6, 7] }),
  recordOf: ({ A1, A3, A5, A6 }) => ({
    pnu: A1,
    dongName: A3,
    label: A5,
    dataDate: A6,
  }),
});
