-- Up Migration

-- The two halves of priced_areas(), for statements that want both bases in one row. Inlined by the planner.
CREATE FUNCTION price_basis(type property_type, is_main boolean) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT CASE WHEN is_main THEN CASE WHEN type >= 'apartment' THEN 'exclusiveArea' ELSE 'landArea' END
    ELSE CASE WHEN type >= 'apartment' THEN 'landShare' ELSE 'floorArea' END END
$$;

-- Null where the deal's price may not be divided by that area.
CREATE FUNCTION priced_area(d deal, is_main boolean) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT nullif(greatest(0, CASE
    WHEN d.is_share OR d.deal_type = 'monthly' THEN NULL
    WHEN is_main THEN CASE WHEN d.property_type >= 'apartment' THEN d.area_m2 ELSE d.land_area_m2 END
    WHEN d.property_type < 'apartment' AND d.property_type <> 'land' THEN d.area_m2
    WHEN d.deal_type = 'sale' THEN d.land_share_m2 END), 0)
$$;

CREATE OR REPLACE FUNCTION priced_areas(d deal) RETURNS TABLE (basis text, area_m2 double precision, is_main boolean)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT price_basis(d.property_type, is_main), area_m2, is_main
  FROM (VALUES (priced_area(d, true), true), (priced_area(d, false), false)) AS areas (area_m2, is_main)
  WHERE area_m2 IS NOT NULL
$$;

-- One pass over the lot's deals gives both its counts and its months.
CREATE OR REPLACE FUNCTION lot_totals(lot_pnu text) RETURNS TABLE (totals json)
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  WITH monthly AS (
    SELECT date_trunc('month', contract_date::timestamp)::date AS month, property_type, deal_type,
      count(*)::integer AS deals, count(*) FILTER (WHERE is_canceled)::integer AS canceled,
      count(main) AS main_deals, sum(main) AS main_sum, max(contract_date) FILTER (WHERE main IS NOT NULL) AS main_newest,
      count(other) AS other_deals, sum(other) AS other_sum, max(contract_date) FILTER (WHERE other IS NOT NULL) AS other_newest
    FROM (
      SELECT contract_date, property_type, deal_type, is_canceled,
        CASE WHEN NOT is_canceled THEN price_won / priced_area(d, true) END AS main,
        CASE WHEN NOT is_canceled THEN price_won / priced_area(d, false) END AS other
      FROM deal d WHERE pnu = $1 ORDER BY contract_date DESC, id DESC OFFSET 0) won_per_m2
    GROUP BY 1, 2, 3),
  kinds AS (
    SELECT property_type, deal_type, sum(deals) AS deals, sum(canceled) AS canceled,
      max(main_newest) AS main_newest, max(other_newest) AS other_newest,
      string_agg(concat('[', to_json(month), ',', main_deals, ',', main_sum, ']'), ',' ORDER BY month) FILTER (WHERE main_deals > 0) AS main_months,
      string_agg(concat('[', to_json(month), ',', other_deals, ',', other_sum, ']'), ',' ORDER BY month) FILTER (WHERE other_deals > 0) AS other_months
    FROM monthly GROUP BY 1, 2)
  SELECT json_build_object(
    'counts', json_build_object(
      'total', coalesce(sum(deals), 0),
      'sale', coalesce(sum(deals) FILTER (WHERE deal_type = 'sale'), 0),
      'jeonse', coalesce(sum(deals) FILTER (WHERE deal_type = 'jeonse'), 0),
      'monthly', coalesce(sum(deals) FILTER (WHERE deal_type = 'monthly'), 0),
      'canceled', coalesce(sum(canceled), 0)),
    'hasUnitDeals', coalesce(bool_or(property_type >= 'apartment'), false),
    'priceGroups', (SELECT coalesce(json_agg(json_build_object(
        'propertyType', k.property_type, 'dealType', k.deal_type, 'basis', price_basis(k.property_type, g.is_main), 'isMain', g.is_main,
        'months', ('[' || g.months || ']')::json, 'lastYear', last_year.means) ORDER BY k.property_type, k.deal_type, g.is_main), '[]')
      FROM kinds k,
      LATERAL (VALUES (true, main_newest, main_months), (false, other_newest, other_months)) AS g (is_main, newest, months),
      LATERAL (
        SELECT json_build_object(
          'count', count(*), 'wonPerM2', avg(d.price_won / priced_area(d, g.is_main)), 'priceWon', round(avg(d.price_won)),
          'period', json_build_object('from', min(d.contract_date), 'to', g.newest)) AS means
        FROM deal d
        WHERE d.pnu = $1 AND NOT d.is_canceled AND priced_area(d, g.is_main) IS NOT NULL
          AND d.contract_date > (g.newest - interval '12 months')::date AND d.contract_date <= g.newest
          AND (d.property_type, d.deal_type) = (k.property_type, k.deal_type)) last_year
      WHERE g.newest IS NOT NULL))
  FROM kinds
$$;
