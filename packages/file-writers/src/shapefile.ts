import iconv from "iconv-lite";
import { prjOf, project, type Srid } from "./projections.js";
import type { Cell } from "./tables.js";

export interface PolygonRecord {
  fields: Record<string, Cell>;
  /** Closed rings of longitude and latitude: the outer one, then any holes. */
  rings: number[][][];
}

type Ring = [x: number, y: number][];

const POLYGON = 5;
const HEADER_BYTES = 100;

const integers = (...values: number[]) =>
  Buffer.from(Int32Array.from(values).buffer);
const bigEndian = (...values: number[]) => integers(...values).swap32();
const doubles = (values: number[]) =>
  Buffer.from(Float64Array.from(values).buffer);

function boundsOf(points: Ring): number[] {
  return points.reduce<[number, number, number, number]>(
    ([west, south, east, north], [x, y]) => [
      Math.min(west, x),
      Math.min(south, y),
      Math.max(east, x),
      Math.max(north, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** The format tells outer rings from holes by their direction. */
function oriented(ring: Ring, index: number): Ring {
  const turn = ring.reduce((sum, [x, y], at) => {
    const [nextX, nextY] = ring[at + 1] ?? [x, y];
    return sum + (nextX - x) * (nextY + y);
  }, 0);
  return turn > 0 === (index === 0) ? ring : ring.toReversed();
}

function polygonBytes(rings: Ring[]): Buffer {
  const points = rings.flat();
  const starts = rings.map((_, index) => rings.slice(0, index).flat().length);
  return Buffer.concat([
    integers(POLYGON),
    doubles(boundsOf(points)),
    integers(rings.length, points.length, ...starts),
    doubles(points.flat()),
  ]);
}

function withHeader(parts: Buffer[], bounds: number[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    bigEndian(9994, 0, 0, 0, 0, 0, (HEADER_BYTES + body.length) / 2),
    integers(1000, POLYGON),
    doubles([...bounds, 0, 0, 0, 0]),
    body,
  ]);
}

function dbfBytes(records: PolygonRecord[], encoding: string): Buffer {
  const names = Object.keys(records[0]?.fields ?? {});
  const rows = records.map(({ fields }) =>
    names.map((name) => iconv.encode(String(fields[name] ?? ""), encoding)),
  );
  const widths = names.map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 1),
  );
  const rowBytes = widths.reduce((sum, width) => sum + width, 1);

  const header = Buffer.alloc(32 * (names.length + 1) + 1);
  header.writeUInt8(3);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(rowBytes, 10);
  header.writeUInt8(0x0d, header.length - 1);
  const body = Buffer.alloc(rows.length * rowBytes, " ");
  let offset = 1;
  for (const [column, width] of widths.entries()) {
    const descriptor = header.subarray(32 * (column + 1));
    iconv.encode(names[column] ?? "", encoding).copy(descriptor, 0, 0, 10);
    descriptor.write("C", 11);
    descriptor.writeUInt8(width, 16);
    for (const [index, row] of rows.entries())
      row[column]?.copy(body, index * rowBytes + offset);
    offset += width;
  }
  return Buffer.concat([header, body, Buffer.from([0x1a])]);
}

/** A polygon shapefile's parts, by file name. */
export function shapefile(
  name: string,
  records: PolygonRecord[],
  { srid = 5186, encoding = "cp949" }: { srid?: Srid; encoding?: string } = {},
): Record<string, Buffer> {
  const polygons = records.map(({ rings }) =>
    rings
      .map((ring) => ring.map((point) => project(point, srid)))
      .map(oriented),
  );
  const bounds = boundsOf(polygons.flat(2));
  const shapes: Buffer[] = [];
  const index: Buffer[] = [];
  let offset = HEADER_BYTES;
  for (const [at, rings] of polygons.entries()) {
    const content = polygonBytes(rings);
    shapes.push(bigEndian(at + 1, content.length / 2), content);
    index.push(bigEndian(offset / 2, content.length / 2));
    offset += 8 + content.length;
  }
  return {
    [`${name}.shp`]: withHeader(shapes, bounds),
    [`${name}.shx`]: withHeader(index, bounds),
    [`${name}.dbf`]: dbfBytes(records, encoding),
    [`${name}.prj`]: Buffer.from(prjOf(srid)),
  };
}
