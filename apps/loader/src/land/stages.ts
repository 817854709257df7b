import { defineStage } from "../reading/stage.js";

export const OUTLINES = defineStage("parcel_outline", {
  pnu: "code",
  edition: "date",
  geom: "geometry",
});

/** Each fact is stamped text, as in the table `land_fact`. */
export const FACTS = defineStage("land_fact", {
  pnu: "code",
  land_category: "code",
  area_m2: "code",
  zoning: "code",
  second_zoning: "code",
  actual_use: "code",
  terrain: "code",
  shape: "code",
  road_frontage_code: "code",
});

export const PRICES = defineStage("land_price", {
  pnu: "code",
  year: "smallint",
  month: "smallint",
  won_per_m2: "integer",
  edition: "date",
  is_first_hand: "boolean",
});

export const PLANS = defineStage("land_plan", {
  pnu: "code",
  plan_code: "code",
  relation: "text",
  name: "code",
  edition: "date",
});
