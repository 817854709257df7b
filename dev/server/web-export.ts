import { existsSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import proxy from "@fastify/http-proxy";
import staticFiles from "@fastify/static";
import Fastify from "fastify";
import { LOOPBACK } from "./addresses.js";
import { startExpo } from "./expo.js";
import { inProject, sourceDigest } from "./project.js";

const API_PATH = "/api";
const FOLDER = inProject("dev/.cache/web");
const INPUTS = [
  "apps/mobile/App.tsx",
  "apps/mobile/assets",
  "apps/mobile/src",
  "dev/app.json",
  "dev/index.ts",
  "dev/preview",
  "package-lock.json",
  "packages/domain/src",
];

/** The folder of the production web build, which is made again only when its inputs have changed. */
export async function exportWeb(): Promise<string> {
  const stamp = join(FOLDER, `.built-from-${sourceDigest(INPUTS)}`);
  if (existsSync(stamp)) return FOLDER;
  rmSync(FOLDER, { recursive: true, force: true });
  const expo = startExpo(
    ["export", "--platform", "web", "--output-dir", FOLDER],
    "production",
    API_PATH,
  );
  if ((await expo.ended) !== 0) throw expo.failure("could not export the app");
  writeFileSync(stamp, "");
  return FOLDER;
}

/** Serves a web build on a free port, with the API under the same origin. */
export async function serveWeb(
  folder: string,
  apiUrl: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(proxy, { prefix: API_PATH, upstream: apiUrl });
  await server.register(staticFiles, { root: folder });
  // Links such as /zone/1 are the app's to resolve, but a missing asset must stay a 404.
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes("text/html")
      ? reply.sendFile("index.html")
      : reply.code(404).send(),
  );
  return {
    url: await server.listen({ host: LOOPBACK, port: 0 }),
    stop: () => server.close(),
  };
}
