-- Up Migration

-- Deals arrive day by day, so those of one lot lie all over the table. With these columns in the
-- indexes, counting and adding them up reads a few neighbouring pages in place of one for each deal.
DROP INDEX deal_pnu, deal_dong, deal_off_map;
CREATE INDEX deal_pnu ON deal (pnu, contract_date DESC, id DESC)
  INCLUDE (is_share, is_canceled, is_bulk, confirmed_on, property_type, deal_type,
    price_won, monthly_rent_won, area_m2, land_area_m2, land_share_m2, building_name)
  WHERE pnu IS NOT NULL;
CREATE INDEX deal_dong ON deal (dong_code, contract_date DESC, id DESC) INCLUDE (property_type, deal_type);
CREATE INDEX deal_off_map ON deal (dong_code, contract_date DESC, id DESC) INCLUDE (property_type, deal_type) WHERE NOT on_map;

-- An SQL function that cannot be inlined is planned again in every statement, which took longer
-- than running these two. PL/pgSQL keeps the plan.
CREATE OR REPLACE FUNCTION current_code(pnu_or_dong text) RETURNS text
LANGUAGE plpgsql STABLE PARALLEL SAFE
AS $$
BEGIN
  RETURN coalesce(
    (SELECT new_code || substr(pnu_or_dong, 11) FROM region_successor WHERE old_code = left(pnu_or_dong, 10)),
    (SELECT new_code FROM lot_successor WHERE old_code = pnu_or_dong),
    pnu_or_dong);
END
$$;

CREATE OR REPLACE FUNCTION parcel_buildings(pnu text) RETURNS jsonb
LANGUAGE plpgsql STABLE PARALLEL SAFE
AS $$
BEGIN RETURN (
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
  FROM standing b LEFT JOIN tenancy ON tenancy.building_id = b.id);
END
$$;

-- Losses are rare, so their page would otherwise read past thousands of exits.
CREATE INDEX theme_case_kind ON theme_case (kind, sale_date DESC, id DESC);
