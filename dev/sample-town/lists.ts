/** The item at an index that wraps around. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined)
    throw new Error("The sample town has nothing that fits.");
  return item;
}

export function least<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item {
  const measures = items.map(measure);
  return cycle(items, measures.indexOf(Math.min(...measures)));
}

export function times<Item>(
  length: number,
  make: (index: number) => Item,
): Item[] {
  return Array.from({ length }, (_, index) => make(index));
}
