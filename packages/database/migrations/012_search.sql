-- Up Migration

-- Derived: where each dong or district lies, by its parcels or else its boundary.
CREATE TABLE search_region (
  code code PRIMARY KEY,
  bbox double precision[] NOT NULL
);

CREATE TYPE search_kind AS ENUM ('building', 'road', 'roadAddress', 'station', 'zone');

-- Derived: one row for each spelling of each name.
CREATE TABLE search_entry (
  kind search_kind,
  rank smallint, -- the lowest comes first
  key code,
  target code, -- a PNU, or the id of a station or zone
  title text NOT NULL,
  grams text[] NOT NULL,
  PRIMARY KEY (kind, key, rank, target)
);
CREATE INDEX search_entry_target ON search_entry (kind, target) INCLUDE (key, rank);

-- Derived: each gram's entries in rank order, so that a search stops at its first few matches.
CREATE TABLE search_gram (
  kind search_kind,
  rank smallint,
  gram code,
  key code,
  target code,
  PRIMARY KEY (kind, gram, rank, key, target)
);

-- Finds a lot number in any dong.
CREATE INDEX parcel_lot_number ON parcel (substr(pnu, 11), pnu);

-- 0 for nothing, 1 from 1, 2 from 3, 3 from 7 and so on.
CREATE FUNCTION doublings(amount double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT floor(ln(floor(amount) + 1.5) / ln(2))::integer $$;
