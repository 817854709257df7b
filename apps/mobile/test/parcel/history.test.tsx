import { fireEvent, screen, within } from "@testing-library/react-native";
import { pass, press } from "../renderApp";
import { fixtures, pageOf } from "../standIn";
import {
  countsOf,
  dealWith,
  expectTexts,
  historyOf,
  openPanel,
  pick,
  rows,
} from "./helpers";

const headline = () => screen.getByTestId("headline");
const openWith = (...deals) => openPanel({ history: historyOf(deals) });

async function unfold(row) {
  fireEvent.press(within(row).getByRole("button"));
  await pass();
}

test("a canceled deal is tagged and struck through, and the average names what it is made of", async () => {
  await openPanel();
  const [live, canceled] = rows();
  expect(live).toHaveTextContent(
    "₩330,580,000Aug 22, 2026Villa · 50 m² (15.1 pyeong) · 3FExclusive area ₩21,850,000/pyeong",
  );
  expect(canceled).toHaveTextContent(/Canceled/);
  expect(within(canceled).getByText("₩500,000,000")).toHaveStyle({
    textDecorationLine: "line-through",
  });
  expect(screen.getByTestId("averages")).toHaveTextContent(
    /Sale · Exclusive area₩21,850,0001 deal · Aug 2026$/,
  );
});

test("the headline passes over leases, canceled deals and share sales", async () => {
  await openWith(
    dealWith({ dealType: "jeonse", priceWon: 1e8 }),
    dealWith({ status: "canceled", priceWon: 2e8 }),
    dealWith({ isShare: true, priceWon: 3e8, pricesPerPyeong: [] }),
    dealWith({ priceWon: 4e8, isDirect: true, isBulk: true }),
  );
  expect(headline()).toHaveTextContent(/Bulk saleDirect deal₩400,000,000/);
  expect(rows()[2]).toHaveTextContent(/Share sale/);
});

test("the headline finds a sale that lies behind a page of leases", async () => {
  const history = {
    ...historyOf([dealWith({ dealType: "jeonse" })]),
    counts: countsOf({ total: 80, jeonse: 79, sale: 1 }),
  };
  await openPanel(
    { history },
    { deals: pageOf([dealWith({ priceWon: 7e8 })]) },
  );
  expect(headline()).toHaveTextContent(/Latest sale.*₩700,000,000/);
});

test("a lease shows its term, and the lease that it renewed", async () => {
  const lease = {
    startMonth: "2026-09",
    endMonth: "2028-09",
    isRenewal: true,
    usedRenewalRight: true,
    previousDepositWon: 1e7,
    previousMonthlyRentWon: 620_000,
  };
  await openWith(
    dealWith({
      dealType: "monthly",
      priceWon: 1e7,
      monthlyRentWon: 650_000,
      lease,
    }),
  );
  await unfold(rows()[0]);
  expectTexts(
    "₩10,000,000 + ₩650,000/mo",
    "Renewal · Renewal right used · Sep 2026 – Sep 2028",
    "₩10,000,000 + ₩620,000/mo",
  );
});

test("an inferred deal gives its evidence in plain words", async () => {
  const evidence = {
    rule: "rebuilt",
    matched: ["siteArea", "roadName", "zoning"],
  };
  await openWith(
    dealWith({ placement: "inferred", reportedLot: "1*", evidence }),
  );
  expectTexts("Lot inferred · by site area, road name and 1 more");
  await unfold(rows()[0]);
  expectTexts(
    /as “1\*”.*only one that matches on site area, road name, zoning\..*before or after the one that was sold/,
  );
});

test("a parcel in a zone leads to the zone", async () => {
  const { backend } = await openPanel();
  expect(
    screen.getByRole("button", { name: "Cost calculator" }),
  ).toBeOnTheScreen();
  await press(/가람1구역 · Association/);
  expect(backend.callsTo("zone")).toEqual([{ id: fixtures.zone.id }]);
});

test("a lot without deals leads to its dong's unplaced ones, which can be narrowed", async () => {
  const unplaced = dealWith({
    pnu: null,
    onMap: false,
    reportedLot: "7**",
    placement: "unplaced",
    unplacedReason: "ambiguous",
    buildingName: "(712-3)",
  });
  const { backend } = await openPanel(
    { history: historyOf([]), offMapDealsInDong: 1 },
    { deals: ({ types }) => pageOf(types ? [] : [unplaced]) },
  );
  expectTexts("No deals found on this lot");
  await press(/Unplaced deals in 가람동/);
  expectTexts("가람동 7**", "Lot unknown · more than one lot fits");

  await pick("Property type", "Land");
  expect(backend.callsTo("deals").at(-1)).toEqual({
    dong: "1199010100",
    onMap: false,
    types: ["land"],
  });
  expectTexts("No matching deals");
});
