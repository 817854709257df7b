import type { LoadContext } from "../../pipeline/step.js";
import { REJECTIONS } from "../../reading/stage.js";
import { PAGES, RANGES } from "../stages.js";
import { tempTable } from "../../sql/temp-table.js";

/**
 * A pull is one answer of the ministry: a file, or the pages of one reply. Equal rows add up within
 * a pull and overlap between pulls. Makes `pull(file_id, pull)` and `pulled_month`, in `deal_coverage`'s terms.
 */
export async function listPulls({ db, complete }: LoadContext): Promise<void> {
  await tempTable(
    db,
    "pull",
    `WITH copies AS (
       SELECT *, row_number() OVER (PARTITION BY reply, page ORDER BY file_id) AS copy FROM ${PAGES.table}),
     pages AS (
       SELECT file_id, min(file_id) OVER reply AS pull, sum(items) OVER reply = total AS has_every_page
       FROM copies WINDOW reply AS (PARTITION BY reply, copy))
     SELECT file_id, coalesce(pull, file_id) AS pull, coalesce(has_every_page, true) AS has_every_page,
       bool_and(file_id NOT IN (SELECT DISTINCT file_id FROM ${REJECTIONS.table}))
         OVER (PARTITION BY coalesce(pull, file_id)) AS has_every_row
     FROM (SELECT DISTINCT file_id FROM ${RANGES.table}) file LEFT JOIN pages USING (file_id)`,
  );
  await tempTable(
    db,
    "pulled_month",
    `SELECT kind, scope, month::date,
       greatest(first_day, month::date) AS first_day,
       least(last_day, (month + interval '1 month - 1 day')::date) AS last_day,
       bool_or(is_unfiltered AND has_every_page) AS is_whole,
       bool_or(is_unfiltered AND has_every_page AND has_every_row AND is_exact AND $1) AS is_complete
     FROM (SELECT file_id, kind, place_spelling(scope)::code AS scope, first_day, last_day, is_unfiltered, is_exact
           FROM ${RANGES.table} WHERE $1 OR is_inner IS NOT TRUE OFFSET 0) range
     JOIN pull USING (file_id),
       generate_series(date_trunc('month', first_day::timestamp), last_day::timestamp, '1 month') AS month
     GROUP BY 1, 2, 3, 4, 5`,
    [complete],
  );
}

export async function recordCoverage({ db, asOf }: LoadContext): Promise<void> {
  await db.query(
    `INSERT INTO deal_coverage AS known
     SELECT kind, scope, month, first_day, last_day, $1,
       CASE WHEN is_whole THEN $1::date END, CASE WHEN is_complete THEN $1::date END
     FROM pulled_month
     ON CONFLICT (kind, scope, month, first_day, last_day) DO UPDATE SET
       seen_on = greatest(known.seen_on, excluded.seen_on),
       whole_on = greatest(known.whole_on, excluded.whole_on),
       complete_on = greatest(known.complete_on, excluded.complete_on)
     WHERE excluded.seen_on > known.seen_on
       OR excluded.whole_on > coalesce(known.whole_on, '-infinity')
       OR excluded.complete_on > coalesce(known.complete_on, '-infinity')`,
    [asOf],
  );
}

const UP_TO_DATE_DAYS = 7;
const NEW_CONTRACT_DAYS = 90;

/**
 * Makes `history(place_key, kind, contract_date, …)`: what earlier loads knew of the days that this one sighted.
 * `is_watched` says that a deal which appears there now is news. A month that has begun since the
 * last pull is watched if the month before it was.
 */
export async function recallHistory({ db, asOf }: LoadContext): Promise<void> {
  const covers = "contract_date BETWEEN first_day AND last_day";
  await tempTable(
    db,
    "history",
    `WITH day AS (
       SELECT *, date_trunc('month', contract_date::timestamp)::date AS month
       FROM (SELECT DISTINCT place_key, kind, contract_date FROM sighting WHERE EXISTS (SELECT FROM deal_coverage)) sighted),
     covering AS MATERIALIZED (
       SELECT place_key, kind, month, coverage.*
       FROM (SELECT DISTINCT place_key, kind, month FROM day) asked
       JOIN (SELECT place_key, array_agg(scope::text) AS scopes FROM place_scope GROUP BY 1) place USING (place_key),
       LATERAL (
         SELECT first_day, last_day, seen_on, whole_on, complete_on FROM deal_coverage
         WHERE kind = asked.kind AND scope = ANY(scopes) AND month <= asked.month
           AND month >= asked.month - CASE WHEN asked.month > $1::date - ${2 * UP_TO_DATE_DAYS} THEN 31 ELSE 0 END
         OFFSET 0) coverage)
     SELECT place_key, kind, contract_date,
       max(seen_on) FILTER (WHERE ${covers}) AS seen_on,
       max(complete_on) FILTER (WHERE ${covers}) AS complete_on,
       contract_date BETWEEN $1::date - ${NEW_CONTRACT_DAYS} AND $1 AND bool_or(
         whole_on BETWEEN $1::date - ${UP_TO_DATE_DAYS} AND $1 AND contract_date >= first_day
         AND (contract_date <= last_day OR (whole_on < $1 AND last_day >= whole_on - ${UP_TO_DATE_DAYS}))) AS is_watched
     FROM day JOIN covering USING (place_key, kind, month)
     GROUP BY 1, 2, 3`,
    [asOf],
  );
}
