import { quoted, RowError } from "../../errors.js";
import { headedDataset } from "../../reading/columns.js";
import { required, textOrNull } from "../../values/text.js";
import { DONG_CODE_SOURCE, readRegionCode, tidyName } from "../codes.js";
import { AUTHORITY, REGIONS } from "../stages.js";

const STATES = ["존재", "현존", "폐지"];

export const codeList = headedDataset({
  title: "dong code list",
  source: DONG_CODE_SOURCE,
  required: {
    code: "법정동코드",
    name: "법정동명",
    state: ["폐지여부", "폐지구분"],
  },
  read({ code, name, state }, out) {
    if (!STATES.includes(state))
      throw new RowError(`폐지여부 ${quoted(state)} is neither 존재 nor 폐지`);
    out.put(REGIONS, {
      code: readRegionCode(code),
      name: tidyName(required(textOrNull(name), "법정동명")),
      authority: AUTHORITY.codeList,
      is_abolished: state === "폐지",
    });
  },
});
