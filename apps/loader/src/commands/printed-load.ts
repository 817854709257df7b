import { createWriteStream, mkdtempSync, type WriteStream } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import { join } from "node:path";
import { groupDigits } from "@piljido/domain";
import { load, type LoadOptions } from "../pipeline/load.js";
import type { FileReport, LoadReport, Rejection } from "../pipeline/report.js";

const PRINTED_REJECTIONS_PER_FILE = 20;
const LOG_INTERVAL_MS = 2000;

/** More would pass 1 GB of memory. */
const MAX_THREADS = 4;

/** File names and causes come from outside, and must not steer the terminal. */
function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, " ");
}

function progressPrinter(): (message: string) => void {
  if (process.stderr.isTTY)
    return (message) => void process.stderr.write(`\r\x1b[K${message}`);
  let printedAt = -Infinity;
  return (message) => {
    if (message === "" || performance.now() - printedAt < LOG_INTERVAL_MS)
      return;
    printedAt = performance.now();
    console.error(message);
  };
}

function rowCounts(files: FileReport[]): string {
  const total = (count: "read" | "kept" | "rejected") =>
    `${groupDigits(files.reduce((sum, file) => sum + file[count], 0))} ${count}`;
  return `${total("read")}, ${total("kept")}, ${total("rejected")}`;
}

/** A load that shows its progress, then what became of each file and row. */
export async function printedLoad(options: LoadOptions): Promise<LoadReport> {
  const start = performance.now();
  const printed = new Map<string, string[]>();
  const overflow: { log?: WriteStream } = {};
  function onRejection({ file, line, cause }: Rejection): void {
    const lines = printed.get(file) ?? [];
    const text = printable(`${file}:${line}: ${cause}`);
    if (lines.length < PRINTED_REJECTIONS_PER_FILE)
      printed.set(file, [...lines, text]);
    else
      (overflow.log ??= createWriteStream(
        join(mkdtempSync(join(tmpdir(), "piljido-")), "rejections.log"),
      )).write(`${text}\n`);
  }

  const onProgress = progressPrinter();
  const threads = Math.min(MAX_THREADS, availableParallelism());
  const report = await load({
    threads,
    onProgress,
    onRejection,
    ...options,
  }).finally(() => {
    onProgress("");
    overflow.log?.end();
  });

  for (const file of report.files) {
    const detail =
      file.outcome === "loaded"
        ? ` (${file.dataset}): ${rowCounts([file])}`
        : `: ${file.cause}`;
    console.log(printable(`${file.outcome.padEnd(8)} ${file.name}${detail}`));
    for (const rejection of printed.get(file.name) ?? [])
      console.log(`  rejected ${rejection}`);
  }
  if (overflow.log)
    console.log(
      `The other rejections are listed in ${String(overflow.log.path)}`,
    );
  for (const warning of report.warnings) console.log(printable(warning));
  const loaded = report.files.filter(({ outcome }) => outcome === "loaded");
  console.log(
    `Loaded ${loaded.length} of ${report.files.length} files: ${rowCounts(loaded)}.`,
  );
  console.error(
    `${report.changed ? "Published" : "Nothing changed"} after ${((performance.now() - start) / 1000).toFixed(1)} s.`,
  );
  return report;
}
