import { SetupError, withConnection } from "@piljido/database";
import { readConfig } from "./config.js";
import { startApi } from "./server.js";

async function requireSchema(databaseUrl: string): Promise<void> {
  const { rowCount } = await withConnection(databaseUrl, (client) =>
    client.query("SELECT WHERE to_regclass('publication') IS NOT NULL"),
  );
  if (rowCount === 0)
    throw new SetupError(
      "The database at DATABASE_URL has no data yet. Run `npm run load -- PATH` first.",
    );
}

try {
  const config = readConfig(process.env);
  await requireSchema(config.databaseUrl);
  const api = await startApi(config);
  await new Promise((stop) =>
    process.once("SIGINT", stop).once("SIGTERM", stop),
  );
  await api.close();
} catch (error) {
  const isOperatorsToFix =
    error instanceof SetupError ||
    (error instanceof Error && "syscall" in error);
  console.error(isOperatorsToFix ? error.message : error);
  process.exitCode = 1;
}
