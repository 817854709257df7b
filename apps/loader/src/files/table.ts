export interface TableRow {
  line: number;
  cells: string[];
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
