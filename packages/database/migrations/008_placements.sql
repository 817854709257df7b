-- Up Migration

-- A mask hides the end of a lot number, so it stands for a PNU prefix: 7** is <dong>107.
CREATE FUNCTION mask_prefix(dong_code text, mask text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT dong_code || CASE WHEN mask LIKE '산%' THEN '2' ELSE '1' END || rtrim(lpad(ltrim(mask, '산 '), 4, '0'), '*')
$$;
CREATE INDEX deal_source_mask ON deal_source (mask_prefix(dong_code, lot)) WHERE lot_form = 'masked';

-- The prefix of the mask that would hide this PNU.
CREATE FUNCTION mask_prefix_of(pnu text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT left(pnu, least(14, 16 - length(ltrim(substr(pnu, 12, 4), '0')))) $$;

-- Units sold under their full lot tell which areas a building holds.
CREATE INDEX deal_source_reported_unit ON deal_source ((dong_code || lot_key))
WHERE lot_form = 'full' AND property_type IN ('commercialUnit', 'knowledgeCenter');

-- One row for each masked deal: the parcel found for it, or why there is none.
CREATE TABLE deal_placement (
  deal_id code PRIMARY KEY,
  pnu code,
  evidence jsonb,
  unplaced_reason text,
  CHECK ((pnu IS NULL) = (evidence IS NULL) AND (pnu IS NULL) = (unplaced_reason IS NOT NULL))
);

-- Dongs where many fully reported lots have no parcel, so a masked deal's lot may be missing too.
CREATE TABLE partly_loaded_dong (dong_code code PRIMARY KEY);
