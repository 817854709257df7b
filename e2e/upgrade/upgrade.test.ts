import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { migrate, requireMigrated, withConnection } from "@piljido/database";
import { afterAll, beforeAll, expect, test } from "vitest";
import { inProject } from "../../dev/server/project.js";
import { startBackend } from "../harness/backend.js";

const RELEASE = { migrations: 13, rows: "e2e/upgrade/stored-0.1.0.sql" };

/** What came from files, and so could not be worked out again; and the deals as users saw them. */
const KEPT_TABLES =
  `deal_source deal_coverage deal_placement deal parcel_source land_fact land_price land_plan building_source
  building_floor unit_source unit_price shop agency land_permit region_source station_source`.split(
    /\s+/,
  );

let backend, before, refusal;

async function storedRows(db) {
  const tables = {};
  for (const table of [...KEPT_TABLES, "parcel_zone", "marker"])
    tables[table] = (
      await db.query(`SELECT * FROM ${table} t ORDER BY t::text`)
    ).rows;
  return tables;
}

async function get(path) {
  const response = await fetch(backend.apiUrl + path);
  expect(response.status, path).toBe(200);
  return response.json();
}

const idsOf = (rows) => rows.map(({ id }) => id).sort();

beforeAll(async () => {
  backend = await startBackend(async (databaseUrl) => {
    await withConnection(databaseUrl, async (db) => {
      await migrate(db, RELEASE.migrations);
      await db.query(readFileSync(inProject(RELEASE.rows), "utf8"));
      before = await storedRows(db);
      refusal = await requireMigrated(db).catch(({ message }) => message);
    });
    execFileSync(
      process.execPath,
      [inProject("apps/loader/dist/commands/migrate.js")],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
  });
});
afterAll(() => backend?.stop());

test("until it is migrated, the operator is told what to run", () => {
  expect(refusal).toContain("npm run migrate");
});

test("every stored row comes through whole", async () => {
  await withConnection(backend.databaseUrl, requireMigrated);
  const after = await withConnection(backend.databaseUrl, storedRows);
  for (const table of KEPT_TABLES) {
    expect(before[table], table).not.toEqual([]);
    expect(after[table], table).toMatchObject(before[table]);
  }
});

test("each lot keeps its marker and its deals", async () => {
  const markers = before.marker.filter(({ is_sales_only }) => is_sales_only);
  expect(markers).toHaveLength(3);
  for (const { pnu, lng, lat, feature } of markers) {
    const bbox = [lng - 1e-5, lat - 1e-5, lng + 1e-5, lat + 1e-5];
    const { features } = await get(`/markers?zoom=16&bbox=${bbox}`);
    expect(features).toMatchObject([JSON.parse(feature)]);
    const { history } = await get(`/parcels/${pnu}`);
    expect(idsOf(history.deals.items)).toEqual(
      idsOf(before.deal.filter((deal) => deal.pnu === pnu)),
    );
  }
});

test("each zone opens under its id, with its deals, and stays listed", async () => {
  expect(before.parcel_zone).not.toEqual([]);
  const listed = await get("/zones");
  expect(listed.total).toBe(listed.items.length);
  for (const { zone_id, pnu } of before.parcel_zone) {
    expect(idsOf(listed.items)).toContain((await get(`/zones/${zone_id}`)).id);
    const { items } = await get(`/deals?zoneId=${zone_id}`);
    const isOnLot = (deal) => deal.pnu === pnu;
    expect(idsOf(items.filter(isOnLot))).toEqual(
      idsOf(before.deal.filter(isOnLot)),
    );
  }
});
