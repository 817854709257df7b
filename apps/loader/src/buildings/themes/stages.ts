import { defineStage } from "../../reading/stage.js";

export const SHOPS = defineStage("shop", {
  id: "code",
  pnu: "code",
  name: "code",
  category: "code",
  theme: "code",
  floor: "smallint",
  block: "code",
  road_address: "code",
  point: "geometry",
  edition: "date",
});

export const AGENCIES = defineStage("agency", {
  id: "code",
  name: "code",
  is_open: "boolean",
  point: "geometry",
  edition: "date",
});

export const RENT_DISTRICTS = defineStage("rent_district", {
  id: "code",
  name: "code",
  geom: "geometry",
  edition: "date",
});

export const RENT_FIGURES = defineStage("rent_figure", {
  district_id: "code",
  quarter: "code",
  survey: "smallint",
  won_per_m2: "integer",
  edition: "date",
});
