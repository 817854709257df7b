import { screen } from "@testing-library/react-native";
import { useMapSelection } from "../../src/stores/mapSelection";
import { pass, press, renderApp } from "../renderApp";
import { pageOf } from "../standIn";
import { backendOf, bareZone, estimate, expectTexts, fullZone } from "./zones";

const open = (zone, replies = {}) =>
  renderApp({
    url: `app://zone/${zone.id}`,
    backend: backendOf([zone], replies),
  });

test("each headline figure carries its basis, count and period", async () => {
  await open(fullZone);
  expectTexts(
    "₩61,230,000",
    "Villa · Land share",
    "Median of 12",
    "Sep 2025 – Aug 2026",
    "₩520,000,000",
    /not the cash needed/,
  );
});

test("the chart opens on the headline's basis, and switches", async () => {
  await open(fullZone);
  expectTexts("₩60,000,000/pyeong");
  await press("Villa · Exclusive area", "radio");
  expectTexts("₩30,000,000/pyeong");
  expect(screen.queryByText("₩60,000,000/pyeong")).toBeNull();
});

test("each date names its notice, or else its table, and the stage is timed against others", async () => {
  await open(fullZone);
  expectTexts(
    "누리구 고시 제2021-7호",
    "Source: 정비사업 현황",
    "2 years 2 months",
    "3 years",
    /Median of 41 zones/,
  );
});

test("the analysis shows counts and thresholds, and no verdict", async () => {
  await open(fullZone);
  expectTexts(
    "89% (253/284)",
    "Threshold: 60% or more",
    "Threshold: 40% or less",
    /held to 30 years: 4/,
    /do not decide whether/,
  );
  expect(screen.queryByText(/\b(pass|fail|meets)/i)).toBeNull();
});

test("a share is not rounded onto its threshold", async () => {
  await open({
    ...fullZone,
    smallParcels: { pct: 39.6, count: 99, total: 250 },
  });
  expectTexts("39.6% (99/250)");
});

test("redevelopment's thresholds are not held against a reconstruction", async () => {
  await open({
    ...fullZone,
    projectType: "reconstruction",
    method: "reconstruction",
  });
  expectTexts("89% (253/284)");
  expect(screen.queryByText(/^Threshold/)).toBeNull();
});

test("a zone that is being cleared has no deterioration", async () => {
  await open({ ...fullZone, stage: "dispositionApproved", beingCleared: true });
  expectTexts("Being cleared");
  expect(screen.queryByText(/89%/)).toBeNull();
});

test("what is unknown never reads as zero", async () => {
  const { backend } = await open(bareZone);
  expectTexts(
    "Not disclosed",
    /unknown which deals lie inside/,
    /not on the map/,
  );
  expect(screen.queryByText(/^₩?0(\D|$)/)).toBeNull();
  expect(screen.queryByText("Show on map")).toBeNull();
  expect(backend.callsTo("deals")).toEqual([]);
});

test("deals that are not loaded are unknown, and so is the analysis of too few parcels", async () => {
  await open({ ...bareZone, hasOutline: true, parcelCoveragePct: 79.9 });
  expectTexts(
    "Deals not loaded",
    /number and prices are unknown/,
    /cover 79% of this zone/,
  );
});

test("a lapsed permit area needs checking", async () => {
  const lapsed = {
    kind: "landPermit",
    state: "needsChecking",
    scope: "apartments",
    from: null,
    until: "2026-06-30",
    source: "공고 제1호",
    checkedOn: "2026-05-01",
  };
  await open({ ...fullZone, permitArea: null, regulationDetails: [lapsed] });
  expectTexts(
    "Needs checking",
    "Apartments only · Until Jun 30, 2026",
    "공고 제1호",
    "Normally Jun 15, 2021 or earlier",
  );
});

test("estimates are ranges, labelled wherever they show", async () => {
  await open(fullZone, { zoneEstimates: pageOf([estimate]) });
  const always = [
    "Reference estimate",
    /tested on sale prices/,
    "₩201M – ₩312M",
    /^Houses are left out/,
    "Assumed, as none is published",
  ];
  expectTexts(...always, "+₩90.6M", "Median error 14%", /Too rough to show/);
  await press("See all 230 parcels");
  expect(screen.queryByText("Method and accuracy")).toBeNull();
  expectTexts(...always);
});

test("without estimates there is no entitlement section", async () => {
  await open({ ...fullZone, entitlement: null });
  expectTexts("Zone analysis");
  expect(screen.queryByText(/Entitlement|Reference estimate/)).toBeNull();
});

test("Show on map leaves for the map with the zone marked", async () => {
  await renderApp({ url: "app://zones" });
  await press(/가람1구역/);
  await press("Show on map");
  expect(screen.getByTestId("map")).toBeOnTheScreen();
  expect(useMapSelection.getState().zoneId).toBe(fullZone.id);
});

test("offline, a zone seen before opens with the banner", async () => {
  const { unmount, backend } = await open(fullZone);
  await pass(1000);
  unmount();
  backend.fail();
  await renderApp({ url: `app://zone/${fullZone.id}`, backend });
  expectTexts("Offline", "₩61,230,000");
});
