-- Up Migration

-- Derived: one row for each real building, however many sources name it.
CREATE TABLE building (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  point geometry(Point, 4326), -- its centroid, or failing that its parcel's point
  retired_on date,
  name text,
  block text,
  road_address text,
  road_name text,
  is_strata boolean,
  is_annex boolean,
  use_code text,
  use_name text,
  use_class text,
  structure text,
  old_after_years smallint, -- the legal 20 or 30; null where use or structure is unknown
  approval_date text, -- YYYY, YYYY-MM or YYYY-MM-DD
  approval_year smallint,
  under_construction boolean NOT NULL DEFAULT false,
  floor_area_m2 double precision,
  site_area_m2 double precision
);
CREATE INDEX building_pnu ON building (pnu);
CREATE INDEX building_point ON building USING gist (point) WHERE retired_on IS NULL;

CREATE TABLE attached_lot (
  pnu code,
  attached_pnu code,
  PRIMARY KEY (pnu, attached_pnu)
);

-- The legal 노후도 test; null where the building's age is unknown.
CREATE FUNCTION is_legally_old(b building, on_day date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT (b.approval_year + coalesce(b.old_after_years, 30))::text || substr(b.approval_date, 5)
    <= to_char(on_day, 'YYYY-MM-DD') COLLATE "C"
$$;
