-- Up Migration

-- Each list of zones has an index in its order, so a page reads no further than its last row.
CREATE INDEX zone_by_name ON zone (sido COLLATE "C" DESC, district COLLATE "C", name COLLATE "C", id);
CREATE INDEX zone_by_progress ON zone (
  (status <> 'active'),
  array_position('{candidate,designated,association,implementationApproved,dispositionApproved,construction,completed}'::text[], stage) DESC,
  stage_date, total_households DESC NULLS LAST, id) WHERE method = 'reconstruction';
CREATE INDEX zone_by_popularity ON zone_market (popularity DESC, zone_id) WHERE popularity > 0;
CREATE INDEX zone_by_price ON zone_market ((price ->> 'propertyType'), (price ->> 'basis'), (price -> 'wonPerPyeong') DESC, zone_id);
CREATE INDEX zone_by_investment ON zone_market ((investment -> 'won') DESC, zone_id) WHERE investment IS NOT NULL;
CREATE INDEX zone_district ON zone (split_part(district, ' ', 1)); -- a city without its ward, which not every zone has
CREATE INDEX zone_shape ON zone USING gist (coalesce(geom, point));

-- Derived: the deals of each zone.
CREATE TABLE zone_deal (
  zone_id code,
  contract_date date,
  id code,
  pnu code NOT NULL,
  confirmed_on date NOT NULL,
  property_type property_type NOT NULL,
  deal_type deal_type NOT NULL,
  in_reconstruction boolean NOT NULL
);
INSERT INTO zone_deal
SELECT zone_id, contract_date, deal.id, pnu, confirmed_on, property_type, deal_type, method IS NOT DISTINCT FROM 'reconstruction'
FROM parcel_zone JOIN deal USING (pnu) JOIN zone ON zone.id = zone_id;
ALTER TABLE zone_deal ADD PRIMARY KEY (zone_id, contract_date, id) INCLUDE (property_type, deal_type);
CREATE INDEX zone_deal_confirmed ON zone_deal (in_reconstruction, confirmed_on, contract_date, id) INCLUDE (zone_id, property_type, deal_type);
ANALYZE zone, zone_market, zone_deal;

DROP TABLE zone_deal_day;
DROP INDEX deal_confirmed;

-- The totals of zone lists. Zones that only differ in their amounts are one row, under the column
-- names of zone and zone_market, so that a list's own condition can be asked of it.
CREATE MATERIALIZED VIEW zone_tally AS
SELECT row_number() OVER () AS id, * FROM (
  SELECT stage, status, project_type, method, sign(popularity)::integer AS popularity,
    (SELECT jsonb_object_agg(type, 1) FROM jsonb_object_keys(sales_by_type) type) AS sales_by_type,
    price - '{wonPerPyeong,count,period}'::text[] AS price,
    investment - '{won,count,period}'::text[] AS investment,
    count(*)::integer AS zones
  FROM zone LEFT JOIN zone_market ON zone_id = id
  GROUP BY 1, 2, 3, 4, 5, 6, 7, 8) alike;
CREATE UNIQUE INDEX zone_tally_id ON zone_tally (id);

-- The same for the newest month of confirmed deals. A deal counts once, however many zones it is in.
CREATE MATERIALIZED VIEW new_deal_tally AS
WITH kind AS MATERIALIZED (
  SELECT id, jsonb_build_object('stage', stage, 'status', status, 'project_type', project_type, 'method', method)::text COLLATE "C" AS kind
  FROM zone)
SELECT row_number() OVER () AS id, in_reconstruction, confirmed_on, property_type, deal_type,
  date_trunc('year', contract_date::timestamp)::date AS contract_date, -- as filters are
  ('[' || kinds || ']')::jsonb AS zones, count(*)::integer AS deals
FROM unnest('{false,true}'::boolean[]) AS list (in_reconstruction), LATERAL (
  SELECT confirmed_on, property_type, deal_type, contract_date, string_agg(kind, ',' ORDER BY kind) AS kinds
  FROM zone_deal d JOIN kind ON kind.id = zone_id
  WHERE in_reconstruction = list.in_reconstruction
    AND confirmed_on > (SELECT max(confirmed_on) - 31 FROM zone_deal WHERE in_reconstruction = list.in_reconstruction)
  GROUP BY confirmed_on, contract_date, d.id, property_type, deal_type) deal
GROUP BY 2, 3, 4, 5, 6, kinds;
CREATE UNIQUE INDEX new_deal_tally_day ON new_deal_tally (confirmed_on, id);

-- What the district and contractor filters offer, each with its live zones.
CREATE MATERIALIZED VIEW zone_choice AS
SELECT 'district' AS filter, row_number() OVER (ORDER BY sido COLLATE "C" DESC, district COLLATE "C") AS place,
  sido, district AS name, count(*) FILTER (WHERE is_live) AS zones
FROM (SELECT sido, split_part(district, ' ', 1) AS district, is_live FROM zone) city GROUP BY sido, district
UNION ALL
SELECT 'contractor', row_number() OVER (ORDER BY count(*) FILTER (WHERE is_live) DESC, company COLLATE "C"),
  NULL, company, count(*) FILTER (WHERE is_live)
FROM zone, unnest(contractors) company GROUP BY company;
CREATE UNIQUE INDEX zone_choice_place ON zone_choice (filter, place);
