-- Up Migration

-- One row: a lot's deal counts, and its prices by month and over their last year. Inlined by the planner.
CREATE FUNCTION lot_totals(lot_pnu text) RETURNS TABLE (totals json)
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT json_build_object(
    'counts', json_build_object(
      'total', coalesce(sum(deals), 0),
      'sale', coalesce(sum(deals) FILTER (WHERE deal_type = 'sale'), 0),
      'jeonse', coalesce(sum(deals) FILTER (WHERE deal_type = 'jeonse'), 0),
      'monthly', coalesce(sum(deals) FILTER (WHERE deal_type = 'monthly'), 0),
      'canceled', coalesce(sum(deals) FILTER (WHERE is_canceled), 0)),
    'hasUnitDeals', coalesce(bool_or(property_type >= 'apartment'), false),
    'priceGroups', (SELECT coalesce(json_agg(json_build_object(
        'propertyType', g.property_type, 'dealType', g.deal_type, 'basis', last_year.basis, 'isMain', g.is_main,
        'months', g.months, 'lastYear', last_year.means) ORDER BY g.property_type), '[]')
      FROM (
        SELECT property_type, deal_type, is_main, max(newest) AS newest,
          json_agg(json_build_array(month::date, deals, won_per_m2) ORDER BY month) AS months
        FROM (
          SELECT d.property_type, d.deal_type, priced.is_main, date_trunc('month', d.contract_date::timestamp) AS month,
            max(d.contract_date) AS newest, count(*) AS deals, sum(d.price_won / priced.area_m2) AS won_per_m2
          FROM deal d, priced_areas(d) priced
          WHERE d.pnu = $1 AND NOT d.is_canceled
          GROUP BY 1, 2, 3, 4) monthly
        GROUP BY 1, 2, 3) g,
      LATERAL (
        SELECT min(priced.basis) AS basis, json_build_object(
          'count', count(*), 'wonPerM2', avg(d.price_won / priced.area_m2), 'priceWon', round(avg(d.price_won)),
          'period', json_build_object('from', min(d.contract_date), 'to', g.newest)) AS means
        FROM deal d, priced_areas(d) priced
        WHERE d.pnu = $1 AND NOT d.is_canceled
          AND d.contract_date > (g.newest - interval '12 months')::date AND d.contract_date <= g.newest
          AND (d.property_type, d.deal_type, priced.is_main) = (g.property_type, g.deal_type, g.is_main)) last_year))
  FROM (
    SELECT property_type, deal_type, is_canceled, count(*) AS deals FROM deal WHERE pnu = $1 GROUP BY 1, 2, 3) kinds
$$;

-- Derived: lot_totals() of the lots with too many deals to add up for each request.
CREATE TABLE busy_lot (
  pnu code PRIMARY KEY,
  totals jsonb NOT NULL
);
