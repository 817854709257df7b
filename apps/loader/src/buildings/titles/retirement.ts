import type { IsoDate } from "@piljido/domain";
import { groupBy } from "../../collections.js";
import { approvalYear, type TracedRecord } from "./records.js";

const bySource = (records: TracedRecord[]) => [
  ...groupBy(records, (record) => record.source).values(),
];

/** What each source last said stands on the lot, where there are several to compare. */
export function latestListings(lot: TracedRecord[]): TracedRecord[][] {
  const listings = bySource(
    lot.filter(({ missedOn }) => missedOn.length === 0),
  );
  return listings.length > 1 ? listings : [];
}

/** Sources differ in which sheds they know, so only a rebuilt lot shows that a building is gone. */
function showsReplacement(
  listing: TracedRecord[],
  stale: TracedRecord[],
  lastListedOn: IsoDate,
): boolean {
  const year =
    Math.max(...stale.map(({ facts }) => approvalYear(facts) ?? 0)) || Infinity;
  return (
    listing.every(({ facts }) => (approvalYear(facts) ?? 0) > year) ||
    listing.some(
      ({ facts }) =>
        !facts.is_annex && (facts.approval_date ?? "") > lastListedOn,
    )
  );
}

/** The first day on which a building, given as its records from newest to oldest, was known to be gone. */
export function retirementOf(
  own: TracedRecord[],
  listings: TracedRecord[][],
): IsoDate | undefined {
  const lastListedOn = own[0]?.lastListedOn ?? "";
  const [missedOn] = bySource(own)
    .flatMap(([latest]) => latest?.missedOn ?? [])
    .filter((day) => day > lastListedOn)
    .sort();
  const listsIt = (listing: TracedRecord[]) =>
    own.some((record) => listing.includes(record));
  return (
    missedOn ??
    listings
      .filter(
        (listing) =>
          !listsIt(listing) &&
          showsReplacement(
            listing,
            own.concat(...listings.filter(listsIt)),
            lastListedOn,
          ),
      )
      .flatMap((listing) => listing.flatMap((record) => record.lotListedOn))
      .sort()[0]
  );
}
