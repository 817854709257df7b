import type { IsoDate, PartialDate } from "@piljido/domain";
import {
  parseDate,
  parsePartialDate,
  readDate,
  unlessFuture,
} from "../values/dates.js";

/** As a spreadsheet rewrites dates: year last, with a month's name, or as a count of days. */
const RESPELT =
  /^\d{1,2}[-./]\d{1,2}[-./]\d{4}|[A-Za-z]{3}|^(?!19|20)[1-4]\d{4}(?:\.\d+)?$/;

/** The register's own slips read as unknown. A respelt date rejects the row, since it would lose a sound value. */
function refuseRespelt(cell: string | undefined): void {
  if (RESPELT.test(cell ?? "")) readDate(cell, "the date");
}

export function pastDate(cell: string | undefined): IsoDate | null {
  refuseRespelt(cell);
  return cell ? unlessFuture(parseDate(cell)) : null;
}

export function pastPartialDate(cell: string | undefined): PartialDate | null {
  refuseRespelt(cell);
  return unlessFuture(parsePartialDate(cell));
}
