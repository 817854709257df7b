import type { LoadContext } from "../pipeline/step.js";
import { judgeCoverage } from "./coverage.js";
import type { WantedMask } from "./read-groups.js";
import { IS_REPORTED_UNIT, SOLD_UNITS } from "./read-lots.js";

/** With more, reading the whole mask is as quick. */
const MOST_NEW_DEALS = 10;

/** A sold unit tells nothing new if an unchanged sale says the same of its lot. */
const IS_KNOWN_UNIT = `EXISTS (
  SELECT FROM ${SOLD_UNITS} WHERE pnu = changed.dong_code || changed.lot_key
    AND id NOT IN (SELECT id FROM changed WHERE lot_form = 'full')
    AND (area_m2, build_year, road_name) IS NOT DISTINCT FROM (changed.area_m2, changed.build_year, changed.road_name) OFFSET 0)`;

/**
 * Every mask of a dong whose lots changed ($1); in the others ($2), only the masks that a changed deal falls under.
 * What a revised deal once said is gone, so its whole mask is redone, unless it has no road to relate it to others.
 */
const STALE_MASKS = `
  WITH changed AS MATERIALIZED (
    SELECT *, CASE lot_form WHEN 'masked' THEN (SELECT deal_id FROM deal_placement WHERE deal_id = source.id)
      ELSE (SELECT id FROM deal WHERE id = source.id) END IS NULL AS is_new
    FROM deal_source source
    WHERE id IN (TABLE changed_deal) AND dong_code = ANY($2::text[]) AND (lot_form = 'masked' OR ${IS_REPORTED_UNIT}))
  SELECT prefix, CASE WHEN every(id IS NOT NULL) AND count(*) <= ${MOST_NEW_DEALS} THEN array_agg(id::text) END AS "newIds" FROM (
    SELECT mask_prefix(dong_code, lot), CASE WHEN is_new OR road_name IS NULL THEN id END FROM changed WHERE lot_form = 'masked'
    UNION
    SELECT mask_prefix_of(dong_code || lot_key), NULL FROM changed WHERE lot_form = 'full' AND NOT (is_new AND ${IS_KNOWN_UNIT})
    UNION
    SELECT mask_prefix(dong_code, lot), NULL FROM deal_source WHERE lot_form = 'masked' AND dong_code = ANY($1::text[])) stale (prefix, id)
  GROUP BY 1 ORDER BY 1`;

/** Among the dongs that have parcels. It also drops the surveys that no longer hold. */
export async function staleMasks(
  context: LoadContext,
  mapped: string[],
): Promise<WantedMask[]> {
  const dongs = new Set([
    ...context
      .changedDongs("regions", "parcels", "buildings", "units")
      .filter(Boolean),
    ...(await judgeCoverage(context)),
  ]);
  const { rows } = await context.db.query<WantedMask>(STALE_MASKS, [
    mapped.filter((code) => dongs.has(code)),
    mapped.filter((code) => !dongs.has(code)),
  ]);
  await context.db.query(
    `DELETE FROM mask_survey WHERE code = ANY(ARRAY(
       SELECT code FROM unnest($1::text[]) AS prefix, LATERAL (SELECT code FROM mask_survey WHERE in_dong(code, prefix) OFFSET 0) stale))`,
    [
      [
        ...dongs,
        ...rows.flatMap(({ prefix, newIds }) => (newIds ? [] : prefix)),
      ],
    ],
  );
  return rows;
}
