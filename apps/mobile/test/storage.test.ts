import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { z } from "zod";
import { cachedBytes, setCached } from "../src/offline/cache";
import { unseal } from "../src/storage/envelope";
import { addBookmark, useBookmarks } from "../src/stores/bookmarks";
import { addToCompare, useCompare } from "../src/stores/compare";
import { useFilters } from "../src/stores/filters";
import { usePresets } from "../src/stores/presets";
import { useRecentSearches } from "../src/stores/recentSearches";
import { restoreStores } from "../src/stores/restore";
import { updateSettings, useSettings } from "../src/stores/settings";
import { hideToast, useToast } from "../src/stores/toast";
import { pass } from "./clock";
// What version 1 left on users' phones. Never edit it: add a migration.
import storedV1 from "./fixtures/stored-v1.json";
import { fixtures } from "./standIn";

const keyOf = (name) => `piljido.store.${name}`;
const v1 = (name) => storedV1[keyOf(name)].data;
const labels = () => useBookmarks.getState().items.map((item) => item.label);
const setItem = AsyncStorage.setItem.getMockImplementation();

beforeEach(async () => {
  hideToast();
  AsyncStorage.setItem.mockImplementation(setItem);
  for (const [key, entry] of Object.entries(storedV1))
    await setItem(key, JSON.stringify(entry));
  await restoreStores();
});

test("everything that version 1 stored opens", () => {
  expect(useSettings.getState()).toMatchObject(v1("settings"));
  expect(useFilters.getState()).toEqual(v1("filters"));
  expect(useCompare.getState()).toEqual(v1("compare"));
  expect(useRecentSearches.getState()).toEqual(v1("recentSearches"));
  expect(useBookmarks.getState().items).toEqual([
    v1("bookmark.b1"),
    v1("bookmark.b2"),
  ]);
  expect(usePresets.getState().items).toEqual([v1("preset.p1")]);
});

test("damage to any entry costs no other", async () => {
  const damage = fc.oneof(
    fc.string(),
    fc.json(),
    fc.json().map((data) => `{"version":1,"data":${data}}`),
  );
  const names = fc.constantFrom(
    "settings",
    "filters",
    "compare",
    "recentSearches",
    "bookmark.b1",
  );
  await fc.assert(
    fc.asyncProperty(names, damage, async (name, text) => {
      await setItem(keyOf(name), text);
      await restoreStores();
      expect(labels()).toContain("가람1구역");
      expect(usePresets.getState().items).toHaveLength(1);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test("a damaged setting falls back alone", async () => {
  const data = {
    ...v1("settings"),
    activeLayer: 7,
    themeOverlays: ["rent", "?"],
  };
  await setItem(keyOf("settings"), JSON.stringify({ version: 1, data }));
  await restoreStores();
  expect(useSettings.getState()).toMatchObject({
    ...v1("settings"),
    activeLayer: "none",
    themeOverlays: ["rent"],
  });
});

test("data from a newer version is never overwritten", async () => {
  const newer = '{"version":99,"data":{"style":"sepia"}}';
  await setItem(keyOf("settings"), newer);
  await restoreStores();
  updateSettings({ cadastral: true });
  await pass();
  expect(await AsyncStorage.getItem(keyOf("settings"))).toBe(newer);
  expect(useToast.getState().toast.message).toMatch(/Update the app/);
});

test("migrations run from the stored version on", () => {
  const steps = [(data) => `${data} to 2`, (data) => `${data} to 3`];
  const open = (version) =>
    unseal("x", JSON.stringify({ version, data: "up" }), z.string(), steps);
  expect([1, 2, 3].map((version) => open(version).value)).toEqual([
    "up to 2 to 3",
    "up to 3",
    "up",
  ]);
  expect(open(4).state).toBe("newer");
});

test("a full cache gives way to a bookmark", async () => {
  setCached("/meta", fixtures.meta, { budgetBytes: 10_000, worthOf: () => 0 });
  await pass(1000);
  AsyncStorage.setItem.mockImplementation(async (key, text) => {
    if ((await cachedBytes()) > 0) throw new Error("database or disk is full");
    return setItem(key, text);
  });
  addBookmark(fixtures.parcel);
  await restoreStores();
  expect(labels()).toContain("가람동 12-3");
  expect(useToast.getState().toast).toBeNull();
});

test("a failed save is shown, and Retry saves all that was waiting", async () => {
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  addBookmark(fixtures.parcel);
  updateSettings({ mapStyle: "dark" });
  await pass();
  const { message, action } = useToast.getState().toast;
  expect(message).toMatch(/Could not save/);

  AsyncStorage.setItem.mockImplementation(setItem);
  action.onPress();
  await restoreStores();
  expect(labels()).toContain("가람동 12-3");
  expect(useSettings.getState().mapStyle).toBe("dark");
});

test("Compare refuses a fifth zone", () => {
  expect(["c", "d", "d", "e"].map(addToCompare)).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(useCompare.getState().zoneIds).toEqual([
    "garam-1",
    "garam-2",
    "c",
    "d",
  ]);
  expect(useToast.getState().toast.message).toBe("Up to 4 zones");
});
