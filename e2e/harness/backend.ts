import { startApi } from "@piljido/api";
import { SetupError } from "@piljido/database";
import { openScratchDatabase } from "@piljido/database/scratch";

/** The real API on a database of its own, which `fill` loads. */
export async function startBackend(fill) {
  const database = await openScratchDatabase().catch(rethrowPlainly);
  try {
    await fill(database.url);
    const api = await startApi({
      databaseUrl: database.url,
      port: 0,
      logLevel: "error",
    });
    return {
      apiUrl: api.url,
      databaseUrl: database.url,
      stop: () => api.close().finally(database.drop),
    };
  } catch (error) {
    await database.drop();
    return rethrowPlainly(error);
  }
}

/** Something that must be installed gets its one line, without a stack trace. */
export function rethrowPlainly(error): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
