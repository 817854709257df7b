-- Up Migration

-- Derived: one row for each station, with all its lines.
CREATE TABLE station (
  id code PRIMARY KEY,
  name text NOT NULL, -- without a trailing 역
  lines text[] NOT NULL,
  point geometry(Point, 4326) NOT NULL
);
CREATE INDEX station_point ON station USING gist (point);
