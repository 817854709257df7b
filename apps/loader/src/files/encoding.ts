import { analyse } from "chardet";
import iconv from "iconv-lite";

const KOREAN_ENCODINGS = ["UTF-8", "EUC-KR", "UTF-16LE", "UTF-16BE"];

export const ENCODING_SAMPLE_BYTES = 16 * 1024;

/**
 * Declarations are absent or false in real downloads, so the bytes decide. EUC-KR decodes as CP949,
 * which passes for none of these where it has many syllables of its own, such as 똠 and 샾.
 */
export function encodingOf(sample: Buffer): string {
  const matches = analyse(sample.subarray(0, ENCODING_SAMPLE_BYTES));
  return (
    matches.find(({ name }) => KOREAN_ENCODINGS.includes(name))?.name ??
    "EUC-KR"
  );
}

export const WORDS_SAMPLE_BYTES = 1024 * 1024;

/** For files that are mostly padding and digits, where only the runs of other bytes say anything. */
export function encodingOfWords(sample: Buffer): string {
  const words = sample.toString("latin1").match(/[\x80-\xff]{2,}/g) ?? [];
  return encodingOf(Buffer.from(words.join(" "), "latin1"));
}

export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, encodingOf(bytes)).normalize("NFC");
}
