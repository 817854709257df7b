import { act, screen } from "@testing-library/react-native";
import { setFilters } from "../../src/stores/filters";
import { pass } from "../renderApp";
import { pageOf } from "../standIn";
import { countsOf, dealWith, historyOf, openPanel } from "./helpers";

async function headlineUnder(filters) {
  act(() => setFilters(filters));
  await pass();
  return screen.getByTestId("headline");
}

test("the headline is the deal on the marker, and names the filters that chose it", async () => {
  const deals = [
    { contractDate: "2026-08-01", dealType: "jeonse", priceWon: 1e8 },
    { contractDate: "2026-08-01", priceWon: 2e8 },
    { contractDate: "2024-01-01", propertyType: "officetel", priceWon: 3e8 },
    { contractDate: "2019-12-31", priceWon: 4e8 },
  ];
  await openPanel({ history: historyOf(deals.map(dealWith)) });
  for (const [filters, expected] of [
    [{ types: ["officetel"] }, /₩300,000,000.*Filters: Officetel$/],
    [{ to: 2019 }, /₩400,000,000.*Filters: .*2019/],
    [{ dealTypes: ["jeonse"] }, /₩100,000,000/],
    [{ dealTypes: ["jeonse", "sale"] }, /₩200,000,000/],
    [{ types: ["land"] }, /₩200,000,000(?!.*Filters)/],
  ])
    expect(await headlineUnder(filters)).toHaveTextContent(expected);
});

test("the headline asks for a filtered deal that did not come with the parcel", async () => {
  const history = {
    ...historyOf([dealWith()]),
    counts: countsOf({ total: 80, sale: 80 }),
  };
  const old = dealWith({ contractDate: "2010-05-01", priceWon: 9e7 });
  const { backend } = await openPanel({ history }, { deals: pageOf([old]) });
  expect(await headlineUnder({ to: 2010 })).toHaveTextContent(/₩90,000,000/);
  expect(backend.callsTo("deals").at(-1)).toMatchObject({
    dealTypes: ["sale"],
    to: 2010,
  });
});
