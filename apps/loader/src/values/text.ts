import { isPnu } from "@piljido/domain";
import { quoted, RowError } from "../errors.js";

/** Sources write "nothing" as an empty cell, a space or a dash. */
export function textOrNull(cell: string | undefined): string | null {
  const text = cell?.trim();
  return text && text !== "-" ? text : null;
}

export function required<Value>(
  value: Value | null | undefined,
  field: string,
): Value {
  if (value === null || value === undefined)
    throw new RowError(`${field} is missing`);
  return value;
}

export function readPnu(cell: string | undefined): string {
  const text = required(textOrNull(cell), "the PNU");
  if (isPnu(text)) return text;
  const cause = /e\+/i.test(text)
    ? "was turned into a number by a spreadsheet"
    : "is not 19 digits";
  throw new RowError(`PNU ${quoted(text)} ${cause}`);
}
