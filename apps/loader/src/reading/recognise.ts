import { FileError } from "../errors.js";
import { formatOf } from "../files/format.js";
import { readGeoJson } from "../files/geojson.js";
import { readShapefile } from "../files/shapefile.js";
import type { Shape, ShapeFields } from "../files/shapes.js";
import { readHead, type SourceFile } from "../files/source-file.js";
import { HEAD_ROWS, type Table } from "../files/table.js";
import { openTextTable } from "../files/text-table.js";
import { openSheets } from "../files/workbook.js";
import type { Dataset, DocumentReader } from "./dataset.js";
import { declineNearMiss } from "./near-miss.js";
import { readTable } from "./read-table.js";

export interface Recognised {
  dataset: Dataset;
  read: DocumentReader;
}

const WEB_PAGE = /<(!doctype html|html|head|script|table)[\s>]/i;
const DOCUMENT_HEAD_BYTES = 16 * 1024;

function firstMatch(
  datasets: Dataset[],
  open: (dataset: Dataset) => DocumentReader | null,
): Recognised | null {
  for (const dataset of datasets) {
    const read = open(dataset);
    if (read) return { dataset, read };
  }
  return null;
}

function recogniseTable(
  table: Table,
  file: SourceFile,
  datasets: Dataset[],
): Recognised | null {
  return firstMatch(datasets, (dataset) => {
    const reader =
      dataset.format === "table" ? dataset.open(table.head, file) : null;
    return reader && ((out) => readTable(table, reader, out));
  });
}

function recogniseSheets(
  sheets: Table[],
  file: SourceFile,
  datasets: Dataset[],
): Recognised | null {
  const known = sheets.flatMap(
    (sheet) => recogniseTable(sheet, file, datasets) ?? [],
  );
  if (known.length > 1)
    throw new FileError(
      `it has ${known.length} sheets of data; save each as a file of its own`,
    );
  if (known.length === 0)
    for (const { head } of sheets) declineNearMiss(head, datasets);
  return known[0] ?? null;
}

async function recogniseShapes(
  shapesOf: (file: SourceFile) => AsyncIterable<Shape[]>,
  file: SourceFile,
  datasets: Dataset[],
): Promise<Recognised | null> {
  const head: ShapeFields[] = [];
  for await (const shapes of shapesOf({ ...file, share: undefined }))
    if (head.push(...shapes.map(({ fields }) => fields)) >= HEAD_ROWS) break;
  if (head.length === 0) return null;
  return firstMatch(datasets, (dataset) => {
    const read = dataset.format === "shapes" ? dataset.open(head, file) : null;
    if (!read) return null;
    return async (out) => {
      for await (const shapes of shapesOf(file)) {
        for (const shape of shapes)
          out.row(shape.number, () => read(shape, out), shape.fields);
        if (out.isFull) await out.flush();
      }
    };
  });
}

/** Finds the dataset that a file belongs to, by its content. */
export async function recognise(
  file: SourceFile,
  datasets: Dataset[],
): Promise<Recognised | null> {
  if (file.size === 0) throw new FileError("the file is empty");
  const format = await formatOf(file);
  if (file.share && format !== "shapefile")
    throw new FileError("it is named .shp, but is no shapefile");
  switch (format) {
    case "text":
      return recogniseSheets([await openTextTable(file)], file, datasets);
    case "zip":
    case "xls":
      return recogniseSheets(
        await openSheets(file, format === "zip"),
        file,
        datasets,
      );
    case "shapefile":
      return recogniseShapes(readShapefile, file, datasets);
    case "json":
      return recogniseShapes(readGeoJson, file, datasets);
    case "xml":
    case "tiff":
    case "jpeg": {
      const head = await readHead(file, DOCUMENT_HEAD_BYTES);
      if (format === "xml" && WEB_PAGE.test(head.toString("latin1", 0, 1000)))
        throw new FileError(
          "it is a web page; download the file again, or save the page's table as CSV",
        );
      return firstMatch(datasets, (dataset) =>
        dataset.format === format ? dataset.open(head, file) : null,
      );
    }
  }
}
