import { pipeline } from "node:stream";
import type { Feature, Geometry } from "geojson";
import iconv from "iconv-lite";
import { pick } from "stream-json/filters/pick.js";
import { streamArray } from "stream-json/streamers/stream-array.js";
import { numberText } from "../values/numbers.js";
import { encodingOfWords, WORDS_SAMPLE_BYTES } from "./encoding.js";
import { knownSrid, WGS84 } from "./projection.js";
import type { Shape, ShapeFields } from "./shapes.js";
import { openBytes, readHead, type SourceFile } from "./source-file.js";

function textOf(value: unknown): string {
  if (typeof value === "string") return value.trim().normalize("NFC");
  return typeof value === "number" ? numberText(value) : "";
}

function shapeOf(
  { properties, geometry }: Feature<Geometry | null>,
  srid: number,
  number: number,
): Shape {
  const fields: ShapeFields = {};
  for (const name in properties)
    fields[name.toUpperCase()] = textOf(properties[name]);
  return { number, fields, geometry, srid };
}

/** Reads a feature collection, bare or inside a VWorld reply. */
export async function* readGeoJson(file: SourceFile): AsyncGenerator<Shape[]> {
  const head = await readHead(file, WORDS_SAMPLE_BYTES);
  const declared = /"crs"[^]{0,200}?EPSG:+(\d+)/.exec(
    head.toString("latin1"),
  )?.[1];
  const srid = declared ? knownSrid(Number(declared)) : WGS84;
  const features = pipeline(
    openBytes(file),
    iconv.decodeStream(encodingOfWords(head)),
    pick.withParserAsStream({
      filter: /(^|\.)features$/,
      once: true,
      streamValues: false,
    }),
    streamArray.asStream(),
    () => undefined,
  );
  let number = 0;
  for await (const { value } of features as AsyncIterable<{ value: Feature }>)
    yield [shapeOf(value, srid, ++number)];
}
