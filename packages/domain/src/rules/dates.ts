import type { IsoDate, PartialDate } from "../api/common.js";

const DAY_MS = 86_400_000;
const KOREA_OFFSET_MS = 9 * 3_600_000;

function utcDay(time: number): IsoDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** Null for a day that no calendar has. */
export function isoDate(
  year: number,
  month: number,
  day: number,
): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return exists && year >= 1000 && year <= 9999 ? utcDay(date.getTime()) : null;
}

export function koreanDate(instant: Date): IsoDate {
  return utcDay(instant.getTime() + KOREA_OFFSET_MS);
}

/** The day on this device's calendar. */
export function localDate(instant: Date): IsoDate {
  return utcDay(instant.getTime() - instant.getTimezoneOffset() * 60_000);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDay(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Whole months passed. A partial start counts from its earliest day. */
export function monthsBetween(from: PartialDate, to: IsoDate): number {
  const start = new Date(from);
  const end = new Date(to);
  const months =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 +
    end.getUTCMonth() -
    start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? months - 1 : months;
}

export function ageInYears(since: PartialDate, today: IsoDate): number {
  return Math.max(0, Math.floor(monthsBetween(since, today) / 12));
}
