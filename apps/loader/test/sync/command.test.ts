import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { koreanDate } from "@piljido/domain";
import { expect, test } from "vitest";
import { codeList, DONG, gatewayError } from "../deals/files.js";
import { useDatabase } from "../harness.js";
import { KEY, useMinistry } from "./stand-in.js";

const COMMAND = fileURLToPath(
  new URL("../../dist/commands/sync.js", import.meta.url),
);
const database = useDatabase();
const ministry = useMinistry();
const month = koreanDate(new Date()).slice(0, 7);

async function run(key) {
  await database.loadFiles([codeList([DONG, "서울특별시 가람구 새내동"])]);
  const env = {
    ...process.env,
    DATABASE_URL: database.url(),
    MOLIT_API_URL: ministry.url,
    MOLIT_SERVICE_KEY: key,
  };
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [COMMAND, "--provinces", "서울", "--since", month],
      { env },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, printed: stdout + stderr }),
    ),
  );
}

test("the command pulls and publishes with the encoded key", async () => {
  ministry.deals = [{ date: `${month}-01` }];
  expect(await run(encodeURIComponent(KEY))).toEqual({
    code: 0,
    printed: expect.stringContaining("11 recent"),
  });
  expect(await database.query("SELECT FROM deal")).toHaveLength(1);
});

test("it fails on refusals without printing the key, though the replies echo it", async () => {
  ministry.interfere = ({ kind }, response) =>
    kind.endsWith("Rent")
      ? response.end(gatewayError(30).replace("SERVICE ERROR", KEY))
      : response.writeHead(404).end(`<html>${response.req.url}</html>`);
  const { code, printed } = await run(KEY);
  expect(code).toBe(1);
  expect(printed).toContain("the key is not registered");
  expect(printed).toContain("HTTP 404");
  expect(printed).not.toContain("made");
});
