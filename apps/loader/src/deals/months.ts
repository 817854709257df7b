import { addDays, type IsoDate } from "@piljido/domain";

/** Months are written `YYYY-MM`. */
export function addMonths(month: string, count: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

export function lastDayOf(month: string): IsoDate {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}
