import iconv from "iconv-lite";
import { rememberingLast } from "../collections.js";
import { FileError } from "../errors.js";
import { parseDate } from "../values/dates.js";
import { ByteCursor } from "./byte-cursor.js";
import { encodingOfWords, WORDS_SAMPLE_BYTES } from "./encoding.js";
import { SHAPES_PER_BATCH, type ShapeFields } from "./shapes.js";
import { readHead, type SourceFile } from "./source-file.js";

interface Column {
  name: string;
  start: number;
  end: number;
  /** From the cell's bytes, one to a character. */
  textOf: (raw: string) => string;
}

const DESCRIPTOR_BYTES = 32;
const END_OF_HEADER = 0x0d;
const DELETED = "*";
const CUT_OFF = "its .dbf is cut off";

function cellText(decoded: string, type: string): string {
  const text = (
    decoded.includes("\0") ? decoded.replaceAll("\0", "") : decoded
  ).trim();
  if (type === "D") return parseDate(text) ?? "";
  if (type !== "N" && type !== "F") return text;
  // Asterisks stand for no number. Whole numbers stay text, as a PNU has more digits than a double.
  if (Number.isNaN(Number(text))) return "";
  return /^-?\d*\.\d+$/.test(text) ? text.replace(/\.?0*$/, "") || "0" : text;
}

/** Lot labels differ in their numbers and repeat their last word, so only that is decoded. */
function cellDecoder(encoding: string): (raw: string) => string {
  const decode = rememberingLast((raw: string) =>
    iconv.decode(Buffer.from(raw, "latin1"), encoding),
  );
  return (raw) => {
    const words = /[\x80-\xff](?:.*[^ ])?/s.exec(raw);
    return words ? raw.slice(0, words.index) + decode(words[0]) : raw;
  };
}

function columnsOf(head: Buffer, encoding: string): Column[] {
  const columns: Column[] = [];
  for (
    let at = DESCRIPTOR_BYTES;
    head.readUInt8(at) !== END_OF_HEADER;
    at += DESCRIPTOR_BYTES
  ) {
    const decode = cellDecoder(encoding);
    const [name = ""] = decode(head.toString("latin1", at, at + 11)).split(
      "\0",
    );
    const type = head.toString("latin1", at + 11, at + 12);
    const start = columns.at(-1)?.end ?? DELETED.length;
    columns.push({
      name: name.toUpperCase(),
      start,
      end: start + head.readUInt8(at + 16),
      textOf: rememberingLast((raw) => cellText(decode(raw), type)),
    });
  }
  return columns;
}

/** A shapefile's attributes. */
export async function openDbf(dbf: SourceFile) {
  const head = await readHead(dbf, WORDS_SAMPLE_BYTES);
  const rowBytes = head.readUInt16LE(10);
  const rowCount = head.readUInt32LE(4);
  const rowsAt = head.readUInt16LE(8);
  if (rowBytes === 0 || dbf.size < rowsAt + rowCount * rowBytes)
    throw new FileError(CUT_OFF);
  const encoding = encodingOfWords(head.subarray(DESCRIPTOR_BYTES));
  const columns = columnsOf(head, encoding);

  function fieldsOf(row: string): ShapeFields {
    const fields: ShapeFields = {};
    for (const { name, start, end, textOf } of columns)
      fields[name] = textOf(row.slice(start, end));
    return fields;
  }

  /** In batches. Null stands for a deleted row. */
  async function* rows(
    from: number,
    to: number,
  ): AsyncGenerator<(ShapeFields | null)[]> {
    const cursor = new ByteCursor(dbf, rowsAt + from * rowBytes);
    const batch: (ShapeFields | null)[] = [];
    try {
      for (let index = from; index < to; index++) {
        if (!cursor.has(rowBytes) && !(await cursor.fetch(rowBytes)))
          throw new FileError(CUT_OFF);
        const row = cursor.bytes.toString(
          "latin1",
          cursor.at,
          (cursor.at += rowBytes),
        );
        batch.push(row.startsWith(DELETED) ? null : fieldsOf(row));
        if (batch.length === SHAPES_PER_BATCH || index === to - 1)
          yield batch.splice(0);
      }
      if (to === rowCount) await cursor.readToEnd();
    } finally {
      await cursor.close();
    }
  }

  return { rowCount, rows };
}
