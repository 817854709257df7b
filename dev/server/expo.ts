import { createRequire } from "node:module";
import { startNode, type Child } from "./child.js";
import { inProject } from "./project.js";

/** Without these, Expo calls its servers, fetches its debugger and opens a browser. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
  BROWSER: "none",
};

export function startExpo(
  args: string[],
  mode: "development" | "production",
  apiUrl: string,
): Child {
  return startNode(
    "Expo",
    [createRequire(import.meta.url).resolve("expo/bin/cli"), ...args],
    {
      cwd: inProject("dev"),
      env: { ...SELF_CONTAINED, NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}

/** Resolves once the bundle is built, so that the page opens at once. */
export async function startPreview(
  port: number,
  apiUrl: string,
  lan: boolean,
): Promise<Child> {
  const expo = startExpo(
    ["start", "--web", "--port", String(port), lan ? "--lan" : "--localhost"],
    "development",
    apiUrl,
  );
  const url = `http://localhost:${port}`;
  const page = await (await expo.replyFrom(url)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  const bundle = script
    ? await expo.replyFrom(new URL(script, url).href)
    : undefined;
  await bundle?.arrayBuffer();
  if (!bundle?.ok) throw expo.failure("could not bundle the app");
  return expo;
}
