import { BackendError } from "../src/api/backend";
import { withTimeout } from "../src/api/timeout";
import meta from "./fixtures/meta.json";
import parcel from "./fixtures/parcel.json";
import searchItems from "./fixtures/search.json";
import zone from "./fixtures/zone.json";

export const fixtures = { meta, parcel, zone };

export const pageOf = (items) => ({
  items,
  total: items.length,
  nextCursor: null,
});
const noFeatures = { type: "FeatureCollection", features: [] };

const REPLIES = {
  health: { status: "ok" },
  meta,
  markers: noFeatures,
  parcelLayer: noFeatures,
  baseLayer: noFeatures,
  zoneLayer: noFeatures,
  themePoi: noFeatures,
  parcel: ({ pnu }) => (pnu === parcel.pnu ? parcel : undefined),
  comparables: {
    subject: null,
    rule: { radiusM: 500, sizeTolerancePct: 30, minimumSales: 3, period: null },
    sales: [],
    range: null,
  },
  deals: parcel.history.deals,
  zones: pageOf([zone]),
  zone: ({ id }) => (id === zone.id ? zone : undefined),
  zoneEstimates: pageOf([]),
  districts: pageOf([{ sido: zone.sido, name: zone.district, zones: 1 }]),
  contractors: pageOf(zone.contractors.map((name) => ({ name, zones: 1 }))),
  rankings: {
    ...pageOf([{ ...zone, rank: 1 }]),
    period: null,
    minimumSales: null,
    group: null,
    groups: [],
  },
  newDeals: { ...pageOf([]), date: "2026-09-01", previousDate: null },
  themeCases: { ...pageOf([]), years: [] },
  streetImage: { image: null },
  search: ({ q }) => ({
    groups: searchItems
      .filter((item) => item.title.includes(q))
      .map((item) => ({ kind: item.kind, items: [item] })),
  }),
};

/**
 * The backend over fixture JSON. A reply is a value or a function of the parameters, and
 * `undefined` is a 404. `delay` and `fail` apply to one route, or to all where none is named.
 */
export function createStandIn(overrides = {}) {
  const replies = { ...REPLIES, ...overrides };
  let delays = {};
  let failures = {};
  const calls = [];

  async function answer(route, params, signal) {
    calls.push({ route, params });
    const delayMs = delays[route] ?? delays.all;
    if (delayMs) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener("abort", () => reject(new Error("Aborted")));
      });
    }
    const failure = failures[route] ?? failures.all;
    if (failure) throw new BackendError(failure, "Set to fail");
    const reply =
      typeof replies[route] === "function"
        ? replies[route](params)
        : replies[route];
    if (reply === undefined)
      throw new BackendError("notFound", "No such fixture");
    return reply;
  }

  return {
    get: (route, params, signal) =>
      withTimeout((inner) => answer(route, params, inner), signal),
    urlOf: (path) => `https://api.test${path}`,
    callsTo: (route) =>
      calls.filter((call) => call.route === route).map((call) => call.params),
    reply: (route, reply) => void (replies[route] = reply),
    delay: (ms, route = "all") => void (delays[route] = ms),
    fail: (kind = "unreachable", route = "all") =>
      void (failures[route] = kind),
    recover() {
      delays = {};
      failures = {};
    },
  };
}
