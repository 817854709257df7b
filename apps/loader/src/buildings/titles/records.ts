import type { IsoDate } from "@piljido/domain";
import type { BuildingFacts } from "./facts.js";

/** Between editions of one day the register wins, since the other two are made from it. */
const SOURCES = ["register", "uses", "outlines"] as const;
export type RecordSource = (typeof SOURCES)[number];

/** A row of `building_source`. Its dates are sorted. */
export interface BuildingRecord {
  pnu: string;
  source: RecordSource;
  twin: number;
  facts: BuildingFacts;
  centroid: string | null;
  listedOn: IsoDate[];
  lotListedOn: IsoDate[];
}

export interface TracedRecord extends BuildingRecord {
  lastListedOn: IsoDate;
  /** The later days on which its source listed the lot without it. */
  missedOn: IsoDate[];
  /** Shared by records that were last published side by side. */
  batch: string;
}

/** What a source calls the record, if it gives it an id. */
export function entryOf({ facts, twin }: BuildingRecord): string | undefined {
  return facts.record_key && `${facts.record_key} ${twin}`;
}

/** One lot's records, each with what later editions say of it. */
export function traceRecords(records: BuildingRecord[]): TracedRecord[] {
  return SOURCES.flatMap((source) => {
    const own = records.filter((record) => record.source === source);
    if (own.length === 0) return [];
    const listings = [
      ...new Set(own.flatMap((record) => record.lotListedOn)),
    ].sort();
    // Two files of one edition can hold different versions of a record.
    const versions = new Map<string, number>();
    return own.map((record) => {
      const lastListedOn = record.listedOn.at(-1) ?? "";
      const entry = `${lastListedOn} ${entryOf(record)}`;
      const version = versions.get(entry) ?? 0;
      if (entryOf(record)) versions.set(entry, version + 1);
      return Object.assign({}, record, {
        lastListedOn,
        batch: `${source} ${lastListedOn} ${version}`,
        missedOn: listings.filter((day) => day > lastListedOn),
      });
    });
  });
}

export function newestFirst(a: TracedRecord, b: TracedRecord): number {
  return (
    b.lastListedOn.localeCompare(a.lastListedOn) ||
    SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source)
  );
}

export function approvalYear({
  approval_date,
}: BuildingFacts): number | undefined {
  return approval_date ? Number(approval_date.slice(0, 4)) : undefined;
}

/** A blank contradicts nothing. */
export function differ<Value>(
  a: Value | undefined,
  b: Value | undefined,
): boolean {
  return a !== undefined && b !== undefined && a !== b;
}
