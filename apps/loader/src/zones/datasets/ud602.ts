import { quoted, RowError } from "../../errors.js";
import { parseDate } from "../../values/dates.js";
import { GYEONGGI, SEOUL } from "../sources.js";
import { readKind } from "./words.js";
import { zoneLayer } from "./zone-dataset.js";

/** Office, district, notice year, notice number, class and serial. */
const MNUM = /^\w{7}(\d{5})(\w{4})(\w{4})UDT(\d{3})/i;
const BUILDING_FREEZE = "999";
const PROVINCES: Partial<Record<string, string>> = { 11: SEOUL, 41: GYEONGGI };

export const ud602 = zoneLayer("ud602", {
  matches: (fields) => MNUM.test(fields.MNUM ?? ""),
  read({ MNUM: ref = "", ALIAS, REMARK, NTFDATE, COL_ADM_SE = "" }) {
    const [, district, year = "", number, zoneClass] = MNUM.exec(ref) ?? [];
    if (!district)
      throw new RowError(`MNUM ${quoted(ref)} is not a renewal zone's`);
    const names = [ALIAS ?? "", REMARK ?? ""].filter(Boolean);
    const date = parseDate(NTFDATE);
    const isNumbered =
      /^(19|20)\d\d$/.test(year) &&
      Number(number) > 0 &&
      (date?.startsWith(year) ?? true);
    return {
      dated: date,
      outline: {
        ref,
        names,
        districtCode: /^\d\d(?!000)\d{3}$/.test(COL_ADM_SE)
          ? COL_ADM_SE
          : district,
        notice: isNumbered
          ? { date, ref: `고시 제${year}-${Number(number)}호` }
          : null,
        noticedOn: date ?? (isNumbered ? `${year}-12-31` : null),
        sido: PROVINCES[district.slice(0, 2)] ?? district,
        method: readKind(names.join()).method,
        ...((zoneClass === BUILDING_FREEZE ||
          /주거환경(개선|관리)|해제/.test(names.join())) && {
          isOutOfScope: true,
        }),
      },
    };
  },
});
