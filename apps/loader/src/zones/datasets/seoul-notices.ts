import type { IsoDate } from "@piljido/domain";
import { readDate } from "../../values/dates.js";
import { readInteger } from "../../values/numbers.js";
import type { Notice } from "../source-rows.js";
import { SEOUL } from "../sources.js";
import { readArea, readIdentity } from "./cells.js";
import { readKind } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

/** Many numbers have lost their hyphen: 제2008307호 is 제2008-307호. */
function parseNotice(cell: string, date: IsoDate | null): Notice | undefined {
  const [, year, number] = /((?:19|20)\d\d)-?제?(\d{1,4})/.exec(cell) ?? [];
  if (!year || !date?.startsWith(year)) return undefined;
  const issuer = /^서울(?:특별)?시(?:\s?[가-힣]+구)?/.exec(cell)?.[0] ?? "";
  return { date, ref: `${issuer} 고시 제${year}-${Number(number)}호`.trim() };
}

/** A notice here may be an amendment, so it names a designation date but never sets one. */
export const seoulNotices = zoneTable("seoul-notices", {
  required: {
    name: "정비구역명",
    district: "시군구명",
    number: "고시번호",
    date: "고시일",
  },
  optional: {
    dong: "법정동명",
    main: "번",
    sub: "지",
    kind: "사업시행방식",
    area: "정비구역면적(제곱미터)",
  },
  read(row) {
    const lot = [row.main, row.sub].map((part) =>
      readInteger(part, "lot number"),
    );
    const date = readDate(row.date, "notice date");
    return {
      dated: date,
      project: {
        sido: SEOUL,
        ...readIdentity({
          ...row,
          address: `${row.dong} ${lot.filter(Boolean).join("-")}`,
        }),
        ...readKind(row.kind),
        areaM2: readArea(row.area),
        notices: { designated: parseNotice(row.number, date) },
      },
    };
  },
});
