-- Up Migration

-- What the ministry published, normalised. Nothing here depends on a placement.
CREATE TABLE deal_source (
  id code PRIMARY KEY, -- a hash, a dash and a repeat counter
  fingerprint bigint NOT NULL, -- equal for rows that CSV and API cannot tell apart within one place
  kind code NOT NULL, -- the ministry's service, such as AptTrade
  place_key code NOT NULL, -- see deal_place
  property_type property_type NOT NULL,
  deal_type deal_type NOT NULL,
  dong_code code NOT NULL, -- today's code; '' until the code table knows the place
  dong_name text NOT NULL,
  readable_lot text,
  unreadable_lot text,
  lot_key code, -- a full lot as the last nine digits of its PNU
  lot text GENERATED ALWAYS AS (coalesce(readable_lot, unreadable_lot)) STORED,
  lot_form text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN lot_key IS NOT NULL THEN 'full'
    WHEN readable_lot IS NOT NULL THEN 'masked'
    WHEN unreadable_lot IS NOT NULL THEN 'unreadable'
    ELSE 'none' END) STORED,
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
  lease_start text, -- YYYY-MM
  lease_end text,
  is_renewal boolean,
  used_renewal_right boolean,
  previous_deposit_won bigint,
  previous_rent_won bigint,
  is_share boolean NOT NULL,
  is_direct boolean,
  is_canceled boolean NOT NULL,
  canceled_on date,
  first_seen_on date NOT NULL,
  confirmed_on date NOT NULL,
  withdrawn_on date
);
CREATE INDEX deal_source_dong ON deal_source (dong_code, contract_date);

-- Each place within which deals were compared: the dong code of that time or, while no code is known,
-- the place as its source wrote it. When that changes, its deals are compared again.
CREATE TABLE deal_place (place_key code PRIMARY KEY);

-- What files have covered, month by month, and on which day the newest of them were fetched.
CREATE TABLE deal_coverage (
  kind code,
  scope code, -- a district code, the start of a place_spelling(), or '' for the whole country
  month date,
  first_day date,
  last_day date,
  seen_on date NOT NULL, -- any file, a single page included
  whole_on date, -- every page, with no filter
  complete_on date, -- whole, and allowed to withdraw
  PRIMARY KEY (kind, scope, month, first_day, last_day)
);

-- The deals on each page of the replies that came only in part, so that later pages add to them.
CREATE TABLE deal_page (
  reply code,
  page integer,
  fetched_on date NOT NULL,
  deal_ids code[] NOT NULL,
  PRIMARY KEY (reply, page)
);

-- Calls made to each of the ministry's services on the last day that it was called.
CREATE TABLE sync_quota (
  kind code PRIMARY KEY,
  day date NOT NULL,
  calls integer NOT NULL
);

-- One spelling for what downloads and the code list have called a place: 성남시 분당구 gives 성남분당구.
CREATE FUNCTION place_spelling(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT regexp_replace(regexp_replace(regexp_replace(name,
    '^(강원|제주)특별자치도', '\1도'), '^전북특별자치도', '전라북도'), '^(\S+ \S+)시 (\S+구)( |$)', '\1\2\3')
$$;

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
CREATE INDEX deal_off_map ON deal (dong_code, contract_date DESC, id DESC) WHERE NOT on_map;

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
