import { isoDate, koreanDate, type IsoDate } from "@piljido/domain";
import { rememberingLast } from "../collections.js";
import { quoted, RowError } from "../errors.js";
import { readInteger } from "../values/numbers.js";
import { required, textOrNull } from "../values/text.js";

const WON_PER_UNIT = 10_000;
const EARLIEST_CONTRACT = "1970-01-01";
const COMPACT_MONTH = /^(\d{4})(\d{2})(?:\.0+)?$/;
const SEPARATED_MONTH = /^(\d{4}|\d{2})[-./년](\d{1,2})(?:월|\.|[-./]0?1)?$/;

/** The ministry counts in units of 10,000 won. */
export function readWon(cell: string, field: string): number | null {
  if (/,\d{4}/.test(cell))
    throw new RowError(
      `${field} ${quoted(cell)} has a misplaced comma, so its size is in doubt`,
    );
  const units = readInteger(cell, field);
  return units === null ? null : units * WON_PER_UNIT;
}

/** Reads `202510`, `2025-10` or `25.10` as `2025-10`. */
function parseMonth(cell: string): string | null {
  const text = cell.replace(/[\s,]/g, "");
  const [, year, month] =
    COMPACT_MONTH.exec(text) ?? SEPARATED_MONTH.exec(text) ?? [];
  // As a number, 2025.10 loses its zero and reads like January.
  if (year === undefined || /^\d+\.1$/.test(text)) return null;
  return Number(month) >= 1 && Number(month) <= 12
    ? `${year.padStart(4, "20")}-${month?.padStart(2, "0")}`
    : null;
}

const dayInKoreaAt = rememberingLast((time: number) =>
  koreanDate(new Date(time)),
);

export function readContractDate(monthCell: string, dayCell: string): IsoDate {
  const month = parseMonth(
    required(textOrNull(monthCell), "the contract month"),
  );
  if (!month)
    throw new RowError(
      `contract month ${quoted(monthCell)} is not a month; write it as 202401`,
    );
  const day = required(
    readInteger(dayCell.replace(/일$/, ""), "contract day"),
    "the contract day",
  );
  const date = isoDate(Number(month.slice(0, 4)), Number(month.slice(5)), day);
  if (!date || date < EARLIEST_CONTRACT)
    throw new RowError(`contract date ${month}-${day} is not a possible day`);
  if (date > dayInKoreaAt(Date.now()))
    throw new RowError(`contract date ${date} lies in the future`);
  return date;
}

/** Reads `202510~202610` or `25.07~27.07`. */
export function parseLeaseTerm(
  cell: string,
): [start: string | null, end: string | null] {
  const [start = "", end = ""] = cell.split("~");
  return [parseMonth(start), parseMonth(end)];
}

/** 0 and 1900 stand for "unknown". */
export function readBuildYear(cell: string): number | null {
  const year = readInteger(cell, "build year");
  return year !== null && year > 1900 && year < 2200 ? year : null;
}

/** True or false for the two known words, and null for a blank or any other. */
export function flagOf(cell: string, yes: string, no: string): boolean | null {
  return cell === yes ? true : cell === no ? false : null;
}

/** Commercial files cut the ending off the name that land files and the cadastre use. */
export function fullZoning(cell: string): string | null {
  return (
    textOrNull(cell)
      ?.replace(/(주거|상업|공업|녹지|관리|농림|보전)$/, "$1지역")
      .replace(/^개발제한$/, "개발제한구역") ?? null
  );
}
