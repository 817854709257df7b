import getPort from "get-port";
import { LOOPBACK } from "./addresses.js";
import { startNode, type Child } from "./child.js";
import { inProject } from "./project.js";

interface ApiOptions {
  host?: string;
  port?: number;
  env?: NodeJS.ProcessEnv;
}

/** Runs the built API as `npm start` does, by default on any free port of the loopback. */
export async function startApi(
  databaseUrl: string,
  { host = LOOPBACK, port, env }: ApiOptions = {},
): Promise<Child & { url: string }> {
  const PORT = String(port ?? (await getPort({ host })));
  const api = startNode("The API", [inProject("apps/api/dist/main.js")], {
    env: {
      LOG_LEVEL: "warn",
      ...env,
      DATABASE_URL: databaseUrl,
      HOST: host,
      PORT,
    },
  });
  const url = `http://${LOOPBACK}:${PORT}`;
  await api.replyFrom(`${url}/health`);
  return { ...api, url };
}
