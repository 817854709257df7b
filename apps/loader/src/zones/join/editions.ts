import type { IsoDate } from "@piljido/domain";
import { groupBy } from "../../collections.js";
import { seriesOf } from "../sources.js";
import type { Edition, StoredRow } from "./model.js";

/** An undated file is as new as the day it was fetched, unless its dataset is discontinued. */
export function editionDate({
  dated,
  fetchedOn,
  source,
}: Edition): IsoDate | null {
  return dated ?? (seriesOf(source) === source ? fetchedOn : null);
}

export function byNewestDate(
  a: IsoDate | null | undefined,
  b: IsoDate | null | undefined,
): number {
  return Number((b ?? "") > (a ?? "")) - Number((b ?? "") < (a ?? ""));
}

export function byNewestEdition(a: Edition, b: Edition): number {
  return (
    byNewestDate(editionDate(a), editionDate(b)) || b.loadNumber - a.loadNumber
  );
}

/**
 * The date on which each replaced row was replaced, by its key. An edition replaces an older one
 * district by district, and only where it has over half as many rows: an excerpt replaces nothing.
 */
export function replacedRows(rows: StoredRow[]): Map<string, IsoDate> {
  const replaced = new Map<string, IsoDate>();
  const scopes = groupBy(rows, ({ edition: { source }, fields }) =>
    source === "zone-facts"
      ? null
      : `${seriesOf(source)} ${fields.project?.district ?? fields.outline?.districtCode}`,
  );
  for (const scope of scopes.values()) {
    const editions = [...groupBy(scope, ({ edition }) => edition)].sort(
      ([a], [b]) => byNewestEdition(a, b),
    );
    for (const [edition, older] of editions) {
      const [next] =
        editions.findLast(
          ([other, newer]) =>
            byNewestEdition(other, edition) < 0 &&
            newer.length > older.length / 2,
        ) ?? [];
      if (next)
        for (const { key } of older)
          replaced.set(key, next.dated ?? next.fetchedOn);
    }
  }
  return replaced;
}
