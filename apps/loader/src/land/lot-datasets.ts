import { DONG_CODE_PATTERN } from "@piljido/domain";
import type { ShapeFields } from "../files/shapes.js";
import type { SourceFile } from "../files/source-file.js";
import { headedDataset, type Headings } from "../reading/columns.js";
import type {
  Dataset,
  ShapeDataset,
  TableDataset,
} from "../reading/dataset.js";
import type { Output } from "../reading/output.js";
import { nameLearner } from "../regions/learn-names.js";
import { readDate, unlessFuture } from "../values/dates.js";
import { outlineValue } from "../values/geometry.js";
import { readPnu } from "../values/text.js";
import { editionInName } from "./edition.js";
import { stageRecord, type LotRecord } from "./lot-record.js";
import { OUTLINES } from "./stages.js";

type Named = Pick<Dataset, "title" | "source">;

function lotReader(file: SourceFile) {
  const fileEdition = editionInName(file.name);
  const learnName = nameLearner();
  return (record: LotRecord, out: Output, geom?: string) => {
    const pnu = readPnu(record.pnu, record.label);
    const edition =
      unlessFuture(readDate(record.dataDate, "the data date")) ?? fileEdition;
    if (geom) out.put(OUTLINES, { pnu, edition, geom });
    stageRecord(record, { pnu, edition }, out);
    learnName(pnu, record.dongName, out);
  };
}

/** A layout in which each shape is a lot's outline. */
export function lotShapes(
  layout: Named & {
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
      const read = lotReader(file);
      return ({ fields, geometry, srid }, out) =>
        read(layout.recordOf(fields), out, outlineValue(geometry, srid));
    },
  };
}

/** A table in which each row tells of one lot. */
export function lotTable<Required extends string, Optional extends string>(
  layout: Named & {
    required: Headings<Required>;
    optional: Headings<Optional>;
    recordOf(row: Record<Required | Optional, string>): LotRecord;
  },
): TableDataset {
  return {
    format: "table",
    title: layout.title,
    source: layout.source,
    required: layout.required,
    optional: layout.optional,
    open(head, file) {
      const read = lotReader(file);
      return headedDataset<Required, Optional>({
        ...layout,
        read: (row, out) => read(layout.recordOf(row), out),
      }).open(head, file);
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
