-- Up Migration

-- Derived: one row for each 호.
CREATE TABLE unit (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  complex_name text,
  block text, -- without a trailing 동
  ho text NOT NULL,
  floor smallint,
  area_m2 double precision,
  land_share_m2 double precision,
  official_prices jsonb NOT NULL DEFAULT '[]' -- [{ year, won }], oldest first
);
CREATE INDEX unit_pnu ON unit (pnu, area_m2);
