-- Up Migration

-- Deals arrive day by day, so those of one lot lie all over the table. With these columns in the
-- indexes, counting and adding them up reads a few neighbouring pages in place of one for each deal.
DROP INDEX deal_pnu, deal_dong, deal_off_map;
CREATE INDEX deal_pnu ON deal (pnu, contract_date DESC, id DESC)
  INCLUDE (is_share, is_canceled, is_bulk, confirmed_on, property_type, deal_type,
    price_won, monthly_rent_won, area_m2, land_area_m2, land_share_m2)
  WHERE pnu IS NOT NULL;
CREATE INDEX deal_dong ON deal (dong_code, contract_date DESC, id DESC) INCLUDE (property_type, deal_type);
CREATE INDEX deal_off_map ON deal (dong_code, contract_date DESC, id DESC) INCLUDE (property_type, deal_type) WHERE NOT on_map;
