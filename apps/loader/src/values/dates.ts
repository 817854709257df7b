import { isoDate, type IsoDate, type PartialDate } from "@piljido/domain";
import { quoted, RowError } from "../errors.js";
import { textOrNull } from "./text.js";

const COMPACT = /^(\d{4})(\d{2})(\d{2})(?:\d{6}|\.0+)?$/;
const YEAR_FIRST =
  /^['‘’]?(\d{4}|\d{2})\s?[-./년]\s?(\d{1,2})\s?[-./월]\s?(\d{1,2})(?:\s?[.일])?(?:[\sT].*)?$/;
const YEAR_LAST = /^\d{1,2}[-./]\d{1,2}[-./]\d{4}/;

/** Two-digit years up to this one belong to the 2000s. */
const CENTURY_PIVOT = 60;

/** Reads the year-first spellings used in Korea: `20240102`, `2024. 1. 2.`, `24.01.02`, `2024년 1월 2일`. */
export function parseDate(cell: string | undefined): IsoDate | null {
  const text = textOrNull(cell) ?? "";
  const [, year, month, day] =
    COMPACT.exec(text) ?? YEAR_FIRST.exec(text) ?? [];
  if (year === undefined) return null;
  const century =
    year.length === 4 ? 0 : Number(year) <= CENTURY_PIVOT ? 2000 : 1900;
  return isoDate(century + Number(year), Number(month), Number(day));
}

/** A blank gives null, and anything that is no date rejects the row. */
export function readDate(
  cell: string | undefined,
  field: string,
): IsoDate | null {
  const text = textOrNull(cell);
  if (text === null) return null;
  const date = parseDate(text);
  if (date) return date;
  const cause = YEAR_LAST.test(text)
    ? "may have its day or its month first"
    : "is not a date";
  throw new RowError(
    `${field} ${quoted(text)} ${cause}; write it as 2024-01-31`,
  );
}

/** Keeps as much of a register's date as is sound: `19831100` gives `1983-11`, and `1997111` gives `1997`. */
export function parsePartialDate(cell: string | undefined): PartialDate | null {
  const text = (textOrNull(cell) ?? "").replace(/^\d{4}[\d ]{4}$/, (padded) =>
    padded.replaceAll(" ", "0"),
  );
  const date = parseDate(text);
  if (date) return date;
  const year = /^(1[3-9]|20)\d{2}/.exec(text)?.[0];
  if (!year) return null;
  const [, compactMonth, separatedMonth] =
    /^\d{4}(?:(\d{2})(?:\d{2})?$|[-./년]\s?(\d{1,2}))/.exec(text) ?? [];
  return (
    isoDate(Number(year), Number(compactMonth ?? separatedMonth), 1)?.slice(
      0,
      7,
    ) ?? year
  );
}

/** Korea's day begins before UTC's. */
const SLACK_MS = 86_400_000;

/** A future date is a slip. As an edition it would outrank every later file. */
export function unlessFuture(date: string | null): string | null {
  return date !== null && Date.parse(date) <= Date.now() + SLACK_MS
    ? date
    : null;
}
