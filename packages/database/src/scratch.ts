import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import pg from "pg";
import { withConnection } from "./connection.js";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

/** The server at `DATABASE_URL`, or the local one. Its socket comes first, as it needs no password. */
function serverUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${process.env.PGPORT ?? 5432}`),
  );
  return `postgres://${encodeURIComponent(process.env.PGHOST ?? socket ?? "127.0.0.1")}/postgres`;
}

/** A database that development, a test or the benchmark makes for itself. */
export interface ScratchDatabase {
  url: string;
  query<Row extends pg.QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates the database unless it exists. Without a name it is a new, empty one. */
export async function openScratchDatabase(
  name = `piljido_test_${randomBytes(6).toString("hex")}`,
): Promise<ScratchDatabase> {
  await withConnection(serverUrl(), async (server) => {
    const existing = await server.query(
      "SELECT FROM pg_database WHERE datname = $1",
      [name],
    );
    if (existing.rowCount === 0)
      await server.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
      );
  });
  return databaseNamed(name);
}

export function databaseNamed(name: string): ScratchDatabase {
  const url = Object.assign(new URL(serverUrl()), {
    pathname: `/${name}`,
  }).href;
  return {
    url,
    query: <Row extends pg.QueryResultRow>(sql: string, values?: unknown[]) =>
      withConnection(
        url,
        async (client) => (await client.query<Row>(sql, values)).rows,
      ),
    drop: () =>
      withConnection(serverUrl(), async (server) => {
        await server.query(
          `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
        );
      }),
  };
}
