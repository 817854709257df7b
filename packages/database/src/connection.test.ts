import { createServer } from "node:net";
import { afterAll, beforeAll, expect, it } from "vitest";
import { connect, inTransaction, migrate, withConnection } from "./index.js";
import { openScratchDatabase } from "./scratch.js";

let database;
beforeAll(async () => {
  database = await openScratchDatabase();
}, 60_000);
afterAll(() => database?.drop(), 60_000);

it("reads amounts as numbers and dates as they are written", async () => {
  expect(
    await database.query(
      "SELECT 10522840230000::bigint AS won, '2026-01-02'::date AS day",
    ),
  ).toEqual([{ won: 10_522_840_230_000, day: "2026-01-02" }]);
});

it(
  "migrates once, however often it is asked",
  { timeout: 120_000 },
  async () => {
    await withConnection(database.url, migrate);
    const first = await database.query("SELECT version FROM publication");
    await withConnection(database.url, migrate);
    expect(first).toHaveLength(1);
    expect(await database.query("SELECT version FROM publication")).toEqual(
      first,
    );
  },
);

it("keeps nothing of a transaction that fails", async () => {
  const attempt = withConnection(database.url, (client) =>
    inTransaction(client, () =>
      client.query("CREATE TABLE half_done (); SELECT 1 / 0"),
    ),
  );
  await expect(attempt).rejects.toThrow("division by zero");
  expect(
    await database.query("SELECT to_regclass('half_done') AS found"),
  ).toEqual([{ found: null }]);
});

it("says what to install when no PostgreSQL answers", async () => {
  const hangingUp = createServer((socket) => socket.destroy());
  await new Promise((resolve) => hangingUp.listen(0, "127.0.0.1", resolve));
  await expect(
    connect(`postgres://127.0.0.1:${hangingUp.address().port}/none`),
  ).rejects.toThrow("Install and start PostgreSQL");
  hangingUp.close();
});
