import type { SourceCredit } from "@piljido/domain";
import type { Shape, ShapeFields } from "../files/shapes.js";
import type { SourceFile } from "../files/source-file.js";
import type { Headings } from "./columns.js";
import type { Output } from "./output.js";

interface Named {
  /** As reports print it, such as "AL_D194 land characteristics". */
  title: string;
  source: SourceCredit;
}

export interface TableReader {
  /** How many of the head's rows are titles and headers. */
  skip: number;
  read(cells: string[], out: Output): void;
  /** The header came again, as in joined files. `titles` are the rows just above it. */
  restart?(titles: string[][]): void;
  finish?(out: Output): void;
}

/** CSV with any separator, XLSX or XLS. */
export interface TableDataset extends Named {
  format: "table";
  /** Its headings, by which a file that nearly fits is told what it lacks. */
  required?: Headings<string>;
  optional?: Headings<string>;
  open(head: string[][], file: SourceFile): TableReader | null;
}

export type ShapeReader = (shape: Shape, out: Output) => void;

/** A shapefile or GeoJSON. */
export interface ShapeDataset extends Named {
  format: "shapes";
  open(head: ShapeFields[], file: SourceFile): ShapeReader | null;
}

/** It reads the file itself, and counts each item with `out.row`. */
export type DocumentReader = (out: Output) => Promise<void>;

export interface DocumentDataset extends Named {
  format: "xml" | "tiff" | "jpeg";
  open(head: Buffer, file: SourceFile): DocumentReader | null;
}

/**
 * One public dataset's layout. `open` looks at a file's head: it gives null for another dataset's
 * file, and throws a FileError for one that it knows but cannot load.
 */
export type Dataset = TableDataset | ShapeDataset | DocumentDataset;
