import type { SceneLayer } from "./mapView";

type Range = [first: number, last: number];

/** The glyphs that the app bundles: Latin-1, and punctuation with the won sign. */
export const GLYPH_RANGES: Range[] = [
  [0x0000, 0x00ff],
  [0x2000, 0x20ff],
];

/** Hanja and Hangul syllables, which a phone's map draws from the system's fonts. */
const SYSTEM_RANGES: Range[] = [
  [0x4e00, 0x9fff],
  [0xac00, 0xd7a3],
];

const DRAWABLE = [...GLYPH_RANGES, ...SYSTEM_RANGES];
const LONGEST_NAME = 14;

function isDrawable(character: string): boolean {
  const code = character.charCodeAt(0);
  return DRAWABLE.some(([first, last]) => code >= first && code <= last);
}

/** A source's name, made fit for a label. One character without a glyph would hide its neighbours too. */
export function mapName(name: string): string {
  const drawable = [...name.normalize("NFKC")]
    .map((character) => (isDrawable(character) ? character : " "))
    .join("")
    .replace(/\s+/g, " ")
    .trim();
  return drawable.length > LONGEST_NAME
    ? `${drawable.slice(0, LONGEST_NAME - 1).trimEnd()}…`
    : drawable;
}

export function withFont(layer: SceneLayer, font: string[]): SceneLayer {
  return layer.type === "symbol"
    ? { ...layer, layout: { ...layer.layout, "text-font": font } }
    : layer;
}

export function onNewLine(text: string): string {
  return text && `\n${text}`;
}
