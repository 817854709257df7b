import { basename } from "node:path";
import { isoDate, type IsoDate } from "@piljido/domain";
import { unlessFuture } from "../values/dates.js";

/** 건축HUB follows the day with the time. */
const DATE_IN_NAME =
  /(?<!\d)(20\d{2})(?:-?(\d{2})(?:-?(\d{2})(?:\d{6})?)?)?(?!\d)/g;

/** For layouts whose rows carry no date: `LSMD_CONT_LDREG_11170_202606.shp` is of 2026-06-01. */
export function editionInName(fileName: string): IsoDate | null {
  const [, year, month = 1, day = 1] =
    [...basename(fileName).matchAll(DATE_IN_NAME)].at(-1) ?? [];
  return year === undefined
    ? null
    : unlessFuture(isoDate(Number(year), Number(month), Number(day)));
}
