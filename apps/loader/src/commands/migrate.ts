import { load } from "../pipeline/load.js";
import { databaseUrlFromEnvironment, runCommand } from "./command.js";

// A load of no files migrates, and then derives whatever the new release works out differently.
await runCommand(async () => {
  await load({ databaseUrl: databaseUrlFromEnvironment(), paths: [] });
  console.log("The database is up to date.");
  return true;
});
