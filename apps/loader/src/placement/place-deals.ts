import { isDeepStrictEqual } from "node:util";
import type { LoadContext, Step } from "../pipeline/step.js";
import { placeGroup } from "./matcher.js";
import { readGroups } from "./read-groups.js";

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

/** Every mask of a dong whose lots changed; elsewhere only the masks that a changed deal falls under. */
async function staleMasks(context: LoadContext): Promise<string[]> {
  const dongs = [
    ...context.changedDongs("regions", "parcels", "buildings", "units"),
    ...(await judgeCoverage(context)),
  ];
  const { rows } = await context.db.query<{ prefix: string }>(
    `SELECT mask_prefix(dong_code, lot) AS prefix FROM deal_source WHERE lot_form = 'masked' AND dong_code = ANY($1) AND dong_code <> ''
     UNION
     SELECT CASE lot_form WHEN 'masked' THEN mask_prefix(dong_code, lot) ELSE mask_prefix_of(dong_code || lot_key) END
     FROM deal_source JOIN changed_deal USING (id)
     WHERE dong_code <> '' AND (lot_form = 'masked' OR (lot_form = 'full' AND property_type IN ('commercialUnit', 'knowledgeCenter')))
     ORDER BY 1`,
    [dongs],
  );
  return rows.map(({ prefix }) => prefix);
}

export const placeMaskedDeals: Step = {
  title: "Placing masked deals",
  async run(context) {
    // Two rows that turn out to be one deal leave a spare id behind.
    await context.db.query(
      `DELETE FROM deal_placement WHERE deal_id IN (
         SELECT id FROM changed_deal WHERE NOT EXISTS (SELECT FROM deal_source WHERE id = changed_deal.id))`,
    );
    for await (const groups of readGroups(
      context.db,
      await staleMasks(context),
    )) {
      const outcomes = groups.flatMap((group) =>
        placeGroup(group)
          .filter(
            ({ deal, outcome }) => !isDeepStrictEqual(outcome, deal.previous),
          )
          .map(({ deal, outcome }) => ({
            id: deal.id,
            prefix: group.prefix,
            ...outcome,
          })),
      );
      await context.markChangedBy(
        "deals",
        `WITH outcome AS (SELECT * FROM jsonb_to_recordset($1) AS given (id code, prefix text, pnu code, evidence jsonb, reason text)),
         written AS (
           INSERT INTO deal_placement AS old SELECT id, pnu, evidence, reason FROM outcome
           ON CONFLICT (deal_id) DO UPDATE SET pnu = excluded.pnu, evidence = excluded.evidence, unplaced_reason = excluded.unplaced_reason
           WHERE old IS DISTINCT FROM excluded RETURNING deal_id AS id),
         noted AS (INSERT INTO changed_deal (id) SELECT id FROM written)
         SELECT DISTINCT left(prefix, 10) AS dong_code FROM outcome JOIN written USING (id)`,
        [JSON.stringify(outcomes)],
      );
    }
  },
};
