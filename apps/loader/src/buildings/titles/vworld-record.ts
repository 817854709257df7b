import type { Shape, ShapeFields } from "../../files/shapes.js";
import type { SourceFile } from "../../files/source-file.js";
import { editionInName } from "../../land/edition.js";
import type { ShapeReader } from "../../reading/dataset.js";
import type { Output } from "../../reading/output.js";
import { outlineValue } from "../../values/geometry.js";
import { readPnu } from "../../values/text.js";
import { discreetly } from "../discreetly.js";
import { pastDate } from "../past-dates.js";
import { readFacts, type FactName } from "./facts.js";
import type { RecordSource } from "./records.js";
import { RECORDS } from "./stages.js";

type RecordCells = Partial<Record<FactName | "pnu" | "edition", string>>;

/** Stages the rows of one of VWorld's building files. */
export function recordReader(
  source: RecordSource,
  file: SourceFile,
): (cells: RecordCells, out: Output, shape?: Shape) => void {
  const namedEdition = pastDate(editionInName(file.name));
  return (cells, out, shape) =>
    discreetly(() => {
      const edition = pastDate(cells.edition) ?? namedEdition;
      out.put(RECORDS, {
        pnu: readPnu(cells.pnu),
        source,
        facts: readFacts(cells),
        outline: shape?.geometry && outlineValue(shape.geometry, shape.srid),
        edition,
        extent: "lots",
      });
      out.dated(edition);
    });
}

/** `fieldNames` gives the DBF field that holds each fact. */
export function shapeRecordReader(
  source: RecordSource,
  file: SourceFile,
  fieldNames: RecordCells,
): ShapeReader {
  const read = recordReader(source, file);
  const names = Object.entries(fieldNames);
  return (shape, out) =>
    read(
      Object.fromEntries(
        names.map(([name, field]) => [name, shape.fields[field]]),
      ),
      out,
      shape,
    );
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
