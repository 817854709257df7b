import { Header } from "@nestjs/common";

/** Marks a route that returns JSON already written as text, so that Node never parses it. */
export function SendsJsonText(): MethodDecorator {
  return Header("content-type", "application/json; charset=utf-8");
}

/** An SQL aggregate that writes its rows as a FeatureCollection. `properties` gives a JSON object. */
export function featureCollectionSql(
  geometry: string,
  properties: string,
): string {
  return `concat('{"type":"FeatureCollection","features":[', string_agg(concat(
    '{"type":"Feature","geometry":', ST_AsGeoJSON(${geometry}, 6, 0), ',"properties":', ${properties}, '}'), ','), ']}')`;
}
