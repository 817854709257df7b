import iconv from "iconv-lite";
import Papa from "papaparse";

export type Cell = string | number | null | undefined;

export function csv(
  rows: Cell[][],
  options: { delimiter?: string; quotes?: boolean } = {},
): string {
  return `${Papa.unparse(rows, { ...options, newline: "\n" })}\n`;
}

/** A table headed by its first record's keys. */
export function headedCsv(
  records: Record<string, Cell>[],
  options?: Parameters<typeof csv>[1],
): string {
  const headings = Object.keys(records[0] ?? {});
  return csv(
    [
      headings,
      ...records.map((record) => headings.map((heading) => record[heading])),
    ],
    options,
  );
}

export function cp949(text: string): Buffer {
  return iconv.encode(text, "cp949");
}
