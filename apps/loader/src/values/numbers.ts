import { FileError, quoted, RowError } from "../errors.js";
import { textOrNull } from "./text.js";

const PLAIN = /^[-+]?(\d{1,15}(\.\d*)?|\.\d+)$/;
const GROUPED = /^[-+]?[1-9]\d{0,2}([,\s']\d{3}){1,4}(\.\d*)?$/;
const DECIMAL_COMMA = /^[-+]?\d[\d.\s]*,\d+$/;
const UNIT = /(?<=\d) ?(%|m2)$/;
const EXPONENT = /^[\d.]+e[-+]?\d+$/i;
const DOT_GROUPED = /^[-+]?[1-9]\d{0,2}(\.\d{3})+$/;

/** Reads `1,234.5`, `1 234.5` or `.49`. A blank gives null, and anything else rejects the row. */
export function readNumber(
  cell: string | undefined,
  field: string,
): number | null {
  const text = textOrNull(cell);
  if (text === null) return null;
  if (PLAIN.test(text)) return Number(text);
  const ascii = text.normalize("NFKC").replace("−", "-").replace(UNIT, "");
  if (PLAIN.test(ascii) || GROUPED.test(ascii))
    return Number(ascii.replace(/[,\s']/g, ""));
  // In such a file 84,993 would pass as thousands, so no row of it can be trusted.
  if (DECIMAL_COMMA.test(ascii)) {
    throw new FileError(
      `${field} ${quoted(text)} has a decimal comma; save the file with decimal points`,
    );
  }
  const cause = EXPONENT.test(ascii)
    ? "may have been rounded by a spreadsheet; write it in full"
    : "is not a number";
  throw new RowError(`${field} ${quoted(text)} ${cause}`);
}

/** For areas and prices, where sources write 0 for "unknown". */
export function readPositive(
  cell: string | undefined,
  field: string,
): number | null {
  const value = readNumber(cell, field);
  return value !== null && value > 0 ? value : null;
}

export function readInteger(
  cell: string | undefined,
  field: string,
): number | null {
  const text = textOrNull(cell);
  if (text === null) return null;
  if (DOT_GROUPED.test(text)) {
    throw new RowError(
      `${field} ${quoted(text)} may use a point for thousands; write it without one`,
    );
  }
  const value = readNumber(text, field);
  if (value !== null && !Number.isInteger(value))
    throw new RowError(`${field} ${quoted(text)} is not a whole number`);
  return value;
}

/** Digits past 2^53 are lost, and must not pass for a PNU or a key. */
export function numberText(value: number): string {
  return Math.abs(value) > Number.MAX_SAFE_INTEGER
    ? value.toExponential()
    : String(value);
}
