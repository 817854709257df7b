import { inBatches, type LoadContext, type Step } from "../pipeline/step.js";
import { PUBLISHED_COLUMNS, publishedDeals } from "./published-deals.js";
import { analyseRoughly, byIndex, tempTable } from "../sql/temp-table.js";

const DONGS_PER_BATCH = 100;

/** A bulk sale is counted by the day, so a dong's day is the least that can be redone. */
async function listChangedDays(context: LoadContext): Promise<string[]> {
  const { db } = context;
  await analyseRoughly(db, "changed_deal");
  await tempTable(
    db,
    "changed_day",
    `SELECT dong_code, array_agg(contract_date) AS days FROM (
       SELECT dong_code, contract_date FROM changed_deal JOIN deal_source USING (id)
       UNION
       SELECT dong_code, contract_date FROM deal
       WHERE dong_code = ANY($1) AND pnu IS NOT NULL AND NOT on_map AND EXISTS (SELECT FROM parcel WHERE pnu = deal.pnu)
       UNION
       SELECT dong_code, contract_date FROM deal WHERE dong_code = ANY($2) AND pnu IS NOT NULL AND property_type >= 'apartment'
     ) day GROUP BY dong_code`,
    [context.changedDongs("parcels"), context.changedDongs("units")],
  );
  const { rows } = await db.query<{ dong_code: string }>(
    "SELECT dong_code FROM changed_day ORDER BY 1",
  );
  return rows.map((row) => row.dong_code);
}

/** Ends a statement whose `touched` rows have a pnu and a dong_code. */
const NOTE_TOUCHED = `noted AS (INSERT INTO changed_deal_parcel SELECT DISTINCT pnu FROM touched WHERE pnu IS NOT NULL ON CONFLICT DO NOTHING)
  SELECT DISTINCT dong_code FROM touched`;

function removeWithdrawn(context: LoadContext): Promise<void> {
  return context.markChangedBy(
    "deals",
    `WITH touched AS (
       DELETE FROM deal USING changed_deal
       WHERE deal.id = changed_deal.id
         AND NOT EXISTS (SELECT FROM deal_source WHERE id = changed_deal.id AND withdrawn_on IS NULL)
       RETURNING pnu, dong_code),
     ${NOTE_TOUCHED}`,
  );
}

function publishDays(context: LoadContext, dongs: string[]): Promise<void> {
  const columnsOf = (table: string) =>
    PUBLISHED_COLUMNS.map((name) => `${table}.${name}`).join();
  const days =
    "SELECT dong_code, unnest(days) AS contract_date FROM changed_day WHERE dong_code = ANY($1)";
  return context.markChangedBy(
    "deals",
    `WITH differing AS (
       SELECT wanted.*, known.id IS NULL AS is_new, known.pnu AS former_pnu, known.dong_code AS former_dong
       FROM (${publishedDeals(days)}) wanted
       LEFT JOIN LATERAL (SELECT * FROM deal WHERE id = wanted.id OFFSET 0) known ON true
       WHERE (${columnsOf("known")}) IS DISTINCT FROM (${columnsOf("wanted")})),
     added AS (
       INSERT INTO deal (id, ${PUBLISHED_COLUMNS.join()}) SELECT id, ${columnsOf("differing")} FROM differing WHERE is_new),
     revised AS (
       UPDATE deal SET (${PUBLISHED_COLUMNS.join()}) = (${columnsOf("differing")})
       FROM differing WHERE NOT is_new AND deal.id = differing.id),
     touched AS (
       SELECT pnu, dong_code FROM differing UNION SELECT former_pnu, former_dong FROM differing WHERE NOT is_new),
     ${NOTE_TOUCHED}`,
    [dongs],
  );
}

/** Leaves `changed_deal_parcel(pnu)`: the lots that gained, lost or changed a deal. */
export const deriveDeals: Step = {
  title: "Publishing deals",
  async run(context) {
    await context.db.query(
      "CREATE TEMPORARY TABLE changed_deal_parcel (pnu code PRIMARY KEY) ON COMMIT DROP",
    );
    const dongs = await listChangedDays(context);
    await removeWithdrawn(context);
    await byIndex(context.db, async () => {
      for (const batch of inBatches(dongs, DONGS_PER_BATCH))
        await publishDays(context, batch);
    });
    await analyseRoughly(context.db, "changed_deal_parcel");
  },
};
