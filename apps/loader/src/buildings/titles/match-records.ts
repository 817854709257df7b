import { groupBy } from "../../collections.js";
import {
  approvalYear,
  differ,
  entryOf,
  newestFirst,
  type TracedRecord,
} from "./records.js";

interface Likeness {
  /** What two records must share. A record that lacks any of it sits this round out. */
  shared(record: TracedRecord): unknown[];
  allows?(a: TracedRecord, b: TracedRecord): boolean;
}

const area = ({ facts }: TracedRecord) => facts.floor_area_m2?.toFixed(1);
const year = ({ facts }: TracedRecord) => approvalYear(facts);
const blockLabel = ({ facts }: TracedRecord) =>
  /^(?:[\d-]+|.)$/.exec(facts.block ?? "")?.[0];
const playSamePart = (a: TracedRecord, b: TracedRecord) =>
  !differ(a.facts.block, b.facts.block) &&
  !differ(a.facts.is_annex, b.facts.is_annex);

/** The surest first. An id never decides alone: ids repeat, and change between editions. */
const LIKENESSES: Likeness[] = [
  { shared: (r) => [area(r), year(r), r.source, r.facts.record_key] },
  { shared: (r) => [area(r), year(r), r.facts.block] },
  { shared: (r) => [area(r), year(r)] },
  { shared: (r) => [year(r), r.source, r.facts.record_key] },
  { shared: (r) => [year(r), r.facts.block] },
  {
    shared: (r) => [area(r)],
    allows: (a, b) => a.source !== b.source || !differ(year(a), year(b)),
  },
  { shared: (r) => [r.facts.approval_date], allows: playSamePart },
  { shared: (r) => [year(r)], allows: playSamePart },
  {
    shared: () => [],
    allows: (a, b) =>
      playSamePart(a, b) &&
      !differ(year(a), year(b)) &&
      !differ(area(a), area(b)),
  },
];

/** Bounds the work on a lot with thousands of records, such as a port or a steelworks. */
const MAX_CANDIDATES = 50;

/** A source's two records are two buildings, unless one took the other's place. */
function areDistinct(a: TracedRecord, b: TracedRecord): boolean {
  if (differ(blockLabel(a), blockLabel(b))) return true;
  if (a.source !== b.source) return false;
  if (entryOf(a) && entryOf(a) === entryOf(b)) return false;
  if (a.listedOn.some((day) => b.listedOn.includes(day))) return true;
  return (
    a.missedOn.length + b.missedOn.length === 0 &&
    differ(a.facts.record_key, b.facts.record_key)
  );
}

/** Sorts one lot's records into real buildings. Each building's records come newest first. */
export function matchRecords(records: TracedRecord[]): TracedRecord[][] {
  const batchOf = (record: TracedRecord) => record.batch;
  if (groupBy(records, batchOf).size === 1)
    return records.map((record) => [record]);

  const buildings = new Map(records.map((record) => [record, [record]]));
  function join(
    record: TracedRecord,
    other: TracedRecord,
    { allows = () => true }: Likeness,
  ): boolean {
    const [ours = [], theirs = []] = [
      buildings.get(record),
      buildings.get(other),
    ];
    if (ours === theirs) return true;
    if (
      !ours.every((a) =>
        theirs.every((b) => !areDistinct(a, b) && allows(a, b)),
      )
    )
      return false;
    const joined = [...ours, ...theirs];
    for (const member of joined) buildings.set(member, joined);
    return true;
  }

  const largestFirst = records.toSorted(
    (a, b) => (b.facts.floor_area_m2 ?? 0) - (a.facts.floor_area_m2 ?? 0),
  );
  for (const likeness of LIKENESSES) {
    const groups = groupBy(largestFirst, (record) => {
      const shared = likeness.shared(record);
      return shared.includes(undefined) ? null : shared.join();
    });
    for (const alike of groups.values()) {
      const batches = [
        ...groupBy(alike.toSorted(newestFirst), batchOf).values(),
      ];
      for (const [index, batch] of batches.entries()) {
        for (const older of batches.slice(index + 1)) {
          const waiting = [...older];
          for (const record of batch) {
            const taken = waiting
              .slice(0, MAX_CANDIDATES)
              .findIndex((other) => join(record, other, likeness));
            if (taken >= 0) waiting.splice(taken, 1);
          }
        }
      }
    }
  }
  return [...new Set(buildings.values())].map((building) =>
    building.sort(newestFirst),
  );
}
