-- Up Migration

CREATE FUNCTION date_union(a date[], b date[]) RETURNS date[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT ARRAY(SELECT DISTINCT unnest(a || b) ORDER BY 1) $$;

-- The first value that is not null, in the order of the input.
CREATE FUNCTION first_of(a anyelement, b anyelement) RETURNS anyelement
LANGUAGE sql IMMUTABLE STRICT
AS $$ SELECT a $$;
CREATE AGGREGATE first_known(anyelement) (SFUNC = first_of, STYPE = anyelement);

-- Every version of every record that a source has published. Rows are only added to.
CREATE TABLE building_source (
  pnu code,
  source code,
  fingerprint uuid, -- of the facts
  twin integer, -- numbers a file's records that share an id, or that are equal and have none
  facts jsonb NOT NULL,
  centroid geometry(Point, 4326),
  listed_on date[] NOT NULL, -- the editions that hold it
  lot_listed_on date[] NOT NULL, -- days on which those editions held every building of the lot
  loaded_at timestamptz NOT NULL DEFAULT now(), -- decides between two files of one edition
  PRIMARY KEY (pnu, source, fingerprint, twin)
);

CREATE TABLE building_floor (
  pnu code,
  register_key code,
  floor smallint,
  is_rooftop boolean,
  use_name code, -- '' where unknown
  block text,
  area_m2 double precision,
  edition date NOT NULL,
  PRIMARY KEY (pnu, register_key, floor, is_rooftop, use_name)
);

-- Permits for new buildings on which work has begun.
CREATE TABLE building_permit (
  pnu code,
  permit_key code,
  started_on date NOT NULL,
  is_finished boolean, -- null until an edition says so
  facts jsonb NOT NULL,
  edition date NOT NULL,
  PRIMARY KEY (pnu, permit_key)
);

-- Derived: one row for each real building, however many sources name it.
CREATE TABLE building (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  point geometry(Point, 4326), -- its centroid, or failing that its parcel's point
  retired_on date,
  name text,
  block text, -- `101` or `가` for 제101동 and 가동; other names as written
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
  site_area_m2 double precision,
  became_id code, -- on a retired row that is an earlier state of another, as before an extension
  construction_started_on date,
  footprint_m2 double precision,
  coverage_pct double precision,
  floor_area_ratio_pct double precision,
  height_m double precision,
  floors_above smallint,
  floors_below smallint,
  households integer,
  parking_spaces integer,
  lifts integer,
  has_violation boolean,
  floors_key code -- its register_key in building_floor
);
CREATE INDEX building_pnu ON building (pnu);
CREATE INDEX building_point ON building USING gist (point) WHERE retired_on IS NULL;
CREATE INDEX building_works ON building (construction_started_on) WHERE under_construction;

CREATE TABLE attached_lot (
  pnu code,
  attached_pnu code,
  PRIMARY KEY (pnu, attached_pnu)
);

-- The legal 노후도 test; null where the building's age is unknown.
CREATE FUNCTION is_legally_old(b building, on_day date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT (b.approval_year + coalesce(b.old_after_years, 30), substr(b.approval_date, 5) COLLATE "C")
    <= (date_part('year', on_day)::integer, to_char(on_day, '-MM-DD'))
$$;

CREATE TABLE shop (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  theme text NOT NULL, -- '' for a trade that no overlay shows
  floor smallint,
  block text,
  road_address text,
  point geometry(Point, 4326),
  edition date NOT NULL,
  closed_on date
);
CREATE INDEX shop_pnu ON shop (pnu);

-- The newest edition of the shop list that covered each dong.
CREATE TABLE shop_listing (
  dong_code code PRIMARY KEY,
  edition date NOT NULL
);

CREATE TABLE agency (
  id code PRIMARY KEY,
  name text,
  is_open boolean NOT NULL,
  point geometry(Point, 4326),
  edition date NOT NULL
);
CREATE INDEX agency_point ON agency USING gist (point) WHERE is_open;

CREATE TABLE rent_district (
  id code PRIMARY KEY, -- the name without spaces or punctuation
  name text NOT NULL,
  geom geometry(Geometry, 4326) NOT NULL,
  edition date NOT NULL
);
CREATE INDEX rent_district_geom ON rent_district USING gist (geom);

CREATE TABLE rent_figure (
  district_id code,
  quarter code, -- 2025-Q3
  survey smallint, -- the kind of building; the lowest is shown
  won_per_m2 integer NOT NULL,
  edition date NOT NULL,
  PRIMARY KEY (survey, district_id, quarter)
);

-- Derived: one row for each lot and theme, from shops and building works.
CREATE TABLE theme_point (
  pnu code,
  theme code,
  name text,
  count integer NOT NULL,
  point geometry(Point, 4326) NOT NULL,
  PRIMARY KEY (pnu, theme)
);
CREATE INDEX theme_point_point ON theme_point USING gist (point);

-- { buildings: BuildingDto[], otherTenants: Tenant[] }. A shop is a building's tenant only if no other fits it.
CREATE FUNCTION parcel_buildings(pnu text) RETURNS jsonb
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  WITH standing AS MATERIALIZED (SELECT * FROM building b WHERE b.pnu = $1 AND retired_on IS NULL),
  occupied AS (SELECT * FROM standing WHERE NOT under_construction AND is_annex IS NOT TRUE),
  tenancy AS MATERIALIZED (
    SELECT coalesce((SELECT min(id) FROM occupied HAVING count(*) = 1), by_block.id, by_road.id) AS building_id,
      jsonb_agg(jsonb_build_object('floor', s.floor, 'category', s.category, 'name', s.name)
        ORDER BY s.floor, s.name COLLATE "C", s.id) AS tenants
    FROM shop s
    LEFT JOIN (SELECT block, min(id) AS id FROM occupied GROUP BY 1 HAVING count(*) = 1) by_block USING (block)
    LEFT JOIN (SELECT road_address, min(id) AS id FROM occupied GROUP BY 1 HAVING count(*) = 1) by_road USING (road_address)
    WHERE s.pnu = $1 AND s.closed_on IS NULL
    GROUP BY 1)
  SELECT jsonb_build_object(
    'otherTenants', coalesce((SELECT tenants FROM tenancy WHERE building_id IS NULL), '[]'),
    'buildings', coalesce(jsonb_agg(jsonb_build_object(
      'id', b.id, 'pnu', b.pnu, 'name', b.name, 'block', b.block, 'use', b.use_name, 'structure', b.structure,
      'approvalDate', b.approval_date, 'underConstruction', b.under_construction,
      'constructionStartedOn', b.construction_started_on, 'totalFloorAreaM2', b.floor_area_m2,
      'siteAreaM2', b.site_area_m2, 'footprintM2', b.footprint_m2, 'coveragePct', b.coverage_pct,
      'floorAreaRatioPct', b.floor_area_ratio_pct, 'heightM', b.height_m, 'floorsAbove', b.floors_above,
      'floorsBelow', b.floors_below, 'households', b.households, 'parkingSpaces', b.parking_spaces,
      'lifts', b.lifts, 'hasViolation', b.has_violation, 'tenants', coalesce(tenancy.tenants, '[]'),
      'floors', (
        SELECT coalesce(jsonb_agg(
          jsonb_build_object('floor', f.floor, 'isRooftop', f.is_rooftop, 'use', nullif(f.use_name, ''), 'areaM2', f.area_m2)
          ORDER BY f.is_rooftop, f.floor, f.use_name), '[]')
        FROM building_floor f WHERE f.pnu = b.pnu AND f.register_key = b.floors_key)
    ) ORDER BY b.under_construction, b.floor_area_m2 DESC NULLS LAST, b.id), '[]'))
  FROM standing b LEFT JOIN tenancy ON tenancy.building_id = b.id
$$;
