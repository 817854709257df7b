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

/** By content, since downloads are often saved under another format's name. */
export async function formatOf(file: SourceFile): Promise<FileFormat> {
  const head = await readHead(file, 256);
  const signature = head.toString("hex", 0, 4);
  const known = SIGNATURES.find(([hex]) => signature.startsWith(hex));
  if (known) return known[1];
  const opening = head.toString().trimStart()[0];
  if (opening === "<") return "xml";
  return opening === "{" ? "json" : "text";
}
