import type { Step } from "../../pipeline/step.js";
import { REJECTIONS } from "../../reading/stage.js";
import { dongsWrittenBy } from "../../sql/merge-newest.js";
import { RECORDS } from "./stages.js";

/**
 * A file is at least as new as its newest row. Only a whole region's file proves that every lot in
 * it was listed on that day; an extract proves it for the day of the lot's own row.
 * A lot with a rejected row was not seen whole, so nothing on it counts as gone.
 * Equal rows with an id are one record drawn as several outlines. Without an id they are twins.
 */
const STAGED = `
  SELECT pnu, source, fingerprint, facts, outline, file.edition AS listed_on,
    CASE WHEN has_rejection THEN NULL WHEN extent = 'region' THEN file.edition WHEN extent = 'lots' THEN record.edition END AS lot_listed_on,
    extent <> 'page' AND has_rejection IS NULL AS has_whole_lot,
    CASE WHEN record_key IS NOT NULL THEN dense_rank() OVER (PARTITION BY pnu, file_id, record_key ORDER BY fingerprint)
      ELSE row_number() OVER (PARTITION BY pnu, file_id, record_key, fingerprint ORDER BY outline) END AS twin
  FROM (SELECT *, md5(facts::text)::uuid AS fingerprint, (facts ->> 'record_key') COLLATE "C" AS record_key
    FROM ${RECORDS.table}) record
  JOIN (SELECT file_id, max(edition) AS edition FROM ${RECORDS.table} GROUP BY 1) file USING (file_id)
  LEFT JOIN (SELECT DISTINCT file_id, pnu, true AS has_rejection FROM ${REJECTIONS.table}) rejected USING (file_id, pnu)`;

/** An undated file is an edition of the load's day, but only for the lots in which it changes something. */
const UNDATED_LOTS = `
  SELECT pnu, source, array_agg(DISTINCT fingerprint::text || twin) = (
    SELECT array_agg(DISTINCT fingerprint::text || twin) FROM (
      SELECT fingerprint, twin FROM building_source WHERE pnu = lot.pnu AND source = lot.source
      ORDER BY listed_on[cardinality(listed_on)] DESC FETCH FIRST ROW WITH TIES) newest) AS is_unchanged
  FROM staged lot WHERE listed_on IS NULL GROUP BY 1, 2`;

const MERGE = `
  INSERT INTO building_source AS known
  WITH staged AS MATERIALIZED (${STAGED}), undated AS MATERIALIZED (${UNDATED_LOTS})
  SELECT pnu, source, fingerprint, twin, first_known(facts),
    ST_Centroid(ST_Collect(ST_Transform(outline, 4326))),
    array_agg(DISTINCT coalesce(listed_on, $1)),
    array_remove(array_agg(DISTINCT CASE WHEN listed_on IS NULL AND has_whole_lot THEN $1 ELSE lot_listed_on END), NULL)
  FROM staged LEFT JOIN undated USING (pnu, source)
  WHERE listed_on IS NOT NULL OR is_unchanged IS NOT TRUE
  GROUP BY 1, 2, 3, 4
  ON CONFLICT (pnu, source, fingerprint, twin) DO UPDATE SET
    listed_on = date_union(known.listed_on, excluded.listed_on),
    lot_listed_on = date_union(known.lot_listed_on, excluded.lot_listed_on),
    centroid = CASE WHEN excluded.listed_on[cardinality(excluded.listed_on)] > ALL (known.listed_on)
      THEN coalesce(excluded.centroid, known.centroid) ELSE coalesce(known.centroid, excluded.centroid) END
  WHERE NOT (known.listed_on @> excluded.listed_on AND known.lot_listed_on @> excluded.lot_listed_on)
    OR (known.centroid IS NULL AND excluded.centroid IS NOT NULL)`;

export const linkRecords: Step = {
  title: "Linking buildings",
  async run(context) {
    if (context.hasRows(RECORDS))
      await context.markChangedBy("buildings", dongsWrittenBy(MERGE), [
        context.asOf,
      ]);
  },
};
