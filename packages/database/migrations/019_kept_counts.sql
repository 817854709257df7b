-- Up Migration

-- One row: dong_summary added up, so that no request reads every dong.
CREATE MATERIALIZED VIEW dong_tally AS
SELECT true AS is_only_row, max(newest_contract_date) AS newest_contract_date,
  coalesce(sum(parcels), 0) AS parcels, coalesce(sum(buildings), 0) AS buildings,
  coalesce(sum(deals), 0) AS deals, coalesce(sum(canceled), 0) AS canceled, coalesce(sum(reported), 0) AS reported,
  coalesce(sum(inferred), 0) AS inferred, coalesce(sum(unplaced), 0) AS unplaced,
  (SELECT center FROM dong_summary WHERE center IS NOT NULL
   ORDER BY marked_parcels DESC, parcels DESC, dong_code LIMIT 1) AS busiest_place
FROM dong_summary;
CREATE UNIQUE INDEX dong_tally_row ON dong_tally (is_only_row);

-- Dongs so far from being partly loaded that this many deals can come or change before they need judging again.
CREATE TABLE well_loaded_dong (
  code code PRIMARY KEY,
  spare_deals integer NOT NULL
);
