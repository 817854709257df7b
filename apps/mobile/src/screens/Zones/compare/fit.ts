import { TYPE_SCALE } from "../../../theme";

interface Written {
  text: string;
  notes: string[];
}

/** The widths of Pretendard's semibold letters, in ems, erring on the wide side. */
function emsOf(letter: string): number {
  if (/[\s,.·()/ilftrI-]/.test(letter)) return 0.34;
  if (/[a-ln-vx-z\d]/.test(letter)) return 0.62;
  return /[A-Z]/.test(letter) ? 0.72 : 0.92;
}

/** So that a line never ends between "8" and "months". */
export function withUnitsAttached(text: string): string {
  return text.replace(/(\d) /g, "$1\u00a0");
}

/** The type in which these facts fit columns of this width. Null where a word or a figure would break. */
export function fittingVariant(facts: Written[], width: number) {
  const fits = (texts: string[], { fontSize }: { fontSize: number }) =>
    texts.every(
      (text) =>
        [...text].reduce((ems, letter) => ems + emsOf(letter), 0) * fontSize <=
        width,
    );
  const words = facts.flatMap(({ text, notes }) =>
    [withUnitsAttached(text), ...notes].join(" ").split(" "),
  );
  if (!fits(words, TYPE_SCALE.captionStrong)) return null;
  return fits(
    facts.map(({ text }) => text),
    TYPE_SCALE.bodyStrong,
  )
    ? "bodyStrong"
    : "captionStrong";
}
