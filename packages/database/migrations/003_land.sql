-- Up Migration
CREATE TABLE parcel_source (
  pnu code PRIMARY KEY,
  geom geometry(Geometry, 4326) NOT NULL,
  point geometry(Point, 4326) NOT NULL, -- on the surface, which a centroid need not be
  edition date, -- of the newest file that holds the lot
  outline_since date, -- the oldest edition with this very outline
  retired_on date
);

-- A value behind 14 digits that date it, so that the greatest is the newest, field by field.
CREATE DOMAIN stamped AS text COLLATE "C";

CREATE FUNCTION unstamped(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT nullif(substr(value, 15), '') $$;

CREATE TABLE land_fact (
  pnu code PRIMARY KEY,
  land_category stamped,
  area_m2 stamped,
  zoning stamped,
  second_zoning stamped,
  actual_use stamped,
  terrain stamped,
  shape stamped,
  road_frontage_code stamped
);

-- A staged outline as it is stored: in WGS84, valid, and a Polygon where single. Empty if it has no area.
CREATE FUNCTION clean_outline(staged geometry) RETURNS geometry
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000
AS $$
DECLARE
  outline geometry := ST_Transform(staged, 4326);
BEGIN
  IF NOT ST_IsValid(outline, 0) THEN
    outline := ST_CollectionExtract(ST_MakeValid(outline), 3);
  END IF;
  RETURN ST_CollectionHomogenize(outline);
END
$$;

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
  edition date NOT NULL DEFAULT '-infinity',
  is_first_hand boolean NOT NULL DEFAULT true, -- false where a later year's record recalls it
  PRIMARY KEY (pnu, year, month)
);

CREATE TABLE land_plan (
  pnu code,
  plan_code code,
  relation text CHECK (relation IN ('inside', 'partlyInside', 'adjoining')),
  name text NOT NULL,
  is_name_borrowed boolean NOT NULL DEFAULT false, -- its own was cut off, so plan_name or the code stands in
  edition date NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (pnu, plan_code, relation)
);
CREATE INDEX land_plan_borrowed ON land_plan (plan_code) WHERE is_name_borrowed;

CREATE TABLE plan_name (
  plan_code code PRIMARY KEY,
  name text COLLATE "C" NOT NULL
);
