-- Up Migration

-- A unit as one source names it.
CREATE TABLE unit_source (
  pnu code,
  record_key code, -- the register's key, or a hash of what another source says of the unit
  source text NOT NULL,
  property_type text,
  register_key code,
  complex_name text,
  block text,
  ho text NOT NULL,
  floor smallint,
  area_m2 double precision,
  share_top double precision, -- 대지권비율
  share_bottom double precision,
  is_closed boolean,
  edition date NOT NULL,
  PRIMARY KEY (pnu, record_key)
);

-- The register's exclusive areas. Shared ones are not kept.
CREATE TABLE unit_area (
  pnu code,
  register_key code,
  part code,
  area_m2 double precision,
  edition date NOT NULL,
  PRIMARY KEY (pnu, register_key, part)
);

CREATE TABLE unit_price (
  pnu code,
  record_key code,
  year smallint,
  won bigint NOT NULL,
  edition date NOT NULL, -- the day for which the price was set
  PRIMARY KEY (pnu, record_key, year)
);

-- Derived: one row for each 호.
CREATE TABLE unit (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  property_type property_type,
  complex_name text,
  block text, -- without a trailing 동
  ho text NOT NULL,
  floor smallint,
  area_m2 double precision,
  land_share_m2 double precision,
  official_prices jsonb NOT NULL DEFAULT '[]' -- [{ year, won }], oldest first
);
CREATE INDEX unit_pnu ON unit (pnu, floor, area_m2);

-- Derived: a lot's units of one exact area, so that no request unpacks the prices of 10,000 units.
CREATE TABLE unit_size (
  pnu code,
  area_m2 double precision,
  property_type property_type,
  units integer NOT NULL,
  low_share_m2 double precision,
  high_share_m2 double precision,
  prices jsonb NOT NULL, -- [{ year, lowWon, highWon }], oldest first
  PRIMARY KEY (pnu, area_m2)
);
