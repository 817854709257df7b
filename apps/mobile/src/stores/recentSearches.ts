import type { SearchItem } from "@piljido/domain";
import { recentSearchesSchema } from "../storage/schemas";
import { persistedValue } from "./persisted";

const MAX_RECENT = 15;

const store = persistedValue("recentSearches", recentSearchesSchema, () => ({
  items: [],
}));

export const { useStore: useRecentSearches, restore: restoreRecentSearches } =
  store;

function others({ kind, id }: SearchItem): SearchItem[] {
  return useRecentSearches
    .getState()
    .items.filter((item) => item.kind !== kind || item.id !== id);
}

export function rememberSearch(item: SearchItem): void {
  store.update({ items: [item, ...others(item)].slice(0, MAX_RECENT) });
}

export function forgetSearch(item: SearchItem): void {
  store.update({ items: others(item) });
}

export function forgetAllSearches(): void {
  store.update({ items: [] });
}
