import { pastDate } from "../past-dates.js";
import { requiredKey } from "../register/fields.js";
import { registerDatasets } from "../register/layout.js";
import { REGISTER } from "../sources.js";
import { stagePrice } from "../units/stage-unit.js";

export const registerPrices = registerDatasets({
  title: "Building register 08, housing prices",
  source: REGISTER,
  marks: ["mgmBldrgstPk", "hsprc"],
  bulk: {
    width: 25,
    lotAt: 8,
    positions: { mgmBldrgstPk: 0, stdDay: 22, hsprc: 23, crtnDay: 24 },
  },
  read: (row, { pnu }, out) =>
    stagePrice(
      pnu,
      requiredKey(row.mgmBldrgstPk),
      pastDate(row.stdDay),
      row.hsprc,
      out,
    ),
});
