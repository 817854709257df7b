import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { useBookmarks } from "../stores/bookmarks";
import { cachedBytes, clearCache, getCached, setCached } from "./cache";
import { worthOf } from "./worth";

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());

async function put(url, letters = 300, budgetBytes = 3000) {
  setCached(url, { text: "가".repeat(letters) }, { budgetBytes, worthOf });
  await jest.advanceTimersByTimeAsync(1000);
}

async function kept(...urls) {
  const copies = await Promise.all(urls.map(getCached));
  return urls.filter((_url, index) => copies[index]);
}

test("writes later, and answers meanwhile", async () => {
  setCached("/meta", { a: 1 }, { budgetBytes: 100, worthOf });
  expect((await getCached("/meta")).data).toEqual({ a: 1 });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("evicts map cells first, then the oldest, and bookmarked items last", async () => {
  useBookmarks.setState({ items: [{ targetId: "z1" }] });
  const urls = [
    "/zones/z1",
    "/zones/z10",
    "/markers?bbox=1",
    "/zones/z2",
    "/zones/z3",
  ];
  for (const url of urls.slice(0, 4)) await put(url);
  expect(await kept(...urls)).toEqual(["/zones/z1", "/zones/z10", "/zones/z2"]);
  await put("/zones/z3");
  expect(await kept(...urls)).toEqual(["/zones/z1", "/zones/z2", "/zones/z3"]);
});

test("keeps an entry for seven days, then frees its room", async () => {
  await put("/a");
  jest.setSystemTime(Date.now() + 7 * DAY_MS - 2000);
  expect(await kept("/a")).toEqual(["/a"]);
  jest.setSystemTime(Date.now() + 2000);
  expect(await kept("/a")).toEqual([]);
  await put("/b");
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test("a reply too large for an Android row is not kept, and costs no other", async () => {
  await put("/a");
  await put("/huge", 700_000, 40_000_000);
  expect(await kept("/a", "/huge")).toEqual(["/a"]);
});

test("a damaged entry is a miss", async () => {
  await put("/a");
  const [key] = await AsyncStorage.getAllKeys();
  await put("/b");
  await AsyncStorage.setItem(key, '{"text":"가');
  expect(await kept("/a", "/b")).toEqual(["/b"]);
});

test("a reply kept in another format is a miss, and gives up its room", async () => {
  await AsyncStorage.setItem(`piljido.cache v0 ${Date.now()} 9 /a`, '{"a":1}');
  expect(await kept("/a")).toEqual([]);
  await put("/b");
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test("never holds more bytes than its budget", async () => {
  const writes = fc.array(fc.tuple(fc.nat(8), fc.nat(1200)), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(writes, async (sizes) => {
      await clearCache();
      for (const [id, letters] of sizes) await put(`/zones/${id}`, letters);
      const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(
        Buffer.byteLength(rows.map(([, text]) => text).join("")),
      ).toBeLessThanOrEqual(await cachedBytes());
      expect(await cachedBytes()).toBeLessThanOrEqual(3000);
    }),
    { seed: 5, numRuns: 30 },
  );
});
