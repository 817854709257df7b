import { FileError } from "../errors.js";

const MB = 1024 * 1024;

/** For what must be held in memory whole. Text tables, shapefiles and GeoJSON stream at any size. */
const SIZE_LIMITS = {
  workbook: 20 * MB,
  "unpacked workbook": 150 * MB,
  "XML reply": 32 * MB,
  photo: 10 * MB,
  "elevation model": 256 * MB,
  "projection file": 1 * MB,
  row: 1 * MB,
} as const;

export type LimitedKind = keyof typeof SIZE_LIMITS;

export function checkSize(kind: LimitedKind, bytes: number): void {
  if (bytes > SIZE_LIMITS[kind])
    throw new FileError(
      `over the limit of ${SIZE_LIMITS[kind] / MB} MB for one ${kind}`,
    );
}

/** Deflate's own limit is about 1,000 to 1, which only one repeated byte or line comes near. */
const PACKING = { mostRatio: 500, fromBytes: 32 * MB };

export function checkPacking(packedBytes: number, bytes: number): void {
  if (bytes > Math.max(PACKING.fromBytes, packedBytes * PACKING.mostRatio))
    throw new FileError(
      `the zip would unpack to over ${PACKING.mostRatio} times its size; if it is real data, unpack it first`,
    );
}
