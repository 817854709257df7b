import { composePnu, lotNumberOf, parseLot, type Lot } from "@piljido/domain";
import { textOrNull } from "../values/text.js";

export interface ReportedLot {
  /** A full lot or a mask, in the ministry's spelling. */
  readable: string | null;
  unreadable: string | null;
  /** The last nine digits of a full lot's PNU. */
  key: string | null;
  /** The same before and after a spreadsheet has taken the lot for a date. */
  identity: string;
}

const MASK = /^산?(\d\*{1,3}|\*)$/;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const KOREAN_DAY = /^(\d{1,2})월(\d{1,2})일$/;
const KOREAN_MONTH = /^(\d{2}|\d{4})년(\d{1,2})월$/;
const NAMED_MONTH = /^(?:([a-z]{3})-(\d{1,2})|(\d{1,2})-([a-z]{3}))$/i;
const WHOLE_DATE = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})$/;
const ANY_DONG = "0".repeat(10);

/** A date forgets which number came first, and a year's century. */
function identityOf(first: number, second: number): string {
  const hasMonth = [first, second].some((part) => part >= 1 && part <= 12);
  if (!hasMonth || second === 0) return `${first}-${second}`;
  const kept = [first, second].map((part) =>
    part >= 1900 ? part % 100 : part,
  );
  return `${Math.min(...kept)}-${Math.max(...kept)}`;
}

function fullLot(lot: Lot): ReportedLot {
  const pnu = composePnu(ANY_DONG, lot);
  return {
    readable: lotNumberOf(pnu),
    unreadable: null,
    key: pnu.slice(ANY_DONG.length),
    identity: (lot.isMountain ? "산" : "") + identityOf(lot.main, lot.sub),
  };
}

/** The month and the other number of a lot that became a date. */
function numbersInDate(text: string): [month: number, other: number] | null {
  const [, month, day] = KOREAN_DAY.exec(text) ?? [];
  if (month) return [Number(month), Number(day)];
  const [, year, monthOfYear] = KOREAN_MONTH.exec(text) ?? [];
  if (year) return [Number(monthOfYear), Number(year)];
  const named = NAMED_MONTH.exec(text);
  const namedMonth =
    MONTHS.indexOf((named?.[1] ?? named?.[4] ?? "").toLowerCase()) + 1;
  if (namedMonth > 0) return [namedMonth, Number(named?.[2] ?? named?.[3])];
  const whole = WHOLE_DATE.exec(text);
  if (!whole) return null;
  // 43-1 becomes 1943-01-01, while 9-13 takes the year in which the file was opened.
  const yearWasTyped = Number(whole[3]) === 1 && Number(whole[1]) < 2000;
  return [Number(whole[2]), Number(yearWasTyped ? whole[1] : whole[3])];
}

export function isDateLike(cell: string): boolean {
  return numbersInDate(cell.replace(/\s/g, "")) !== null;
}

export function readLot(cell: string): ReportedLot {
  const text = textOrNull(cell);
  const compact = text?.replace(/\s/g, "") ?? "";
  const lot = parseLot(compact);
  if (lot) return fullLot(lot);
  if (MASK.test(compact))
    return {
      readable: compact,
      unreadable: null,
      key: null,
      identity: compact,
    };

  const date = numbersInDate(compact);
  // Korean Excel reads 3-5 only as March 5, but both 9-13 and 13-9 as September 13.
  if (
    date &&
    KOREAN_DAY.test(compact) &&
    date.every((part) => part >= 1 && part <= 12)
  )
    return fullLot({ isMountain: false, main: date[0], sub: date[1] });
  return {
    readable: null,
    unreadable: text,
    key: null,
    identity: date ? identityOf(...date) : compact,
  };
}
