import type { LoadContext } from "../pipeline/step.js";
import type { WantedMask } from "./read-groups.js";
import { IS_REPORTED_UNIT, SOLD_UNITS } from "./read-lots.js";

const SAMPLED_DEALS = 300;
const LEAST_SAMPLED_LOTS = 5;

/** Lots vanish through mergers, so even a whole cadastre lacks some that were once sold. */
const WHOLLY_LOADED_SHARE = 0.8;

/** Judges each changed dong by its latest fully reported lots, and gives those whose verdict changed. */
async function judgeCoverage(context: LoadContext): Promise<string[]> {
  const { rows } = await context.db.query<{ dong_code: string }>(
    `WITH partly AS (
       SELECT dong.code FROM unnest($1::text[]) AS dong (code), LATERAL (
         SELECT DISTINCT lot_key FROM (
           SELECT lot_key FROM deal_source WHERE dong_code = dong.code AND lot_form = 'full'
           ORDER BY contract_date DESC FETCH FIRST ${SAMPLED_DEALS} ROWS WITH TIES) latest) sold
       GROUP BY dong.code
       HAVING count(*) >= ${LEAST_SAMPLED_LOTS}
         AND avg((EXISTS (SELECT FROM parcel WHERE pnu = dong.code || lot_key))::integer) < ${WHOLLY_LOADED_SHARE}),
     added AS (INSERT INTO partly_loaded_dong SELECT code FROM partly WHERE code <> '' EXCEPT SELECT dong_code FROM partly_loaded_dong RETURNING dong_code),
     removed AS (DELETE FROM partly_loaded_dong WHERE dong_code = ANY($1) AND dong_code NOT IN (SELECT code FROM partly) RETURNING dong_code)
     SELECT * FROM added UNION SELECT * FROM removed`,
    [context.changedDongs("regions", "parcels", "deals")],
  );
  return rows.map((row) => row.dong_code);
}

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
