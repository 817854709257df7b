import type { MultiPolygon, Position } from "geojson";
import { FileError } from "../errors.js";
import { ByteCursor } from "./byte-cursor.js";
import { polygonsOf } from "./rings.js";
import { SHAPES_PER_BATCH } from "./shapes.js";
import { readHead, type SourceFile } from "./source-file.js";

const HEADER_BYTES = 100;
/** A record's number and length. Its shape type follows. */
const RECORD_HEADER_BYTES = 8;
const WORD_BYTES = 4;
const LEAST_BYTES = RECORD_HEADER_BYTES + WORD_BYTES;
const POINT_BYTES = 16;
const NULL_SHAPE = 0;
/** Plain, with heights and with measures. */
const POLYGON_TYPES = [5, 15, 25];

function ringsOf(bytes: DataView, at: number, end: number): Position[][] {
  const ringCount = bytes.getUint32(at + 36, true);
  const pointCount = bytes.getUint32(at + 40, true);
  const pointsAt = at + 44 + WORD_BYTES * ringCount;
  const startOf = (ring: number) =>
    ring < ringCount
      ? bytes.getUint32(at + 44 + WORD_BYTES * ring, true)
      : pointCount;
  const rings: Position[][] = [];
  for (let index = 0; index < ringCount; index++) {
    const first = pointsAt + POINT_BYTES * startOf(index);
    const last = pointsAt + POINT_BYTES * startOf(index + 1);
    if (first > last || last > end)
      throw new FileError("the file is damaged: a ring runs past its shape");
    const ring: Position[] = [];
    for (let x = first; x < last; x += POINT_BYTES)
      ring.push([bytes.getFloat64(x, true), bytes.getFloat64(x + 8, true)]);
    rings.push(ring);
  }
  return rings;
}

/** A `.shp` file's outlines after the first `skip`, in batches, with null for a record without a shape. A point or a line has no rings. */
export async function* readShp(
  shp: SourceFile,
  skip: number,
): AsyncGenerator<(MultiPolygon | null)[], void> {
  const head = await readHead(shp, HEADER_BYTES);
  if (shp.size < Math.max(HEADER_BYTES, head.readUInt32BE(24) * 2))
    throw new FileError("the file is cut off");
  const fileType = head.readInt32LE(32);

  const cursor = new ByteCursor(shp, HEADER_BYTES);
  const batch: (MultiPolygon | null)[] = [];
  let number = 1;
  let isInGap = false;
  try {
    while (cursor.has(LEAST_BYTES) || (await cursor.fetch(LEAST_BYTES))) {
      const { view, at } = cursor;
      const size = RECORD_HEADER_BYTES + 2 * view.getInt32(at + WORD_BYTES);
      const type = view.getInt32(at + RECORD_HEADER_BYTES, true);
      // An editor that shortens a shape leaves its old bytes behind it.
      isInGap =
        size < LEAST_BYTES ||
        (type !== fileType && type !== NULL_SHAPE) ||
        (isInGap && view.getInt32(at) !== number);
      if (isInGap) {
        cursor.at += WORD_BYTES;
        continue;
      }
      if (size > shp.size || !(cursor.has(size) || (await cursor.fetch(size))))
        throw new FileError(`the file is cut off in shape ${number}`);
      const start = cursor.at + RECORD_HEADER_BYTES;
      cursor.at += size;
      if (number++ <= skip) continue;
      const rings = POLYGON_TYPES.includes(type)
        ? ringsOf(cursor.view, start, cursor.at)
        : [];
      batch.push(
        type === NULL_SHAPE
          ? null
          : { type: "MultiPolygon", coordinates: polygonsOf(rings) },
      );
      if (batch.length === SHAPES_PER_BATCH) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
  } finally {
    await cursor.close();
  }
}
