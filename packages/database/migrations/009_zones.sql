-- Up Migration

-- Derived: one row for each project.
CREATE TABLE zone (
  id code PRIMARY KEY,
  name text NOT NULL,
  sido text NOT NULL,
  district text NOT NULL,
  project_type text NOT NULL,
  method text,
  stage text NOT NULL,
  status text NOT NULL,
  is_live boolean GENERATED ALWAYS AS (stage <> 'completed' AND status <> 'canceled') STORED,
  area_m2 double precision,
  total_households integer,
  point geometry(Point, 4326),
  geom geometry(Geometry, 4326)
);
CREATE INDEX zone_geom ON zone USING gist (geom);

CREATE TABLE parcel_zone (
  pnu code,
  zone_id code,
  is_label boolean NOT NULL, -- the parcel's smallest live zone
  PRIMARY KEY (pnu, zone_id)
);
CREATE INDEX parcel_zone_zone ON parcel_zone (zone_id, pnu);

-- Every id that a zone ever had, today's included.
CREATE TABLE zone_alias (
  alias code PRIMARY KEY,
  zone_id code NOT NULL
);
