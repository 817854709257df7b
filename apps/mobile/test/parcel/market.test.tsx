import { screen } from "@testing-library/react-native";
import { useMapSelection } from "../../src/stores/mapSelection";
import { press } from "../renderApp";
import { pageOf } from "../standIn";
import {
  countsOf,
  dealWith,
  expectTexts,
  openPanel,
  openTab,
  pick,
  rows,
} from "./helpers";

const period = { from: "2025-09-01", to: "2026-08-31" };

describe("Units", () => {
  const sizeOf = (propertyType, areaMin, total) => ({
    propertyType,
    areaMin,
    areaMax: areaMin + 0.5,
    counts: countsOf({ total, sale: total }),
    unitCount: 8,
    landShareM2: { low: 30, high: 31 },
    officialPrices: [
      { year: 2025, lowWon: 1.9e8, highWon: 1.9e8 },
      { year: 2026, lowWon: 2e8, highWon: 2.2e8 },
    ],
  });
  const sizes = [
    sizeOf("villa", 40, 2),
    sizeOf("villa", 50, 9),
    sizeOf("commercialUnit", 20, 1),
  ];
  const openUnits = (ratio = null, replies = {}) =>
    openTab(
      "Units",
      { hasUnits: true },
      {
        parcelUnits: { sizes },
        jeonseRatio: { ratio, minimumDeals: 3, months: 12 },
        deals: pageOf([
          dealWith({
            pricesPerPyeong: [{ basis: "landShare", won: 36_427_712 }],
          }),
        ]),
        ...replies,
      },
    );

  test("is no tab of a lot without units", async () => {
    await openPanel();
    expect(screen.queryByRole("tab", { name: "Units" })).toBeNull();
  });

  test("starts on the most traded size, with its land share and official prices", async () => {
    const { backend } = await openUnits({ pct: 50 });
    expect(backend.callsTo("deals")).toMatchObject([
      { types: ["villa"], areaMin: 50, areaMax: 50.5 },
    ]);
    await press(/Official price 2026/);
    expectTexts(
      "30 m² – 31 m²",
      "₩200M – ₩220M",
      "₩190,000,000",
      "Land share ₩36,420,000/pyeong",
    );
  });

  test("filters by deal type, area and unit type", async () => {
    const { backend } = await openUnits({ pct: 50 });
    const lastQuery = () => backend.callsTo("deals").at(-1);
    await pick("Deal type", "Jeonse");
    await pick("Area", "40 m²");
    expect(lastQuery()).toMatchObject({ dealTypes: ["jeonse"], areaMin: 40 });
    await pick("Unit type", "Commercial unit");
    expect(lastQuery().types).toEqual(["commercialUnit"]);
    expect(lastQuery().areaMin).toBeUndefined();
  });

  test("the chosen size goes along to Comparables and back", async () => {
    const { backend } = await openUnits({ pct: 50 });
    await pick("Area", "40 m²");
    await press("Comparables", "tab");
    expect(backend.callsTo("comparables")).toMatchObject([
      { type: "villa", areaM2: 40.5 },
    ]);
    await press("Units", "tab");
    expectTexts(/^40 m² – 40.5 m² · 2 deals/);
  });

  test("warns of a high jeonse ratio and lists the deals behind it", async () => {
    await openUnits({
      pct: 87.5,
      saleWon: 4e8,
      jeonseWon: 3.5e8,
      period,
      sales: [dealWith()],
      leases: [dealWith({ dealType: "jeonse", priceWon: 3.5e8 })],
    });
    await press(/Jeonse-to-sale ratio/);
    expectTexts(
      "High · 88%",
      /may not repay the deposit/,
      "Sales behind it · 1 deal",
      "Jeonse ₩350,000,000",
    );
  });

  test("gives no ratio from too few deals", async () => {
    await openUnits();
    await press(/Jeonse-to-sale ratio/);
    expectTexts(/^Too few deals/, /^It takes 3 sales/);
  });

  test("without a ratio, holds the latest new deposit against the last sale and those nearby", async () => {
    const jeonse = (changes) => dealWith({ dealType: "jeonse", ...changes });
    const deals = {
      sale: [
        dealWith({ priceWon: 9e8, status: "canceled" }),
        dealWith({ priceWon: 4e8 }),
      ],
      jeonse: [
        jeonse({ priceWon: 1e8, lease: { isRenewal: true } }),
        jeonse({ priceWon: 2.4e8 }),
      ],
    };
    const counts = countsOf({ total: 4, sale: 2, jeonse: 2 });
    await openUnits(null, {
      parcelUnits: { sizes: [{ ...sizeOf("villa", 32.558, 4), counts }] },
      deals: ({ dealTypes }) => pageOf(deals[dealTypes] ?? []),
      comparables: {
        sales: [{ deal: dealWith() }],
        range: { lowWon: 2.5e7, medianWon: 3e7, highWon: 3.2e7 },
      },
    });
    await press(/Jeonse-to-sale ratio/);
    expectTexts(
      "May be high",
      "₩240M",
      "Jeonse is 60% of this",
      "₩250M – ₩320M",
      "Take care · Jeonse is 75% – 96% of this",
      "Comparable sales · 1 deal",
    );
  });
});

describe("Comparables", () => {
  const saleOn = (pnu, meters, sizeDifferencePct) => ({
    deal: dealWith({ pnu }),
    lat: 37.56,
    lng: 126.98,
    meters,
    sizeDifferencePct,
    wonPerPyeong: 2e7 + meters,
  });
  const sales = [
    saleOn("1199010100100130000", 40, 12),
    saleOn("1199010100100130000", 40, 0),
    saleOn("1199010100100200001", 310, -8),
  ];
  const openComparables = (range) =>
    openTab(
      "Comparables",
      {},
      {
        comparables: {
          subject: {
            propertyType: "villa",
            basis: "exclusiveArea",
            areaM2: 33.058,
            zoning: "준주거지역",
          },
          rule: { radiusM: 500, sizeTolerancePct: 30, minimumSales: 5, period },
          sales,
          range,
        },
      },
    );

  test("gives the range, and why each sale was chosen", async () => {
    await openComparables({
      lowWon: 2e7,
      medianWon: 22_228_888,
      highWon: 2.5e7,
    });
    expectTexts(
      "₩22,220,000",
      "Exclusive area · 3 deals · Aug 2026",
      "₩20,000,000 – ₩25,000,000",
      "₩200M – ₩250M",
      "40 m away · 12% larger · same type and zoning",
      /^310 m away · 8% smaller/,
    );
  });

  test("gives no figure from too few sales, but lists them", async () => {
    await openComparables(null);
    expectTexts("It takes 5, and we found 3.");
    expect(screen.queryByTestId("headline")).toBeNull();
    expect(rows()).toHaveLength(3);
  });

  test("asks for the type where the records give none", async () => {
    const { backend } = await openTab("Comparables");
    await press("Building", "radio");
    expect(backend.callsTo("comparables").at(-1).type).toBe("commercial");
  });

  test("leads on to all of the dong's sales of the type", async () => {
    const { backend } = await openComparables(null);
    await press(/^Villa sales in 가람동/);
    expect(backend.callsTo("deals").at(-1)).toMatchObject({
      dong: "1199010100",
      types: ["villa"],
      dealTypes: ["sale"],
    });
  });

  test("exports each sale with its pin and why it was chosen", async () => {
    const { saveFile } = await openComparables(null);
    await press("Export as CSV");
    expect(saveFile.mock.lastCall[1]).toMatch(
      /"Pin","Distance \(m\)".*\r\n"A",40,12,.*\r\n"A",40,0,.*\r\n"B",310,-8,/,
    );
  });

  test("pins each lot once, for as long as the tab is open", async () => {
    const pins = () =>
      useMapSelection
        .getState()
        .places.map(({ letter, label }) => `${letter} ${label}`);
    await openComparables(null);
    expect(pins()).toEqual(["A ₩331M", "B ₩331M"]);
    expectTexts(/^B · 가람동 20-1/);
    await press("History", "tab");
    expect(pins()).toEqual([]);
  });
});
