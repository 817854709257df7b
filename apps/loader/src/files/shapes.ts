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
