import { randomUUID } from "expo-crypto";
import type { z } from "zod";
import { create } from "zustand";
import { i18n } from "../i18n/i18n";
import { readEntry, readGroup, writeEntry } from "../storage/deviceStore";
import { showToast } from "./toast";

/** The latest value of each entry that has not reached the device yet. */
const unsaved = new Map<string, object | null>();
const failed = new Set<string>();
const warnedAsNewer = new Set<string>();

function retryFailed(): void {
  for (const [name, data] of unsaved)
    if (failed.delete(name)) void save(name, data);
}

async function save(name: string, data: object | null): Promise<void> {
  unsaved.set(name, data);
  const result = await writeEntry(name, data);
  if (result === "failed") {
    failed.add(name);
    showToast(i18n.t("common.saveFailed"), {
      label: i18n.t("common.retry"),
      onPress: retryFailed,
    });
    return;
  }
  if (unsaved.get(name) === data) unsaved.delete(name);
  failed.delete(name);
  // The device has room again.
  if (result === "saved") retryFailed();
  if (result === "newer" && !warnedAsNewer.has(name)) {
    warnedAsNewer.add(name);
    showToast(i18n.t("common.savedByNewerApp"));
  }
}

/** A store that is kept on the device as one entry. */
export function persistedValue<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: () => State,
) {
  const useStore = create<State>(initial);
  return {
    useStore,
    update(change: Partial<State>): void {
      useStore.setState(change);
      void save(name, useStore.getState());
    },
    async restore(): Promise<void> {
      useStore.setState((await readEntry(name, schema)) ?? initial(), true);
    },
  };
}

interface Stamp {
  id: string;
  createdAt: string;
}

/** A list, newest first, kept as one entry per item so that damage to one costs no other. */
export function persistedList<Item extends Stamp>(
  group: string,
  schema: z.ZodType<Item>,
) {
  const useStore = create<{ items: Item[] }>(() => ({ items: [] }));
  const without = (id: string) =>
    useStore.getState().items.filter((item) => item.id !== id);

  function show(items: Item[]): void {
    items.sort(
      (a, b) =>
        Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
        a.id.localeCompare(b.id),
    );
    useStore.setState({ items });
  }

  function put(item: Item): void {
    show([...without(item.id), item]);
    void save(`${group}.${item.id}`, item);
  }

  return {
    useStore,
    put,
    update(id: string, change: Partial<Item>): void {
      const item = useStore.getState().items.find((each) => each.id === id);
      if (item) put({ ...item, ...change });
    },
    /** Deletes at once, and offers Undo beside `message`. */
    remove(item: Item, message: string): void {
      show(without(item.id));
      void save(`${group}.${item.id}`, null);
      showToast(message, {
        label: i18n.t("common.undo"),
        onPress: () => put(item),
      });
    },
    async restore(): Promise<void> {
      show(await readGroup(group, schema));
    },
  };
}

export function newStamp(): Stamp {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
