import { findLandmarks, loadSampleTown } from "@piljido/dev/sample-town";
import { exportWeb, findChromium, serveWeb } from "@piljido/dev/server";
import { koreanDate } from "@piljido/domain";
import { rethrowPlainly, startBackend } from "./backend.js";

export default async function setUp(project) {
  await Promise.resolve().then(findChromium).catch(rethrowPlainly);
  const today = koreanDate(new Date());
  project.provide("town", { ...findLandmarks(), today });

  const { E2E_URL, E2E_API_URL = "http://localhost:3000" } = process.env;
  if (E2E_URL)
    return project.provide("addresses", {
      appUrl: E2E_URL,
      apiUrl: E2E_API_URL,
    });

  let folder;
  const backend = await startBackend(async (databaseUrl) => {
    [folder] = await Promise.all([
      exportWeb(),
      loadSampleTown(today, { databaseUrl }),
    ]);
  });
  const web = await serveWeb(folder, backend.apiUrl);
  project.provide("addresses", { appUrl: web.url, apiUrl: backend.apiUrl });
  return () => web.stop().finally(backend.stop);
}
