import { FileError } from "../errors.js";
import { formatOf } from "../files/format.js";
import { readGeoJson } from "../files/geojson.js";
import { readShapefile } from "../files/shapefile.js";
import type { Shape } from "../files/shapes.js";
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
  shapes: AsyncGenerator<Shape>,
  file: SourceFile,
  datasets: Dataset[],
): Promise<Recognised | null> {
  const head: Shape[] = [];
  while (head.length < HEAD_ROWS) {
    const next = await shapes.next();
    if (next.done) break;
    head.push(next.value);
  }
  let match: Recognised | null = null;
  try {
    if (head.length === 0) return null;
    match = firstMatch(datasets, (dataset) => {
      const read =
        dataset.format === "shapes"
          ? dataset.open(
              head.map(({ fields }) => fields),
              file,
            )
          : null;
      if (!read) return null;
      return async (out) => {
        for (const shape of head)
          out.row(out.read + 1, () => read(shape, out), shape.fields);
        for await (const shape of shapes) {
          out.row(out.read + 1, () => read(shape, out), shape.fields);
          if (out.isFull) await out.flush();
        }
      };
    });
    return match;
  } finally {
    if (!match) await shapes.return(undefined);
  }
}

/** Finds the dataset that a file belongs to, by its content. */
export async function recognise(
  file: SourceFile,
  datasets: Dataset[],
): Promise<Recognised | null> {
  if (file.size === 0) throw new FileError("the file is empty");
  const format = await formatOf(file);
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
      return recogniseShapes(readShapefile(file), file, datasets);
    case "json":
      return recogniseShapes(readGeoJson(file), file, datasets);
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
