import { MessageChannel } from "node:worker_threads";
import { groupDigits } from "@piljido/domain";
import { Piscina } from "piscina";
import type { SourceFile } from "../files/source-file.js";
import { intoJobs } from "./jobs.js";
import type { FileReport } from "./report.js";
import {
  stageFiles,
  type ReadProgress,
  type StagingJob,
} from "./stage-files.js";

/**
 * Stages the files, side by side where that pays. Gives each file's reports, one for each share of it,
 * at the position that is its `file_id`.
 */
export async function readFiles(
  databaseUrl: string,
  files: SourceFile[],
  threads: number,
  onProgress: (message: string) => void,
): Promise<FileReport[][]> {
  const jobs = intoJobs(files, threads);
  const reports = files.map((): FileReport[] => []);
  const filesBegun = new Set<number>();
  let rowsRead = 0;

  async function takeJobs(stage: typeof stageFiles): Promise<void> {
    for (let job; (job = jobs.shift());) {
      const { port1, port2 } = new MessageChannel();
      port1.on("message", ({ fileId, newRows }: ReadProgress) => {
        rowsRead += newRows;
        onProgress(
          `Reading file ${filesBegun.add(fileId).size} of ${files.length}, ${groupDigits(rowsRead)} rows so far`,
        );
      });
      const staged = await stage({
        databaseUrl,
        files: job,
        progress: port2,
      }).finally(() => port1.close());
      for (const [fileId, report] of staged) reports[fileId]?.push(report);
    }
  }

  const pool = new Piscina<StagingJob, Map<number, FileReport>>({
    filename: new URL("stage-files.js", import.meta.url).href,
    name: stageFiles.name,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: 1000,
    // geotiff imports web-worker, which fails in a thread that has no workerData.
    workerData: {},
  });
  const inThread = (job: StagingJob) =>
    pool.run(job, { transferList: [job.progress] });
  try {
    // This thread reads too: it needs no time to start, and no more memory.
    await Promise.all(
      Array.from({ length: Math.min(threads, jobs.length) }, (_, lane) =>
        takeJobs(lane === 0 ? stageFiles : inThread),
      ),
    );
    return reports;
  } finally {
    // After a failure, no further job is begun.
    jobs.length = 0;
    await pool.destroy();
  }
}
