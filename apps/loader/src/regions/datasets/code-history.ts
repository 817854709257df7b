import { DONG_CODE_PATTERN } from "@piljido/domain";
import { headedDataset } from "../../reading/columns.js";
import { parseDate } from "../../values/dates.js";
import { required, textOrNull } from "../../values/text.js";
import { DONG_CODE_SOURCE, readRegionCode, tidyName } from "../codes.js";
import { AUTHORITY, REGIONS } from "../stages.js";

export const codeHistory = headedDataset({
  title: "dong code history",
  source: DONG_CODE_SOURCE,
  required: {
    code: "법정동코드",
    sido: "시도명",
    district: "시군구명",
    town: "읍면동명",
    village: "리명",
  },
  optional: {
    createdOn: "생성일자",
    abolishedOn: "삭제일자",
    formerCode: "과거법정동코드",
  },
  read(row, out) {
    const words = [
      required(textOrNull(row.sido), "시도명"),
      row.district,
      row.town,
      row.village,
    ];
    out.put(REGIONS, {
      code: readRegionCode(row.code),
      name: tidyName(words.map(textOrNull).join(" ")),
      authority: AUTHORITY.history,
      is_abolished: textOrNull(row.abolishedOn) !== null,
      // Shorter ones belong to a numbering that no PNU ever used.
      former_code: DONG_CODE_PATTERN.test(row.formerCode)
        ? row.formerCode
        : null,
    });
    out.dated(parseDate(row.createdOn));
  },
});
