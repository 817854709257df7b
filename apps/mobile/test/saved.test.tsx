import { act, fireEvent, screen } from "@testing-library/react-native";
import { addBookmark, useBookmarks } from "../src/stores/bookmarks";
import { useFilters } from "../src/stores/filters";
import { addPreset } from "../src/stores/presets";
import { pass, press, renderApp } from "./renderApp";
import { createStandIn, fixtures } from "./standIn";

const { parcel, zone } = fixtures;
const url = "app://saved";
const DAY_MS = 86_400_000;
const labels = () => useBookmarks.getState().items.map((item) => item.label);

/** Bookmarks the parcel from its panel and the zone after it, then restarts on Saved some days later. */
async function returnToBookmarks(backend = createStandIn(), days = 1) {
  const { unmount } = await renderApp({ url: `app://parcel/${parcel.pnu}` });
  await press("Bookmark", "checkbox");
  act(() => addBookmark(zone));
  await pass(1000);
  unmount();
  jest.setSystemTime(Date.now() + days * DAY_MS);
  return renderApp({ url, backend });
}

test("a fresh install has no bookmarks", async () => {
  await renderApp({ url });
  expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();
});

test("Undo puts a bookmark back in its place, for good", async () => {
  const { unmount } = await returnToBookmarks();
  await press("Delete 가람동 12-3");
  expect(labels()).toEqual(["가람1구역"]);
  await pass(4_900);
  await press("Undo");
  expect(labels()).toEqual(["가람1구역", "가람동 12-3"]);
  unmount();
  await renderApp({ url });
  expect(labels()).toEqual(["가람1구역", "가람동 12-3"]);
});

test("Undo is gone after five seconds", async () => {
  await returnToBookmarks();
  await press("Delete 가람1구역");
  await pass(5_000);
  expect(screen.queryByText("Undo")).toBeNull();
  expect(labels()).toEqual(["가람동 12-3"]);
});

test("renaming needs 1 to 40 characters, and works offline", async () => {
  const backend = createStandIn();
  backend.fail();
  await returnToBookmarks(backend);
  await press("Rename 가람동 12-3");
  for (const [name, shown] of [
    ["  ", "Enter a name"],
    ["가".repeat(41), "Use at most 40 characters"],
    [" 우리 집 ", "우리 집"],
  ]) {
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    await press("Save");
    expect(screen.getByText(shown)).toBeOnTheScreen();
  }
});

test("shows what changed since the last look, until the user looks again", async () => {
  const counts = { ...parcel.history.counts, total: 5, canceled: 2 };
  await returnToBookmarks(
    createStandIn({
      parcel: { ...parcel, history: { ...parcel.history, counts } },
      zone: { ...zone, stage: "implementationApproved" },
    }),
  );
  expect(screen.getByText("3 deals added")).toBeOnTheScreen();
  expect(screen.getByText("1 cancellation added")).toBeOnTheScreen();

  await press(/^가람동 12-3/);
  await press("Saved", "tab");
  expect(screen.getByText("No change since you last looked")).toBeOnTheScreen();
  expect(screen.getByText("Association → Implementation")).toBeOnTheScreen();
});

test("coming back to the tab checks again, and a loss is a change too", async () => {
  const { backend } = await returnToBookmarks();
  await press("Settings", "tab");
  const counts = { ...parcel.history.counts, total: 1 };
  backend.reply("parcel", {
    ...parcel,
    zones: [],
    history: { ...parcel.history, counts },
  });
  await pass(6 * 60_000);
  await press("Saved", "tab");
  expect(screen.getByText("1 deal removed")).toBeOnTheScreen();
  expect(screen.getByText("Renewal zone removed")).toBeOnTheScreen();
});

test("a deal that replaces a withdrawn one shows, on a parcel and in a zone", async () => {
  const { deals, counts } = parcel.history;
  const replies = { zone: { ...zone, dealCounts: counts } };
  for (const path of [`parcel/${parcel.pnu}`, `zone/${zone.id}`]) {
    const { unmount } = await renderApp({
      url: `app://${path}`,
      backend: createStandIn(replies),
    });
    await press("Bookmark", "checkbox");
    await pass(1000);
    unmount();
  }
  jest.setSystemTime(Date.now() + DAY_MS);
  const later = {
    ...deals,
    items: deals.items.with(0, { ...deals.items[0], id: "other" }),
  };
  await renderApp({
    url,
    backend: createStandIn({
      ...replies,
      deals: later,
      parcel: { ...parcel, history: { ...parcel.history, deals: later } },
    }),
  });
  expect(screen.getAllByText("1 deal added")).toHaveLength(2);
  expect(screen.getAllByText("1 deal removed")).toHaveLength(2);
});

test("a bookmark follows its target to a new id, and stays when its target is gone", async () => {
  await returnToBookmarks(
    createStandIn({
      parcel: undefined,
      zone: { ...zone, id: "garam-new", stage: "construction" },
    }),
  );
  expect(useBookmarks.getState().items.map((item) => item.targetId)).toEqual([
    "garam-new",
    parcel.pnu,
  ]);
  expect(screen.getByText("This item no longer exists")).toBeOnTheScreen();
  expect(screen.getByText("Association → Construction")).toBeOnTheScreen();
});

describe("offline", () => {
  async function openParcelOffline(days) {
    const backend = createStandIn();
    backend.fail();
    await returnToBookmarks(backend, days);
    await press(/^가람동 12-3/);
    return backend;
  }

  test("yesterday's panel shows with its age, and refreshes when the server is back", async () => {
    const backend = await openParcelOffline(1);
    expect(screen.getByRole("checkbox", { name: "Bookmark" })).toBeChecked();
    expect(screen.getByText("Saved 1 day ago")).toBeOnTheScreen();
    backend.recover();
    await pass(5_000);
    expect(screen.queryByText("Offline")).toBeNull();
  });

  test("a panel over seven days old is not shown", async () => {
    await openParcelOffline(7.01);
    expect(screen.getByText("Cannot reach the server")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Bookmark" })).toBeNull();
  });
});

test("a preset survives a restart, reads as words, applies and deletes", async () => {
  const criteria = {
    stages: ["designated", "association"],
    householdsMin: 1000,
    from: 2020,
    to: 2024,
  };
  const { unmount } = await renderApp({ url });
  act(() => addPreset("Early stage", criteria));
  unmount();
  await renderApp({ url });
  await press(/Filter presets/, "tab");
  expect(
    screen.getByText(
      "Designated, Association · Households from 1,000 · Years 2020–2024",
    ),
  ).toBeOnTheScreen();
  await press(/^Early stage/);
  expect(useFilters.getState().filters).toEqual(criteria);
  expect(screen.getByText("In use")).toBeOnTheScreen();
  await press("Delete Early stage");
  expect(screen.getByText("No presets yet")).toBeOnTheScreen();
});
