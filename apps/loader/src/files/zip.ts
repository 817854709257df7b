import { finished } from "node:stream/promises";
import yauzl from "yauzl";
import { FileError } from "../errors.js";
import { decodeText } from "./encoding.js";
import { checkPacking, checkSize } from "./limits.js";
import type { SourceFile } from "./source-file.js";

const STORED = 0;
const DEFLATED = 8;

/** A zip's files, named as they are inside it. */
export async function listZip({
  path,
  size,
}: SourceFile): Promise<SourceFile[]> {
  const zip = await yauzl.openPromise(path, {
    decodeStrings: false,
    autoClose: false,
  });
  try {
    const rawNames: Buffer[] = [];
    const members: Omit<SourceFile, "name">[] = [];
    for await (const entry of zip.eachEntry()) {
      if (entry.isEncrypted())
        throw new FileError("the zip has a password; unpack it first");
      if (![STORED, DEFLATED].includes(entry.compressionMethod)) {
        throw new FileError(
          "the zip uses a compression other than Deflate; unpack it first",
        );
      }
      checkPacking(entry.compressedSize, entry.uncompressedSize);
      const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, {
        minimal: true,
      });
      rawNames.push(entry.fileNameRaw, Buffer.from("\n\n"));
      members.push({
        path,
        size: entry.uncompressedSize,
        member: {
          start: fileDataStart,
          packedSize: entry.compressedSize,
          isDeflated: entry.compressionMethod === DEFLATED,
          checksum: entry.crc32,
        },
      });
    }
    checkPacking(
      size,
      members.reduce((sum, member) => sum + member.size, 0),
    );
    // One name alone is too short to tell CP949 from UTF-8.
    const names = decodeText(Buffer.concat(rawNames)).split("\n\n");
    return members
      .map((member, index) => ({ ...member, name: names[index] ?? "" }))
      .filter(({ name }) => !name.endsWith("/"));
  } finally {
    zip.close();
  }
}

/** Unpacks each part once, since a zip can understate its sizes. */
export async function checkUnpackedWorkbook(zipBytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(zipBytes, { decodeStrings: false });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    checkSize("unpacked workbook", (size += entry.uncompressedSize));
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}
