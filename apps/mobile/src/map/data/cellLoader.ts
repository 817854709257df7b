import type { Cell } from "@piljido/domain";
import { createStore } from "zustand";
import { freshFor, type Loaded } from "../../api/reader";
import { isExpired } from "../../offline/eviction";

const MAX_IN_FLIGHT = 8;
/** Cells kept in memory after they leave the view. */
export const SPARE_CELLS = 24;
/** Replies are drawn in batches, each small enough not to hold up a gesture. */
const BATCH_MS = 60;
const BATCH_FEATURES = 800;

export interface CellRequest<Item> {
  key: string;
  cell: Cell;
  load: () => Promise<Loaded<{ features: Item[] }>>;
}

export interface LoadedCell<Item> extends Loaded<{ features: Item[] }> {
  cell: Cell;
}

export interface Cells<Item> {
  /** In the order that they were first drawn. */
  loaded: LoadedCell<Item>[];
  isLoading: boolean;
  hasFailed: boolean;
}

export function sameItems<Item>(
  a: readonly Item[],
  b: readonly Item[],
): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** Holds one route's cells for the view, and fetches only those that it lacks. */
export function createCellLoader<Item>() {
  const store = createStore<Cells<Item>>(() => ({
    loaded: [],
    isLoading: false,
    hasFailed: false,
  }));
  /** Least recently wanted first. Null is a failure. */
  const results = new Map<string, LoadedCell<Item> | null>();
  const inFlight = new Set<string>();
  let wanted = new Map<string, CellRequest<Item>>();
  let queue: CellRequest<Item>[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function needsLoad({ key }: CellRequest<Item>): boolean {
    const result = results.get(key);
    return (
      !inFlight.has(key) &&
      (!result || Date.now() - result.fetchedAt >= freshFor([result]))
    );
  }

  function publish(): void {
    clearTimeout(batchTimer);
    const before = store.getState().loaded;
    const keys = [...wanted.keys()];
    const ready = keys.flatMap((key) => results.get(key) ?? []);
    const loaded = before.filter((cell) => ready.includes(cell));
    let batched = 0;
    for (const cell of ready.filter((each) => !before.includes(each))) {
      const { length } = cell.data.features;
      if (batched > 0 && batched + length > BATCH_FEATURES) continue;
      loaded.push(cell);
      batched += length;
    }
    const hasMore = loaded.length < ready.length;
    batchTimer = hasMore ? setTimeout(publish) : undefined;
    store.setState({
      loaded: sameItems(loaded, before) ? before : loaded,
      isLoading: hasMore || keys.some((key) => !results.has(key)),
      hasFailed: keys.some((key) => results.get(key) === null),
    });
  }

  function forgetOldCells(): void {
    const spare = [...results.keys()].filter((key) => !wanted.has(key));
    for (const key of spare.slice(0, -SPARE_CELLS)) results.delete(key);
  }

  async function run({ key, cell, load }: CellRequest<Item>): Promise<void> {
    inFlight.add(key);
    const reply = await load().catch(() => null);
    inFlight.delete(key);
    results.set(key, reply && { ...reply, cell });
    forgetOldCells();
    startQueued();
    if (!wanted.has(key)) return;
    if (inFlight.size === 0) publish();
    else batchTimer ??= setTimeout(publish, BATCH_MS);
  }

  function startQueued(): void {
    for (const request of queue.splice(0, MAX_IN_FLIGHT - inFlight.size))
      void run(request);
  }

  return {
    store,
    want(requests: CellRequest<Item>[]): void {
      const isNew = ({ key }: CellRequest<Item>) => !wanted.has(key);
      if (requests.length === wanted.size && !requests.some(isNew)) return;
      const queued = new Set(queue.map(({ key }) => key));
      queue = requests.filter(
        (request) =>
          (isNew(request) || queued.has(request.key)) && needsLoad(request),
      );
      for (const { key } of requests.filter(isNew)) {
        const result = results.get(key);
        results.delete(key);
        if (result && !isExpired(result.fetchedAt)) results.set(key, result);
      }
      wanted = new Map(requests.map((request) => [request.key, request]));
      forgetOldCells();
      // Starting requests takes time too, so it does not share a task with the render that asked.
      setTimeout(startQueued);
      publish();
    },
    /** Asks again for the view's failed, cached and stale cells. */
    refresh(): void {
      queue = [...wanted.values()].filter(needsLoad);
      startQueued();
    },
  };
}
