import type { IsoDate } from "@piljido/domain";
import { editionInName } from "../../files/edition.js";
import type { Shape, ShapeFields } from "../../files/shapes.js";
import type { SourceFile } from "../../files/source-file.js";
import type { ShapeReader } from "../../reading/dataset.js";
import type { Output } from "../../reading/output.js";
import { outlineValue } from "../../values/geometry.js";
import { readPnu } from "../../values/text.js";
import { discreetly } from "../discreetly.js";
import { pastDate } from "../past-dates.js";
import { readFacts, type FactName } from "./facts.js";
import type { RecordSource } from "./records.js";
import { RECORDS } from "./stages.js";

type RecordCells = Partial<
  Record<FactName | "pnu" | "lot" | "edition", string>
>;

/** Stages a row of one of VWorld's building files. */
export function stageRecord(
  source: RecordSource,
  cells: RecordCells,
  out: Output,
  editionInName: IsoDate | null,
  shape?: Shape,
): void {
  const edition = pastDate(cells.edition) ?? editionInName;
  out.put(RECORDS, {
    pnu: readPnu(cells.pnu, cells.lot),
    source,
    facts: readFacts(cells),
    outline: shape?.geometry && outlineValue(shape.geometry, shape.srid),
    edition,
    extent: "lots",
  });
  out.dated(edition);
}

/** `fieldNames` gives the DBF field that holds each fact. */
export function shapeRecordReader(
  source: RecordSource,
  file: SourceFile,
  fieldNames: RecordCells,
): ShapeReader {
  const edition = editionInName(file.name);
  const names = Object.entries(fieldNames);
  return (shape, out) => {
    const cells = Object.fromEntries(
      names.map(([name, field]) => [name, shape.fields[field]]),
    );
    discreetly(() => stageRecord(source, cells, out, edition, shape));
  };
}

/** VWorld's fields are named A0, A1 and so on. Its building layouts have the dong code in A3, and differ in width. */
export function isBuildingLayout(
  head: ShapeFields[],
  lastField: number,
): boolean {
  return head.some(
    (fields) =>
      `A${lastField}` in fields &&
      !(`A${lastField + 1}` in fields) &&
      /^\d{10}$/.test(fields.A3 ?? ""),
  );
}
