import { createReadStream } from "node:fs";
import { pipeline, Readable, Transform } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";
import { FileError } from "../errors.js";
import { checkSize, type LimitedKind } from "./limits.js";

interface ZipMember {
  start: number;
  packedSize: number;
  isDeflated: boolean;
  checksum: number;
}

/** A loose file or a zip's member. It is plain data, so that it can be sent to a thread. */
export interface SourceFile {
  /** As reports print it. */
  name: string;
  path: string;
  size: number;
  member?: ZipMember;
  /** A `.shp` file's other parts. */
  dbf?: SourceFile;
  prj?: SourceFile;
  /** Where threads share a large shapefile, the run of its shapes to read. */
  share?: { index: number; of: number };
  /** See `heldIfSmall`. */
  bytes?: Buffer;
}

/** Small enough that a chunk's rows are done with before the next garbage collection. */
const CHUNK_BYTES = 64 * 1024;

function verifying(checksum: number, size: number): Transform {
  let running = 0;
  let bytes = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      if ((bytes += chunk.length) > size)
        return done(
          new FileError("the zip is damaged: it holds more than it declares"),
        );
      running = crc32(chunk, running);
      done(null, chunk);
    },
    flush: (done) =>
      done(
        running === checksum
          ? null
          : new FileError("the zip is damaged: its checksum does not match"),
      ),
  });
}

export function openBytes({ path, member, size, bytes }: SourceFile): Readable {
  if (bytes) return Readable.from([bytes]);
  if (size === 0) return Readable.from([]);
  const range = member && {
    start: member.start,
    end: member.start + member.packedSize - 1,
  };
  const stored = createReadStream(path, {
    ...range,
    highWaterMark: CHUNK_BYTES,
  });
  if (!member) return stored;
  const verified = verifying(member.checksum, size);
  const inflating = member.isDeflated
    ? [createInflateRaw({ chunkSize: CHUNK_BYTES })]
    : [];
  // A failure destroys the last stream, which is how its reader learns of it.
  pipeline([stored, ...inflating, verified], () => undefined);
  return verified;
}

export async function readHead(
  file: SourceFile,
  bytes: number,
): Promise<Buffer> {
  if (file.bytes) return file.bytes.subarray(0, bytes);
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of openBytes(file) as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    length += chunk.length;
    if (length >= bytes) break;
  }
  return Buffer.concat(chunks, Math.min(length, bytes));
}

export function readWhole(
  file: SourceFile,
  kind: LimitedKind,
): Promise<Buffer> {
  checkSize(kind, file.size);
  return readHead(file, Infinity);
}

const HELD_BYTES = 256 * 1024;

/** Knowing a file takes several looks at it, and each opening costs as much as reading a small one. */
export async function heldIfSmall(file: SourceFile): Promise<SourceFile> {
  return file.size > HELD_BYTES
    ? file
    : { ...file, bytes: await readHead(file, Infinity) };
}
