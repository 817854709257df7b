import type { MessagePort } from "node:worker_threads";
import { inTransaction, withConnection } from "@piljido/database";
import pg from "pg";
import { FileError, messageOf } from "../errors.js";
import { heldIfSmall, type SourceFile } from "../files/source-file.js";
import { Output, StagingError } from "../reading/output.js";
import { recognise } from "../reading/recognise.js";
import { unloaded, type FileReport } from "./report.js";
import { DATASETS } from "./subjects.js";

export interface ReadProgress {
  fileId: number;
  newRows: number;
}

export interface StagingJob {
  databaseUrl: string;
  files: { fileId: number; file: SourceFile }[];
  progress: MessagePort;
}

async function stageFile(
  client: pg.Client,
  file: SourceFile,
  out: Output,
): Promise<FileReport> {
  try {
    const match = await recognise(await heldIfSmall(file), DATASETS);
    if (!match)
      return unloaded(
        file.name,
        "skipped",
        "its columns or content match no known dataset",
      );
    await inTransaction(client, async () => {
      try {
        await match.read(out);
        await out.flush();
      } finally {
        await out.settle();
      }
    });
    const { title, source } = match.dataset;
    return {
      name: file.name,
      outcome: "loaded",
      dataset: title,
      source,
      dataDate: out.dataDate,
      read: out.read,
      kept: out.read,
      rejected: 0,
    };
  } catch (error) {
    if (error instanceof FileError)
      return unloaded(file.name, "declined", error.message);
    if (error instanceof StagingError || error instanceof pg.DatabaseError)
      throw error;
    return unloaded(
      file.name,
      "declined",
      `the file is damaged or cut off (${messageOf(error)})`,
    );
  }
}

/** Reads files into the staging tables, each whole or not at all. It also runs as a thread's task. */
export function stageFiles({
  databaseUrl,
  files,
  progress,
}: StagingJob): Promise<Map<number, FileReport>> {
  return withConnection(databaseUrl, async (client) => {
    const reports = new Map<number, FileReport>();
    for (const { fileId, file } of files) {
      const out = new Output(client, fileId, (newRows) =>
        progress.postMessage({ fileId, newRows } satisfies ReadProgress),
      );
      reports.set(fileId, await stageFile(client, file, out));
    }
    return reports;
  });
}
