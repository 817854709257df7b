import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { deals } from "../../src/deals/index.js";
import { DEALS } from "../../src/deals/stages.js";
import { recognise } from "../../src/reading/recognise.js";

/** The staged deals. A rejected row throws. */
export async function read(content, name = "file") {
  const folder = await mkdtemp(join(tmpdir(), "piljido-test-"));
  const rows = [];
  try {
    const path = join(folder, name);
    await writeFile(path, content);
    const match = await recognise(
      { name, path, size: Buffer.byteLength(content) },
      deals.datasets,
    );
    await match.read({
      row: (_line, stageRow) => stageRow(),
      put: (stage, { place, ...row }) =>
        stage === DEALS && place && rows.push(row),
      dated: () => undefined,
    });
  } finally {
    await rm(folder, { recursive: true });
  }
  return rows;
}
