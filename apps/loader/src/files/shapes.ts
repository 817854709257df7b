import type { Geometry } from "geojson";

/** Names are in upper case. Values are trimmed text, and dates read `YYYY-MM-DD`. */
export type ShapeFields = Partial<Record<string, string>>;

export interface Shape {
  /** Its place in the file, from 1. */
  number: number;
  fields: ShapeFields;
  geometry: Geometry | null;
  srid: number;
}

/** Enough to spread the cost of a promise, and few enough to be collected while they are young. */
export const SHAPES_PER_BATCH = 50;
