import { cp949, csv, type Cell } from "./tables.js";

/** The names in a comma-separated header line. */
export type Heading<
  Header extends string,
  Found = never,
> = Header extends `${infer First},${infer Rest}`
  ? Heading<Rest, Found | First>
  : Found | Header;

/** Columns left out stay blank. */
export type Row<Header extends string> = Partial<Record<Heading<Header>, Cell>>;

export function utf8WithBom(text: string): Buffer {
  return Buffer.from(`\ufeff${text}`);
}

/** The writer of a published table, from its header line. */
export function layout<Header extends string>(
  header: Header,
  {
    encode = cp949,
    ...options
  }: Parameters<typeof csv>[1] & { encode?: (text: string) => Buffer } = {},
): (rows: Row<Header>[]) => Buffer {
  const headings = header.split(",");
  return (rows: Record<string, Cell>[]) =>
    encode(
      csv(
        [
          headings,
          ...rows.map((row) => headings.map((heading) => row[heading])),
        ],
        options,
      ),
    );
}
