import { analyse } from "chardet";
import iconv from "iconv-lite";

const KOREAN_ENCODINGS = ["UTF-8", "EUC-KR", "UTF-16LE", "UTF-16BE"];

export const ENCODING_SAMPLE_BYTES = 16 * 1024;

/** Declarations are absent or false in real downloads, so the bytes decide. EUC-KR decodes as CP949. */
export function encodingOf(sample: Buffer): string {
  const matches = analyse(sample.subarray(0, ENCODING_SAMPLE_BYTES));
  return (
    matches.find(({ name }) => KOREAN_ENCODINGS.includes(name))?.name ?? "UTF-8"
  );
}

export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, encodingOf(bytes)).normalize("NFC");
}
