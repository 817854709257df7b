import { userInfo } from "node:os";
import pg from "pg";

export type Queryable = Pick<pg.ClientBase, "query">;

// Won amounts stay far below 2^53, and a date must not pass through a time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** Settings for a client or pool. Like psql, an address without a user means the system's user. */
export function connectionConfig(databaseUrl: string): pg.ClientConfig {
  pg.defaults.user ??= userInfo().username;
  return { connectionString: databaseUrl, types };
}

/** Something that the operator must install or start. Its message is the whole report. */
export class SetupError extends Error {}

export async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    ...connectionConfig(databaseUrl),
    connectionTimeoutMillis: 30_000,
  });
  // A lost connection also fails the running or next query, which is where it is reported.
  client.on("error", () => undefined);
  try {
    await client.connect();
  } catch (error) {
    const server = `${client.host}:${client.port}`;
    throw new SetupError(
      error instanceof pg.DatabaseError
        ? `PostgreSQL at ${server} refused the connection (${error.message}). Check DATABASE_URL.`
        : `Cannot connect to PostgreSQL at ${server}. Install and start PostgreSQL 15+ with PostGIS, or set DATABASE_URL (with the password, if it needs one).`,
      { cause: error },
    );
  }
  return client;
}

export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(databaseUrl);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function inTransaction<Result>(
  client: Queryable,
  work: () => Promise<Result>,
): Promise<Result> {
  await client.query("BEGIN");
  try {
    const result = await work();
    await client.query("COMMIT");
    return result;
  } catch (error) {
    // If the connection is gone the server has rolled back, and the first error is the one to show.
    await client.query("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
