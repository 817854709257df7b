-- Up Migration

-- One row for each masked deal: the parcel found for it, or why there is none.
CREATE TABLE deal_placement (
  deal_id code PRIMARY KEY,
  pnu code,
  evidence jsonb,
  unplaced_reason text,
  CHECK ((pnu IS NULL) = (evidence IS NULL) AND (pnu IS NULL) = (unplaced_reason IS NOT NULL))
);
