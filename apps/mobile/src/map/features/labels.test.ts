import { point } from "@turf/helpers";
import { createFormatter } from "../../i18n";
import { i18n } from "../../i18n/i18n";
import { bubbleMaker, priceSources } from "./prices";
import { zoneSources } from "./zones";

const wording = (language) => ({
  t: i18n.getFixedT(language),
  format: createFormatter(language),
});

const MARKER = {
  pnu: "1",
  propertyType: "villa",
  dealType: "sale",
  contractDate: "2026-08-22",
  confirmedAt: "2026-09-01",
  priceWon: 1_250_000_000,
  count: 3,
  canceled: false,
};

function bubble(changes, { language = "en", today = "2026-09-02" } = {}) {
  const { properties } = bubbleMaker(
    wording(language),
    today,
  )(point([127, 37], { ...MARKER, ...changes }));
  const { tags, price, fullDetail, warning } = properties;
  return {
    ...properties,
    lines: (tags + price + fullDetail + warning).split("\n"),
  };
}

test("a bubble gives the price with its type, year and count", () => {
  expect(bubble({}, { language: "ko" }).lines).toEqual([
    "12.5억",
    "빌라 2026 · 3건",
  ]);
  expect(bubble({ count: 1 }).lines).toEqual(["₩1.25B", "Villa 2026"]);
});

test("NEW lasts for the day of confirmation", () => {
  expect(bubble({}, { today: "2026-09-01" })).toMatchObject({
    tone: "fresh",
    tags: "NEW\n",
  });
  expect(bubble({}, { today: "2026-09-02" })).toMatchObject({
    tone: "price",
    tags: "",
  });
});

test("only a price that was itself canceled is struck through", () => {
  expect(bubble({ canceled: true, priceTag: "canceled" })).toMatchObject({
    tone: "struck",
    tags: "Canceled\n",
    warning: "",
  });
  expect(bubble({ canceled: true })).toMatchObject({
    tone: "price",
    warning: "\nLatest: Canceled",
  });
  expect(bubble({ priceTag: "share" })).toMatchObject({
    tone: "muted",
    tags: "Share\n",
  });
});

test("news wins a collision, then recent whole prices", () => {
  const orders = [
    { confirmedAt: "2026-09-02" },
    {},
    { priceTag: "share" },
    { contractDate: "2015-01-01" },
  ].map((changes) => bubble(changes).order);
  expect(orders).toEqual([...new Set(orders)].sort((a, b) => a - b));
});

test("of two neighbours only the newer is laid out until there is room, and both keep their dot", () => {
  const bubbles = [
    point([127, 37], { ...MARKER, pnu: "older", contractDate: "2020-01-01" }),
    point([127.00005, 37], { ...MARKER, pnu: "newer" }),
  ].map(bubbleMaker(wording("en"), "2026-09-02"));
  const laidOut = (zoom) =>
    priceSources(bubbles, zoom).prices.features.map(
      ({ properties }) => properties.pnu,
    );
  expect(laidOut(15)).toEqual(["newer"]);
  expect(laidOut(20)).toEqual(["older", "newer"]);
  const [dots] = priceSources(bubbles, 15).priceDots.features;
  expect(dots.geometry.coordinates).toHaveLength(2);
});

const ZONE = {
  id: "z",
  name: "가람3",
  projectType: "redevelopment",
  stage: "association",
  status: "active",
  lng: 127,
  lat: 37,
  areaM2: 1,
  investmentScaleWon: 840_000_000,
  deteriorationPct: 89.1,
  beingCleared: false,
};

test.each([
  [{}, "가람3\n조합설립\n매매 8.4억 · 노후 89%"],
  [
    { deteriorationPct: 0, investmentScaleWon: null },
    "가람3\n조합설립\n노후 0%",
  ],
  [
    { deteriorationPct: null, investmentScaleWon: null, status: "suspended" },
    "가람3\n조합설립 · 중단",
  ],
  [
    { stage: "dispositionApproved", beingCleared: true },
    "가람3\n관리처분\n매매 8.4억 · 이주·철거",
  ],
])("a badge with %j", (changes, text) => {
  const { zoneBadges } = zoneSources(
    [point([127, 37], { ...ZONE, ...changes })],
    null,
    wording("ko"),
  );
  const { name, stage, figures } = zoneBadges.features[0].properties;
  expect(name + stage + figures).toBe(text);
});
