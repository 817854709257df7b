import { hasNumberedColumns, lotShapes } from "../lot-datasets.js";
import { LAND_PRICES } from "../sources.js";

export const priceShapes = lotShapes({
  title: "AL_D150 land prices",
  source: LAND_PRICES,
  fits: (fields) =>
    hasNumberedColumns(fields, { pnuAt: 0, lastAt: [14, 15, 19] }),
  recordOf: (fields) => ({
    pnu: fields.A0,
    dongName: fields.A2,
    label: fields.A6,
    year: fields.A7,
    month: fields.A8,
    price: fields.A9,
    category: fields.A12,
    area: fields.A13,
    dataDate: fields.A14,
    earlierPrices: [fields.A16, fields.A17, fields.A18, fields.A19],
  }),
});
