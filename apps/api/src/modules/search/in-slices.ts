import { setImmediate } from "node:timers/promises";

const SLICE = 500;

/** Visits every item, and lets other requests in between slices of them. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % SLICE === 0) await setImmediate();
  }
}
