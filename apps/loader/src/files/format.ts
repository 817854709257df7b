import { FileError } from "../errors.js";
import { readHead, type SourceFile } from "./source-file.js";

export type FileFormat =
  "zip" | "xls" | "shapefile" | "tiff" | "jpeg" | "xml" | "json" | "text";

const SIGNATURES: [hex: string, format: FileFormat][] = [
  ["504b0304", "zip"],
  ["d0cf11e0", "xls"],
  ["0000270a", "shapefile"],
  ["49492a00", "tiff"],
  ["49492b00", "tiff"],
  ["4d4d002a", "tiff"],
  ["ffd8ff", "jpeg"],
];

const OTHER_ARCHIVES = {
  gzip: "1f8b",
  "7z": "377abcaf",
  RAR: "52617221",
  EGG: "45474741",
  ALZ: "414c5a01",
};
const UTF_16_DOCUMENT = /^(fffe(3c|7b)00|feff00(3c|7b))/;

/** By content, since downloads are often saved under another format's name. */
export async function formatOf(file: SourceFile): Promise<FileFormat> {
  const head = await readHead(file, 256);
  const signature = head.toString("hex", 0, 4);
  const known = SIGNATURES.find(([hex]) => signature.startsWith(hex));
  if (known) return known[1];
  for (const [name, hex] of Object.entries(OTHER_ARCHIVES))
    if (signature.startsWith(hex))
      throw new FileError(`it is packed with ${name}; unpack it first`);
  if (UTF_16_DOCUMENT.test(signature))
    throw new FileError("it is XML or JSON in UTF-16; save it again as UTF-8");
  const opening = head.toString().trimStart()[0];
  if (opening === "<") return "xml";
  return opening === "{" ? "json" : "text";
}
