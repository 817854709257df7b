import { hasNumberedColumns, lotShapes } from "../lot-datasets.js";
import { LAND_TRAITS } from "../sources.js";

export const traitShapes = lotShapes({
  title: "AL_D194 land characteristics",
  source: LAND_TRAITS,
  fits: (fields) => hasNumberedColumns(fields, { pnuAt: 1, lastAt: [26, 27] }),
  recordOf: (fields) => ({
    pnu: fields.A1,
    dongName: fields.A3,
    label: fields.A7,
    year: fields.A8,
    month: fields.A9,
    category: fields.A11,
    area: fields.A12,
    zoning: fields.A14,
    secondZoning: fields.A16,
    actualUse: fields.A18,
    terrain: fields.A20,
    shape: fields.A22,
    frontageCode: fields.A23,
    price: fields.A25,
    dataDate: fields.A26,
  }),
});
