import { MessageChannel } from "node:worker_threads";
import { groupDigits } from "@piljido/domain";
import { Piscina } from "piscina";
import type { SourceFile } from "../files/source-file.js";
import type { FileReport } from "./report.js";
import {
  stageFiles,
  type ReadProgress,
  type StagingJob,
} from "./stage-files.js";

/** Small files share a job, and so a connection. */
const JOB_BYTES = 8 * 1024 * 1024;

function intoJobs(files: SourceFile[]): StagingJob["files"][] {
  const jobs: StagingJob["files"][] = [];
  let bytes = Infinity;
  for (const [fileId, file] of files.entries()) {
    if (bytes >= JOB_BYTES) {
      jobs.push([]);
      bytes = 0;
    }
    jobs.at(-1)?.push({ fileId, file });
    bytes += file.size + (file.dbf?.size ?? 0);
  }
  return jobs;
}

/** Stages the files, side by side where that pays. A report's position is its file's `file_id`. */
export async function readFiles(
  databaseUrl: string,
  files: SourceFile[],
  threads: number,
  onProgress: (message: string) => void,
): Promise<FileReport[]> {
  const rowsByFile = new Map<number, number>();
  let rowsRead = 0;
  async function run(
    jobFiles: StagingJob["files"],
    stage: (job: StagingJob) => Promise<FileReport[]>,
  ) {
    const { port1, port2 } = new MessageChannel();
    port1.on("message", ({ fileId, rows }: ReadProgress) => {
      rowsRead += rows - (rowsByFile.get(fileId) ?? 0);
      rowsByFile.set(fileId, rows);
      onProgress(
        `Reading file ${rowsByFile.size} of ${files.length}, ${groupDigits(rowsRead)} rows so far`,
      );
    });
    return stage({ databaseUrl, files: jobFiles, progress: port2 }).finally(
      () => port1.close(),
    );
  }

  const jobs = intoJobs(files);
  if (threads < 2 || jobs.length < 2) return run(jobs.flat(), stageFiles);

  const pool = new Piscina<StagingJob, FileReport[]>({
    filename: new URL("stage-files.js", import.meta.url).href,
    name: stageFiles.name,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: 1000,
    // geotiff imports web-worker, which fails in a thread that has no workerData.
    workerData: {},
  });
  try {
    const inThread = (job: StagingJob) =>
      pool.run(job, { transferList: [job.progress] });
    return (
      await Promise.all(jobs.map((jobFiles) => run(jobFiles, inThread)))
    ).flat();
  } finally {
    await pool.destroy();
  }
}
