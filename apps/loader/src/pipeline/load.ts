import {
  inTransaction,
  migrate,
  SetupError,
  withConnection,
  type Queryable,
} from "@piljido/database";
import { koreanDate, type IsoDate } from "@piljido/domain";
import { discover } from "../files/discover.js";
import { createContext } from "./context.js";
import {
  analyseGrownTables,
  creditSources,
  publishVersion,
  rowsWritten,
} from "./publish.js";
import { readingAhead } from "./read-ahead.js";
import { readFiles } from "./read-files.js";
import { accountForRejections } from "./rejections.js";
import { unloaded, type LoadReport, type Rejection } from "./report.js";
import {
  analyseStaging,
  createStaging,
  dropStaging,
  joinShares,
} from "./staging.js";
import type { Step } from "./step.js";
import { DERIVE_STEPS, LINK_STEPS } from "./subjects.js";
import { summariseDongs } from "./summarise-dongs.js";

export interface LoadOptions {
  databaseUrl: string;
  paths: string[];
  /** The day on which the files were fetched. It defaults to today in Korea. */
  asOf?: IsoDate;
  complete?: boolean;
  /** The files are invented. Invented and real rows never share a database. */
  sample?: boolean;
  threads?: number;
  onProgress?: (message: string) => void;
  onRejection?: (rejection: Rejection) => void;
}

/** Held until the connection ends, so a killed load frees it. */
async function waitForOtherLoads(
  db: Queryable,
  onProgress: (message: string) => void,
): Promise<void> {
  const attempt = await db.query(
    "SELECT WHERE pg_try_advisory_lock(hashtext('piljido load'))",
  );
  if (attempt.rowCount === 1) return;
  onProgress("Waiting for another load to finish");
  await db.query("SELECT pg_advisory_lock(hashtext('piljido load'))");
}

async function refuseMixing(db: Queryable, sample: boolean): Promise<void> {
  const other = await db.query(
    "SELECT FROM publication WHERE updated_at IS NOT NULL AND is_sample <> $1",
    [sample],
  );
  if (other.rowCount === 0) return;
  throw new SetupError(
    `This database holds ${sample ? "real" : "sample"} data, and the two kinds never mix. Use another database.`,
  );
}

/** Reads the files, then links, derives and publishes them in one transaction. */
export async function load(options: LoadOptions): Promise<LoadReport> {
  const {
    databaseUrl,
    asOf = koreanDate(new Date()),
    complete = false,
    sample = false,
    threads = 1,
  } = options;
  const { onProgress = () => undefined, onRejection = () => undefined } =
    options;
  const warnings: string[] = [];
  const timings: LoadReport["timings"] = [];
  async function timed<Result>(
    title: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    onProgress(title);
    const start = performance.now();
    return work().finally(() =>
      timings.push({ title, ms: performance.now() - start }),
    );
  }

  return withConnection(databaseUrl, async (db) => {
    await db.query(
      "SET jit = off; SET work_mem = '128MB'; SET random_page_cost = 1.1; SET statement_timeout = 0",
    );
    // Ends a killed load's statement early. A server on Windows refuses the setting and just takes longer.
    await db
      .query("SET client_connection_check_interval = '1s'")
      .catch(() => undefined);
    await waitForOtherLoads(db, onProgress);
    await migrate(db);
    await refuseMixing(db, sample);

    const found = await discover(options.paths);
    await createStaging(db);
    const files = await timed("Reading files", async () =>
      joinShares(
        db,
        await readFiles(databaseUrl, found.files, threads, onProgress),
      ),
    );
    const context = createContext(
      { db, asOf, complete, warn: (message) => warnings.push(message) },
      await analyseStaging(db),
    );
    async function run(steps: Step[]): Promise<void> {
      for (const step of steps)
        await timed(step.title, () =>
          step.run(context).then(() => analyseGrownTables(db)),
        );
    }

    const changed = await inTransaction(db, async () => {
      const writtenBefore = await rowsWritten(db);
      await run(LINK_STEPS);
      await readingAhead(databaseUrl, context, () =>
        run([...DERIVE_STEPS, summariseDongs]),
      );
      const wroteRows =
        writtenBefore === null || writtenBefore !== (await rowsWritten(db));
      await accountForRejections(db, files, onRejection);
      if (wroteRows) {
        await creditSources(context, files);
        await publishVersion(db, sample);
      }
      return wroteRows;
    });
    await dropStaging(db);

    const unreadable = found.unreadable.map(({ name, cause }) =>
      unloaded(name, "declined", cause),
    );
    return {
      files: [...files, ...unreadable],
      warnings,
      changed,
      changedDongs: context.changedDongs().length,
      timings,
    };
  });
}
