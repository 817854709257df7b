-- Up Migration

-- Only types that pass their test are estimated. From implementation approval on, an appraisal keeps
-- the prices of that day, so estimates at later prices go until the next load redoes them.
DELETE FROM zone_estimate WHERE property_type IN (SELECT property_type FROM appraisal_model WHERE NOT passes)
  OR zone_id IN (SELECT id FROM zone WHERE stage NOT IN ('designated', 'association'));
DELETE FROM zone_sale_appraisal WHERE zone_id NOT IN (SELECT zone_id FROM zone_estimate);

ALTER TABLE zone_estimate
  ADD valued_on date,
  ADD price_level double precision, -- that day's prices against the model's; null before implementation approval
  ADD area_m2 double precision; -- a unit's exclusive area, or a house's land
UPDATE zone_estimate SET valued_on = as_of FROM appraisal_model WHERE appraisal_model.property_type = zone_estimate.property_type;
ALTER TABLE zone_estimate ALTER valued_on SET NOT NULL;

-- These two make the next load train the models and join the zones again.
UPDATE appraisal_model SET as_of = 'epoch';
UPDATE zone_edition SET is_joined = false;
