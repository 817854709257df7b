import { FileError } from "../errors.js";
import { openDbf } from "./dbf.js";
import { sridOfPrj } from "./projection.js";
import type { Shape } from "./shapes.js";
import { readShp } from "./shp.js";
import { readWhole, type SourceFile } from "./source-file.js";

export async function* readShapefile(shp: SourceFile): AsyncGenerator<Shape[]> {
  const { dbf, prj, share = { index: 0, of: 1 } } = shp;
  if (!dbf)
    throw new FileError(
      "its .dbf is missing, so the shapes have no attributes",
    );
  if (!prj)
    throw new FileError(
      "its .prj is missing, so its coordinate system is unknown",
    );
  const srid = sridOfPrj((await readWhole(prj, "projection file")).toString());

  const { rowCount, rows } = await openDbf(dbf);
  const startOf = (index: number) => Math.floor((rowCount * index) / share.of);
  let number = startOf(share.index);
  const outlines = readShp(shp, number);
  let surplus = 0;
  try {
    for await (const batch of rows(number, startOf(share.index + 1))) {
      const geometries = (await outlines.next()).value ?? [];
      surplus = geometries.length - batch.length;
      if (surplus < 0)
        throw new FileError("it has fewer shapes than its .dbf has rows");
      const shapes: Shape[] = [];
      for (const [at, fields] of batch.entries()) {
        number++;
        if (fields)
          shapes.push({
            number,
            fields,
            geometry: geometries[at] ?? null,
            srid,
          });
      }
      yield shapes;
    }
    if (number === rowCount && (surplus > 0 || !(await outlines.next()).done))
      throw new FileError("it has more shapes than its .dbf has rows");
  } finally {
    await outlines.return();
  }
}
