import { SetupError } from "@piljido/database";

export function databaseUrlFromEnvironment(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  throw new SetupError(
    "Set DATABASE_URL to the database's address, such as postgres://localhost/piljido.",
  );
}

function isUsageError(error: unknown): error is Error {
  return (
    error instanceof Error &&
    "code" in error &&
    String(error.code).startsWith("ERR_PARSE_ARGS")
  );
}

/** Runs a command whose result says whether it succeeded. An operator's mistake prints as one line. */
export async function runCommand(
  command: () => Promise<boolean>,
): Promise<void> {
  try {
    process.exitCode = (await command()) ? 0 : 1;
  } catch (error) {
    console.error(
      error instanceof SetupError || isUsageError(error)
        ? error.message
        : error,
    );
    process.exitCode = 1;
  }
}
