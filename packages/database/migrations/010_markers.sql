-- Up Migration

-- Derived: one row for each parcel, property type, deal type and year, written in spatial order.
-- Every filter selects whole rows, and max() or sum() of each column gives the marker.
CREATE TABLE marker_summary (
  lng double precision NOT NULL,
  lat double precision NOT NULL,
  property_type property_type,
  deal_type deal_type,
  deal_count integer NOT NULL,
  newest_rank integer NOT NULL, -- twice the newest contract's day, plus 1 if a deal of that day is live
  confirmed_on date NOT NULL,
  year smallint,
  pnu code,
  zone_id code,
  point geometry(Point, 4326) NOT NULL,
  -- The deal to take the price from: a digit for live and whole, then its JSON members, the date first.
  price code NOT NULL,
  PRIMARY KEY (pnu, deal_type, property_type, year)
) WITH (fillfactor = 90);
CREATE INDEX marker_summary_point ON marker_summary USING gist (point);

-- Derived: the finished feature of each parcel, for what the map shows until a filter is set.
CREATE TABLE marker (
  pnu code,
  is_sales_only boolean, -- or else every deal type
  zone_id code,
  point geometry(Point, 4326) NOT NULL,
  lng double precision NOT NULL,
  lat double precision NOT NULL,
  feature text NOT NULL,
  PRIMARY KEY (pnu, is_sales_only)
) WITH (fillfactor = 90);
CREATE INDEX marker_of_sales ON marker USING gist (point) WHERE is_sales_only;
CREATE INDEX marker_of_all_deals ON marker USING gist (point) WHERE NOT is_sales_only;

-- A GeoJSON feature from the aggregates of a parcel's summary rows. Inlined by the planner.
CREATE FUNCTION marker_feature(
  pnu text, zone_id text, lng double precision, lat double precision,
  price text, deal_count bigint, newest_rank integer, confirmed_on date
) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT concat(
    '{"type":"Feature","geometry":{"type":"Point","coordinates":[', lng, ',', lat,
    ']},"properties":{"pnu":"', pnu, '","zoneId":', coalesce(to_json(zone_id)::text, 'null'), right(price, -1),
    ',"count":', deal_count, ',"canceled":', (newest_rank % 2 = 0)::text, ',"confirmedAt":', to_json(confirmed_on), '}}')
$$;
