import type { Geometry } from "geojson";

/** Names are in upper case. Values are trimmed text, and dates read `YYYY-MM-DD`. */
export type ShapeFields = Partial<Record<string, string>>;

export interface Shape {
  fields: ShapeFields;
  geometry: Geometry | null;
  srid: number;
}
