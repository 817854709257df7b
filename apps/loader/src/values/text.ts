import { isPnu } from "@piljido/domain";
import { quoted, RowError } from "../errors.js";

/** How sources, and the tools that their files pass through, write "nothing". */
const NOTHING = new Set("- NULL null NaN nan NA N/A n/a #N/A".split(" "));

export function textOrNull(cell: string | undefined): string | null {
  const text = cell?.trim();
  return text && !NOTHING.has(text) ? text : null;
}

export function required<Value>(
  value: Value | null | undefined,
  field: string,
): Value {
  if (value === null || value === undefined)
    throw new RowError(`${field} is missing`);
  return value;
}

/** `37-16`, or what is left of `3-5` once it was taken for a date. */
const HAS_SUB_NUMBER =
  /^(?:산 ?)?\d+(?:-0*[1-9]|월|-[a-z]{3}$)|^[a-z]{3}-\d+$/i;

/** A spreadsheet keeps 15 digits, which turns lot 37-16 into lot 37. The row's `lot` shows that. */
export function readPnu(cell: string | undefined, lot = ""): string {
  const text = required(textOrNull(cell), "the PNU");
  const isRounded = text.endsWith("0000") && HAS_SUB_NUMBER.test(lot);
  if (isPnu(text) && !isRounded) return text;
  const cause =
    isRounded || /e\+/i.test(text)
      ? "was turned into a number by a spreadsheet"
      : "is not 19 digits";
  throw new RowError(`PNU ${quoted(text)} ${cause}`);
}
