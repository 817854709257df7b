import type { Queryable } from "@piljido/database";
import type { LoadContext } from "../../pipeline/step.js";
import { analyseRoughly, byHashing, tempTable } from "../../sql/temp-table.js";

const SHARED_DETAILS = `lot_key, area_m2, land_area_m2, land_share_m2, block, build_year, building_use, land_category,
  lease_start, lease_end, is_renewal, used_renewal_right, previous_deposit_won, previous_rent_won, is_share, is_direct`;
const OTHER_DETAILS =
  "property_type, readable_lot, unreadable_lot, building_name, zoning, road_name, road_width";

/** What tells rows apart, from a staged row or a `deal_source` row. CSV and API agree on the shared details. */
export const TRAITS = `fingerprint, contract_date, is_canceled, coalesce(canceled_on, 'infinity') AS canceled_on,
  hashtext(concat(${SHARED_DETAILS})) AS shared_details, hashtext(concat(${OTHER_DETAILS})) AS other_details`;

const TWINS = "fingerprint, place_group";
const ALIKE = [
  `${TWINS}, shared_details, other_details`,
  `${TWINS}, shared_details`,
];
const ROW_ORDER =
  "shared_details, is_canceled DESC, canceled_on, other_details, file_id, line";

/** What a row and a deal must share, and a condition on each. */
type Pass = [likeness: string, rows: string, deals: string];

const CANCELED = "is_canceled";
const LIVE = "NOT is_canceled";

/** A canceled row takes a live deal only when no canceled deal is left for it, so it never cancels its live twin. */
const PASSES: Pass[] = [
  ...[...ALIKE, TWINS].map((likeness): Pass => [
    `${likeness}, canceled_on`,
    CANCELED,
    CANCELED,
  ]),
  [TWINS, CANCELED, CANCELED],
  ...ALIKE.flatMap((likeness): Pass[] => [
    [likeness, CANCELED, LIVE],
    [likeness, LIVE, LIVE],
  ]),
  [TWINS, CANCELED, LIVE],
  [TWINS, LIVE, `${LIVE} AND NOT is_newer_than_pull`],
  // An old pull's live row is more likely a deal since canceled than one since filed.
  ...ALIKE.map((likeness): Pass => [likeness, LIVE, CANCELED]),
  [TWINS, LIVE, LIVE],
  [TWINS, LIVE, CANCELED],
];

async function pair(
  db: Queryable,
  [likeness, rows, deals]: Pass,
): Promise<number> {
  const { rowCount } = await db.query(
    `WITH pairs AS (
       SELECT file_id, line, place_key, round, id
       FROM (SELECT *, row_number() OVER (PARTITION BY ${likeness} ORDER BY ${ROW_ORDER}) AS position
             FROM open_row WHERE ${rows}) sighted
       JOIN (SELECT *, row_number() OVER (PARTITION BY ${likeness} ORDER BY is_withdrawn, length(id), id) AS position
             FROM open_deal WHERE ${deals}) known USING (${likeness}, position)),
     taken_rows AS (DELETE FROM open_row USING pairs WHERE (open_row.file_id, open_row.line) = (pairs.file_id, pairs.line)),
     taken_deals AS (DELETE FROM open_deal USING pairs WHERE open_deal.id = pairs.id)
     INSERT INTO identified SELECT * FROM pairs`,
  );
  return rowCount ?? 0;
}

async function pairWithKnownDeals(
  db: Queryable,
  round: number,
  taken: string,
): Promise<void> {
  const deals = await tempTable(
    db,
    "open_deal",
    `SELECT known_deal.* FROM known_deal JOIN (SELECT DISTINCT ${TWINS}, pull FROM sighting WHERE round = $1) sighted USING (${TWINS})
     WHERE NOT EXISTS (SELECT FROM (${taken}) taken WHERE taken.pull = sighted.pull AND taken.id = known_deal.id)`,
    [round],
  );
  if (deals === 0) return;
  const rows = await tempTable(
    db,
    "open_row",
    `SELECT * FROM sighting WHERE round = $1 AND (${TWINS}) IN (SELECT ${TWINS} FROM open_deal)`,
    [round],
  );
  let possiblePairs = Math.min(deals, rows);
  for (const pass of PASSES)
    if (possiblePairs > 0) possiblePairs -= await pair(db, pass);
}

const counterOf = (id: string) => `split_part(${id}, '-', 2)::integer`;

async function nameNewDeals(db: Queryable, round: number): Promise<void> {
  await analyseRoughly(db, "identified");
  await db.query(
    `WITH used AS (
       SELECT split_part(id, '-', 1) AS id_stem, max(${counterOf("id")}) AS counter FROM identified WHERE round < $1 GROUP BY 1),
     named AS (
       SELECT sighting.*, coalesce(own_id, id_stem || '-' || row_number() OVER (PARTITION BY id_stem ORDER BY place_key, ${ROW_ORDER})
         + greatest(0, used.counter,
             (SELECT max(${counterOf("id")}) FROM deal_source WHERE id > id_stem AND id < id_stem || '.'))) AS id
       FROM sighting LEFT JOIN used USING (id_stem)
       WHERE round = $1
         AND NOT EXISTS (SELECT FROM identified WHERE (file_id, line) = (sighting.file_id, sighting.line))),
     remembered AS (
       INSERT INTO known_deal
       SELECT id, place_group, false, false, fingerprint, contract_date, is_canceled, canceled_on, shared_details, other_details
       FROM named WHERE (${TWINS}) IN (SELECT ${TWINS} FROM sighting WHERE round > $1))
     INSERT INTO identified SELECT file_id, line, place_key, round, id FROM named`,
    [round],
  );
}

/**
 * Gives each sighted row a deal's id, in `identified(file_id, line, place_key, round, id)`. Each pull is compared
 * with the known deals as a multiset. Pulls that overlap take turns, in rounds.
 *
 * `sighted` is a query for file_id, line, pull, place_key, kind, id_stem, own_id and the TRAITS.
 * `taken` is one for the deals (id) that a pull has already accounted for.
 */
export async function identify(
  { db, asOf }: LoadContext,
  sighted: string,
  taken = "SELECT 0 AS pull, '' AS id",
): Promise<void> {
  await tempTable(
    db,
    "sighting",
    `SELECT sighted.*, dong_code, place_group, dense_rank() OVER (PARTITION BY ${TWINS} ORDER BY pull)::integer AS round
     FROM (${sighted}) sighted JOIN place USING (place_key)`,
  );
  await tempTable(
    db,
    "known_deal",
    `SELECT id, place_group, withdrawn_on IS NOT NULL AS is_withdrawn, first_seen_on > $1 AS is_newer_than_pull, ${TRAITS}
     FROM (SELECT DISTINCT place.dong_code, contract_date FROM sighting JOIN place USING (place_group)
           WHERE EXISTS (SELECT FROM deal_source)) day (code, date)
     CROSS JOIN LATERAL (SELECT * FROM deal_source WHERE dong_code = day.code AND contract_date = day.date OFFSET 0) known
     JOIN place USING (place_key)`,
    [asOf],
  );
  await tempTable(
    db,
    "identified",
    "SELECT file_id, line, place_key, round, id_stem AS id FROM sighting LIMIT 0",
  );

  const { rows } = await db.query<{ round: number }>(
    "SELECT generate_series(1, max(round)) AS round FROM sighting",
  );
  await byHashing(db, async () => {
    for (const { round } of rows) {
      await pairWithKnownDeals(db, round, taken);
      await nameNewDeals(db, round);
    }
  });
  await analyseRoughly(db, "identified");
}
