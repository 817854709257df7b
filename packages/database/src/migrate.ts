import { fileURLToPath } from "node:url";
import type pg from "pg";
import { SetupError } from "./connection.js";

export async function migrate(client: pg.Client): Promise<void> {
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
    dir: fileURLToPath(new URL("../migrations", import.meta.url)),
    direction: "up",
    migrationsTable: "migration",
    singleTransaction: true,
    log: () => undefined,
  });
}
