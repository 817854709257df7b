import { createHash } from "node:crypto";

export function addTo<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Items whose key is null are left out. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== null) addTo(groups, key, item);
  }
  return groups;
}

export function onlyOne<Item>(items: Item[] | undefined): Item | undefined {
  return items?.length === 1 ? items[0] : undefined;
}

/** Neighbouring rows mostly repeat a column's value, which then is not read again. */
export function rememberingLast<Cell, Value>(
  read: (cell: Cell) => Value,
): (cell: Cell) => Value {
  let last: { cell: Cell; value: Value } | undefined;
  return (cell) => {
    if (!last || last.cell !== cell) last = { cell, value: read(cell) };
    return last.value;
  };
}

/** The same parts give the same id in every database. */
export function derivedId(...parts: unknown[]): string {
  return createHash("sha256")
    .update(JSON.stringify(parts))
    .digest("hex")
    .slice(0, 20);
}
