import { cellBbox, PROPERTY_TYPES } from "@piljido/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";

const CELL = { z: 16, x: 55893, y: 25391 };
const [west, , , north] = cellBbox(CELL);
const CORNER = { pnu: "1199010100100010000", lng: west, lat: north };
const ZONED = {
  pnu: "1199010100100020000",
  lng: west + 0.001,
  lat: north - 0.001,
  zone_id: 'zone "1"',
};

let api;
beforeAll(async () => {
  api = await startTestApi();
  const row = (site, property_type, deal_type, year, priceWon) => ({
    ...site,
    point: `SRID=4326;POINT(${site.lng} ${site.lat})`,
    property_type,
    deal_type,
    year,
    deal_count: 2,
    newest_rank: 2 * year + 1,
    confirmed_on: `${year}-03-02`,
    price: `1,"contractDate":"${year}-03-01","priceWon":${priceWon}`,
  });
  await api.insert(
    "marker_summary",
    row(CORNER, "land", "sale", 2015, 1),
    row(ZONED, "villa", "sale", 2018, 2),
    row(ZONED, "apartment", "sale", 2022, 3),
    row(ZONED, "apartment", "jeonse", 2024, 4),
  );
  await api.query(
    `INSERT INTO marker (pnu, is_sales_only, zone_id, point, lng, lat, feature)
     SELECT pnu, is_sales_only, zone_id, point, lng, lat,
       marker_feature(pnu, zone_id, lng, lat, max(price), sum(deal_count), max(newest_rank), max(confirmed_on))
     FROM marker_summary, unnest(ARRAY[true, false]) AS is_sales_only
     WHERE deal_type = 'sale' OR NOT is_sales_only GROUP BY 1, 2, 3, 4, 5, 6`,
  );
});
afterAll(() => api.close());

async function markers(query = "", cell = CELL, zoom = 16) {
  const { body } = await api.get(
    `/markers?bbox=${cellBbox(cell)}&zoom=${zoom}&${query}`,
  );
  return body.features.toSorted((a, b) =>
    a.properties.pnu.localeCompare(b.properties.pnu),
  );
}

test("a marker is a GeoJSON point that sums up a parcel's sales", async () => {
  expect((await markers())[1]).toEqual({
    type: "Feature",
    geometry: { type: "Point", coordinates: [ZONED.lng, ZONED.lat] },
    properties: {
      pnu: ZONED.pnu,
      zoneId: ZONED.zone_id,
      contractDate: "2022-03-01",
      priceWon: 3,
      count: 4,
      canceled: false,
      confirmedAt: "2022-03-02",
    },
  });
});

test.each([
  ["dealTypes=sale,jeonse,monthly", [1, 4]],
  ["dealTypes=jeonse", [4]],
  ["types=villa,land", [1, 2]],
  [`types=${PROPERTY_TYPES}`, [1, 3]],
  ["from=2018&to=2018", [2]],
  ["zoneOnly=true", [3]],
  ["zoneOnly=true&to=2020", [2]],
  ["from=2030", []],
])("%s gives the prices %j", async (query, prices) => {
  expect(
    (await markers(query)).map(({ properties }) => properties.priceWon),
  ).toEqual(prices);
});

test("is empty below zoom 15", async () => {
  expect(await markers("", CELL, 14.9)).toEqual([]);
  expect(await markers("", CELL, 15)).toHaveLength(2);
});

test.each(["", "from=2006"])(
  "a marker on a corner is in one of the four cells (%s)",
  async (query) => {
    const cells = [0, -1].flatMap((dx) =>
      [0, -1].map((dy) => ({ z: 16, x: CELL.x + dx, y: CELL.y + dy })),
    );
    const counts = [];
    for (const cell of cells) counts.push((await markers(query, cell)).length);
    expect(counts).toEqual([2, 0, 0, 0]);
  },
);

test("refuses a box over the limit", async () => {
  const { status, body } = await api.get("/markers?bbox=126,37,128,38&zoom=16");
  expect([status, body.message]).toEqual([
    400,
    expect.stringContaining("10 km²"),
  ]);
});
