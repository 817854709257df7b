import { registerDatasets } from "../register/layout.js";
import { factCells } from "../register/fact-cells.js";
import { REGISTER } from "../sources.js";
import { readFacts } from "../titles/facts.js";
import { RECORDS } from "../titles/stages.js";

export const registerTitles = registerDatasets({
  title: "Building register 03, titles",
  source: REGISTER,
  marks: ["totArea", "grndFlrCnt", "useAprDay"],
  bulk: {
    width: 77,
    lotAt: 8,
    positions: {
      mgmBldrgstPk: 0,
      regstrGbCd: 1,
      newPlatPlc: 6,
      bldNm: 7,
      dongNm: 22,
      mainAtchGbCd: 23,
      platArea: 25,
      archArea: 26,
      bcRat: 27,
      totArea: 28,
      vlRat: 30,
      strctCd: 31,
      strctCdNm: 32,
      mainPurpsCd: 34,
      mainPurpsCdNm: 35,
      hhldCnt: 40,
      fmlyCnt: 41,
      heit: 42,
      grndFlrCnt: 43,
      ugrndFlrCnt: 44,
      rideUseElvtCnt: 45,
      emgenUseElvtCnt: 46,
      indrMechUtcnt: 50,
      oudrMechUtcnt: 52,
      indrAutoUtcnt: 54,
      oudrAutoUtcnt: 56,
      useAprDay: 60,
      crtnDay: 74,
    },
  },
  read(row, { pnu, edition, downloadedOn, extent }, out) {
    const isNamedLater =
      downloadedOn !== null && downloadedOn > (edition ?? "");
    out.put(RECORDS, {
      pnu,
      source: "register",
      facts: readFacts(factCells(row)),
      edition: isNamedLater ? downloadedOn : edition,
      extent,
    });
  },
});
