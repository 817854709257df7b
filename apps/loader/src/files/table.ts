export interface TableRow {
  line: number;
  cells: string[];
  /** Why the row cannot be read. */
  fault?: string;
}

/** A text table or a sheet. Empty rows are left out of both the head and the batches. */
export interface Table {
  /** The first rows, by which datasets know their files. */
  head: string[][];
  batches(): AsyncIterable<TableRow[]> | Iterable<TableRow[]>;
}

export const HEAD_ROWS = 40;

export function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

const TOTAL = /^(?:[합총소]\s*계|총합계|(?:grand |sub)?total)\s*:?$/i;
const REMARK =
  /^(?:[※*#]|주\s?[):]|[합총]\s?계|총\s?[\d,]+|출처|자료|작성|출력|(?:total|source|note|generated|exported)\b)/i;

/** A sum or a remark, as people put under a table. */
export function isFooter(cells: string[]): boolean {
  const first = cells.find((cell) => cell !== "")?.trim() ?? "";
  return TOTAL.test(first) || (REMARK.test(first) && isBlank(cells.slice(1)));
}
