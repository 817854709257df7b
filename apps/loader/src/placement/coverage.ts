import type { LoadContext } from "../pipeline/step.js";

const SAMPLED_DEALS = 300;
const LEAST_SAMPLED_LOTS = 5;

/** Lots vanish through mergers, so even a whole cadastre lacks some that were once sold. */
const WHOLLY_LOADED_SHARE = 0.8;

/** Deals at least this far from the sample's end stay in it while so many more come. */
const MOST_SPARE_DEALS = 50;

/** The changed dongs, but for those whose changed deals are too few to turn the verdict. */
async function dongsToJudge(context: LoadContext): Promise<string[]> {
  const { db } = context;
  const dongs = context.changedDongs("regions", "parcels", "deals");
  await db.query(
    "DELETE FROM well_loaded_dong WHERE $1 OR code = ANY($2::text[])",
    [
      context.changedDongs("regions").length > 0,
      context.changedDongs("parcels"),
    ],
  );
  await db.query(
    `UPDATE well_loaded_dong SET spare_deals = spare_deals - deals
     FROM (SELECT dong_code, count(*) AS deals FROM changed_deal JOIN deal_source USING (id) WHERE lot_form = 'full' GROUP BY 1) changed
     WHERE code = dong_code AND EXISTS (TABLE well_loaded_dong);
     DELETE FROM well_loaded_dong WHERE spare_deals < 0`,
  );
  const { rows } = await db.query<{ code: string }>(
    "SELECT unnest($1::text[]) AS code EXCEPT SELECT code FROM well_loaded_dong ORDER BY 1",
    [dongs.filter(Boolean)],
  );
  return rows.map(({ code }) => code);
}

/** At worst, a changed deal takes a lot with a parcel out of the sample and puts in one without. */
const SAMPLES = `
  SELECT dong.code, lots >= ${LEAST_SAMPLED_LOTS} AND lots - missing < ${WHOLLY_LOADED_SHARE} * lots AS is_partly_loaded,
    least(${MOST_SPARE_DEALS}, floor(lasting - ${WHOLLY_LOADED_SHARE} * (lasting + missing))) AS spare_deals
  FROM unnest($1::text[]) AS dong (code), LATERAL (
    SELECT count(*) AS lots, count(*) FILTER (WHERE NOT has_parcel) AS missing,
      count(*) FILTER (WHERE has_parcel AND place <= ${SAMPLED_DEALS - MOST_SPARE_DEALS}) AS lasting
    FROM (
      SELECT min(place) AS place, (SELECT true FROM parcel WHERE pnu = dong.code || lot_key) IS NOT NULL AS has_parcel
      FROM (
        SELECT lot_key, rank() OVER (ORDER BY contract_date DESC) AS place FROM deal_source
        WHERE dong_code = dong.code AND lot_form = 'full'
        ORDER BY contract_date DESC FETCH FIRST ${SAMPLED_DEALS} ROWS WITH TIES) latest
      GROUP BY lot_key) sold) sample`;

/** Judges each changed dong by its latest fully reported lots, and gives those whose verdict changed. */
export async function judgeCoverage(context: LoadContext): Promise<string[]> {
  // Deals leave a split dong without counting as its changes, so it has none to spare.
  const { rows } = await context.db.query<{ dong_code: string }>(
    `WITH sample AS (${SAMPLES}),
     partly AS (SELECT code FROM sample WHERE is_partly_loaded),
     spared AS (
       INSERT INTO well_loaded_dong SELECT code, spare_deals FROM sample
       WHERE spare_deals > 0 AND code NOT IN (SELECT old_code FROM region_split)),
     added AS (INSERT INTO partly_loaded_dong TABLE partly EXCEPT TABLE partly_loaded_dong RETURNING dong_code),
     removed AS (DELETE FROM partly_loaded_dong WHERE dong_code = ANY($1) AND dong_code NOT IN (TABLE partly) RETURNING dong_code)
     TABLE added UNION TABLE removed`,
    [await dongsToJudge(context)],
  );
  return rows.map((row) => row.dong_code);
}
