import { readPositive } from "../../values/numbers.js";
import { readPnu, textOrNull } from "../../values/text.js";
import { derivedId } from "../../collections.js";
import { discreetTable } from "../discreetly.js";
import { readFloorLabel } from "../labels.js";
import { pastDate } from "../past-dates.js";
import { LAND_SHARES } from "../sources.js";
import { readUnitLabels } from "../units/stage-unit.js";
import { UNITS } from "../units/stages.js";

/** The ratio is free text. What is no fraction reads as unknown. */
const NUMBER = String.raw`((?:[1-9]\d{0,2}(?:,\d{3}){1,3}|\d{1,12})(?:\.\d+)?)`;
const FRACTION = new RegExp(`^${NUMBER} ?/ ?${NUMBER}$`);

export const landShares = discreetTable({
  title: "AL_D006 land shares",
  source: LAND_SHARES,
  required: { pnu: "고유번호", block: "동명", ho: "호명", ratio: "대지권비율" },
  optional: {
    lot: "지번",
    serial: "대지권일련번호",
    name: "건축물명",
    floor: "층명",
    room: "실명",
    closure: "폐쇄구분코드",
    edition: "데이터기준일자",
  },
  read(row, out, editionInName) {
    const unit = {
      ...readUnitLabels(row.name, row.block, row.ho),
      floor: readFloorLabel(row.floor),
    };
    const [, top, bottom] = FRACTION.exec(row.ratio) ?? [];
    const edition = pastDate(row.edition) ?? editionInName;
    out.put(UNITS, {
      pnu: readPnu(row.pnu, row.lot),
      record_key: derivedId(
        "shares",
        Number(row.serial),
        unit.block,
        unit.floor,
        unit.ho,
        row.room,
      ),
      source: "shares",
      share_top: readPositive(top, "the land share"),
      share_bottom: readPositive(bottom, "the land share"),
      is_closed: Number(textOrNull(row.closure)) !== 0,
      edition,
      ...unit,
    });
    out.dated(edition);
  },
});
