import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import type pg from "pg";
import { SetupError } from "./connection.js";

const FOLDER = fileURLToPath(new URL("../migrations", import.meta.url));

/** Applies the pending migrations, or the first `count` of them. */
export async function migrate(
  client: pg.Client,
  count = Infinity,
): Promise<void> {
  const postgis = await client.query(
    "SELECT FROM pg_available_extensions WHERE name = 'postgis'",
  );
  if (postgis.rowCount === 0) {
    throw new SetupError(
      "This PostgreSQL has no PostGIS. Install it (Debian: postgresql-15-postgis-3; Homebrew: postgis).",
    );
  }
  // Imported here, so that the API and the loader's threads start without it.
  const { runner } = await import("node-pg-migrate");
  await runner({
    dbClient: client,
    dir: FOLDER,
    count,
    direction: "up",
    migrationsTable: "migration",
    singleTransaction: true,
    log: () => undefined,
  });
}

/** For programs that only read, and so cannot migrate. */
export async function requireMigrated(client: pg.Client): Promise<void> {
  const table = await client.query(
    "SELECT WHERE to_regclass('migration') IS NOT NULL",
  );
  if (table.rowCount === 0)
    throw new SetupError(
      "The database at DATABASE_URL has no data yet. Run `npm run load -- PATH` first.",
    );
  const pending = await client.query(
    "SELECT unnest($1::text[]) EXCEPT SELECT name FROM migration",
    [
      (await readdir(FOLDER))
        .filter((file) => file.endsWith(".sql"))
        .map((file) => basename(file, ".sql")),
    ],
  );
  if (pending.rowCount !== 0)
    throw new SetupError(
      "The database at DATABASE_URL is from an earlier release. Run `npm run migrate` first.",
    );
}
