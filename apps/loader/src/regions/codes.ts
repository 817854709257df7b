import { DONG_CODE_PATTERN, type SourceCredit } from "@piljido/domain";
import { quoted, RowError } from "../errors.js";

export const DONG_CODE_SOURCE: SourceCredit = {
  id: "dong-codes",
  name: { ko: "법정동 코드", en: "Legal dong codes" },
  publisher: {
    ko: "행정안전부·국토교통부",
    en: "Ministries of the Interior and of Land",
  },
  url: "https://www.code.go.kr",
};

export function readRegionCode(cell: string): string {
  if (DONG_CODE_PATTERN.test(cell)) return cell;
  throw new RowError(`dong code ${quoted(cell)} is not 10 digits`);
}

export function isVillage(code: string): boolean {
  return !code.endsWith("00");
}

export interface NameParts {
  sido: string;
  district: string | null;
  placeName: string | null;
}

/** The code tells how many of a full name's last words are the place: two for a 리, one for a dong. */
export function splitName(code: string, name: string): NameParts {
  const [sido = name, ...words] = name.split(" ");
  const placeWords = isVillage(code) ? 2 : code.endsWith("00000") ? 0 : 1;
  const placeStart = Math.max(0, words.length - placeWords);
  return {
    sido,
    district: words.slice(0, placeStart).join(" ") || null,
    placeName: words.slice(placeStart).join(" ") || null,
  };
}

/** Spells a full name as the code list does. Other sources write 부천시원미구, and give 세종 a district. */
export function tidyName(name: string): string {
  return name
    .trim()
    .replace(/\s+/g, " ")
    .replace(/^(\S+ \S{2,}?시)(\S+구)(?= |$)/, "$1 $2")
    .replace(/^(세종특별자치시) 세종\S*시(?= |$)/, "$1");
}
