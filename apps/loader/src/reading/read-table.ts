import { FileError, RowError } from "../errors.js";
import {
  HEAD_ROWS,
  isFooter,
  type Table,
  type TableRow,
} from "../files/table.js";
import { headingKey } from "./columns.js";
import type { TableReader } from "./dataset.js";
import type { Output } from "./output.js";

const isTitle = (cells: string[]) =>
  cells.every((cell, index) => index === 0 || cell.trim() === "");

const spelling = (cells: string[]) => cells.map(headingKey).join(" ").trimEnd();

/** Makes a test for rows that are mostly this header's words, in any order. */
function headerTest(header: string[]): (cells: string[]) => boolean {
  const headings = new Set(header.filter((heading) => /\p{L}/u.test(heading)));
  const isHeading = (cell: string) => headings.has(cell);
  return (cells) =>
    cells.slice(0, 4).some(isHeading) &&
    new Set(cells.filter(isHeading)).size >
      Math.max(1, Math.min(headings.size, cells.length) / 2);
}

/** Hands a reader the rows of data: not the footers, nor the titles and headers that joined files repeat. */
export async function readTable(
  table: Table,
  reader: TableReader,
  out: Output,
): Promise<void> {
  const header = table.head[reader.skip - 1] ?? [];
  const isHeader = headerTest(header);
  const read = ({ line, cells, fault }: TableRow) =>
    out.row(
      line,
      () => {
        if (fault) throw new RowError(fault);
        reader.read(cells, out);
      },
      cells,
    );

  // Only what follows tells a title from a damaged row.
  const titles: TableRow[] = [];
  let seen = 0;
  for await (const rows of table.batches()) {
    for (const row of rows) {
      if (seen++ < reader.skip || isFooter(row.cells)) continue;
      if (isHeader(row.cells)) {
        if (spelling(row.cells) !== spelling(header))
          throw new FileError(
            `line ${row.line} begins a second table with other columns; save each as a file of its own`,
          );
        const above = titles.splice(0).map(({ cells }) => cells);
        reader.restart?.(above);
      } else if (isTitle(row.cells) && titles.length < HEAD_ROWS)
        titles.push(row);
      else {
        if (titles.length > 0) titles.splice(0).forEach(read);
        read(row);
      }
      if (out.isFull) await out.flush();
    }
  }
  titles.forEach(read);
  reader.finish?.(out);
}
