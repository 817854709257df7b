import { connect, migrate } from "@piljido/database";
import { openScratchDatabase } from "@piljido/database/scratch";
import { startApi, type ApiOptions } from "../src/index.js";

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** The real server on a free port, over an empty database of its own. */
export async function startTestApi(options: Partial<ApiOptions> = {}) {
  const database = await openScratchDatabase();
  const client = await connect(database.url);
  await client.query("SET synchronous_commit = off");
  await migrate(client);
  const api = await startApi({
    databaseUrl: database.url,
    port: 0,
    poolSize: 3,
    logLevel: "error",
    ...options,
  });

  /** Runs SQL and, like a load, moves the data's version. */
  async function query(sql: string, values?: unknown[]) {
    const { rows } = await client.query(sql, values);
    await client.query("UPDATE publication SET version = gen_random_uuid()");
    return rows;
  }

  return {
    url: api.url,
    databaseUrl: database.url,
    query,
    /** Rows are keyed by column name. Geometry is WKT; arrays and JSON are plain values. */
    async insert(table: string, ...rows: Record<string, unknown>[]) {
      for (const row of rows) {
        const columns = Object.keys(row)
          .map((name) => `"${name}"`)
          .join();
        await query(
          `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_record(NULL::${table}, $1)`,
          [JSON.stringify(row)],
        );
      }
    },
    async get(path: string, headers: Record<string, string> = {}) {
      const response = await fetch(api.url + path, { headers });
      const text = await response.text();
      const isJson = response.headers.get("content-type")?.includes("json");
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? JSON.parse(text) : text,
      };
    },
    async close() {
      await api.close();
      await client.end();
      await database.drop();
    },
  };
}
