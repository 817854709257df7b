import { basename } from "node:path";
import { FileError, quoted, RowError } from "../../errors.js";
import { findHeader } from "../../reading/columns.js";
import type { TableDataset } from "../../reading/dataset.js";
import { readInteger } from "../../values/numbers.js";
import { required, textOrNull } from "../../values/text.js";
import { pastDate } from "../past-dates.js";
import { AGENCY_LIST } from "../sources.js";
import { readPoint } from "../themes/read-point.js";
import { AGENCIES } from "../themes/stages.js";

const REQUIRED = {
  office: "개방자치단체코드",
  number: "관리번호",
  name: "사업장명",
  status: ["영업상태코드", "영업상태구분코드"],
  x: ["좌표정보(X)", "좌표정보X(EPSG5174)"],
  y: ["좌표정보(Y)", "좌표정보Y(EPSG5174)"],
};
const OPTIONAL = {
  service: "개방서비스명",
  trade: "문화체육업종명",
  kind: "업태구분명",
  edition: ["최종수정일자", "최종수정시점", "데이터갱신일자"],
};

const AGENCY_TRADE = /대중문화\s?예술\s?기획|pop_culture_art_planners|agenc/i;
const LOCALDATA_SRID = 5174;
const OPEN = 1;

/** Every trade's licence list has these columns, so the rows must say which trade it is. */
export const agencies: TableDataset = {
  format: "table",
  title: "Entertainment agencies",
  source: AGENCY_LIST,
  required: REQUIRED,
  open(head, file) {
    const header = findHeader(head, REQUIRED, OPTIONAL);
    if (!header) return null;
    const isNamedSo = AGENCY_TRADE.test(basename(file.name));
    let hasAgency = false;
    let otherTrade = "";
    return {
      skip: header.skip,
      read(cells, out) {
        const row = header.pick(cells);
        const trade = row.service || row.trade || row.kind;
        if (AGENCY_TRADE.test(trade)) hasAgency = true;
        else if (trade) {
          otherTrade ||= trade;
          throw new RowError(`its trade is ${quoted(trade)}`);
        }
        const isOpen = Number(row.status) === OPEN;
        const edition = pastDate(row.edition);
        // A closed one is kept by its number alone, so that an older file cannot reopen it.
        out.put(AGENCIES, {
          id: `${readInteger(row.office, "the office code")}-${required(textOrNull(row.number), "the licence number")}`,
          is_open: isOpen,
          name: isOpen ? textOrNull(row.name) : null,
          point: isOpen
            ? required(readPoint(row.x, row.y, LOCALDATA_SRID), "its position")
            : null,
          edition,
        });
        out.dated(edition);
      },
      finish() {
        if (hasAgency) return;
        if (otherTrade)
          throw new FileError(
            `it lists ${quoted(otherTrade)} licences, not entertainment agencies (대중문화예술기획업)`,
          );
        if (!isNamedSo)
          throw new FileError(
            "it is a licence list that names no trade; if it lists entertainment agencies, put 대중문화예술기획업 in its file name",
          );
      },
    };
  },
};
