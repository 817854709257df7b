import { fireEvent, screen } from "@testing-library/react-native";
import { pass } from "../renderApp";
import { createStandIn, fixtures, pageOf } from "../standIn";

export const period = { from: "2025-09-01", to: "2026-08-31" };
const { pnu, lotLabel } = fixtures.parcel;

export const estimate = {
  zoneId: fixtures.zone.id,
  pnu,
  lotLabel,
  propertyType: "villa",
  perUnit: true,
  rank: 1,
  appraisalWon: 250_400_000,
  estimatedWon: 250_400_000,
  lowWon: 201_234_567,
  highWon: 312_345_678,
  premiumWon: 90_580_000,
  asOf: period.to,
};

export const trend = (propertyType, basis, wonPerPyeong) => ({
  propertyType,
  basis,
  dealType: "sale",
  interval: "quarter",
  points: [{ date: "2026-07-01", wonPerPyeong, count: 6 }],
});

/** The fixture zone with everything known about it. */
export const fullZone = {
  ...fixtures.zone,
  pricePerPyeong: {
    propertyType: "villa",
    dealType: "sale",
    basis: "landShare",
    wonPerPyeong: 61_239_999,
    count: 12,
    period,
  },
  investmentScale: {
    propertyType: "villa",
    won: 520_005_000,
    count: 14,
    period,
  },
  trends: [
    trend("villa", "exclusiveArea", 30_000_000),
    trend("villa", "landShare", 60_000_000),
  ],
  stageDates: [
    {
      stage: "designated",
      date: "2021-06-15",
      noticeRef: "누리구 고시 제2021-7호",
      source: "고시 현황",
    },
    ...fixtures.zone.stageDates,
  ],
  stageTime: { days: 800, peerMedianDays: 1100, peerCount: 41 },
  deterioration: { pct: 89.08, old: 253, total: 284, assumed: 4 },
  smallParcels: { pct: 25, count: 60, total: 240 },
  roadAccess: { pct: 50, count: 142, total: 284 },
  parcelCoveragePct: 99,
  entitlement: {
    asOf: period.to,
    proportionalRatePct: 100,
    rateIsAssumed: true,
    estimates: { ...pageOf([estimate]), total: 230 },
    premiums: [
      {
        dealId: "d2",
        pnu,
        lotLabel,
        propertyType: "villa",
        contractDate: "2026-08-22",
        priceWon: 330_580_000,
        estimatedWon: 240_000_000,
        premiumWon: 90_580_000,
      },
    ],
    accuracy: [
      {
        propertyType: "villa",
        medianErrorPct: 14.2,
        baselineErrorPct: 25,
        testedSales: 900,
        passes: true,
      },
      {
        propertyType: "detached",
        medianErrorPct: 27,
        baselineErrorPct: 30,
        testedSales: 80,
        passes: false,
      },
    ],
  },
};

/** A project that is known only from a table. */
export const bareZone = {
  ...fixtures.zone,
  id: "bare",
  name: "나래2구역",
  sido: "경기도",
  district: "나래시",
  lat: null,
  lng: null,
  areaM2: null,
  hasOutline: false,
  polygon: null,
  bbox: null,
  parcelCount: 0,
  contractor: null,
  contractors: [],
  totalHouseholds: null,
  popularityScore: null,
  dealCounts: null,
  trends: [],
};

export const backendOf = (zones, replies = {}) =>
  createStandIn({
    zone: ({ id }) => zones.find((zone) => zone.id === id),
    zones: pageOf(zones),
    ...replies,
  });

export function expectTexts(...texts) {
  for (const text of texts)
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(500);
}
