-- Up Migration
CREATE TABLE parcel_source (
  pnu code PRIMARY KEY,
  geom geometry(Geometry, 4326) NOT NULL,
  point geometry(Point, 4326) NOT NULL, -- on the surface, which a centroid need not be
  retired_on date
);

-- Derived: all that is known of a lot, written dong by dong in spatial order.
CREATE TABLE parcel (
  pnu code PRIMARY KEY,
  point geometry(Point, 4326) NOT NULL,
  retired_on date,
  land_category text, -- the full name of the 지목
  area_m2 double precision NOT NULL,
  area_is_registered boolean NOT NULL,
  zoning text,
  second_zoning text,
  actual_use text,
  terrain text,
  shape text,
  road_frontage_code smallint, -- the ministry's 1 to 12
  won_per_m2 integer, -- the newest assessed price
  slope_deg real,
  building_id code, -- the largest standing building, which the next two describe
  approval_date text,
  use_class text,
  under_construction boolean NOT NULL DEFAULT false,
  geom geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX parcel_geom ON parcel USING gist (geom);

CREATE TABLE land_price (
  pnu code,
  year smallint,
  month smallint,
  won_per_m2 integer NOT NULL,
  PRIMARY KEY (pnu, year, month)
);

CREATE TABLE land_plan (
  pnu code,
  plan_code code,
  relation text CHECK (relation IN ('inside', 'partlyInside', 'adjoining')),
  name text NOT NULL,
  PRIMARY KEY (pnu, plan_code, relation)
);
