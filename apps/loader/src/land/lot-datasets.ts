import { DONG_CODE_PATTERN, type IsoDate } from "@piljido/domain";
import { rememberingLast } from "../collections.js";
import { editionInName } from "../files/edition.js";
import type { ShapeFields } from "../files/shapes.js";
import type { ShapeDataset } from "../reading/dataset.js";
import type { Output } from "../reading/output.js";
import { learnName } from "../regions/learn-names.js";
import { readDate, unlessFuture } from "../values/dates.js";
import { outlineValue } from "../values/geometry.js";
import { readPnu } from "../values/text.js";
import { stageRecord, type LotRecord } from "./lot-record.js";
import { OUTLINES } from "./stages.js";

const readEdition = rememberingLast((cell: string | undefined) =>
  unlessFuture(readDate(cell, "the data date")),
);

/** Stages a row of any land layout. */
export function stageLot(
  record: LotRecord,
  out: Output,
  editionInName: IsoDate | null,
  geom?: string,
): void {
  const pnu = readPnu(record.pnu, record.label);
  const edition = readEdition(record.dataDate) ?? editionInName;
  if (geom) out.put(OUTLINES, { pnu, edition, geom });
  stageRecord(record, { pnu, edition }, out);
  learnName(pnu, record.dongName, out);
}

/** A layout in which each shape is a lot's outline. */
export function lotShapes(
  layout: Pick<ShapeDataset, "title" | "source"> & {
    fits(fields: ShapeFields): boolean;
    recordOf(fields: ShapeFields): LotRecord;
  },
): ShapeDataset {
  return {
    format: "shapes",
    title: layout.title,
    source: layout.source,
    open(head, file) {
      if (!head.some((fields) => layout.fits(fields))) return null;
      const edition = editionInName(file.name);
      return ({ fields, geometry, srid }, out) =>
        stageLot(
          layout.recordOf(fields),
          out,
          edition,
          outlineValue(geometry, srid),
        );
    },
  };
}

/**
 * The ministry's layouts all name their columns A0, A1 and so on. They differ in how many there are,
 * and in where the PNU stands, which the dong code always follows.
 */
export function hasNumberedColumns(
  fields: ShapeFields,
  { pnuAt, lastAt }: { pnuAt: number; lastAt: number[] },
): boolean {
  return (
    DONG_CODE_PATTERN.test(fields[`A${pnuAt + 1}`] ?? "") &&
    lastAt.some((last) => `A${last}` in fields && !(`A${last + 1}` in fields))
  );
}

/** Headings that the ministry's land tables share. */
export const LOT_HEADINGS = {
  dongName: "법정동명",
  label: "지번",
  dataDate: "데이터기준일자",
};
export const YEAR_HEADINGS = ["기준연도", "기준년도"];
