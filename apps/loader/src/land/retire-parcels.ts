import type { Step } from "../pipeline/step.js";

/** A lot that was only divided lives on, even if a partial file holds just the piece with its point. */
const COVERED_SHARE = 0.9;

/**
 * Looks at every dated lot in the dong's extent, as the lot that replaces another can be of another dong.
 * Editions of one month are one state of the cadastre, so neither retires the other's lots.
 */
const REVIEW_AROUND_DONG = `
  WITH nearby AS (
    SELECT source.*, max(source.edition) OVER () AS newest_edition,
      (date_trunc('month', source.edition::timestamp) + interval '1 month')::date AS next_month
    FROM parcel, LATERAL (SELECT * FROM parcel_source WHERE pnu = parcel.pnu AND edition IS NOT NULL LIMIT 1) source
    WHERE parcel.geom && (
      SELECT ST_SetSRID(ST_Extent(geom), 4326) FROM parcel_source WHERE in_dong(pnu, $1) AND edition IS NOT NULL)),
  verdict AS MATERIALIZED (
    SELECT lot.pnu, lot.retired_on AS was_retired_on, (
      SELECT min(CASE WHEN newer.outline_since > lot.edition THEN newer.outline_since ELSE newer.edition END)
        FILTER (WHERE ST_Covers(newer.geom, lot.point))
      FROM parcel other JOIN parcel_source newer USING (pnu)
      WHERE other.geom && lot.geom AND newer.edition >= lot.next_month
      HAVING ST_Area(ST_Intersection(ST_Union(newer.geom), lot.geom)) >= ${COVERED_SHARE} * ST_Area(lot.geom)) AS retired_on
    FROM nearby lot WHERE lot.newest_edition >= lot.next_month OR lot.retired_on IS NOT NULL),
  written AS (
    UPDATE parcel_source SET retired_on = verdict.retired_on FROM verdict
    WHERE parcel_source.pnu = verdict.pnu AND verdict.retired_on IS DISTINCT FROM verdict.was_retired_on
    RETURNING verdict.*)
  UPDATE parcel SET retired_on = written.retired_on FROM written WHERE parcel.pnu = written.pnu
  RETURNING left(parcel.pnu, 10) AS dong_code`;

export const retireParcels: Step = {
  title: "Retiring replaced lots",
  async run(context) {
    for (const code of context.changedDongs("parcels"))
      await context.markChangedBy("parcels", REVIEW_AROUND_DONG, [code]);
  },
};
