import { fireEvent, screen } from "@testing-library/react-native";
import { useMapSelection } from "../src/stores/mapSelection";
import { pass, press, renderApp } from "./renderApp";
import { fixtures } from "./standIn";

const url = "app://search";
const UNREACHABLE = "Cannot reach the server";

async function type(text, waitMs = 200) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await pass(waitMs);
}

test("groups results, asking once for a burst of decomposed Hangul", async () => {
  const { backend } = await renderApp({ url });
  await type("ㄱ", 20);
  await type(" 가람 ".normalize("NFD"));
  expect(backend.callsTo("search")).toEqual([{ q: "가람" }]);
  for (const name of [
    "Addresses",
    "Lots",
    "Buildings",
    "Subway stations",
    "Zones",
  ]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
});

test("a long group folds, unless it is the last", async () => {
  const { backend } = await renderApp({ url });
  const groupOf = (kind) => ({
    kind,
    items: [1, 2, 3, 4, 5].map((id) => ({ id, kind, title: `${kind} ${id}` })),
  });
  const rows = (name) => screen.getAllByRole("button", { name }).length;
  backend.reply("search", { groups: ["address", "zone"].map(groupOf) });
  await type("가람");
  expect([rows(/^address/), rows(/^zone/)]).toEqual([3, 5]);
  await press("Show 2 more");
  expect(rows(/^address/)).toBe(5);
});

test("a lot that is not found offers its dong", async () => {
  await renderApp({ url });
  await type("가람동 999-1번지");
  await press("Search for 가람동");
  await pass(200);
  expect(screen.getByRole("heading", { name: "Lots" })).toBeOnTheScreen();
});

test("a late reply never replaces a newer one", async () => {
  const { backend } = await renderApp({ url });
  backend.delay(3000, "search");
  await type("가람빌");
  backend.recover();
  await type("가람역");
  await pass(5000);
  expect(screen.getByRole("button", { name: /가람역/ })).toBeOnTheScreen();
  expect(screen.queryByText("가람빌라")).toBeNull();
});

test("a lot opens its panel, and is a recent search after a restart", async () => {
  const { unmount } = await renderApp({ url });
  await type("12-3");
  await press(/가람동 12-3/);
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
  expect(useMapSelection.getState().pnu).toBe(fixtures.parcel.pnu);

  unmount();
  await renderApp({ url });
  await press("Remove 가람동 12-3 from recent searches");
  expect(screen.getByText("Ways to search")).toBeOnTheScreen();
});

test("a zone opens its detail", async () => {
  await renderApp({ url });
  await type("1구역");
  await press(/가람1구역/);
  expect(screen.getByRole("heading", { name: "가람1구역" })).toBeOnTheScreen();
});

test("the Search key waits for the reply, then pins a sole station on the map", async () => {
  await renderApp({ url });
  await type("가람빌");
  await type("가람역", 0);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
  await pass(200);
  expect(useMapSelection.getState()).toMatchObject({
    pnu: null,
    places: [{ label: "가람역" }],
  });
});

test("says when nothing matches", async () => {
  await renderApp({ url });
  await type("없는(동");
  expect(screen.getByText("No results for “없는(동”")).toBeOnTheScreen();
});

test("offers a retry after ten seconds without an answer", async () => {
  const { backend } = await renderApp({ url });
  backend.delay(60_000, "search");
  await type("가람역");
  await pass(9_900);
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
  await pass(200);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  backend.recover();
  await press("Retry");
  expect(screen.getByRole("button", { name: /가람역/ })).toBeOnTheScreen();
});
