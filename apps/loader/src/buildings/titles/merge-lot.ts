import type { IsoDate } from "@piljido/domain";
import { derivedId, groupBy } from "../../collections.js";
import type { BuildingFacts } from "./facts.js";
import { matchRecords } from "./match-records.js";
import {
  approvalYear,
  differ,
  traceRecords,
  type BuildingRecord,
  type TracedRecord,
} from "./records.js";
import { latestListings, retirementOf } from "./retirement.js";

export interface Building extends BuildingFacts {
  id: string;
  pnu: string;
  point?: string | null;
  retired_on?: IsoDate;
  became_id?: string;
  construction_started_on?: IsoDate;
  floors_key?: string;
}

/** Field by field, the newest record that has a value. `1990` does not blur an older `1990-12-21`. */
function mergeFacts(records: TracedRecord[]): BuildingFacts {
  const merged: BuildingFacts = {};
  for (const { facts } of records.toReversed()) {
    const known = merged.approval_date;
    Object.assign(merged, facts);
    if (known?.startsWith(facts.approval_date ?? ""))
      merged.approval_date = known;
  }
  return merged;
}

/** In the facts by which old deals are matched to it. */
function hasChanged(before: BuildingFacts, after: BuildingFacts): boolean {
  return (
    differ(before.floor_area_m2?.toFixed(2), after.floor_area_m2?.toFixed(2)) ||
    differ(before.site_area_m2?.toFixed(2), after.site_area_m2?.toFixed(2)) ||
    differ(approvalYear(before), approvalYear(after)) ||
    differ(before.is_strata, after.is_strata) ||
    differ(before.use_code?.slice(0, 2), after.use_code?.slice(0, 2))
  );
}

function editionsOf(records: TracedRecord[]): IsoDate[] {
  return records.flatMap((record) => record.listedOn).sort();
}

/** The building as last listed, then each earlier state as a retired row. */
function statesOf(
  id: string,
  records: TracedRecord[],
  retired_on: IsoDate | undefined,
): Building[] {
  const [newest, ...older] = records;
  if (!newest) return [];
  const { pnu } = newest;
  const point = records.find((record) => record.centroid)?.centroid;
  const floors_key = records.find((record) => record.source === "register")
    ?.facts.record_key;
  const states: Building[] = [
    Object.assign(mergeFacts(records), {
      id,
      pnu,
      point,
      retired_on,
      floors_key,
    }),
  ];
  for (const [index, { facts, lastListedOn }] of older.entries()) {
    if (!states.every((state) => hasChanged(facts, state))) continue;
    states.push({
      ...mergeFacts([...older.slice(index), ...records]),
      id: derivedId(id, older.length - index),
      pnu,
      point,
      became_id: id,
      retired_on:
        editionsOf(records).find((day) => day > lastListedOn) ?? lastListedOn,
    });
  }
  return states;
}

/**
 * One lot's buildings, past and present. An id comes from the lot, the approval year and the order
 * of appearance, so it outlasts an extension, a renaming, a new register key and a second source.
 */
export function mergeLot(pnu: string, records: BuildingRecord[]): Building[] {
  const traced = traceRecords(records);
  const listings = latestListings(traced);
  const inOrder = matchRecords(traced)
    .map((own) => ({
      own,
      since: editionsOf(own)[0] ?? "",
      first: mergeFacts(own.toReversed()),
    }))
    .sort(
      (a, b) =>
        a.since.localeCompare(b.since) ||
        (b.first.floor_area_m2 ?? 0) - (a.first.floor_area_m2 ?? 0) ||
        `${a.first.block} ${a.first.record_key}`.localeCompare(
          `${b.first.block} ${b.first.record_key}`,
          "ko",
        ),
    );
  return [...groupBy(inOrder, ({ first }) => approvalYear(first))].flatMap(
    ([year, peers]) =>
      peers.flatMap(({ own }, place) =>
        statesOf(derivedId(pnu, year, place), own, retirementOf(own, listings)),
      ),
  );
}
