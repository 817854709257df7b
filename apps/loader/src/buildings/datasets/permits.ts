import { textOrNull } from "../../values/text.js";
import { pastDate } from "../past-dates.js";
import { factCells } from "../register/fact-cells.js";
import { requiredKey } from "../register/fields.js";
import { registerDatasets } from "../register/layout.js";
import { BUILDING_PERMITS } from "../sources.js";
import { readFacts } from "../titles/facts.js";
import { PERMITS } from "../titles/stages.js";

/** 신축, written 0100. */
const NEW_BUILDING = 100;

export const permits = registerDatasets({
  title: "Building permits",
  source: BUILDING_PERMITS,
  marks: ["mgmPmsrgstPk", "archGbCd", "realStcnsDay", "useAprDay"],
  bulk: {
    width: 41,
    lotAt: 3,
    positions: {
      mgmPmsrgstPk: 0,
      bldNm: 2,
      archGbCd: 19,
      platArea: 21,
      archArea: 22,
      bcRat: 23,
      totArea: 24,
      vlRat: 26,
      mainPurpsCd: 29,
      mainPurpsCdNm: 30,
      hhldCnt: 31,
      fmlyCnt: 33,
      realStcnsDay: 37,
      useAprDay: 39,
      crtnDay: 40,
    },
  },
  read(row, { pnu, edition }, out) {
    const startedOn = pastDate(row.realStcnsDay);
    if (Number(row.archGbCd) !== NEW_BUILDING || startedOn === null) return;
    out.put(PERMITS, {
      pnu,
      permit_key: requiredKey(row.mgmPmsrgstPk),
      started_on: startedOn,
      // Even a mistyped approval date says that the work is over.
      is_finished: textOrNull(row.useAprDay) === null ? null : true,
      facts: readFacts(factCells(row)),
      edition,
    });
  },
});
