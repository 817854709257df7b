import { defineStage } from "../../reading/stage.js";

export const UNITS = defineStage("unit_source", {
  pnu: "code",
  record_key: "code",
  source: "code",
  property_type: "code",
  register_key: "code",
  complex_name: "code",
  block: "code",
  ho: "code",
  floor: "smallint",
  area_m2: "float8",
  share_top: "float8",
  share_bottom: "float8",
  is_closed: "boolean",
  edition: "date",
});

export const UNIT_AREAS = defineStage("unit_area", {
  pnu: "code",
  register_key: "code",
  part: "code",
  area_m2: "float8",
  edition: "date",
});

export const UNIT_PRICES = defineStage("unit_price", {
  pnu: "code",
  record_key: "code",
  year: "smallint",
  won: "bigint",
  edition: "date",
});
