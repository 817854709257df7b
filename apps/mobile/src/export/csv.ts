import { unparse } from "papaparse";

/** Numbers stay numbers, and null is an empty cell. */
export type Cell = string | number | null;
export type Table = Cell[][];

/** Without it, Korean Excel reads the file as CP949. */
const BYTE_ORDER_MARK = "\uFEFF";
const ROWS_AT_A_TIME = 500;
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)(?:[\d\s.,:/()%₩$+e년월일시분초-]|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|[ap]m)+$/i;

/** Excel would turn lot 3-16 into a date and round a PNU. A tab after them keeps them text, with no formula. */
function keptAsText(cell: Cell): Cell {
  const wouldConvert =
    typeof cell === "string" &&
    NUMBER_OR_DATE.test(cell) &&
    !ISO_DATE.test(cell);
  return wouldConvert ? `${cell}\t` : cell;
}

export function csvLines(table: Table): string {
  const rows = table.map((row) => row.map(keptAsText));
  const text = unparse(rows, {
    quotes: (cell) => typeof cell === "string",
    escapeFormulae: FORMULA_START,
  });
  return `${text}\r\n`;
}

/** Pauses now and then, so that a long list does not freeze the screen. */
export async function toCsv(table: Table): Promise<string> {
  const parts = [BYTE_ORDER_MARK];
  for (let row = 0; row < table.length; row += ROWS_AT_A_TIME) {
    if (row > 0) await new Promise((resume) => setTimeout(resume));
    parts.push(csvLines(table.slice(row, row + ROWS_AT_A_TIME)));
  }
  return parts.join("");
}
