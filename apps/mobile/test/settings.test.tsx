import { screen } from "@testing-library/react-native";
import { cachedBytes } from "../src/offline/cache";
import { pass, press, renderApp } from "./renderApp";
import { createStandIn } from "./standIn";

const url = "app://settings";

test("names the sources, the last update and the share of deals placed", async () => {
  await renderApp({ url });
  expect(
    screen.getByText("Ministry of Land · Data of Aug 22, 2026"),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^(Sep 1|Aug 31), 2026$/)).toBeOnTheScreen();
  expect(screen.getByText("95%")).toBeOnTheScreen();
});

test("the disclaimer needs no server", async () => {
  const backend = createStandIn();
  backend.fail();
  await renderApp({ url, backend });
  expect(
    screen.getByText(/not run by or tied to any government body/),
  ).toBeOnTheScreen();
});

test("choices take effect at once and survive a restart", async () => {
  const { unmount } = await renderApp({ url });
  for (const name of ["Dark", "Pyeong", "한국어"]) await press(name, "radio");
  expect(screen.getByText("지도 스타일")).toBeOnTheScreen();
  unmount();
  await renderApp({ url });
  for (const name of ["어둡게", "평", "한국어"])
    expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("Clear cache empties it", async () => {
  await renderApp({ url });
  await pass(1000);
  expect(await cachedBytes()).toBeGreaterThan(0);
  await press("Clear cache");
  expect(await cachedBytes()).toBe(0);
});
