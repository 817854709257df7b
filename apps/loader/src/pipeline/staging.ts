import type { Queryable } from "@piljido/database";
import { REJECTIONS } from "../reading/stage.js";
import { addedUp, type FileReport } from "./report.js";
import { STAGES } from "./subjects.js";

export async function dropStaging(db: Queryable): Promise<void> {
  await db.query("DROP SCHEMA IF EXISTS staging CASCADE");
}

/** Unlogged, so staged rows cost no WAL and never reach a replica. A killed load's leftovers go first. */
export async function createStaging(db: Queryable): Promise<void> {
  await dropStaging(db);
  const tables = [REJECTIONS, ...STAGES].map(({ table, columnList }) => {
    const definitions = columnList.map(({ name, type }) => `"${name}" ${type}`);
    return `CREATE UNLOGGED TABLE ${table} (file_id integer, line integer, ${definitions.join(", ")}) WITH (autovacuum_enabled = false)`;
  });
  await db.query(["CREATE SCHEMA staging", ...tables].join(";"));
}

/** One report for each file. Where one share of a file failed, the rows of the others go too. */
export async function joinShares(
  db: Queryable,
  sharesByFile: FileReport[][],
): Promise<FileReport[]> {
  const reports: FileReport[] = [];
  for (const [fileId, shares] of sharesByFile.entries()) {
    const failed = shares.find(({ outcome }) => outcome !== "loaded");
    if (failed && shares.length > 1)
      for (const { table } of [REJECTIONS, ...STAGES])
        await db.query(`DELETE FROM ${table} WHERE file_id = $1`, [fileId]);
    reports.push(failed ?? shares.reduce(addedUp));
  }
  return reports;
}

/** The staging tables that got rows, analysed for the steps that read them. */
export async function analyseStaging(db: Queryable): Promise<Set<string>> {
  const filled = new Set<string>();
  for (const { table } of STAGES) {
    if ((await db.query(`SELECT FROM ${table} LIMIT 1`)).rowCount === 0)
      continue;
    await db.query(
      `SET default_statistics_target = 10; ANALYZE ${table}; RESET default_statistics_target`,
    );
    filled.add(table);
  }
  return filled;
}
