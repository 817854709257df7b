import { defineStage } from "../reading/stage.js";

/** What a source states about a deal, under `deal_source`'s column names. */
export const STATED_COLUMNS = {
  fingerprint: "bigint",
  kind: "code",
  property_type: "text",
  deal_type: "text",
  dong_name: "text",
  readable_lot: "text",
  unreadable_lot: "text",
  lot_key: "code",
  contract_date: "date",
  price_won: "bigint",
  monthly_rent_won: "bigint",
  area_m2: "float8",
  land_area_m2: "float8",
  land_share_m2: "float8",
  floor: "smallint",
  block: "text",
  building_name: "text",
  build_year: "smallint",
  building_use: "text",
  zoning: "text",
  land_category: "text",
  road_name: "text",
  road_width: "text",
  lease_start: "text",
  lease_end: "text",
  is_renewal: "boolean",
  used_renewal_right: "boolean",
  previous_deposit_won: "bigint",
  previous_rent_won: "bigint",
  is_share: "boolean",
  is_direct: "boolean",
  is_canceled: "boolean",
  canceled_on: "date",
} as const;

export type StatedColumn = keyof typeof STATED_COLUMNS;

export const DEALS = defineStage("deal", {
  /** The dong's name after its district's name or code. */
  place: "code",
  id_stem: "code",
  ...STATED_COLUMNS,
});

/** What each file covers. */
export const RANGES = defineStage("deal_range", {
  kind: "code",
  scope: "code",
  first_day: "date",
  last_day: "date",
  /** No filter narrows it. */
  is_unfiltered: "boolean",
  /** Its bounds are certain enough to withdraw by. */
  is_exact: "boolean",
  /** A wider range of the same file stands for it, except in withdrawing. */
  is_inner: "boolean",
});

/** Files that hold only a part of an API reply. */
export const PAGES = defineStage("deal_page", {
  /** Equal for the pages of one reply. */
  reply: "code",
  page: "integer",
  items: "integer",
  total: "integer",
});
