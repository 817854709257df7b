export interface Lot {
  isMountain: boolean;
  main: number;
  sub: number;
}

export const PNU_PATTERN = /^\d{19}$/;
export const DONG_CODE_PATTERN = /^\d{10}$/;

/** Seoul, Incheon and Gyeonggi. */
export const METROPOLITAN_SIDO_CODES: readonly string[] = ["11", "28", "41"];

export function isPnu(text: string): boolean {
  return PNU_PATTERN.test(text);
}

/** Takes a PNU or any region code. */
export function isMetropolitan(code: string): boolean {
  return METROPOLITAN_SIDO_CODES.includes(code.slice(0, 2));
}

export function dongCodeOf(pnu: string): string {
  return pnu.slice(0, 10);
}

export function composePnu(
  dongCode: string,
  { isMountain, main, sub }: Lot,
): string {
  const padded = (part: number) => String(part).padStart(4, "0");
  return `${dongCode}${isMountain ? 2 : 1}${padded(main)}${padded(sub)}`;
}

/** Reads `37-16`, `산 12` or `37-16번지`. Masked and provisional lots give null. */
export function parseLot(text: string): Lot | null {
  const parts = /^(산)?(\d{1,4})(?:-(\d{1,4}))?(?:번지)?$/.exec(
    text.replace(/\s/g, ""),
  );
  if (!parts || Number(parts[2]) === 0) return null;
  return {
    isMountain: parts[1] !== undefined,
    main: Number(parts[2]),
    sub: Number(parts[3] ?? 0),
  };
}

/** The lot number as addresses write it: `37-16`, `산12`. */
export function lotNumberOf(pnu: string): string {
  const sub = Number(pnu.slice(15));
  return `${pnu[10] === "2" ? "산" : ""}${Number(pnu.slice(11, 15))}${sub ? `-${sub}` : ""}`;
}

/** A place's name, where known, followed by the lot number. */
export function lotLabelOf(placeName: string | null, pnu: string): string {
  return placeName ? `${placeName} ${lotNumberOf(pnu)}` : lotNumberOf(pnu);
}
