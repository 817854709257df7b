export * from "./distance-sql.js";
export * from "./geojson.js";
export * from "./json-text.js";
export * from "./paging.js";
export * from "./query/dtos.js";
export * from "./query/params.js";
