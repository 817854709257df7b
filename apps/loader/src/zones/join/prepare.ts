import { STAGES } from "@piljido/domain";
import { groupBy } from "../../collections.js";
import { byTrust } from "../sources.js";
import { lotId, parseAddress } from "./addresses.js";
import {
  byNewestDate,
  byNewestEdition,
  editionDate,
  replacedRows,
} from "./editions.js";
import {
  isWithin,
  type DesignationRecord,
  type Outline,
  type ProjectRow,
  type StoredRow,
} from "./model.js";
import { nameKey, namesALot } from "./names.js";
import { cityOf, type Places } from "./places.js";

export const AREA_TOLERANCE = 0.05;

export interface Prepared {
  /** Newest first. */
  projects: ProjectRow[];
  outlines: Outline[];
  records: DesignationRecord[];
}

function lotsIn(
  texts: (string | null | undefined)[],
  district?: string,
): string[] {
  return [
    ...new Set(
      texts
        .flatMap((text) => parseAddress(text ?? "", district) ?? [])
        .map(lotId),
    ),
  ];
}

/** Of two rows in one edition, the one that is running and further on is the newer. */
function advanceOf({ stage, status }: ProjectRow): number {
  if (status === "suspended" || !stage) return -1;
  return stage === "committee" ? 1.5 : STAGES.indexOf(stage);
}

export function byNewestRow(a: ProjectRow, b: ProjectRow): number {
  return (
    byNewestDate(a.asOf, b.asOf) ||
    byTrust(a, b) ||
    byNewestEdition(a.edition, b.edition) ||
    advanceOf(b) - advanceOf(a) ||
    (a.key < b.key ? -1 : 1)
  );
}

/** One notice can hold many zones of about one size. The outline's own name picks among them, or else the nearest area. */
function recordsOf(
  notice: DesignationRecord[],
  areaM2: number,
  nameKeys: string[],
): DesignationRecord[] {
  const gap = (record: DesignationRecord) =>
    Math.abs((record.areaM2 ?? 0) - areaM2);
  const sized = notice.filter(
    (record) =>
      !record.isAbolition && isWithin(record.areaM2, areaM2, AREA_TOLERANCE),
  );
  const named = sized.filter((record) => nameKeys.includes(record.nameKey));
  return named.length > 0
    ? named
    : sized.sort((a, b) => gap(a) - gap(b)).slice(0, 1);
}

/** Gives stored rows the keys that they are compared by. `shapeIds` names each outline's first copy. */
export function prepare(
  rows: StoredRow[],
  places: Places,
  shapeIds: Map<string, string>,
): Prepared {
  const replaced = replacedRows(rows);
  const records = rows.flatMap(({ key, fields: { record } }) =>
    record && !replaced.has(key)
      ? [
          {
            ...record,
            nameKey: nameKey(record.name),
            lots: lotsIn([record.address.replace(/^\S+구(?=\S\S+동)/, "")]),
          },
        ]
      : [],
  );
  const notices = groupBy(records, ({ noticeId }) => noticeId);
  const projects: ProjectRow[] = [];
  const outlines: Outline[] = [];

  for (const {
    key,
    edition,
    zoneId,
    shape,
    fields: { project, outline },
  } of rows) {
    const districts = [
      outline?.districtCode,
      ...(shape?.dongCodes ?? []),
    ].flatMap((code) => places.city(code) ?? []);
    const district = project?.district
      ? cityOf(project.district)
      : districts[0];
    if (project && district && !project.isOutOfScope) {
      projects.push({
        ...project,
        key,
        zoneId,
        edition,
        district,
        source: edition.source,
        asOf: project.citation?.date ?? editionDate(edition),
        replacedOn: replaced.get(key) ?? null,
        nameKey: nameKey(project.name, district),
        lots: lotsIn(
          [project.address, ...[project.name].filter(namesALot)],
          district,
        ),
      });
    }
    if (outline && shape && !outline.isOutOfScope && !replaced.has(key)) {
      const nameKeys = outline.names
        .map((name) => nameKey(name, district))
        .filter(Boolean);
      const areaM2 = outline.areaM2 ?? shape.areaM2;
      outlines.push({
        ...outline,
        key,
        edition,
        areaM2,
        districts,
        nameKeys,
        dongCodes: shape.dongCodes,
        dongKeys: shape.dongCodes.flatMap((code) => places.dongKey(code) ?? []),
        lots: lotsIn(outline.names.filter(namesALot), district),
        records: recordsOf(
          notices.get(outline.noticeId ?? "") ?? [],
          areaM2,
          nameKeys,
        ),
        shapeId: shapeIds.get(key) ?? key,
      });
    }
  }
  return { projects: projects.sort(byNewestRow), outlines, records };
}
