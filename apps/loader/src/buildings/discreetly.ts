import { FileError, RowError } from "../errors.js";
import { headedDataset } from "../reading/columns.js";

const QUOTED = / "(?:[^"\\]|\\.)*"/g;
const NAME_LETTER = /[\p{Script=Hangul}\p{Script=Han}]|[A-Za-z]{3}/u;

/** Reads a row without quoting its words in a message: where cells have shifted, any may be an owner's name. */
export function discreetly(readRow: () => void): void {
  try {
    readRow();
  } catch (error) {
    if (error instanceof RowError || error instanceof FileError)
      error.message = error.message.replace(QUOTED, (value) =>
        NAME_LETTER.test(value) ? "" : value,
      );
    throw error;
  }
}

/** A table of buildings, units or shops, whose rows can name people. */
export const discreetTable: typeof headedDataset = (layout) =>
  headedDataset({
    ...layout,
    ignoresUnits: true,
    read: (row, out, edition) =>
      discreetly(() => layout.read(row, out, edition)),
  });
