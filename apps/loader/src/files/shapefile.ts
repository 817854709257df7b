import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { FileError } from "../errors.js";
import { encodingOf } from "./encoding.js";
import { sridOfPrj } from "./projection.js";
import { shapeOf, type Shape } from "./shapes.js";
import {
  openBytes,
  readHead,
  readWhole,
  type SourceFile,
} from "./source-file.js";

const DBF_SAMPLE_BYTES = 1024 * 1024;

/** A DBF is mostly padding and digits; only its runs of other bytes say anything about its encoding. */
function wordsIn(dbfHead: Buffer): Buffer {
  return Buffer.from(
    (dbfHead.toString("latin1", 32).match(/[\x80-\xff]{2,}/g) ?? []).join(" "),
    "latin1",
  );
}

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

  const dbfHead = await readHead(dbf, DBF_SAMPLE_BYTES);
  const records = dbfHead.readUInt32LE(4);
  if (dbf.size < dbfHead.readUInt16LE(8) + records * dbfHead.readUInt16LE(10))
    throw new FileError("its .dbf is cut off");
  if (shp.size < (await readHead(shp, 28)).readUInt32BE(24) * 2)
    throw new FileError("the file is cut off");

  const { open } = await import("shapefile");
  const [shapes, attributes] = [openBytes(shp), openBytes(dbf)];
  try {
    const source = await open(
      endingOnError(shapes),
      endingOnError(attributes),
      { encoding: encodingOf(wordsIn(dbfHead)) },
    );
    let count = 0;
    for (
      let next = await source.read();
      !next.done;
      next = await source.read()
    ) {
      count++;
      yield shapeOf(next.value, srid);
    }
    // A zip member's checksum is only known at its end.
    await Promise.all([
      finished(shapes.resume()),
      finished(attributes.resume()),
    ]);
    if (count !== records)
      throw new FileError(
        `it has ${count} shapes but its .dbf has ${records} rows`,
      );
  } finally {
    shapes.destroy();
    attributes.destroy();
  }
}
