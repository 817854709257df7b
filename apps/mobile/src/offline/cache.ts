import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  entriesToKeep,
  isExpired,
  type CacheEntry,
  type CachePolicy,
} from "./eviction";

/** Android gives AsyncStorage 6 MB unless the build raises it. */
export const DEFAULT_CACHE_BYTES = 4_000_000;
/** Android cannot read back a row of about 2 MB. */
const MAX_ENTRY_BYTES = 1_500_000;
const WRITE_DELAY_MS = 400;

/** Raise it when the app starts to rely on something that earlier replies lack. */
const REPLY_FORMAT = "v1";

// A key carries its entry's format, date and size, so there is no index that could disagree with the entries.
const PREFIX = "piljido.cache ";

interface StoredEntry extends CacheEntry {
  key: string;
}

interface Cached {
  data: unknown;
  savedAt: number;
}

const waiting = new Map<string, Cached>();
let writeTimer: ReturnType<typeof setTimeout> | undefined;
let writing = Promise.resolve();

async function storedEntries(): Promise<StoredEntry[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => {
      const [, format, savedAt, bytes, url = ""] = key.split(" ");
      return {
        key,
        url,
        // Another format counts as expired.
        savedAt: (format === REPLY_FORMAT && Number(savedAt)) || 0,
        bytes: Number(bytes) || 0,
      };
    });
}

async function write(
  url: string,
  { data, savedAt }: Cached,
  policy: CachePolicy,
): Promise<void> {
  const text = JSON.stringify(data);
  const bytes = new TextEncoder().encode(url + text).length;
  const entry = {
    key: `${PREFIX}${REPLY_FORMAT} ${savedAt} ${bytes} ${url}`,
    url,
    savedAt,
    bytes,
  };
  const stored = await storedEntries();
  const candidates = stored.filter((other) => other.url !== url);
  if (bytes <= MAX_ENTRY_BYTES) candidates.unshift(entry);
  const kept = entriesToKeep(candidates, policy);
  await remove(stored.filter((other) => !kept.has(other)));
  if (kept.has(entry)) await AsyncStorage.setItem(entry.key, text);
}

async function remove(entries: StoredEntry[]): Promise<void> {
  if (entries.length > 0)
    await AsyncStorage.multiRemove(entries.map((entry) => entry.key));
}

/** One entry a turn, so that a view's worth of cells never holds up a gesture. */
function writeNext(policy: CachePolicy, delayMs: number): void {
  writeTimer = setTimeout(() => {
    const [next] = waiting;
    if (!next) {
      writeTimer = undefined;
      return;
    }
    const [url, cached] = next;
    writing = write(url, cached, policy)
      // A reply that finds no room is only missing offline.
      .catch(() => undefined)
      .then(() => {
        if (waiting.get(url) === cached) waiting.delete(url);
        writeNext(policy, 0);
      });
  }, delayMs);
}

/** Returns at once; the reply is written after it has been drawn. */
export function setCached(
  url: string,
  data: unknown,
  policy: CachePolicy,
): void {
  waiting.set(url, { data, savedAt: Date.now() });
  if (writeTimer === undefined) writeNext(policy, WRITE_DELAY_MS);
}

/** Null for an entry that is missing, damaged or over seven days old. */
export async function getCached(url: string): Promise<Cached | null> {
  const unwritten = waiting.get(url);
  if (unwritten && !isExpired(unwritten.savedAt)) return unwritten;
  try {
    const entry = (await storedEntries()).find((each) => each.url === url);
    if (!entry || isExpired(entry.savedAt)) return null;
    const data: unknown = JSON.parse(
      (await AsyncStorage.getItem(entry.key)) ?? "null",
    );
    return data && typeof data === "object"
      ? { data, savedAt: entry.savedAt }
      : null;
  } catch {
    return null;
  }
}

export async function deleteCached(url: string): Promise<void> {
  waiting.delete(url);
  await writing;
  await remove((await storedEntries()).filter((entry) => entry.url === url));
}

export async function clearCache(): Promise<void> {
  await writing;
  waiting.clear();
  clearTimeout(writeTimer);
  writeTimer = undefined;
  await remove(await storedEntries());
}

export async function cachedBytes(): Promise<number> {
  return (await storedEntries()).reduce((sum, entry) => sum + entry.bytes, 0);
}
