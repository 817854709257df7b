import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { connect } from "@piljido/database";
import fc from "fast-check";
import { afterAll, expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import { BUILDINGS, CODES, PARCELS, sales } from "./town.js";

const COMMAND = fileURLToPath(
  new URL("../../dist/commands/load.js", import.meta.url),
);
const database = useDatabase();
const folder = await mkdtemp(join(tmpdir(), "piljido-test-"));
afterAll(() => rm(folder, { recursive: true }));

async function startLoad(content) {
  const path = join(folder, "download.csv");
  await writeFile(path, content);
  const child = spawn(process.execPath, [COMMAND, path], {
    env: { ...process.env, DATABASE_URL: database.url() },
    stdio: "ignore",
  });
  return { child, exitCode: once(child, "exit").then(([code]) => code) };
}

it("exits non-zero when nothing could be loaded", async () => {
  expect(await (await startLoad("장보기,메모\n")).exitCode).toBe(1);
});

it(
  "loses nothing to twenty loads killed at random moments, while a reader polls",
  { timeout: 600_000 },
  async () => {
    const DEALS_PER_LOAD = 200;
    const batch = (round) =>
      sales(
        ...Array.from({ length: DEALS_PER_LOAD }, (_, index) => ({
          계약일: round,
          "거래금액(만원)": 100_000 + index,
        })),
      );
    await database.loadFiles({ ...CODES, ...PARCELS, ...BUILDINGS });
    const start = performance.now();
    expect(await (await startLoad(batch(1)["sales.csv"])).exitCode).toBe(0);
    const wholeLoadMs = performance.now() - start;

    const reader = await connect(database.url());
    const seen = [];
    let isLoading = true;
    const polling = (async () => {
      for (; isLoading; await pause(20)) {
        const { rows } =
          await reader.query(`SELECT (SELECT count(*) FROM deal_source) AS sources,
        (SELECT count(*) FROM deal WHERE on_map) AS shown, (SELECT sum(deals) FROM dong_summary) AS counted`);
        seen.push(rows[0]);
      }
    })();

    const moments = fc.sample(fc.noBias(fc.integer({ min: 30, max: 110 })), {
      seed: 20270107,
      numRuns: 20,
    });
    for (const [index, percent] of moments.entries()) {
      const { child, exitCode } = await startLoad(
        batch(index + 2)["sales.csv"],
      );
      await pause((wholeLoadMs * percent) / 100);
      child.kill("SIGKILL");
      expect([0, null]).toContain(await exitCode);
    }
    const last = await database.loadFiles(batch(28));
    isLoading = false;
    await polling.finally(() => reader.end());

    expect(last.changed).toBe(true);
    for (const [index, { sources, shown, counted }] of seen.entries()) {
      expect([shown, counted, sources % DEALS_PER_LOAD]).toEqual([
        sources,
        sources,
        0,
      ]);
      expect(sources).toBeGreaterThanOrEqual(
        seen[index - 1]?.sources ?? DEALS_PER_LOAD,
      );
    }
  },
);
