import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { startApi } from "../src/index.js";
import { startTestApi, type TestApi } from "./harness.js";
import { dealRow, DONG, dongSummaryRow, point } from "./rows.js";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

test("/meta sums the dongs and credits the sources", async () => {
  expect((await api.get("/meta")).body).toMatchObject({
    updatedAt: null,
    counts: { deals: 0 },
    busiestPlace: null,
    sources: [],
  });
  const credit = {
    name: { ko: "실거래가", en: "Deals" },
    publisher: { ko: "국토교통부", en: "MOLIT" },
    url: null,
  };
  await api.insert("data_source", {
    id: "deals",
    credit,
    loaded_on: "2026-09-02",
  });
  await api.insert(
    "dong_summary",
    dongSummaryRow({
      deals: 2,
      reported: 2,
      center: point(126, 37),
      newest_contract_date: "2026-08-31",
    }),
    dongSummaryRow({
      dong_code: "1199010200",
      deals: 3,
      inferred: 3,
      marked_parcels: 1,
      center: point(127, 37.5),
    }),
  );
  await api.query("REFRESH MATERIALIZED VIEW dong_tally");
  await api.query("UPDATE publication SET updated_at = '2026-09-02 06:00+09'");
  expect((await api.get("/meta")).body).toEqual({
    updatedAt: "2026-09-01T21:00:00.000Z",
    sample: false,
    counts: {
      parcels: 0,
      buildings: 0,
      zones: 0,
      deals: 5,
      canceled: 0,
      reported: 2,
      inferred: 3,
      unplaced: 0,
    },
    newestContractDate: "2026-08-31",
    busiestPlace: [127, 37.5],
    publicUrl: null,
    sources: [
      { id: "deals", ...credit, dataDate: null, loadedOn: "2026-09-02" },
    ],
  });
});

test("a reply is compressed, cached and revalidated until the next load", async () => {
  const path = `/deals?dong=${DONG}`;
  await api.insert("deal", dealRow(null), dealRow(null));
  const first = await api.get(path, { "if-none-match": 'W/"earlier"' });
  const held = { "if-none-match": first.headers.get("etag") };
  const again = await api.get(path);
  expect(again.body).toEqual(first.body);
  expect(Object.fromEntries(again.headers)).toMatchObject({
    "x-cache": "hit",
    "content-encoding": "gzip",
    vary: "accept-encoding",
  });
  expect(
    (await api.get(path, { "accept-encoding": "gzip;q=0" })).headers.has(
      "content-encoding",
    ),
  ).toBe(false);
  expect((await api.get(path, held)).status).toBe(304);
  expect(
    (await fetch(api.url + path, { method: "HEAD" })).headers.get("etag"),
  ).toBe(held["if-none-match"]);

  await api.insert("deal", dealRow(null));
  expect(await api.get(path, held)).toMatchObject({
    status: 200,
    body: { total: 3 },
  });
});

test.each([
  [404, "/nowhere"],
  [400, "/parcels/%zz"],
  [400, `/parcels/${"1".repeat(500)}`],
  [431, `/meta?${"a".repeat(20_000)}`],
])("a %i has the one error shape", async (statusCode, path) => {
  const { status, body, headers } = await api.get(path);
  expect(status).toBe(statusCode);
  expect(body).toEqual({
    statusCode,
    error: expect.any(String),
    message: expect.any(String),
    requestId: expect.any(String),
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "access-control-allow-origin": "*",
  });
});

test("browsers may read, and nobody may write", async () => {
  const preflight = await fetch(`${api.url}/meta`, { method: "OPTIONS" });
  expect(preflight.headers.get("access-control-allow-methods")).toBe(
    "GET, HEAD",
  );
  expect(
    (await fetch(`${api.url}/meta`, { method: "POST", body: "x" })).status,
  ).toBe(404);
});

test("OpenAPI describes every route", async () => {
  expect((await api.get("/docs")).body).toContain("swagger-ui");
  const { paths } = (await api.get("/docs-json")).body;
  expect(Object.keys(paths).filter((path) => !paths[path].get.summary)).toEqual(
    [],
  );
  expect(
    paths["/deals"].get.parameters.find(({ name }) => name === "limit"),
  ).toMatchObject({ required: false, schema: { maximum: 200 } });
});

test.each([
  [["loopback"], [200, 429, 200]],
  [[], [200, 429, 429]],
])(
  "the rate limit tells clients apart only behind a trusted proxy: %j",
  async (trustProxy, expected) => {
    const limited = await startApi({
      databaseUrl: api.databaseUrl,
      port: 0,
      logLevel: "silent",
      rateLimitPerMinute: 1,
      trustProxy,
    });
    onTestFinished(() => limited.close());
    const replies = [];
    for (const client of ["192.0.2.1", "192.0.2.1", "192.0.2.2"]) {
      const reply = await fetch(`${limited.url}/meta`, {
        headers: { "x-forwarded-for": client },
      });
      replies.push({
        status: reply.status,
        wait: reply.headers.get("retry-after"),
        body: await reply.json(),
      });
    }
    expect(replies.map(({ status }) => status)).toEqual(expected);
    expect(replies[1]).toMatchObject({
      wait: expect.stringMatching(/^\d+$/),
      body: { error: "Too Many Requests" },
    });
    expect(await (await fetch(`${limited.url}/health`)).json()).toEqual({
      status: "ok",
    });
  },
);
