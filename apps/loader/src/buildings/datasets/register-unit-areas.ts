import { readPositive } from "../../values/numbers.js";
import { floorOf } from "../register/fields.js";
import { registerDatasets } from "../register/layout.js";
import { REGISTER } from "../sources.js";
import { stageRegisterUnit } from "../units/stage-unit.js";
import { UNIT_AREAS } from "../units/stages.js";
import { UNIT_POSITIONS } from "./register-units.js";

const EXCLUSIVE = 1;

export const registerUnitAreas = registerDatasets({
  title: "Building register 06, unit areas",
  source: REGISTER,
  marks: ["mgmBldrgstPk", "exposPubuseGbCd", "area"],
  bulk: {
    width: 39,
    lotAt: 8,
    positions: {
      ...UNIT_POSITIONS,
      exposPubuseGbCd: 26,
      mainPurpsCd: 34,
      area: 37,
      crtnDay: 38,
    },
  },
  read(row, origin, out) {
    if (Number(row.exposPubuseGbCd) !== EXCLUSIVE) return;
    out.put(UNIT_AREAS, {
      pnu: origin.pnu,
      register_key: stageRegisterUnit(row, origin, out),
      part: `${floorOf(row) ?? ""} ${(row.mainPurpsCd ?? "").padStart(5, "0")}`,
      area_m2: readPositive(row.area, "the area"),
      edition: origin.edition,
    });
  },
});
