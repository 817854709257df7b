import type { LoadContext } from "../../pipeline/step.js";
import { tempTable } from "../../sql/temp-table.js";
import { writeDeals } from "./write-deals.js";

/** A pull that lacks more deals than this, and over half of a month's, is stale or short. */
const MOST_MISSING_UNQUESTIONED = 10;

/** Withdraws the deals that a complete pull should have listed, unless a newer one has spoken. */
export async function withdrawMissingDeals(
  context: LoadContext,
): Promise<void> {
  const { db, asOf } = context;
  await tempTable(
    db,
    "covered_deal",
    `WITH covered AS (
       SELECT * FROM pulled_month JOIN place_scope USING (scope) JOIN place USING (place_key) WHERE is_complete),
     standing AS MATERIALIZED (
       SELECT month, deal.* FROM (SELECT DISTINCT dong_code, month FROM covered) dong, LATERAL (
         SELECT id, place_key, kind, contract_date FROM deal_source
         WHERE dong_code = dong.dong_code AND contract_date >= month AND contract_date < (month + interval '1 month')::date
           AND withdrawn_on IS NULL AND first_seen_on <= $1 OFFSET 0) deal)
     SELECT standing.*, scope, first_day, last_day, listed.id IS NULL AS is_missing
     FROM standing JOIN covered USING (place_key, kind, month)
     LEFT JOIN (SELECT DISTINCT id FROM identified) listed USING (id)
     WHERE contract_date BETWEEN first_day AND last_day`,
    [asOf],
  );
  const range = "kind, scope, month, first_day, last_day";
  const doubted = await db.query<{
    name: string;
    missing: number;
    known: number;
  }>(
    `WITH doubted AS (
       SELECT ${range}, count(*) FILTER (WHERE is_missing) AS missing, count(*) AS known FROM covered_deal GROUP BY ${range}
       HAVING count(*) FILTER (WHERE is_missing) > greatest($1, count(*) / 2)),
     demoted AS (UPDATE pulled_month SET is_complete = false WHERE (${range}) IN (SELECT ${range} FROM doubted))
     SELECT concat_ws(' ', kind, nullif(scope, ''), to_char(month, 'YYYY-MM')) AS name, missing, known FROM doubted ORDER BY 1`,
    [MOST_MISSING_UNQUESTIONED],
  );
  for (const { name, missing, known } of doubted.rows)
    context.warn(
      `${name} lacks ${missing} of its ${known} known deals. It looks stale or cut short, so none was withdrawn.`,
    );
  await writeDeals(
    context,
    `UPDATE deal_source known SET withdrawn_on = $1 WHERE id = ANY(ARRAY(
       SELECT id FROM covered_deal missing JOIN pulled_month USING (${range})
       WHERE is_missing AND is_complete AND NOT EXISTS (
         SELECT FROM place_scope JOIN deal_coverage newer USING (scope)
         WHERE place_key = missing.place_key AND newer.kind = missing.kind AND newer.month = missing.month
           AND missing.contract_date BETWEEN newer.first_day AND newer.last_day AND newer.complete_on > $1)))`,
    [asOf],
  );
}
