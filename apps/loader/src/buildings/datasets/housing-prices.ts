import { discreetTable } from "../discreetly.js";
import { registerPnu } from "../register/fields.js";
import { HOUSING_PRICES } from "../sources.js";
import { PRICE_HEADINGS, stagePricedUnit } from "../units/stage-unit.js";

export const housingPrices = discreetTable({
  title: "Official housing prices",
  source: HOUSING_PRICES,
  required: {
    ...PRICE_HEADINGS,
    dongCode: "법정동코드",
    landKind: "특수지코드",
    main: "본번",
    sub: "부번",
  },
  optional: { month: "기준월", name: "단지명", registerKey: "건축물대장PK" },
  read: (row, out) =>
    stagePricedUnit(
      registerPnu(row.dongCode, row.landKind, row.main, row.sub),
      row,
      out,
    ),
});
