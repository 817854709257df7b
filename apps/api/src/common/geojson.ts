import type { Reader } from "../infra/database/reader.js";

const OPENING = '{"type":"FeatureCollection","features":[';
const CLOSING = "]}";

/** An SQL column, `feature`, with a row's Feature as text. `properties` gives a JSON object, whole or in parts. */
export function featureSql(geometry: string, properties: string): string {
  return `concat('{"type":"Feature","geometry":', ST_AsGeoJSON(${geometry}, 6, 0), ',"properties":', ${properties}, '}') AS feature`;
}

/** Written straight into bytes: joining as text, in SQL or here, copies a large body several times over. */
export function featureCollection(features: string[]): Buffer {
  const commas = Math.max(0, features.length - 1);
  const size = features.reduce(
    (sum, feature) => sum + Buffer.byteLength(feature),
    OPENING.length + commas + CLOSING.length,
  );
  const bytes = Buffer.alloc(size, ",");
  let at = bytes.write(OPENING);
  for (const feature of features) at += bytes.write(feature, at) + 1;
  bytes.write(CLOSING, size - CLOSING.length);
  return bytes;
}

export async function readFeatureCollection(
  reader: Reader,
  sql: string,
  values: unknown[],
): Promise<Buffer> {
  const rows = await reader.query<{ feature: string }>(sql, values);
  return featureCollection(rows.map(({ feature }) => feature));
}
