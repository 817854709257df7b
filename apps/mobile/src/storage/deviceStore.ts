import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { clearCache } from "../offline/cache";
import { seal, unseal } from "./envelope";

const PREFIX = "piljido.store.";

export type SaveResult = "saved" | "failed" | "newer";

/** Entries that a later version of the app wrote, which this one must leave alone. */
const newerEntries = new Set<string>();
let lastWrite: Promise<unknown> = Promise.resolve();

/** Null for an entry that is missing, damaged or from a newer version. */
export async function readEntry<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  await lastWrite;
  newerEntries.delete(name);
  const text = await AsyncStorage.getItem(PREFIX + name).catch(() => null);
  if (text === null) return null;
  const opened = unseal(name, text, schema);
  if (opened.state === "newer") newerEntries.add(name);
  return opened.state === "sound" ? opened.value : null;
}

/** The sound entries named `<group>.<id>`. */
export async function readGroup<Value>(
  group: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  await lastWrite;
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const values = await Promise.all(
    keys
      .filter((key) => key.startsWith(`${PREFIX}${group}.`))
      .map((key) => readEntry(key.slice(PREFIX.length), schema)),
  );
  return values.filter((value) => value !== null);
}

/** Writes in the order asked; null removes the entry. */
export function writeEntry(
  name: string,
  data: object | null,
): Promise<SaveResult> {
  if (newerEntries.has(name)) return Promise.resolve("newer");
  const write = () =>
    data === null
      ? AsyncStorage.removeItem(PREFIX + name)
      : AsyncStorage.setItem(PREFIX + name, seal(data));
  const result = lastWrite
    .then(write)
    // The cache shares the device's space, and can be fetched again.
    .catch(() => clearCache().then(write))
    .then<SaveResult, SaveResult>(
      () => "saved",
      () => "failed",
    );
  lastWrite = result;
  return result;
}
