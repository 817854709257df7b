import { connect, withConnection } from "@piljido/database";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { DEFAULTS } from "../src/config.js";
import { Database } from "../src/infra/database/database.js";
import { startApi } from "../src/index.js";
import { startTestApi, type TestApi } from "./harness.js";

let api: TestApi;
let database: Database;

beforeAll(async () => {
  api = await startTestApi();
  database = new Database({
    ...DEFAULTS,
    databaseUrl: api.databaseUrl,
    poolSize: 1,
  });
});
afterAll(async () => {
  await database.onApplicationShutdown();
  await api.close();
});

/** Stalls every statement that reads deals. */
async function lockDeals() {
  const client = await connect(api.databaseUrl);
  onTestFinished(() => client.end());
  await client.query("BEGIN; LOCK deal");
  const waiting =
    "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))";
  return {
    hasReader: () =>
      expect
        .poll(async () => (await client.query(waiting)).rowCount, {
          timeout: 10_000,
        })
        .toBeGreaterThan(0),
    release: () => client.query("ROLLBACK"),
  };
}

test("connections cannot write", async () => {
  await expect(database.query("DELETE FROM deal")).rejects.toThrow("read-only");
});

test("a snapshot does not see a load that publishes meanwhile", async () => {
  const sql = "SELECT version FROM publication";
  const [before, after] = await database.snapshot(async (reader) => {
    const first = await reader.one(sql);
    await api.query("SELECT");
    return [first, await reader.one(sql)];
  });
  expect(after).toEqual(before);
  expect(await database.one(sql)).not.toEqual(before);
});

test("a reply made while a load published is never reused", async () => {
  const lock = await lockDeals();
  const pending = api.get("/deals?zoneId=overlap");
  await lock.hasReader();
  await api.query("SELECT");
  await lock.release();
  const { status, headers } = await pending;
  expect(status).toBe(200);
  const again = await api.get("/deals?zoneId=overlap", {
    "if-none-match": headers.get("etag"),
  });
  expect([again.status, again.headers.has("x-cache")]).toEqual([200, false]);
  expect(again.headers.get("etag")).not.toBe(headers.get("etag"));
});

test("stalled statements and those queued behind them get a 503, then the server recovers", async () => {
  const lock = await lockDeals();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => api.get("/deals?zoneId=stalled")),
  );
  for (const { status, headers } of replies)
    expect([status, headers.get("retry-after")]).toEqual([503, "1"]);
  await lock.release();
  expect((await api.get("/deals?zoneId=stalled")).status).toBe(200);
});

test("a full queue refuses before anything in it is served", async () => {
  const burst = Array.from({ length: 1100 }, () => database.query("SELECT"));
  await expect(Promise.race(burst)).rejects.toThrow("busy");
  await Promise.allSettled(burst);
});

test("while the database is away nothing is served, even from the cache, and then all is", async () => {
  const statuses = async () => [
    (await api.get("/health")).status,
    (await api.get("/meta")).status,
    (await api.get("/deals?zoneId=away")).status,
  ];
  await api.get("/meta");
  const name = new URL(api.databaseUrl).pathname.slice(1);
  await withConnection(
    api.databaseUrl.replace(name, "postgres"),
    async (server) => {
      await server.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await server.query(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND application_name = 'piljido-api'",
        [name],
      );
      expect(await statuses()).toEqual([503, 503, 503]);
      await server.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
  );
  expect(await statuses()).toEqual([200, 200, 200]);
});

test("shutting down finishes the request under way", async () => {
  const closing = await startApi({
    databaseUrl: api.databaseUrl,
    port: 0,
    logLevel: "silent",
  });
  const lock = await lockDeals();
  const pending = fetch(`${closing.url}/deals?zoneId=last`);
  await lock.hasReader();
  await Promise.all([closing.close(), lock.release()]);
  expect((await pending).status).toBe(200);
});
