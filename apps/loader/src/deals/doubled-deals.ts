import type { Queryable } from "@piljido/database";
import { tempTable } from "../sql/temp-table.js";

const PREFERRED = "is_canceled DESC, length(id), id";

/**
 * Until a code table knows a place, its name in a download and its code in a reply count as two places.
 * Makes `doubled_deal(id)`: the waiting deals of the changed days that another place lists too.
 * Ids that share a stem are of equal deals in dongs of one name. The source rows stay, as the places may yet prove to be two.
 */
export async function listDoubledDeals(db: Queryable): Promise<void> {
  await tempTable(
    db,
    "doubled_deal",
    `SELECT id FROM (
       SELECT *, row_number() OVER (PARTITION BY stem, position ORDER BY dong_code = '', ${PREFERRED}) AS copy FROM (
         SELECT *, row_number() OVER (PARTITION BY stem, place_key ORDER BY ${PREFERRED}) AS position
         FROM (
           SELECT DISTINCT split_part(id, '-', 1) AS stem FROM deal_source
           WHERE dong_code = '' AND contract_date IN (SELECT contract_date FROM changed_day WHERE dong_code = '')) waiting,
         LATERAL (
           SELECT id, place_key, dong_code, is_canceled FROM deal_source
           WHERE id > stem AND id < stem || '.' AND withdrawn_on IS NULL OFFSET 0) twin) listed) ranked
     WHERE dong_code = '' AND copy > 1`,
  );
  await db.query("CREATE INDEX ON doubled_deal (id)");
}
