import { startApi } from "@piljido/api";
import { SetupError } from "@piljido/database";
import {
  EVERY_INTERFACE,
  freePort,
  lanAddress,
  LOOPBACK,
} from "./addresses.js";
import { folderDatabase, sampleDatabase } from "./databases.js";
import { startPreview } from "./expo.js";
import { readOptions } from "./options.js";

/** Runs until it is interrupted or Expo stops. */
async function serve(): Promise<never> {
  const { folder, lan, ...wanted } = readOptions();
  const host = lan ? EVERY_INTERFACE : LOOPBACK;
  const address = lan ? lanAddress() : "localhost";
  const port = await freePort(wanted.port, lan ? host : "localhost");
  const apiPort = await freePort(wanted.apiPort, host);
  const apiUrl = `http://${address}:${apiPort}`;

  console.log("Bundling the app. The first time takes about a minute…");
  const [preview] = await Promise.all([
    startPreview(port, apiUrl, lan),
    (folder ? folderDatabase(folder) : sampleDatabase()).then((databaseUrl) =>
      startApi({ databaseUrl, host, port: apiPort, logLevel: "warn" }),
    ),
  ]);
  console.log(
    `\n필지도 is ready, with ${folder ?? "the sample town"}. Ctrl-C stops it.\n`,
  );
  console.log(
    `  App  http://${address}:${port}\n  API  ${apiUrl} (reference at /docs)\n`,
  );

  preview.relay();
  await preview.ended;
  throw preview.failure("stopped");
}

// Exiting runs the hooks that end the child processes; a signal's default action would skip them.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => process.exit(0));

await serve().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
