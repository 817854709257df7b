import { rmSync } from "node:fs";
import { mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { IsoDate } from "@piljido/domain";
import { load, type LoadOptions, type LoadReport } from "@piljido/loader";
import { deliveriesUpTo } from "./deliveries.js";

/** Writes the town's files and loads them as an operator would load real ones. */
export async function loadSampleTown(
  today: IsoDate,
  options: Pick<LoadOptions, "databaseUrl" | "onRejection">,
): Promise<LoadReport[]> {
  const reports: LoadReport[] = [];
  for (const { asOf, files } of deliveriesUpTo(today)) {
    const folder = await mkdtemp(join(tmpdir(), "piljido-sample-"));
    const remove = () => rmSync(folder, { recursive: true });
    process.once("exit", remove);
    try {
      for (const [name, content] of Object.entries(files))
        await writeFile(join(folder, name), content);
      reports.push(
        await load({
          ...options,
          paths: [folder],
          asOf,
          sample: true,
          threads: 2,
        }),
      );
    } finally {
      process.off("exit", remove);
      remove();
    }
  }
  return reports;
}
