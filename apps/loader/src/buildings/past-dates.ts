import type { IsoDate, PartialDate } from "@piljido/domain";
import type { SourceFile } from "../files/source-file.js";
import { editionInName } from "../land/edition.js";
import { parseDate, parsePartialDate } from "../values/dates.js";

/** Korea's day begins before UTC's. */
const SLACK_MS = 86_400_000;

function unlessFuture(date: string | null): string | null {
  return date !== null && Date.parse(date) <= Date.now() + SLACK_MS
    ? date
    : null;
}

/** A future date is a slip. As an edition it would outrank every later file. */
export function pastDate(cell: string | null | undefined): IsoDate | null {
  return cell ? unlessFuture(parseDate(cell)) : null;
}

export function pastPartialDate(cell: string | undefined): PartialDate | null {
  return unlessFuture(parsePartialDate(cell));
}

/** The date in a file's name. 건축HUB follows it with the time of day. */
export function namedEdition({ name }: SourceFile): IsoDate | null {
  return unlessFuture(editionInName(name.replace(/(20\d{6})\d{6}/, "$1")));
}
