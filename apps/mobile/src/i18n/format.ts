import { groupDigits, toPyeong } from "@piljido/domain";
import type { Settings } from "../storage/schemas";
import { dateFormats } from "./formatDates";
import { moneyFormats } from "./formatMoney";
import type { Language } from "./resources";

/** Grouped, with at most `decimals` places. */
function number(value: number, decimals = 0): string {
  return groupDigits(Number(value.toFixed(decimals)));
}

/** Every figure on screen is written by one of these. */
export function createFormatter(
  language: Language,
  areaUnit: Settings["areaUnit"] = "m2",
) {
  const isKorean = language === "ko";
  const m2 = (areaM2: number) => number(areaM2, 2) + (isKorean ? "㎡" : " m²");
  const pyeong = (areaM2: number) =>
    number(toPyeong(areaM2), 1) + (isKorean ? "평" : " pyeong");
  const [chosen, other] = areaUnit === "m2" ? [m2, pyeong] : [pyeong, m2];

  return {
    ...moneyFormats(language),
    ...dateFormats(language),
    number,
    m2,
    pyeong,
    /** Both units, the chosen one first: `42.5㎡ (12.9평)`. */
    area: (areaM2: number) => `${chosen(areaM2)} (${other(areaM2)})`,
    /** The chosen unit alone. */
    shortArea: chosen,
    /** `350m`, `1.25km`. */
    distance(meters: number): string {
      const space = isKorean ? "" : " ";
      return Math.round(meters) < 1000
        ? `${number(meters)}${space}m`
        : `${number(meters / 1000, 2)}${space}km`;
    },
    /** Takes 33.3, not 0.333. */
    percent: (pct: number, decimals = 0) => `${number(pct, decimals)}%`,
    /** A change: `+4.2%`. */
    signedPercent: (pct: number, decimals = 1) =>
      `${Number(pct.toFixed(decimals)) > 0 ? "+" : ""}${number(pct, decimals)}%`,
    /** Negative below ground: `3층`, `지하 1층`, `3F`, `B1`. */
    floor(floor: number): string {
      if (floor < 0) return isKorean ? `지하 ${-floor}층` : `B${-floor}`;
      return isKorean ? `${floor}층` : `${floor}F`;
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
