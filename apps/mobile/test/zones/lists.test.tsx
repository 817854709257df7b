import { act, screen } from "@testing-library/react-native";
import { setFilters, useFilters } from "../../src/stores/filters";
import { pass, press, renderApp } from "../renderApp";
import { fixtures, pageOf } from "../standIn";
import {
  backendOf,
  bareZone,
  expectTexts,
  fullZone,
  period,
  type,
} from "./zones";

const open = (section, replies = {}) =>
  renderApp({
    url: `app://zones?section=${section}`,
    backend: backendOf([fullZone, bareZone], replies),
  });

const groups = [
  { propertyType: "villa", basis: "landShare", zones: 1 },
  { propertyType: "apartment", basis: "exclusiveArea", zones: 1 },
];
const rankings = ({ tab }) => ({
  ...pageOf([{ ...fullZone, rank: 1 }]),
  period: tab === "reconstruction" ? null : period,
  minimumSales: { popularity: 1, price: 5, investment: 3 }[tab] ?? null,
  group: tab === "price" ? groups[0] : null,
  groups: tab === "price" ? groups : [],
});

test("each ranking states its rule and its minimum sample", async () => {
  const { backend } = await open("rankings", { rankings });
  expectTexts(/Most sales in the 90 days/, /At least 1 sale ·/, "1 sale");
  await press("Investment", "tab");
  expectTexts(
    /not the cash needed/,
    /At least 3 sales/,
    "₩520M",
    "Villa · 14 sales",
  );
  await press("Reconstruction", "tab");
  expectTexts(/furthest stage/, "Apr 12, 2023");
  await press("Price", "tab");
  expectTexts(
    "1 zone",
    "At least 5 sales · Sep 2025 – Aug 2026",
    "₩61,230,000",
  );
  await press("Apartment · Exclusive area", "radio");
  expect(backend.callsTo("rankings").at(-1)).toEqual({
    tab: "price",
    propertyType: "apartment",
    basis: "exclusiveArea",
  });
});

test("the filters govern every list, and say so", async () => {
  const { backend } = await open("rankings");
  const zoneFilter = { stages: ["association"], householdsMin: 500 };
  act(() => setFilters({ ...zoneFilter, types: ["villa"], from: 2025 }));
  await pass();
  for (const section of ["All zones", "New deals"]) {
    await press(section, "radio");
    expectTexts(/^Filters: Association/);
  }
  expect(backend.callsTo("rankings").at(-1)).toMatchObject({
    ...zoneFilter,
    types: ["villa"],
  });
  expect(backend.callsTo("zones").at(-1)).toMatchObject(zoneFilter);
  expect(backend.callsTo("newDeals").at(-1)).toMatchObject({
    ...zoneFilter,
    types: ["villa"],
    dealTypes: ["sale"],
    from: 2025,
  });
  await press("Reset");
  expect(screen.queryByText(/^Filters:/)).toBeNull();
});

test("a ranking is narrowed by district, and widened again", async () => {
  const { backend } = await open("rankings");
  const asked = () => backend.callsTo("rankings").at(-1).districts;
  await press("All districts");
  await press(fullZone.district, "checkbox");
  await press("Done");
  expect(asked()).toEqual([fullZone.district]);
  await press(fullZone.district);
  await press("Any district");
  expect(useFilters.getState().filters).toStrictEqual({});
});

test("a zone with no outline and no deals can be found and opened", async () => {
  await open("all", {
    zones: ({ q }) =>
      pageOf(
        [fullZone, bareZone].filter(({ district }) => district.includes(q)),
      ),
  });
  await type("Zone name or district", "없는곳");
  expectTexts("No zone matches");
  await type("Zone name or district", " 나래 ");
  expectTexts("No outline");
  await press(/나래2구역/);
  expect(screen.getByRole("heading", { name: "나래2구역" })).toBeOnTheScreen();
});

test("an empty day offers the last day with deals, whose rows open their zone", async () => {
  const deal = { ...fixtures.parcel.history.deals.items[0], zone: fullZone };
  await open("newDeals", {
    newDeals: ({ date }) =>
      date === deal.confirmedAt
        ? { ...pageOf([deal]), date, previousDate: null }
        : { ...pageOf([]), date: "2026-09-01", previousDate: deal.confirmedAt },
  });
  expectTexts("No new deals today");
  await press("Show Aug 22, 2026");
  expectTexts("Aug 22, 2026 · 1 deal", "Back to today");
  await press(/₩330,580,000/);
  expect(screen.getByRole("heading", { name: "가람1구역" })).toBeOnTheScreen();
});

test("new deals offer a retry when the server is out of reach", async () => {
  const { backend } = await open("newDeals");
  backend.fail();
  await press("Reconstruction", "tab");
  expectTexts("Cannot reach the server");
  expect(screen.queryByText("No new deals today")).toBeNull();
  backend.recover();
  await press("Retry");
  expectTexts("No new deals today");
});
