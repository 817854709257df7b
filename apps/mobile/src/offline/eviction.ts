const MAX_AGE_MS = 7 * 86_400_000;
const CLOCK_SLACK_MS = 3_600_000;
/** Every write lists the keys, so tiny replies must not pile up without end. */
const MAX_ENTRIES = 1_500;

export interface CacheEntry {
  url: string;
  savedAt: number;
  bytes: number;
}

export interface CachePolicy {
  budgetBytes: number;
  /** Entries of a lower worth are evicted first. */
  worthOf: (url: string) => number;
}

/** An entry dated well ahead of the clock has an unknown age, so it counts as expired. */
export function isExpired(savedAt: number, now = Date.now()): boolean {
  return now - savedAt > MAX_AGE_MS || savedAt - now > CLOCK_SLACK_MS;
}

/** The unexpired entries that fit the budget, taken by worth and then newest first. */
export function entriesToKeep<Entry extends CacheEntry>(
  entries: Entry[],
  { budgetBytes, worthOf }: CachePolicy,
): Set<Entry> {
  const ranked = entries
    .filter((entry) => !isExpired(entry.savedAt))
    .map((entry) => ({ entry, worth: worthOf(entry.url) }))
    .sort((a, b) => b.worth - a.worth || b.entry.savedAt - a.entry.savedAt);
  const kept = new Set<Entry>();
  let room = budgetBytes;
  for (const { entry } of ranked) {
    if (kept.size === MAX_ENTRIES) break;
    if (entry.bytes > room) continue;
    room -= entry.bytes;
    kept.add(entry);
  }
  return kept;
}
