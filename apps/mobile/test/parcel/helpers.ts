import { fireEvent, screen } from "@testing-library/react-native";
import { pass, press, renderApp } from "../renderApp";
import { createStandIn, fixtures, pageOf } from "../standIn";

const [sale] = fixtures.parcel.history.deals.items;
let serial = 0;

/** A live sale of a 50 m² villa, but for `changes`. */
export const dealWith = (changes = {}) => ({
  ...sale,
  id: `deal-${serial++}`,
  ...changes,
});

export const countsOf = (counts) => ({
  total: 0,
  sale: 0,
  jeonse: 0,
  monthly: 0,
  canceled: 0,
  ...counts,
});

export function historyOf(deals) {
  const counts = countsOf({ total: deals.length });
  for (const { dealType } of deals) counts[dealType]++;
  return { counts, averages: [], trends: [], deals: pageOf(deals) };
}

/** Opens the fixture parcel's panel, with `changes` to the parcel and other `replies`. */
export function openPanel(changes = {}, replies = {}) {
  const parcel = { ...fixtures.parcel, ...changes };
  return renderApp({
    url: `app://parcel/${parcel.pnu}`,
    backend: createStandIn({ parcel, ...replies }),
  });
}

export async function openTab(name, changes, replies) {
  const app = await openPanel(changes, replies);
  await press(name, "tab");
  return app;
}

/** Turns the iOS wheel to the option whose label starts with `start`. */
export async function pick(field, start) {
  await press(field);
  const wheel = screen.UNSAFE_getByType("RNCPicker");
  const newIndex = wheel.props.items.findIndex(({ label }) =>
    label.startsWith(start),
  );
  fireEvent(wheel, "change", { nativeEvent: { newIndex } });
  fireEvent(wheel, "requestClose");
  await pass();
}

export const rows = () => screen.queryAllByTestId("deal-row");

export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)).not.toEqual([]);
}
