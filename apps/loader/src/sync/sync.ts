import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { SetupError, withConnection, type Queryable } from "@piljido/database";
import { groupDigits, koreanDate, type IsoDate } from "@piljido/domain";
import { load, type LoadOptions } from "../pipeline/load.js";
import { inBatches } from "../pipeline/step.js";
import { Downloader, type SyncProblem } from "./downloader.js";
import type { MinistryOptions } from "./ministry.js";
import {
  FIRST_SALE_MONTH,
  listDistricts,
  planMonths,
  type PlannedMonth,
} from "./plan.js";

export interface SyncOptions
  extends
    MinistryOptions,
    Pick<LoadOptions, "databaseUrl" | "threads" | "onProgress"> {
  /** Codes or names; the whole country by default. */
  provinces?: string[];
  /** The oldest month to keep up with, `YYYY-MM`. */
  since?: string;
  /** Calls a day to each service. */
  dailyQuota?: number;
  today?: IsoDate;
}

export interface SyncReport {
  /** One for each service, district and month that came whole. */
  months: Record<PlannedMonth["purpose"], number>;
  rows: number;
  problems: SyncProblem[];
  /** Replies and rows that the loader would not take. */
  unloaded: string[];
  warnings: string[];
}

/** What a development account gets. */
const DEFAULT_DAILY_QUOTA = 10_000;

/** A killed run loses no more than this many. */
const MONTHS_PER_LOAD = 2000;

async function refuseSecondSync(db: Queryable): Promise<void> {
  const { rowCount } = await db.query(
    "SELECT WHERE pg_try_advisory_lock(hashtext('piljido sync'))",
  );
  if (rowCount === 0)
    throw new SetupError("Another sync is running on this database.");
}

/** Pulls what is due from the ministry, and publishes it batch by batch, the recent months first. */
export async function sync(options: SyncOptions): Promise<SyncReport> {
  const {
    databaseUrl,
    threads,
    provinces = [],
    since = FIRST_SALE_MONTH,
    onProgress,
  } = options;
  const { dailyQuota = DEFAULT_DAILY_QUOTA, today = koreanDate(new Date()) } =
    options;
  // A load of nothing migrates, and refuses a database of sample data.
  await load({ databaseUrl, paths: [], asOf: today });

  return withConnection(databaseUrl, async (db) => {
    await refuseSecondSync(db);
    const districts = await listDistricts(db, provinces);
    const plan = await planMonths(db, { districts, today, since, dailyQuota });
    const downloader = new Downloader(db, { ...options, today, dailyQuota });
    const report: SyncReport = {
      months: { recent: 0, rotation: 0, backfill: 0 },
      rows: 0,
      problems: downloader.problems,
      unloaded: [],
      warnings: [],
    };
    const silentDistricts = new Set(districts);

    async function publish(
      batch: PlannedMonth[],
      folder: string,
      isRecent: boolean,
    ): Promise<void> {
      const problemsBefore = report.problems.length;
      const saved = await downloader.save(batch, folder);
      if (saved.length === 0 && report.problems.length === problemsBefore)
        return;
      const { files, warnings } = await load({
        databaseUrl,
        threads,
        paths: [folder],
        asOf: today,
        complete: true,
        onRejection: ({ file, line, cause }) =>
          report.unloaded.push(`${basename(file)}, item ${line}: ${cause}`),
      });
      report.warnings.push(...warnings);
      for (const { purpose } of saved) report.months[purpose]++;
      for (const { name, cause, kept } of files) {
        report.rows += kept;
        if (cause) report.unloaded.push(`${basename(name)}: ${cause}`);
        if (isRecent && kept > 0)
          silentDistricts.delete(basename(name).split("_")[1] ?? "");
      }
      onProgress?.(`Published ${groupDigits(report.rows)} rows so far`);
    }

    for (const isRecent of [true, false]) {
      const months = plan.filter(
        ({ purpose }) => (purpose === "recent") === isRecent,
      );
      onProgress?.(
        `Asking for ${groupDigits(months.length)} ${isRecent ? "recent" : "older"} months`,
      );
      for (const batch of inBatches(months, MONTHS_PER_LOAD)) {
        const folder = await mkdtemp(join(tmpdir(), "piljido-sync-"));
        await publish(batch, folder, isRecent).finally(() =>
          rm(folder, { recursive: true }),
        );
      }
    }

    if (
      silentDistricts.size > 0 &&
      !report.problems.some(({ purpose }) => purpose === "recent")
    ) {
      report.warnings.push(
        `No recent deals came for ${[...silentDistricts].join(", ")}. A retired district code answers the same way, so load the newest dong code list.`,
      );
    }
    return report;
  });
}
