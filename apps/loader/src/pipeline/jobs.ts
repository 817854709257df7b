import type { SourceFile } from "../files/source-file.js";
import type { StagingJob } from "./stage-files.js";

/** Small files share a job, and so a connection. */
const JOB_BYTES = 8 * 1024 * 1024;
/** Less is read before another thread has started. */
const LEAST_SHARE_BYTES = 24 * 1024 * 1024;

const bytesOf = ({ size, dbf }: SourceFile) => size + (dbf?.size ?? 0);

/** A shapefile that would keep one thread busy for longer than the others is shared among several. */
export function intoJobs(
  files: SourceFile[],
  threads: number,
): StagingJob["files"][] {
  const allBytes = files.reduce((sum, file) => sum + bytesOf(file), 0);
  // Several shares for each thread even out their work.
  const shareBytes = Math.max(LEAST_SHARE_BYTES, allBytes / threads / 4);
  const shared: StagingJob["files"][] = [];
  const others: StagingJob["files"][] = [];
  let bytes = Infinity;
  for (const [fileId, file] of files.entries()) {
    const of = file.dbf
      ? Math.min(threads, Math.round(bytesOf(file) / shareBytes))
      : 1;
    if (of > 1) {
      for (let index = 0; index < of; index++)
        shared.push([{ fileId, file: { ...file, share: { index, of } } }]);
      continue;
    }
    if (bytes >= JOB_BYTES) {
      others.push([]);
      bytes = 0;
    }
    others.at(-1)?.push({ fileId, file });
    bytes += bytesOf(file);
  }
  return [...shared, ...others];
}
