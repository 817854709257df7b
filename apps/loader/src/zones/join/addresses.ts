import { composePnu, parseLot } from "@piljido/domain";

export interface Address {
  dong: string;
  /** The last nine digits of the lot's PNU. */
  lotKey: string;
}

const DONG_AND_LOT =
  /([가-힣]+[\d·.,]*(?:동\s?\d가|가\d동|동|가|리))\s*(산?\s*\d{1,4}(?:\s?[-의]\s?\d{1,4})?)(?!\d|가(?!로)|동|차|단지|구역|지구|지역|[-의]\d)/;

/** The first dong and lot in free text such as `양천구목2동523-45번지일대`. */
export function parseAddress(text: string, district = ""): Address | null {
  const [, dong, lotText] = DONG_AND_LOT.exec(text.replace(district, "")) ?? [];
  const lot = parseLot(lotText?.replace("의", "-") ?? "");
  return dong && lot ? { dong, lotKey: composePnu("", lot) } : null;
}

/** What a legal dong and its administrative parts share: 화곡6동 gives 화곡, and 성수1가2동 gives 성수1가. */
export function dongKey(dong: string): string {
  return dong
    .replace(/\s/g, "")
    .replace(/동?(\d가)(\d동)?$/, "$1")
    .replace(/(?<=.)(본|동?[\d·.,]+)?동$/, "");
}

/** Equal for two spellings of one lot. */
export function lotId({ dong, lotKey }: Address): string {
  return `${dongKey(dong)} ${lotKey}`;
}

export function lotKeyOf(lot: string): string {
  return lot.slice(-9);
}

export function dongOfLot(lot: string): string {
  return lot.slice(0, lot.indexOf(" "));
}
