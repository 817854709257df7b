import { requireMigrated, SetupError, withConnection } from "@piljido/database";
import { readConfig } from "./config.js";
import { startApi } from "./server.js";

try {
  const config = readConfig(process.env);
  await withConnection(config.databaseUrl, requireMigrated);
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
