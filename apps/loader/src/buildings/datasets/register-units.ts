import { registerDatasets } from "../register/layout.js";
import { REGISTER } from "../sources.js";
import { stageRegisterUnit } from "../units/stage-unit.js";

/** Bulk files 09 and 06 begin alike. */
export const UNIT_POSITIONS = {
  mgmBldrgstPk: 0,
  bldNm: 7,
  dongNm: 21,
  hoNm: 22,
  flrGbCd: 23,
  flrNo: 25,
};

export const registerUnits = registerDatasets({
  title: "Building register 09, units",
  source: REGISTER,
  marks: ["mgmBldrgstPk", "hoNm"],
  bulk: { width: 27, lotAt: 8, positions: { ...UNIT_POSITIONS, crtnDay: 26 } },
  read: stageRegisterUnit,
});
