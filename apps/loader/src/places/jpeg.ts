import { FileError } from "../errors.js";

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** Application segments that tell how to read the colours. */
const COLOR_SEGMENT = /^(ICC_PROFILE|Adobe)/;

/** An Exif segment with a single tag, whose value's last byte comes between the two. */
const ORIENTATION_EXIF = [
  "ffe100224578696600004d4d002a000000080001011200030000000100",
  "000000000000",
];

function isMetadata(segment: Buffer): boolean {
  const marker = segment.readUInt8(1);
  return (
    marker === COMMENT ||
    (marker >= 0xe0 &&
      marker <= 0xef &&
      !COLOR_SEGMENT.test(segment.toString("latin1", 4, 15)))
  );
}

/** Within a scan, FF is followed only by a stuffed zero or a restart marker. */
function endOfScan(jpeg: Buffer, start: number): number {
  for (
    let at = jpeg.indexOf(0xff, start);
    at >= 0;
    at = jpeg.indexOf(0xff, at + 1)
  ) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/** The same picture without its camera, owner, thumbnail, or anything appended to it. */
export function withoutMetadata(jpeg: Buffer, orientation: number): Buffer {
  const kept = [jpeg.subarray(0, 2)];
  if (orientation > 1 && orientation <= 8)
    kept.push(Buffer.from(ORIENTATION_EXIF.join(`0${orientation}`), "hex"));
  let at = 2;
  while (jpeg[at] === 0xff) {
    while (jpeg[at + 1] === 0xff) at++;
    const marker = jpeg[at + 1];
    if (marker === END_OF_IMAGE)
      return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (at + 4 > jpeg.length) break;
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const segment = jpeg.subarray(
      at,
      marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd,
    );
    if (!isMetadata(segment)) kept.push(segment);
    at += segment.length;
  }
  throw new FileError("the photo is damaged or cut off");
}
