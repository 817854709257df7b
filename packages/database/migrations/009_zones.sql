-- Up Migration

-- One file of one source, known by a hash of its rows.
CREATE TABLE zone_edition (
  id code PRIMARY KEY,
  source code NOT NULL,
  dated date, -- the earliest day on which it can have been made, by which editions are ordered
  stated_date date, -- the newest day that is written in it or in its name
  fetched_on date NOT NULL,
  load_number integer NOT NULL,
  is_joined boolean NOT NULL DEFAULT false
);

-- A project, an outline or a designation record, as its edition gives it.
CREATE TABLE zone_row (
  key code PRIMARY KEY,
  edition_id code NOT NULL,
  fields jsonb NOT NULL,
  geom geometry(Geometry, 4326),
  zone_id code -- set by the join, and how a zone keeps its id
);
CREATE INDEX zone_row_edition ON zone_row (edition_id);
CREATE INDEX zone_row_geom ON zone_row USING gist (geom) WHERE geom IS NOT NULL;

CREATE TABLE land_permit (
  district_code code,
  place_name text,
  lot_key code, -- the last nine digits of the PNU
  granted_on date,
  permits integer NOT NULL,
  PRIMARY KEY (district_code, place_name, lot_key, granted_on)
);

-- Derived, as is all that follows: one row for each project.
CREATE TABLE zone (
  id code PRIMARY KEY,
  name text NOT NULL,
  sido text NOT NULL,
  district text NOT NULL,
  place_name text,
  project_type text NOT NULL,
  method text,
  rebuilds text, -- for 재건축: apartments or houses
  stage text NOT NULL,
  status text NOT NULL,
  is_live boolean GENERATED ALWAYS AS (stage <> 'completed' AND status <> 'canceled') STORED,
  being_cleared boolean GENERATED ALWAYS AS (stage IN ('dispositionApproved', 'construction', 'completed')) STORED,
  stage_date date,
  area_m2 double precision,
  outline_m2 double precision GENERATED ALWAYS AS (ST_Area(geom::geography)) STORED,
  total_households integer,
  general_sale_units integer,
  member_sale_units integer,
  contractors text[] NOT NULL DEFAULT '{}',
  other_names text[] NOT NULL DEFAULT '{}',
  outline_rule text,
  point geometry(Point, 4326),
  stage_dates jsonb NOT NULL DEFAULT '[]', -- StageDate[]
  facts jsonb NOT NULL DEFAULT '{}', -- ZoneFacts
  geom geometry(Geometry, 4326)
);
CREATE INDEX zone_geom ON zone USING gist (geom);

-- Every id that a zone ever had, today's included.
CREATE TABLE zone_alias (
  alias code PRIMARY KEY,
  zone_id code NOT NULL
);

CREATE TABLE parcel_zone (
  pnu code,
  zone_id code,
  is_label boolean NOT NULL, -- the parcel's smallest live zone
  PRIMARY KEY (pnu, zone_id)
);
CREATE INDEX parcel_zone_zone ON parcel_zone (zone_id, pnu);

-- How long the zones of a method took to leave a stage.
CREATE TABLE zone_stage_time (
  method text,
  stage text,
  median_days integer NOT NULL,
  zones integer NOT NULL,
  PRIMARY KEY (method, stage)
);

-- One row for each zone with an outline. JSON columns have the shapes of ZoneDto's fields.
CREATE TABLE zone_analysis (
  zone_id code PRIMARY KEY REFERENCES zone ON DELETE CASCADE,
  computed_for date NOT NULL, -- the month, since buildings age
  parcel_count integer NOT NULL,
  coverage_pct double precision NOT NULL,
  is_mapped boolean NOT NULL, -- the loaded parcels reach across it
  dong_codes text[] NOT NULL, -- those with a tenth or more of its parcels
  deterioration jsonb,
  avg_age_years double precision,
  small_parcels jsonb,
  road_access jsonb
);

CREATE TABLE zone_permits (
  zone_id code PRIMARY KEY REFERENCES zone ON DELETE CASCADE,
  permits jsonb NOT NULL
);

-- The next two have a row for each zone whose deals are loaded.
CREATE TABLE zone_market (
  zone_id code PRIMARY KEY REFERENCES zone ON DELETE CASCADE,
  window_end date NOT NULL,
  popularity integer,
  sales_by_type jsonb NOT NULL DEFAULT '{}', -- what popularity is made of
  price jsonb, -- PriceFigure
  investment jsonb -- InvestmentScale
);

CREATE TABLE zone_history (
  zone_id code PRIMARY KEY REFERENCES zone_market ON DELETE CASCADE,
  deal_counts jsonb NOT NULL,
  trends jsonb NOT NULL
);

-- The days on which the past year's deals of a zone were confirmed.
CREATE TABLE zone_deal_day (
  confirmed_on date,
  zone_id code,
  property_type property_type,
  deal_type deal_type,
  contract_date date, -- cut down to its year, as filters are
  PRIMARY KEY (confirmed_on, zone_id, property_type, deal_type, contract_date)
);
CREATE INDEX deal_confirmed ON deal (confirmed_on) WHERE on_map;

-- The last training of each kind of model, and its test.
CREATE TABLE appraisal_model (
  property_type property_type PRIMARY KEY, -- villa, or detached for all houses
  as_of date NOT NULL,
  sales integer NOT NULL,
  tested_sales integer NOT NULL,
  median_error_pct double precision NOT NULL,
  baseline_error_pct double precision NOT NULL,
  passes boolean NOT NULL,
  fitted json NOT NULL
);

CREATE TABLE zone_estimate (
  zone_id code REFERENCES zone ON DELETE CASCADE,
  pnu code,
  property_type property_type NOT NULL,
  appraisal_won bigint NOT NULL,
  low_won bigint NOT NULL,
  high_won bigint NOT NULL,
  PRIMARY KEY (zone_id, pnu)
);

-- What the home in a recent sale would have been appraised at on that day.
CREATE TABLE zone_sale_appraisal (
  zone_id code REFERENCES zone ON DELETE CASCADE,
  deal_id code,
  appraisal_won bigint NOT NULL,
  PRIMARY KEY (zone_id, deal_id)
);
