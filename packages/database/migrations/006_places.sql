-- Up Migration

CREATE TABLE station_source (
  name code,
  line code, -- as riders call it
  second_name code NOT NULL, -- the one in brackets, or empty
  edition date NOT NULL,
  point geometry(Point, 4326) NOT NULL,
  PRIMARY KEY (name, line)
);
CREATE INDEX station_source_point ON station_source USING gist (point);

-- Derived: one row for each station, with all its lines.
CREATE TABLE station (
  id code PRIMARY KEY,
  name text NOT NULL, -- without a trailing 역
  lines text[] NOT NULL,
  point geometry(Point, 4326) NOT NULL,
  other_names text[] NOT NULL DEFAULT '{}' -- second and former ones
);
CREATE INDEX station_point ON station USING gist (point);

CREATE TABLE boundary_source (
  dong_code code PRIMARY KEY, -- a district's code ends in five zeros
  name text NOT NULL,
  edition date NOT NULL,
  geom geometry(Geometry, 4326) NOT NULL
);

-- Derived: the dongs, and the districts as published or else as the union of their dongs.
CREATE TABLE boundary (
  code code PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('district', 'dong')),
  name text NOT NULL,
  point geometry(Point, 4326) NOT NULL, -- where its label stands
  geom geometry(Geometry, 4326) NOT NULL
);

-- Derived: each boundary simplified for a range of zooms.
CREATE TABLE boundary_outline (
  code code REFERENCES boundary ON DELETE CASCADE,
  zooms int4range,
  geom geometry(Geometry, 4326) NOT NULL,
  PRIMARY KEY (code, zooms)
);
CREATE INDEX boundary_outline_geom ON boundary_outline USING gist (geom);

-- A small square of an elevation model, in the model's own coordinate system.
CREATE TABLE slope_tile (
  id code PRIMARY KEY,
  srid integer NOT NULL,
  west double precision NOT NULL,
  north double precision NOT NULL,
  cell_width double precision NOT NULL,
  cell_height double precision NOT NULL,
  cell_meters double precision NOT NULL,
  edition date,
  tenths smallint[] NOT NULL, -- of a degree, by row and column; null where the model is empty
  bounds geometry(Polygon, 4326) NOT NULL
);
CREATE INDEX slope_tile_bounds ON slope_tile USING gist (bounds);

-- One row from the finest model that knows the place, or none. Inlined by the planner.
CREATE FUNCTION slope_at(place geometry) RETURNS TABLE (slope_deg real)
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT (cell.tenths / 10.0)::real
  FROM slope_tile tile,
  LATERAL (SELECT ST_Transform(place, tile.srid) AS point OFFSET 0) projected,
  LATERAL (SELECT tile.tenths
    [1 + floor((tile.north - ST_Y(projected.point)) / tile.cell_height)]
    [1 + floor((ST_X(projected.point) - tile.west) / tile.cell_width)]) cell
  WHERE tile.bounds && place AND cell.tenths IS NOT NULL
  ORDER BY tile.cell_meters, tile.edition DESC NULLS LAST, tile.id LIMIT 1
$$;

CREATE TABLE street_image (
  id code PRIMARY KEY, -- a hash of the file
  point geometry(Point, 4326) NOT NULL,
  taken_on date,
  credit text,
  jpeg bytea NOT NULL
);
CREATE INDEX street_image_point ON street_image USING gist ((point::geography));
