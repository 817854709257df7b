-- Up Migration

-- What the ministry published, normalised. Nothing here depends on a placement.
CREATE TABLE deal_source (
  id code PRIMARY KEY,
  property_type property_type NOT NULL,
  deal_type deal_type NOT NULL,
  dong_code code NOT NULL, -- today's code; '' until the code table knows the place
  dong_name text NOT NULL,
  lot text,
  lot_form text NOT NULL CHECK (lot_form IN ('full', 'masked', 'none', 'unreadable')),
  lot_key code, -- a full lot as the last nine digits of its PNU
  contract_date date NOT NULL,
  price_won bigint NOT NULL, -- the deposit, for a lease
  monthly_rent_won bigint,
  area_m2 double precision,
  land_area_m2 double precision, -- land deals carry their area in both columns
  land_share_m2 double precision,
  floor smallint,
  block text,
  building_name text,
  build_year smallint,
  building_use text,
  zoning text,
  land_category text,
  road_name text,
  road_width text,
  lease jsonb,
  is_share boolean NOT NULL,
  is_direct boolean NOT NULL,
  is_canceled boolean NOT NULL,
  canceled_on date,
  confirmed_on date NOT NULL,
  withdrawn_on date
);
CREATE INDEX deal_source_dong ON deal_source (dong_code, contract_date);

-- Derived: the deals that users see, without the withdrawn and the metropolitan ones before 2006.
CREATE TABLE deal (
  id code PRIMARY KEY,
  pnu code,
  dong_code code NOT NULL,
  property_type property_type NOT NULL,
  deal_type deal_type NOT NULL,
  contract_date date NOT NULL,
  price_won bigint NOT NULL,
  monthly_rent_won bigint,
  area_m2 double precision,
  land_area_m2 double precision,
  land_share_m2 double precision,
  is_share boolean NOT NULL,
  is_direct boolean NOT NULL,
  is_bulk boolean NOT NULL,
  is_canceled boolean NOT NULL,
  on_map boolean NOT NULL,
  canceled_on date,
  confirmed_on date NOT NULL,
  placement text NOT NULL CHECK (placement IN ('reported', 'inferred', 'unplaced')),
  evidence jsonb,
  unplaced_reason text,
  dong_name text NOT NULL,
  lot text,
  unit_id code,
  floor smallint,
  block text,
  building_name text,
  build_year smallint,
  building_use text,
  zoning text,
  land_category text,
  lease jsonb
);
CREATE INDEX deal_pnu ON deal (pnu, contract_date DESC, id DESC) WHERE pnu IS NOT NULL;
CREATE INDEX deal_dong ON deal (dong_code, contract_date DESC, id DESC);

-- The areas that a deal's price may be divided by, the main basis first. Inlined by the planner.
CREATE FUNCTION priced_areas(d deal) RETURNS TABLE (basis text, area_m2 double precision, is_main boolean)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT * FROM (VALUES
    (CASE WHEN d.property_type >= 'apartment' THEN 'exclusiveArea' ELSE 'landArea' END,
     CASE WHEN d.property_type >= 'apartment' THEN d.area_m2 ELSE d.land_area_m2 END, true),
    (CASE WHEN d.property_type >= 'apartment' THEN 'landShare' ELSE 'floorArea' END,
     CASE WHEN d.property_type < 'apartment' AND d.property_type <> 'land' THEN d.area_m2
          WHEN d.deal_type = 'sale' THEN d.land_share_m2 END, false)
  ) AS areas (basis, area_m2, is_main)
  WHERE areas.area_m2 > 0 AND NOT d.is_share AND d.deal_type <> 'monthly'
$$;
