import type { IsoDate } from "@piljido/domain";
import { FileError, RowError } from "../errors.js";
import { editionInName } from "../files/edition.js";
import { isBlank } from "../files/table.js";
import type { TableDataset } from "./dataset.js";
import type { Output } from "./output.js";

/** Our name for each column, with its heading or its several headings. */
export type Headings<Name extends string> = Record<Name, string | string[]>;

export interface Header<Name extends string> {
  /** Rows up to and including the header. */
  skip: number;
  has(name: Name): boolean;
  /** Trimmed cells by name; a column that the file lacks reads as blank. */
  pick(cells: string[]): Record<Name, string>;
}

/** Headings compare without case, spaces or underscores, and with ㎡ as m2. */
export function headingKey(heading: string): string {
  return heading
    .normalize("NFKC")
    .replace(/[\s_"]/g, "")
    .toLowerCase();
}

/** Units come and go between editions: `연면적(㎡)`. */
export function withoutUnit(heading: string): string {
  return heading
    .normalize("NFKC")
    .replace(/\((?:m2?|%|세대|가구|대|원)\)\s*$/i, "");
}

/** Data tools write the code 10 as `10.0`, and guard it from spreadsheets as `="10"`. */
function plainCell(cell = ""): string {
  const text = cell.trim();
  return text.endsWith(".0") || text.startsWith("=")
    ? text.replace(/^(?:(-?\d+)\.0|="(.*)")$/, "$1$2")
    : text;
}

/** Finds the first row of a table's head that has every required heading. */
export function findHeader<
  Required extends string,
  Optional extends string = never,
>(
  head: string[][],
  required: Headings<Required>,
  optional?: Headings<Optional>,
): Header<Required | Optional> | null {
  for (const [rowIndex, row] of head.entries()) {
    const keys = row.map(headingKey);
    const locate = (headings: string | string[]) =>
      [headings]
        .flat()
        .map((heading) => keys.indexOf(headingKey(heading)))
        .find((index) => index >= 0) ?? -1;
    if (
      Object.values<string | string[]>(required).some(
        (headings) => locate(headings) < 0,
      )
    )
      continue;

    const positions = Object.entries<string | string[]>({
      ...optional,
      ...required,
    }).map(([name, headings]) => [name, locate(headings)] as const);
    const repeated = positions.find(
      ([, index]) =>
        index >= 0 && keys.lastIndexOf(keys[index] ?? "") !== index,
    );
    if (repeated)
      throw new FileError(`it has two columns named ${row[repeated[1]]}`);
    const present = positions.filter(([, index]) => index >= 0);
    const blanks = Object.fromEntries(positions.map(([name]) => [name, ""]));
    return {
      skip: rowIndex + 1,
      has: (wanted) => present.some(([name]) => name === wanted),
      pick(cells) {
        if (cells.length > row.length && !isBlank(cells.slice(row.length))) {
          throw new RowError(
            `it has ${cells.length} cells but the header has ${row.length}`,
          );
        }
        const picked: Record<string, string> = { ...blanks };
        for (const [name, index] of present)
          picked[name] = plainCell(cells[index]);
        return picked;
      },
    };
  }
  return null;
}

export interface HeadedLayout<
  Required extends string,
  Optional extends string,
> extends Pick<TableDataset, "title" | "source"> {
  required: Headings<Required>;
  optional?: Headings<Optional>;
  /** The file's headings may end in a unit that the layout's leave out. */
  ignoresUnits?: boolean;
  read(
    row: NoInfer<Record<Required | Optional, string>>,
    out: Output,
    editionInName: IsoDate | null,
  ): void;
}

/** A table dataset that is known, and read, by its headings alone. */
export function headedDataset<
  Required extends string,
  Optional extends string = never,
>(layout: HeadedLayout<Required, Optional>): TableDataset {
  const { title, source, required, optional, ignoresUnits } = layout;
  return {
    format: "table",
    title,
    source,
    required,
    optional,
    open(head, file) {
      const header = findHeader(
        ignoresUnits ? head.map((row) => row.map(withoutUnit)) : head,
        required,
        optional,
      );
      if (!header) return null;
      const edition = editionInName(file.name);
      return {
        skip: header.skip,
        read: (cells, out) => layout.read(header.pick(cells), out, edition),
      };
    },
  };
}
