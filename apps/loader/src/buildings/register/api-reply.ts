import { XMLParser } from "fast-xml-parser";
import { FileError } from "../../errors.js";
import { decodeText } from "../../files/encoding.js";
import { readWhole, type SourceFile } from "../../files/source-file.js";
import type { RegisterRow } from "./fields.js";

interface Reply {
  response?: {
    body?: { items?: { item?: RegisterRow[] }; totalCount?: string };
  };
}

// Values stay text: keys have up to 22 digits.
const parser = new XMLParser({
  parseTagValue: false,
  isArray: (tag) => tag === "item",
});

export async function readReply(
  file: SourceFile,
): Promise<{ items: RegisterRow[]; isPartial: boolean }> {
  const text = decodeText(await readWhole(file, "XML reply"));
  if (!text.includes("</response>")) throw new FileError("the file is cut off");
  const body = (parser.parse(text) as Reply).response?.body;
  const items = body?.items?.item ?? [];
  return { items, isPartial: items.length !== Number(body?.totalCount) };
}
