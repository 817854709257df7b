import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { migrate, withConnection } from "@piljido/database";
import { openScratchDatabase } from "@piljido/database/scratch";
import { afterAll, beforeAll, beforeEach, describe } from "vitest";
import { load } from "../src/pipeline/load.js";

export const REAL_DATA = fileURLToPath(
  new URL("../../../../shared/data", import.meta.url),
);

/** A suite on the government's real files, which are not part of the project. */
export function describeOnRealData(title, suite) {
  if (existsSync(REAL_DATA)) return describe(title, suite);
  console.warn(`Skipping "${title}": there are no real files in ${REAL_DATA}`);
  return describe.skip(title, suite);
}

/** A database for one test file. It is emptied before each test unless `keepRows` is set. */
export function useDatabase({ keepRows = false } = {}) {
  let scratch;
  beforeAll(async () => {
    scratch = await openScratchDatabase();
    await withConnection(scratch.url, migrate);
  });
  afterAll(() => scratch?.drop());

  const empty = () =>
    scratch.query(`DO $$ DECLARE name text; BEGIN
      FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('migration', 'spatial_ref_sys')
      LOOP EXECUTE format('DELETE FROM %I', name); END LOOP;
      INSERT INTO publication DEFAULT VALUES;
    END $$`);
  if (!keepRows) beforeEach(async () => void (await empty()));

  async function loadPaths(paths, options = {}) {
    const rejections = [];
    const report = await load({
      databaseUrl: scratch.url,
      paths,
      onRejection: (rejection) => rejections.push(rejection),
      ...options,
    });
    return { ...report, rejections };
  }

  /** Loads `{ "name.csv": textOrBytes }` through the whole pipeline. */
  async function loadFiles(files, options = {}) {
    const folder = await mkdtemp(join(tmpdir(), "piljido-test-"));
    try {
      for (const [name, content] of Object.entries(files))
        await writeFile(join(folder, name), content);
      return await loadPaths([folder], options);
    } finally {
      await rm(folder, { recursive: true });
    }
  }

  return {
    url: () => scratch.url,
    query: (sql, values) => scratch.query(sql, values),
    empty,
    loadPaths,
    loadFiles,
  };
}
