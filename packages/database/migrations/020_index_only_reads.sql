-- Up Migration

-- The strip of latitude, about a kilometre high, that a place lies in.
CREATE FUNCTION strip_of(lat double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT floor(lat * 100)::integer $$;

-- The lots near a place that sold one type in one year lie on a page or two. By their points, they come with every other summary there.
CREATE INDEX marker_summary_sold ON marker_summary (property_type, year, strip_of(lat), lng) INCLUDE (lat, pnu, zone_id)
WHERE deal_type = 'sale';

-- An index answers alone only for vacuumed pages, and by default autovacuum waits until a fifth of a table is new: years of deals.
ALTER TABLE deal SET (autovacuum_vacuum_insert_scale_factor = 0.002);
ALTER TABLE zone_deal SET (autovacuum_vacuum_insert_scale_factor = 0.002);
ALTER TABLE marker_summary SET (autovacuum_vacuum_insert_scale_factor = 0.002);
ALTER TABLE search_entry SET (autovacuum_vacuum_insert_scale_factor = 0.002);
ALTER TABLE search_gram SET (autovacuum_vacuum_insert_scale_factor = 0.002);
