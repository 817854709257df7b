import { screen } from "@testing-library/react-native";
import { press } from "../renderApp";
import {
  dealWith,
  expectTexts,
  historyOf,
  openPanel,
  openTab,
  pick,
} from "./helpers";

test("each tab says so where it has nothing", async () => {
  await openPanel({ assessedPrices: [] });
  for (const [tab, text] of [
    ["Comparables", "What stands on this lot?"],
    ["Assessed value", "No assessed value for this lot"],
    ["Land use", /Restrictions may still apply/],
    ["Building", "No building on record"],
    ["Subway", "No station nearby"],
    ["Street view", "No street photo near this lot"],
  ]) {
    await press(tab, "tab");
    expectTexts(text);
  }
});

test("Assessed value names the year compared with where the record has a gap", async () => {
  const assessedPrices = [
    { year: 2020, wonPerM2: 4e6 },
    { year: 2025, wonPerM2: 5e6 },
    { year: 2026, wonPerM2: 4.9e6 },
  ];
  await openTab("Assessed value", { assessedPrices });
  expect(screen.getByTestId("headline")).toHaveTextContent(
    "Assessed land value, 2026₩4,900,000/m²-2% since 2025",
  );
  expectTexts("+25% since 2020", "₩16,190,000", "₩1.91B");
});

test("Land use translates the terms it knows, and keeps the Korean", async () => {
  const plans = [
    { code: "A", name: "지구단위계획구역", relation: "partlyInside" },
    { code: "B", name: "가람천 보호구역", relation: "adjoining" },
    { code: "C", name: "대로3류(폭 25M~30M)", relation: "inside" },
    {
      code: "D",
      name: "(한강)폐기물매립시설 설치제한지역",
      relation: "inside",
    },
    { code: "E", name: "최고고도지구(20m)", relation: "inside" },
  ];
  await openTab("Land use", {
    plans,
    roadFrontage: "none",
    areaIsRegistered: false,
  });
  expectTexts(
    "Building site",
    "Class 2 general residential",
    "제2종일반주거지역",
    "No road access",
    "Measured from the outline",
    /^Not disclosed: /,
    "3°",
    "District unit plan area",
    "Partly inside",
    "가람천 보호구역",
    "Adjoining",
    "Planned road, 25–30 m",
    "Landfills restricted (Han River)",
    "Maximum height district (20m)",
  );
});

test("Land use takes an unknown zoning from the lot's latest sale, and says so", async () => {
  const history = historyOf([dealWith({ zoning: "준주거지역" })]);
  await openTab("Land use", { landUse: null, history });
  expectTexts(
    "Semi-residential",
    "준주거지역 · As reported with a sale in Aug 2026",
  );
});

test("Building shows the title, floors and tenants of each building in turn", async () => {
  const unknown = Object.fromEntries(
    "name structure approvalDate constructionStartedOn totalFloorAreaM2 siteAreaM2 footprintM2 coveragePct floorAreaRatioPct heightM floorsAbove floorsBelow households parkingSpaces lifts"
      .split(" ")
      .map((field) => [field, null]),
  );
  const buildings = [
    {
      ...unknown,
      id: "a",
      block: "가동",
      use: "업무시설",
      approvalDate: "1994",
      lifts: 0,
      hasViolation: true,
      floors: [{ floor: -1, use: "소매점", areaM2: 80 }],
      tenants: [
        { floor: 2, name: "누리부동산", category: "부동산 중개/대리업" },
      ],
    },
    {
      ...unknown,
      id: "b",
      block: "나동",
      use: null,
      underConstruction: true,
      constructionStartedOn: "2026-03-02",
      floors: [],
      tenants: [],
    },
  ];
  await openTab("Building", { buildings });
  expectTexts(
    "Office",
    "1994",
    "Code violation on record",
    "Elevators",
    /^Not disclosed: .*Parking spaces$/,
    "B1",
    "Shop",
    "누리부동산",
    "Real estate agent",
  );
  await pick(/^Building \(2/, "나동");
  expectTexts("Under construction", "Mar 2, 2026", "No tenants are on record.");
});

test("Subway gives lines, metres and minutes", async () => {
  await openTab("Subway", {
    nearestStations: [
      { name: "가람", lines: ["2호선", "신분당선"], meters: 480 },
    ],
  });
  expectTexts("Line 2", "Shinbundang", "480 m", "9 min walk");
});

test("Street view offers a retry, and then shows the photo", async () => {
  const image = {
    url: "/street-images/1",
    meters: 14,
    takenOn: "2026-05-01",
    credit: null,
  };
  const { backend } = await openPanel({}, { streetImage: { image } });
  backend.fail();
  await press("Street view", "tab");
  expectTexts("Cannot reach the server");
  backend.recover();
  await press("Retry");
  expect(screen.getByLabelText(/^Street photo near/)).toHaveProp("source", {
    uri: "https://api.test/street-images/1",
  });
  expectTexts("Taken 14 m from the lot · May 1, 2026");
});
