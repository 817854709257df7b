import { LIMITS, type Page, type PageQuery } from "@piljido/domain";
import type { Cell, Table } from "./csv";

export const MAX_EXPORTED_ROWS = 30_000;

export class TooManyRows extends Error {}

export type Column<Item> = [
  header: string,
  cell: (item: Item) => Cell | undefined,
];

export function tableOf<Item>(columns: Column<Item>[], items: Item[]): Table {
  return [
    columns.map(([header]) => header),
    ...items.map((item) => columns.map(([, cell]) => cell(item) ?? null)),
  ];
}

/** Every page of a list, or nothing. Read past the cache: so many pages would push out what the user has looked at. */
export async function pagedTable<Item>(
  columns: Column<Item>[],
  readPage: (page: PageQuery) => Promise<Page<Item>>,
): Promise<Table> {
  const table = tableOf(columns, []);
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: LIMITS.pageSize, cursor });
    if (page.total > MAX_EXPORTED_ROWS) throw new TooManyRows();
    table.push(...tableOf(columns, page.items).slice(1));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return table;
}
