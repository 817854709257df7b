import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { FileError } from "../errors.js";
import { readDbf } from "./dbf.js";
import { sridOfPrj } from "./projection.js";
import type { Shape } from "./shapes.js";
import {
  openBytes,
  readHead,
  readWhole,
  type SourceFile,
} from "./source-file.js";

/** The library waits for ever on a stream that failed between two reads, so it gets one that ends instead. */
function endingOnError(bytes: Readable): Readable {
  const passed = new PassThrough();
  return bytes.on("error", () => passed.end()).pipe(passed);
}

export async function* readShapefile(shp: SourceFile): AsyncGenerator<Shape> {
  const { dbf, prj } = shp;
  if (!dbf)
    throw new FileError(
      "its .dbf is missing, so the shapes have no attributes",
    );
  if (!prj)
    throw new FileError(
      "its .prj is missing, so its coordinate system is unknown",
    );
  const srid = sridOfPrj((await readWhole(prj, "projection file")).toString());

  if (shp.size < (await readHead(shp, 28)).readUInt32BE(24) * 2)
    throw new FileError("the file is cut off");

  const { openShp } = await import("shapefile");
  const bytes = openBytes(shp);
  try {
    const shapes = await openShp(endingOnError(bytes));
    for await (const rows of readDbf(dbf)) {
      for (const fields of rows) {
        const { done, value } = await shapes.read();
        if (done)
          throw new FileError("it has fewer shapes than its .dbf has rows");
        if (fields) yield { fields, geometry: value, srid };
      }
    }
    if (!(await shapes.read()).done)
      throw new FileError("it has more shapes than its .dbf has rows");
    // A zip member's checksum is only known at its end.
    await finished(bytes.resume());
  } finally {
    bytes.destroy();
  }
}
