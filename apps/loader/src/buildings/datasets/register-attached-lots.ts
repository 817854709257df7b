import { registerPnu } from "../register/fields.js";
import { registerDatasets } from "../register/layout.js";
import { REGISTER } from "../sources.js";
import { ATTACHED_LOTS } from "../titles/stages.js";

export const registerAttachedLots = registerDatasets({
  title: "Building register 05, attached lots",
  source: REGISTER,
  marks: ["atchSigunguCd", "atchBjdongCd", "atchPlatGbCd", "atchBun", "atchJi"],
  bulk: {
    width: 33,
    lotAt: 8,
    positions: {
      atchSigunguCd: 23,
      atchBjdongCd: 24,
      atchPlatGbCd: 25,
      atchBun: 26,
      atchJi: 27,
      crtnDay: 32,
    },
  },
  read(row, { pnu }, out) {
    out.put(ATTACHED_LOTS, {
      pnu,
      attached_pnu: registerPnu(
        `${row.atchSigunguCd}${row.atchBjdongCd}`,
        row.atchPlatGbCd,
        row.atchBun,
        row.atchJi,
      ),
    });
  },
});
