-- Up Migration
CREATE TABLE region_source (
  code code PRIMARY KEY,
  name text COLLATE "C" NOT NULL,
  authority smallint NOT NULL, -- of the name's source: 0 a parcel file, 1 the history, 2 the code list
  is_abolished boolean NOT NULL,
  former_code code
);

-- Derived, as are the two tables after it.
CREATE TABLE region (
  code code PRIMARY KEY, -- ten digits at every level
  name text NOT NULL, -- 경기도 수원시 영통구 영통동
  sido text NOT NULL,
  district text, -- 수원시 영통구
  place_name text, -- 영통동, or 양평읍 양근리
  is_abolished boolean NOT NULL
);

-- Chains are resolved: new_code is today's code.
CREATE TABLE region_successor (
  old_code code PRIMARY KEY,
  new_code code NOT NULL
);

-- A dong whose lots went to several others, keeping their numbers. It has no successor as a whole.
CREATE TABLE region_split (
  old_code code,
  new_code code,
  PRIMARY KEY (old_code, new_code)
);

-- The old and new PNU of each lot of a split dong that the cadastre shows in just one of its parts.
CREATE TABLE lot_successor (
  old_code code PRIMARY KEY,
  new_code code NOT NULL
);

-- For single look-ups. Bulk statements join region_successor instead.
CREATE FUNCTION current_code(pnu_or_dong text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT coalesce(
    (SELECT new_code || substr(pnu_or_dong, 11) FROM region_successor WHERE old_code = left(pnu_or_dong, 10)),
    (SELECT new_code FROM lot_successor WHERE old_code = pnu_or_dong),
    pnu_or_dong)
$$;
