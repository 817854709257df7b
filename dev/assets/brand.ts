import { svg, writePng } from "./svg";

const SIZE = 1024;
export const NAVY = "#1e3a8a";
const BLUE = "#5b8def";

/** A block of four lots on a 100-unit square. The chosen one carries a pin. */
const LOTS = [
  "M4 4H36L33 47L4 50Z",
  "M4 62L32 59L30 96H4Z",
  "M43 76L96 71V96H42Z",
];
const CHOSEN_LOT = "M48 4H96V59L44 64Z";
const PIN =
  "M71 52C63 43 57 36.5 57 28a14 14 0 0 1 28 0C85 36.5 79 43 71 52ZM71 22.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11Z";

export function mark(share: number): string {
  const lot = (outline: string, color: string) =>
    `<path d="${outline}" fill="${color}" stroke="${color}" stroke-width="7" stroke-linejoin="round"/>`;
  const inset = (SIZE * (1 - share)) / 2;
  return `<g transform="translate(${inset} ${inset}) scale(${(SIZE * share) / 100})">
    <mask id="pin"><rect width="100" height="100" fill="#fff"/><path d="${PIN}" fill-rule="evenodd"/></mask>
    ${LOTS.map((outline) => lot(outline, BLUE)).join("")}
    <g mask="url(#pin)">${lot(CHOSEN_LOT, "#fff")}</g>
  </g>`;
}

export function writeBrand(): void {
  const square = (body: string) => svg(SIZE, SIZE, body);
  const tile = (radius: number) =>
    square(
      `<rect width="${SIZE}" height="${SIZE}" rx="${radius}" fill="${NAVY}"/>${mark(0.62)}`,
    );
  writePng("icon", tile(0), 1);
  // Android may crop an adaptive icon to a circle of 61% of its width.
  writePng("adaptive-icon", square(mark(0.43)), 1);
  writePng("splash-icon", tile(230), 0.5);
  writePng("favicon", tile(230), 48 / SIZE);
}
