import type { LoadContext } from "../../pipeline/step.js";
import { PAGES } from "../stages.js";

/** A query for pull and id: the deals that earlier loads of the same day found on a reply's other pages. */
export const ON_OTHER_PAGES = `
  SELECT pull, unnest(deal_ids) AS id
  FROM (SELECT pull, reply, array_agg(page) AS pages FROM ${PAGES.table} JOIN pull USING (file_id) GROUP BY 1, 2) pulled
  JOIN deal_page USING (reply) WHERE page <> ALL(pages)`;

/** Rows shift between pages from one day to the next. */
export async function forgetOtherDaysPages({
  db,
  asOf,
}: LoadContext): Promise<void> {
  await db.query("DELETE FROM deal_page WHERE fetched_on <> $1", [asOf]);
}

export async function rememberLonePages({
  db,
  asOf,
}: LoadContext): Promise<void> {
  await db.query(
    `INSERT INTO deal_page
     SELECT reply, page, $1, array_agg(id)
     FROM ${PAGES.table} JOIN pull USING (file_id) JOIN identified USING (file_id)
     WHERE NOT has_every_page GROUP BY file_id, reply, page
     ON CONFLICT DO NOTHING`,
    [asOf],
  );
}
