import { readPositive } from "../../values/numbers.js";
import { required, textOrNull } from "../../values/text.js";
import { readBlock } from "../labels.js";
import { soleOwnerBuildingName } from "../../values/owner-names.js";
import { floorOf, requiredKey, ROOFTOP } from "../register/fields.js";
import { registerDatasets } from "../register/layout.js";
import { REGISTER } from "../sources.js";
import { FLOORS } from "../titles/stages.js";

export const registerFloors = registerDatasets({
  title: "Building register 04, floors",
  source: REGISTER,
  marks: ["mgmBldrgstPk", "flrGbCd", "flrNo", "area"],
  bulk: {
    width: 33,
    lotAt: 4,
    positions: {
      mgmBldrgstPk: 0,
      dongNm: 17,
      flrGbCd: 18,
      flrNo: 20,
      mainPurpsCdNm: 26,
      area: 28,
      crtnDay: 32,
    },
  },
  read(row, { pnu, edition }, out) {
    const isRooftop = row.flrGbCd === ROOFTOP;
    out.put(FLOORS, {
      pnu,
      register_key: requiredKey(row.mgmBldrgstPk),
      floor: required(
        floorOf(row) ?? (isRooftop ? 1 : null),
        "the floor number",
      ),
      is_rooftop: isRooftop,
      use_name: textOrNull(row.mainPurpsCdNm) ?? "",
      block: readBlock(row.dongNm, soleOwnerBuildingName),
      area_m2: readPositive(row.area, "the area"),
      edition,
    });
  },
});
