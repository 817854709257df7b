import type { LoadContext } from "../../pipeline/step.js";
import { tempTable } from "../../sql/temp-table.js";
import { identify, TRAITS } from "./identify.js";
import { greatestOf, REVISABLE } from "./merged-columns.js";
import { dongCodeOfKey } from "./places.js";

/**
 * Moves deals whose place has got a code, or a new one. Two places can turn out to be one, such as a
 * download's name and the API's code for it; a deal that both hold is then folded into one row.
 */
export async function moveDeals(context: LoadContext): Promise<void> {
  const { db } = context;
  const moved = await tempTable(
    db,
    "moved_deal",
    `WITH move AS (
       SELECT written, place_key, ${dongCodeOfKey("place_key")} AS dong_code FROM resolved_place WHERE written <> place_key)
     SELECT id, move.place_key AS new_key, move.dong_code AS new_code,
       row_number() OVER (ORDER BY withdrawn_on NULLS FIRST, length(id), id)::integer AS line
     FROM deal_source JOIN move ON move.written = deal_source.place_key
     WHERE deal_source.dong_code = ANY(ARRAY(SELECT dong_code::text FROM move UNION SELECT ''))`,
  );
  if (moved === 0) return;

  await identify(
    context,
    `SELECT 0 AS file_id, line, min(line) OVER (PARTITION BY fingerprint, place_key) AS pull, new_key AS place_key,
       kind, id AS id_stem, id AS own_id, ${TRAITS}
     FROM moved_deal JOIN deal_source USING (id)`,
  );
  await db.query(
    `WITH doubled AS (
       DELETE FROM deal_source USING moved_deal JOIN identified USING (line)
       WHERE deal_source.id = moved_deal.id AND identified.id <> moved_deal.id
       RETURNING deal_source.*, identified.id AS kept_id),
     folded AS (
       SELECT kept_id, ${REVISABLE.map((name) => `${greatestOf(name)} AS ${name}`).join()},
         min(first_seen_on) AS first_seen_on, min(confirmed_on) AS confirmed_on, max(withdrawn_on) AS withdrawn_on
       FROM doubled GROUP BY kept_id)
     UPDATE deal_source kept SET ${REVISABLE.map((name) => `${name} = greatest(kept.${name}, folded.${name})`).join()},
       first_seen_on = least(kept.first_seen_on, folded.first_seen_on),
       confirmed_on = least(kept.confirmed_on, folded.confirmed_on),
       withdrawn_on = greatest(kept.withdrawn_on, folded.withdrawn_on)
     FROM folded WHERE kept.id = kept_id;

     UPDATE deal_source SET place_key = new_key, dong_code = new_code FROM moved_deal WHERE deal_source.id = moved_deal.id;
     INSERT INTO changed_deal SELECT id FROM moved_deal UNION SELECT id FROM identified`,
  );
  await context.markChangedBy(
    "deals",
    "SELECT new_code AS dong_code FROM moved_deal UNION SELECT ''",
  );
}
