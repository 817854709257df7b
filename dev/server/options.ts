import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { SetupError } from "@piljido/database";

const USAGE =
  "Usage: npm run dev -- [--data DIR] [--port 8081] [--api-port 3000] [--lan]";

function parsed() {
  try {
    return parseArgs({
      options: {
        data: { type: "string" },
        port: { type: "string", default: "8081" },
        "api-port": { type: "string", default: "3000" },
        lan: { type: "boolean", default: false },
      },
    }).values;
  } catch (error) {
    throw new SetupError(USAGE, { cause: error });
  }
}

export function readOptions() {
  const { data, port, "api-port": apiPort, lan } = parsed();
  // npm runs scripts from the project's root, but the folder is typed from elsewhere.
  const folder = data && resolve(process.env.INIT_CWD ?? ".", data);
  if (folder !== undefined && !existsSync(folder))
    throw new SetupError(`There is no folder "${folder}".`);
  return { folder, port, apiPort, lan };
}
