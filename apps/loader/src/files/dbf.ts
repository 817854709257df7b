import iconv from "iconv-lite";
import { FileError } from "../errors.js";
import { parseDate } from "../values/dates.js";
import { encodingOfWords, WORDS_SAMPLE_BYTES } from "./encoding.js";
import type { ShapeFields } from "./shapes.js";
import { openBytes, readHead, type SourceFile } from "./source-file.js";

interface Column {
  name: string;
  type: string;
  start: number;
  end: number;
  /** Neighbouring rows mostly repeat a column's value, which then needs no decoding. */
  lastRaw?: string;
  lastText?: string;
}

const DESCRIPTOR_BYTES = 32;
const END_OF_HEADER = 0x0d;
const DELETED = "*";

function columnsOf(head: Buffer, encoding: string): Column[] {
  const columns: Column[] = [];
  for (
    let at = DESCRIPTOR_BYTES;
    head.readUInt8(at) !== END_OF_HEADER;
    at += DESCRIPTOR_BYTES
  ) {
    const [name = ""] = iconv
      .decode(head.subarray(at, at + 11), encoding)
      .split("\0");
    const start = columns.at(-1)?.end ?? DELETED.length;
    columns.push({
      name: name.toUpperCase(),
      type: head.toString("latin1", at + 11, at + 12),
      start,
      end: start + head.readUInt8(at + 16),
    });
  }
  return columns;
}

function textOf(raw: string, type: string, encoding: string): string {
  const decoded = /[\x80-\xff]/.test(raw)
    ? iconv.decode(Buffer.from(raw, "latin1"), encoding)
    : raw;
  const text = decoded.replaceAll("\0", "").trim();
  if (type === "D") return parseDate(text) ?? "";
  if (type !== "N" && type !== "F") return text;
  // Asterisks stand for no number. Whole numbers stay text, as a PNU has more digits than a double.
  if (Number.isNaN(Number(text))) return "";
  return /^-?\d*\.\d+$/.test(text) ? text.replace(/\.?0*$/, "") || "0" : text;
}

/**
 * A shapefile's attribute rows in batches, with null for a deleted row.
 * The shapefile library's own reader decodes text several times slower, and returns deleted rows.
 */
export async function* readDbf(
  dbf: SourceFile,
): AsyncGenerator<(ShapeFields | null)[]> {
  const head = await readHead(dbf, WORDS_SAMPLE_BYTES);
  const rowBytes = head.readUInt16LE(10);
  let rowsLeft = head.readUInt32LE(4);
  let at = head.readUInt16LE(8);
  if (rowBytes === 0 || dbf.size < at + rowsLeft * rowBytes)
    throw new FileError("its .dbf is cut off");
  const encoding = encodingOfWords(head.subarray(DESCRIPTOR_BYTES));
  const columns = columnsOf(head, encoding);

  function fieldsOf(row: string): ShapeFields {
    const fields: ShapeFields = {};
    for (const column of columns) {
      const raw = row.slice(column.start, column.end);
      if (raw !== column.lastRaw)
        column.lastText = textOf(raw, column.type, encoding);
      column.lastRaw = raw;
      fields[column.name] = column.lastText;
    }
    return fields;
  }

  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of openBytes(dbf) as AsyncIterable<Buffer>) {
    const bytes = Buffer.concat([rest, chunk]);
    const rows: (ShapeFields | null)[] = [];
    for (; rowsLeft > 0 && at + rowBytes <= bytes.length; rowsLeft--) {
      const row = bytes.toString("latin1", at, (at += rowBytes));
      rows.push(row.startsWith(DELETED) ? null : fieldsOf(row));
    }
    rest = bytes.subarray(at);
    at = Math.max(0, at - bytes.length);
    yield rows;
  }
}
