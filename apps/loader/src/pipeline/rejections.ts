import type { Queryable } from "@piljido/database";
import { REJECTIONS } from "../reading/stage.js";
import type { FileReport, Rejection } from "./report.js";

/** Moves each rejected row from its file's kept count to its rejected count, and hands it on. */
export async function accountForRejections(
  db: Queryable,
  files: FileReport[],
  onRejection: (rejection: Rejection) => void,
): Promise<void> {
  await db.query(
    `DECLARE rejections CURSOR FOR SELECT file_id, line, cause FROM ${REJECTIONS.table} ORDER BY file_id, line`,
  );
  for (;;) {
    const { rows } = await db.query<{
      file_id: number;
      line: number;
      cause: string;
    }>("FETCH 10000 FROM rejections");
    if (rows.length === 0) return;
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
