import { fireEvent, screen } from "@testing-library/react-native";
import { pass, renderApp } from "../renderApp";
import { fixtures } from "../standIn";

const { pnu, lng, lat } = fixtures.parcel;
const sources = () => screen.getByTestId("map").props.scene.sources;

async function tapMap(hits) {
  fireEvent(screen.getByTestId("map"), "tap", { lngLat: [lng, lat], hits });
  await pass();
}

test("a tap fills the panel with one request, and sends the map only the selection", async () => {
  const { backend } = await renderApp();
  const before = sources();
  await tapMap([{ tap: "price", pnu }]);

  expect(screen.getByTestId("headline")).toBeOnTheScreen();
  expect(backend.callsTo("parcel")).toEqual([{ pnu }]);
  expect(
    Object.keys(before).filter((id) => sources()[id] !== before[id]),
  ).toEqual(["selection"]);
});

test("a closed panel leaves nothing for a screen reader", async () => {
  await renderApp();
  await tapMap([{ tap: "price", pnu }]);
  expect(screen.queryAllByLabelText("Parcel details")).not.toHaveLength(0);
  await tapMap([]);
  expect(screen.queryAllByLabelText("Parcel details")).toHaveLength(0);
});
