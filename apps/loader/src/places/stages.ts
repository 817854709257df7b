import { defineStage } from "../reading/stage.js";

export const STATIONS = defineStage("station", {
  name: "code",
  riders_line: "code",
  second_name: "code",
  edition: "date",
  point: "geometry",
});

export const BOUNDARIES = defineStage("boundary", {
  dong_code: "code",
  name: "code",
  edition: "date",
  geom: "geometry",
});

export const SLOPE_TILES = defineStage("slope_tile", {
  srid: "integer",
  west: "float8",
  north: "float8",
  cell_width: "float8",
  cell_height: "float8",
  cell_meters: "float8",
  edition: "date",
  /** A two-dimensional array, as SQL writes it. */
  tenths: "text",
});

export const STREET_IMAGES = defineStage("street_image", {
  id: "code",
  point: "geometry",
  taken_on: "date",
  credit: "text",
  jpeg: "bytea",
});
