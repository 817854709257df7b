import { inspect } from "node:util";
import { expect, test } from "vitest";
import { Ministry } from "../../src/sync/ministry.js";
import { gatewayError, reply } from "../deals/files.js";
import { KEY, PACE, useMinistry } from "./stand-in.js";

const ministry = useMinistry();

async function pull(options = {}) {
  const client = new Ministry(
    { apiUrl: ministry.url, serviceKey: KEY, pace: PACE, ...options },
    async () => undefined,
  );
  const pages = [];
  for await (const page of client.pages({
    kind: "AptTrade",
    district: "11990",
    month: "2025-06",
  }))
    pages.push(page);
  return pages;
}

test.each([KEY, encodeURIComponent(KEY)])(
  "takes the key as %s",
  async (serviceKey) => {
    ministry.deals = [{}, {}, {}];
    expect(await pull({ serviceKey })).toHaveLength(2);
  },
);

test.each([
  ["key", 1, 200, gatewayError(30)],
  ["key", 1, 200, reply([], { code: "20" })],
  ["key", 1, 401, `Unauthorized: ${KEY}`],
  ["quota", 1, 200, gatewayError(22)],
  ["quota", 1, 429, gatewayError(22)],
  ["request", 1, 200, gatewayError(12)],
  ["request", 1, 404, "API not found"],
  ["outage", 4, 200, reply([], { code: "02" })],
  ["outage", 4, 200, `<html>${encodeURIComponent(KEY)}</html>`],
  ["outage", 4, 200, reply([{}]).slice(0, -30)],
  ["outage", 4, 503, reply([])],
])(
  "reports %s after %i call(s) under HTTP %i, without the key (%#)",
  async (reason, calls, status, body) => {
    ministry.interfere = (_, response) => response.writeHead(status).end(body);
    const failure = await pull().catch((error) => error);
    expect([failure.reason, ministry.calls.length]).toEqual([reason, calls]);
    expect(inspect(failure)).not.toMatch(/made(\+|%2B)up/);
  },
);

test("a dropped connection is tried again", async () => {
  ministry.interfere = (_, response) =>
    ministry.calls.length < 3 && response.destroy();
  expect(await pull()).toHaveLength(1);
});

test("a server that never answers is an outage", async () => {
  ministry.interfere = () => true;
  await expect(
    pull({ pace: { ...PACE, timeoutMs: 10 } }),
  ).rejects.toMatchObject({ reason: "outage" });
});
