import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { shapefile } from "@piljido/file-writers";
import { expect, test } from "vitest";
import { polygonsOf } from "./rings.js";
import { readShp } from "./shp.js";

/** Clockwise, as an outer ring is. */
const square = (x, y, side) =>
  [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ].map(([right, up]) => [x + right * side, y + up * side]);
const hole = (...place) => square(...place).toReversed();

const shpOf = (...outlines) =>
  shapefile(
    "a",
    outlines.map((rings) => ({ rings, fields: {} })),
    { srid: 4326 },
  )["a.shp"];

async function read(bytes) {
  const folder = await mkdtemp(join(tmpdir(), "piljido-test-"));
  const path = join(folder, "a.shp");
  try {
    await writeFile(path, bytes);
    const outlines = [];
    for await (const batch of readShp({ path, size: bytes.length }, 0))
      outlines.push(...batch.map((outline) => outline?.coordinates ?? null));
    // The writer passes degrees through radians.
    return JSON.parse(JSON.stringify(outlines), (_, value) =>
      typeof value === "number" ? Number(value.toFixed(9)) : value,
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}

test("each hole goes to the ring around it, also one that touches another", () => {
  const [west, east] = [square(0, 0, 4), square(4, 0, 4)];
  const [touching, stray] = [hole(4, 1, 1), hole(9, 9, 1)];
  expect(polygonsOf([touching, west, stray, east])).toEqual([
    [west],
    [east, touching],
    [stray],
  ]);
});

test("an outline may be longer than many reads", async () => {
  const edge = Array.from({ length: 20_000 }, (_, step) => [0, step / 20_000]);
  const outlines = [
    [square(0, 0, 4), hole(1, 1, 1)],
    [[...edge, ...square(0, 0, 1).slice(1)]],
    [square(5, 5, 1)],
  ];
  expect(await read(shpOf(...outlines))).toEqual(
    outlines.map((rings) => [rings]),
  );
});

test("bytes left between shapes are passed over, and a blanked shape is null", async () => {
  const lot = [square(0, 0, 1)];
  const bytes = shpOf(lot, lot);
  const second = shpOf(lot).length;
  bytes.writeInt32LE(0, 108);
  expect(
    await read(
      Buffer.concat([
        bytes.subarray(0, second),
        Buffer.alloc(32, 0x41),
        bytes.subarray(second),
      ]),
    ),
  ).toEqual([null, [lot]]);
});

test.each([
  ["cut off in shape 1", 104],
  ["a ring runs past its shape", 144],
  ["a ring runs past its shape", 148],
])("a false count is refused: %s (byte %d)", async (cause, at) => {
  const bytes = shpOf([square(0, 0, 1)]).fill(0x10, at, at + 4);
  await expect(read(bytes)).rejects.toThrow(cause);
});
