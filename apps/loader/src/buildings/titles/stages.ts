import { defineStage } from "../../reading/stage.js";

export const RECORDS = defineStage("building_record", {
  pnu: "code",
  source: "code",
  facts: "jsonb",
  outline: "geometry",
  edition: "date",
  extent: "text",
});

export const FLOORS = defineStage("building_floor", {
  pnu: "code",
  register_key: "code",
  floor: "smallint",
  is_rooftop: "boolean",
  use_name: "code",
  block: "text",
  area_m2: "float8",
  edition: "date",
});

export const ATTACHED_LOTS = defineStage("attached_lot", {
  pnu: "code",
  attached_pnu: "code",
});

export const PERMITS = defineStage("building_permit", {
  pnu: "code",
  permit_key: "code",
  started_on: "date",
  is_finished: "boolean",
  facts: "jsonb",
  edition: "date",
});
