import { FileError } from "../errors.js";
import { headingKey, withoutUnit, type Headings } from "./columns.js";
import type { Dataset } from "./dataset.js";

const LEAST_SHARED_HEADINGS = 3;

const keyOf = (heading: string) => headingKey(withoutUnit(heading));
const spellingsOf = (headings: Headings<string> = {}) =>
  Object.values(headings).map((spellings) => [spellings].flat());

/** Declines a table that lacks just one of a dataset's columns, naming the dataset that it is most like. */
export function declineNearMiss(head: string[][], datasets: Dataset[]): void {
  const [closest] = head
    .flatMap((row) => {
      const keys = new Set(row.map(keyOf));
      const isThere = (spellings: string[]) =>
        spellings.some((heading) => keys.has(keyOf(heading)));
      return datasets.flatMap((dataset) => {
        if (dataset.format !== "table") return [];
        const { title, required, optional } = dataset;
        const missing = spellingsOf(required).filter(
          (spellings) => !isThere(spellings),
        );
        const shared = spellingsOf({ ...optional, ...required }).filter(
          isThere,
        ).length;
        const isAlike =
          shared >= LEAST_SHARED_HEADINGS ||
          (shared > 1 && shared >= keys.size - 1);
        return missing.length === 1 && isAlike
          ? [{ title, shared, heading: missing[0]?.[0] }]
          : [];
      });
    })
    .sort((a, b) => b.shared - a.shared);
  if (closest)
    throw new FileError(
      `it is closest to "${closest.title}", but has no ${closest.heading} column`,
    );
}
