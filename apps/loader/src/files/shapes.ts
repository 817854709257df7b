import { isoDate } from "@piljido/domain";
import type { Feature, Geometry } from "geojson";

/** Names are in upper case. Values are trimmed text, and dates read `YYYY-MM-DD`. */
export type ShapeFields = Partial<Record<string, string>>;

export interface Shape {
  fields: ShapeFields;
  geometry: Geometry | null;
  srid: number;
}

function textOf(value: unknown): string {
  if (typeof value === "string") return value.replaceAll("\0", "").trim();
  if (value instanceof Date)
    return (
      (value.getFullYear() > 1900 &&
        isoDate(value.getFullYear(), value.getMonth() + 1, value.getDate())) ||
      ""
    );
  if (typeof value !== "number") return "";
  // Digits past 2^53 are lost, and must not pass for a PNU.
  return Math.abs(value) > Number.MAX_SAFE_INTEGER
    ? value.toExponential()
    : String(value);
}

export function shapeOf(
  { properties, geometry }: Feature<Geometry | null>,
  srid: number,
): Shape {
  const fields: ShapeFields = {};
  for (const name in properties)
    fields[name.toUpperCase()] = textOf(properties[name]);
  return { fields, geometry, srid };
}
