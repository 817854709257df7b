import type { Queryable } from "@piljido/database";
import { REJECTIONS } from "../reading/stage.js";
import { inFetches } from "../sql/cursor.js";
import type { FileReport, Rejection } from "./report.js";

/** Moves each rejected row from its file's kept count to its rejected count, and hands it on. */
export async function accountForRejections(
  db: Queryable,
  files: FileReport[],
  onRejection: (rejection: Rejection) => void,
): Promise<void> {
  for await (const rows of inFetches<{
    file_id: number;
    line: number;
    cause: string;
  }>(
    db,
    `SELECT file_id, line, cause FROM ${REJECTIONS.table} ORDER BY file_id, line`,
    10_000,
  )) {
    for (const { file_id, line, cause } of rows) {
      const file = files[file_id];
      if (!file)
        throw new Error(
          `A step rejected a row of file ${file_id}, which this load did not read`,
        );
      file.kept--;
      file.rejected++;
      onRejection({ file: file.name, line, cause });
    }
  }
}
