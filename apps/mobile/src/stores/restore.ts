import { restoreBookmarks } from "./bookmarks";
import { restoreCompare } from "./compare";
import { restoreFilters } from "./filters";
import { restorePresets } from "./presets";
import { restoreRecentSearches } from "./recentSearches";
import { restoreSettings } from "./settings";

/** Reads back everything that the device keeps. No screen shows before it ends. */
export async function restoreStores(): Promise<void> {
  await Promise.all([
    restoreSettings(),
    restoreFilters(),
    restoreCompare(),
    restoreBookmarks(),
    restorePresets(),
    restoreRecentSearches(),
  ]);
}
