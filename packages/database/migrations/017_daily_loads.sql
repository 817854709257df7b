-- Up Migration

-- What placing a deal must know of all the lots under its mask. A mask without a row is read whole.
CREATE TABLE mask_survey (
  code code PRIMARY KEY, -- its mask_prefix()
  survey json NOT NULL
);

DROP INDEX deal_source_mask;
CREATE INDEX deal_source_mask ON deal_source (mask_prefix(dong_code, lot), left(road_name, 20)) WHERE lot_form = 'masked';

DROP INDEX deal_whole_sale;
CREATE INDEX deal_whole_sale ON deal (pnu, contract_date) WHERE deal_type = 'sale' AND property_type < 'apartment' AND on_map;
CREATE INDEX deal_unplaced_sale ON deal (mask_prefix(dong_code, lot))
WHERE deal_type = 'sale' AND property_type < 'apartment' AND NOT on_map;

CREATE INDEX unit_name ON unit (pnu, complex_name) WHERE complex_name IS NOT NULL;

-- Derived: a lot's units of one area and block, for a deal that no floor narrows down.
CREATE TABLE unit_pool (
  pnu code,
  is_floorless boolean, -- only the units of unknown floor, or else all
  area_m2 double precision,
  block text, -- '' where unknown
  units integer NOT NULL,
  id code NOT NULL, -- of one of them
  land_share_m2 double precision, -- if all have the same
  PRIMARY KEY (pnu, is_floorless, area_m2, block)
);

-- The rows of unit_pool under a region's code. Inlined by the planner.
CREATE FUNCTION unit_pools(region_code text) RETURNS SETOF unit_pool
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT pnu, is_floorless, area_m2, coalesce(block, ''), count(*)::integer, min(id)::code,
    CASE WHEN count(land_share_m2) = count(*) AND min(land_share_m2) = max(land_share_m2) THEN min(land_share_m2) END
  FROM unit, (VALUES (false), (true)) AS pool (is_floorless)
  WHERE in_dong(pnu, region_code) AND area_m2 IS NOT NULL AND (floor IS NULL OR NOT is_floorless)
  GROUP BY 1, 2, 3, 4
$$;
INSERT INTO unit_pool SELECT * FROM unit_pools('');

-- A point meets one tile, which this kind of index finds several times faster.
DROP INDEX slope_tile_bounds;
CREATE INDEX slope_tile_bounds ON slope_tile USING spgist (bounds);

ANALYZE deal_source, deal, unit_pool;
