import { addDays, type IsoDate } from "@piljido/domain";

export const YEAR_DAYS = 365.25;

export const rounded = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Three digits, as prices are agreed and assessed. */
export const roundPrice = (won: number) => Number(won.toPrecision(3));

export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

export const undashed = (date: IsoDate) => date.replaceAll("-", "");

export const yearsBefore = (date: IsoDate, years: number) =>
  addDays(date, -Math.round(years * YEAR_DAYS));
