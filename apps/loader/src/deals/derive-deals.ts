import { inBatches, type LoadContext, type Step } from "../pipeline/step.js";
import { listDoubledDeals } from "./doubled-deals.js";
import { PUBLISHED_COLUMNS, publishedDeals } from "./published-deals.js";
import { analyseRoughly, byIndex, tempTable } from "../sql/temp-table.js";

const DONGS_PER_BATCH = 100;

/**
 * Makes `changed_day(dong_code, contract_date, ids)`, since a bulk sale is counted by the day. `ids` are the day's
 * changed deals, or null where any may differ. A waiting deal may double any of its day.
 */
async function listChangedDays(context: LoadContext): Promise<string[]> {
  const { db } = context;
  await analyseRoughly(db, "changed_deal");
  await tempTable(
    db,
    "changed_day",
    `WITH changed AS (SELECT dong_code, contract_date, CASE WHEN NOT $3 THEN id END AS id FROM changed_deal JOIN deal_source USING (id))
     SELECT dong_code, contract_date, CASE WHEN every(id IS NOT NULL) THEN array_agg(id) END AS ids FROM (
       TABLE changed
       UNION
       SELECT dong_code, contract_date, NULL FROM deal_source WHERE dong_code = '' AND contract_date IN (SELECT contract_date FROM changed)
       UNION
       SELECT dong_code, contract_date, NULL FROM deal
       WHERE dong_code = ANY($1) AND pnu IS NOT NULL AND NOT on_map AND EXISTS (SELECT FROM parcel WHERE pnu = deal.pnu)
       UNION
       SELECT dong_code, contract_date, NULL FROM deal WHERE dong_code = ANY($2) AND pnu IS NOT NULL AND property_type >= 'apartment'
     ) day GROUP BY 1, 2 ORDER BY 1, 2`,
    [
      context.changedDongs("parcels"),
      context.changedDongs("units"),
      context.changedDongs("regions").length > 0,
    ],
  );
  await db.query("CREATE INDEX ON changed_day (dong_code)");
  const { rows } = await db.query<{ dong_code: string }>(
    "SELECT DISTINCT dong_code FROM changed_day ORDER BY 1",
  );
  return rows.map((row) => row.dong_code);
}

/** What later steps need to know of a deal that came or went. A revised one does both. */
const NOTED = [
  "id",
  "pnu",
  "lot",
  "dong_code",
  "contract_date",
  "property_type",
  "deal_type",
  "is_canceled",
  "placement",
  "on_map",
  "building_name",
];

/** Ends a statement whose `touched` rows are a sign and the NOTED columns. */
const NOTE_TOUCHED = `noted AS (INSERT INTO deal_change TABLE touched)
  SELECT DISTINCT dong_code FROM touched`;

function removeWithdrawn(context: LoadContext): Promise<void> {
  return context.markChangedBy(
    "deals",
    `WITH touched AS (
       DELETE FROM deal WHERE id IN (
         SELECT id FROM changed_deal WHERE NOT EXISTS (SELECT FROM deal_source WHERE id = changed_deal.id AND withdrawn_on IS NULL)
         UNION ALL TABLE doubled_deal)
       RETURNING -1, ${NOTED.join()}),
     ${NOTE_TOUCHED}`,
  );
}

function publishDays(context: LoadContext, dongs: string[]): Promise<void> {
  const columnsOf = (table: string) =>
    PUBLISHED_COLUMNS.map((name) => `${table}.${name}`).join();
  const days = "SELECT * FROM changed_day WHERE dong_code = ANY($1)";
  return context.markChangedBy(
    "deals",
    `WITH differing AS (
       SELECT wanted.*, known.id IS NULL AS is_new, ${NOTED.map((name) => `known.${name} AS former_${name}`).join()}
       FROM (${publishedDeals(days)}) wanted
       LEFT JOIN LATERAL (SELECT * FROM deal WHERE id = wanted.id OFFSET 0) known ON true
       WHERE (${columnsOf("known")}) IS DISTINCT FROM (${columnsOf("wanted")})),
     added AS (
       INSERT INTO deal (id, ${PUBLISHED_COLUMNS.join()}) SELECT id, ${columnsOf("differing")} FROM differing WHERE is_new),
     revised AS (
       UPDATE deal SET (${PUBLISHED_COLUMNS.join()}) = (${columnsOf("differing")})
       FROM differing WHERE NOT is_new AND deal.id = differing.id),
     touched AS (
       SELECT 1, ${NOTED.join()} FROM differing
       UNION ALL SELECT -1, ${NOTED.map((name) => `former_${name}`).join()} FROM differing WHERE NOT is_new),
     ${NOTE_TOUCHED}`,
    [dongs],
  );
}

/**
 * Leaves `deal_change`: the deals that came (sign 1) or went (-1); and `changed_deal_parcel(pnu, since, deal_types)`:
 * their lots, each with the earliest contract and the deal types among them.
 */
export const deriveDeals: Step = {
  title: "Publishing deals",
  async run(context) {
    await tempTable(
      context.db,
      "deal_change",
      `SELECT 1 AS sign, ${NOTED.join()} FROM deal LIMIT 0`,
    );
    const dongs = await listChangedDays(context);
    await listDoubledDeals(context.db);
    await removeWithdrawn(context);
    await byIndex(context.db, async () => {
      for (const batch of inBatches(dongs, DONGS_PER_BATCH))
        await publishDays(context, batch);
    });
    await tempTable(
      context.db,
      "changed_deal_parcel",
      `SELECT pnu, min(contract_date) AS since, array_agg(DISTINCT deal_type) AS deal_types
       FROM deal_change WHERE pnu IS NOT NULL GROUP BY pnu`,
    );
  },
};
