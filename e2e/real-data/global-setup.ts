import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { load } from "@piljido/loader";
import { startBackend } from "../harness/backend.js";

const FOLDER = fileURLToPath(
  new URL("../../../shared/data/seoul", import.meta.url),
);

export default async function setUp(project) {
  const apiUrl = process.env.E2E_REAL_API_URL;
  if (apiUrl) return project.provide("addresses", { apiUrl });
  if (!existsSync(FOLDER))
    return console.warn(
      `Skipping the tests on real data: there are no files in ${FOLDER}`,
    );

  const { stop, ...addresses } = await startBackend((databaseUrl) =>
    load({
      databaseUrl,
      paths: [FOLDER],
      threads: Math.min(4, availableParallelism()),
    }),
  );
  project.provide("addresses", addresses);
  return stop;
}
