import NetInfo from "@react-native-community/netinfo";
import { act, renderHook } from "@testing-library/react-native";
import { usePagedRead, useRead, useReader } from "../src/api";
import { createReader } from "../src/api/reader";
import { ReaderProvider } from "../src/api/ReaderProvider";
import { PartsContext } from "../src/parts";
import { pass } from "./clock";
import { createStandIn, fixtures } from "./standIn";

const { parcel } = fixtures;
const byPnu = { pnu: parcel.pnu };
const DAY_MS = 86_400_000;

let backend;
beforeEach(() => (backend = createStandIn()));

/** Each call is a new run of the app, with nothing in memory. */
async function readAnew(route, params) {
  const outcome = createReader(backend)
    .read(route, params)
    .catch((error) => error.kind);
  await pass(10_000);
  return outcome;
}

async function mount(hook) {
  const wrapper = ({ children }) => (
    <PartsContext value={{ backend }}>
      <ReaderProvider>{children}</ReaderProvider>
    </PartsContext>
  );
  const { result } = renderHook(hook, { wrapper });
  await pass();
  return result;
}

test.each([
  ["a failing server", () => backend.fail()],
  ["a timeout", () => backend.delay(10_500)],
])("%s falls back to the cache", async (_name, cutOff) => {
  const first = await readAnew("parcel", byPnu);
  cutOff();
  expect(await readAnew("parcel", byPnu)).toEqual({
    data: parcel,
    fetchedAt: first.fetchedAt,
    fromCache: true,
  });
  expect(await readAnew("meta", {})).toBe("unreachable");
});

test("a 404 never falls back, and forgets the copy", async () => {
  await readAnew("parcel", byPnu);
  backend.fail("notFound");
  expect(await readAnew("parcel", byPnu)).toBe("notFound");
  backend.fail();
  expect(await readAnew("parcel", byPnu)).toBe("unreachable");
});

test.each([
  ["parcel", "refused", byPnu],
  ["search", "unreachable", { q: "가람" }],
  ["newDeals", "unreachable", { kind: "redevelopment" }],
])("%s does not fall back when %s", async (route, failure, params) => {
  await readAnew(route, params);
  backend.fail(failure);
  expect(await readAnew(route, params)).toBe(failure);
});

test("equal requests share one call", async () => {
  const reader = createReader(backend);
  await Promise.all([
    reader.read("deals", { ...byPnu, from: 2020, types: [] }),
    reader.read("deals", { from: 2020, ...byPnu }),
  ]);
  await reader.read("deals", { ...byPnu, from: 2020, to: undefined });
  expect(backend.callsTo("deals")).toHaveLength(1);
});

test("losing the network marks what is on screen, and regaining it refreshes at once", async () => {
  const read = await mount(() => useRead("parcel", byPnu));
  const [notify] = NetInfo.addEventListener.mock.lastCall;
  backend.fail();
  notify({ isConnected: false });
  await pass(6 * 60_000);
  expect(read.current).toMatchObject({
    data: parcel,
    cachedAt: expect.any(Number),
  });

  backend.recover();
  backend.reply("parcel", { ...parcel, name: "새 이름" });
  notify({ isConnected: true });
  await pass();
  expect(read.current).toMatchObject({
    data: { name: "새 이름" },
    cachedAt: null,
  });
});

test("once the server is known to be out of reach, a copy shows without waiting for a timeout", async () => {
  await readAnew("parcel", byPnu);
  backend.delay(60_000);
  const reader = await mount(useReader);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await pass(10_000);
  expect(await reader.current.read("parcel", byPnu)).toMatchObject({
    data: parcel,
    fromCache: true,
  });
});

test("one server's copies never stand in for another's", async () => {
  await readAnew("parcel", byPnu);
  backend.urlOf = (path) => `https://other.test${path}`;
  backend.fail();
  expect(await readAnew("parcel", byPnu)).toBe("unreachable");
});

test("NetInfo alone never makes the app offline", async () => {
  const read = await mount(() => useRead("parcel", byPnu));
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await pass();
  expect(read.current).toMatchObject({ data: parcel, cachedAt: null });
});

test("one failing route is retried at a slow pace, and marks no other as offline", async () => {
  backend.fail("unreachable", "parcel");
  const reads = await mount(() => [
    useRead("parcel", byPnu),
    useRead("meta", {}),
  ]);
  await pass(21_000);
  expect(backend.callsTo("parcel")).toHaveLength(5);
  expect(reads.current).toMatchObject([
    { failure: "unreachable" },
    { cachedAt: null },
  ]);
});

test("what is in memory expires after seven days too", async () => {
  const read = await mount(() => useRead("parcel", byPnu));
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  backend.fail();
  act(() => read.current.retry());
  await pass();
  expect(read.current).toMatchObject({
    data: undefined,
    failure: "unreachable",
  });
});

test("a page that fails keeps the earlier ones, and can be tried again", async () => {
  backend.reply("deals", ({ cursor }) => ({
    items: [cursor ?? "first"],
    total: 2,
    nextCursor: cursor ? null : "second",
  }));
  const list = await mount(() => usePagedRead("deals", byPnu));
  backend.fail();
  act(() => list.current.loadMore());
  await pass();
  expect(list.current).toMatchObject({
    items: ["first"],
    more: "failed",
    failure: null,
  });
  backend.recover();
  act(() => list.current.loadMore());
  await pass();
  expect(list.current).toMatchObject({
    items: ["first", "second"],
    more: "none",
  });
});

test("a list that asks for more twice gets the next page once", async () => {
  backend.reply("deals", ({ cursor = "1" }) => ({
    items: [cursor],
    total: 9,
    nextCursor: String(Number(cursor) + 1),
  }));
  const list = await mount(() => usePagedRead("deals", byPnu));
  const { loadMore } = list.current;
  backend.delay(50);
  loadMore();
  loadMore();
  await pass(200);
  expect(list.current.items).toEqual(["1", "2"]);
  expect(backend.callsTo("deals")).toHaveLength(2);
});
