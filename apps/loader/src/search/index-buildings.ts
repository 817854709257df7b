import type { Queryable } from "@piljido/database";
import { entriesOf, replaceEntries, type Named } from "./entries.js";

/** Enough to rank a complex, while one with 20,000 deals costs no more than any other. */
const NEWEST_DEALS = 127;

const newestDeals = (pnu: string, count: string | number) =>
  `SELECT building_name FROM deal WHERE pnu = ${pnu} ORDER BY contract_date DESC, id DESC LIMIT ${count}`;

/** Sources put a lot number or a block's label where a building has no name. */
const NO_NAME =
  /^[\s()]*(산?[\d\s-]*|(제?\d+|[A-Za-z가나다라마바])\s?동|주?건축물.*|(단독|다가구|다세대|공동)주택)[\s()]*$/;

/**
 * A lot's names all weigh the same: its deals count most, then its floor area.
 * Grouping for each prefix would clear a hash table sized for the whole country each time.
 */
const NAMES = `
  WITH named (pnu, title, deals, floor_area_m2) AS (
    SELECT pnu, title, sum(deals), sum(floor_area_m2) FROM unnest($1::text[]) AS prefix,
    LATERAL (
      SELECT pnu, name, 0, floor_area_m2 FROM building
      WHERE in_dong(pnu, prefix) AND name IS NOT NULL AND retired_on IS NULL
      UNION ALL
      (SELECT DISTINCT ON (pnu, complex_name) pnu, complex_name, 0, 0 FROM unit
       WHERE in_dong(pnu, prefix) AND complex_name IS NOT NULL ORDER BY pnu, complex_name)
      UNION ALL
      SELECT parcel.pnu, building_name, 1, 0 FROM parcel,
        LATERAL (${newestDeals("parcel.pnu", NEWEST_DEALS)}) newest
      WHERE in_dong(parcel.pnu, prefix) AND building_name IS NOT NULL) found (pnu, title, deals, floor_area_m2)
    GROUP BY 1, 2)
  SELECT pnu AS target, title,
    16 * doublings(sum(deals) OVER lot) + least(15, doublings(coalesce(sum(floor_area_m2) OVER lot, 0) / 100)) AS weight
  FROM named WHERE (SELECT true FROM parcel WHERE pnu = named.pnu)
  WINDOW lot AS (PARTITION BY pnu)`;

/** The lots whose changed deals may give them other names or weights. Most deals only repeat their lot's one name. */
export async function lotsRenamedByDeals(
  db: Queryable,
  exceptInDongs: string[],
): Promise<string[]> {
  const { rows } = await db.query<{ pnu: string }>(
    `SELECT pnu FROM (
       SELECT pnu, count(*) AS changes, sum(sign) AS gain, array_agg(DISTINCT building_name) AS names
       FROM deal_change WHERE pnu IS NOT NULL AND left(pnu, 10) <> ALL($1) GROUP BY pnu) lot
     WHERE (
       SELECT every(ARRAY[building_name] = names) AND (names[1] IS NULL
         OR doublings(least(count(*), ${NEWEST_DEALS})) = doublings(least(count(*) - gain, ${NEWEST_DEALS})))
       FROM (${newestDeals("lot.pnu", `${NEWEST_DEALS} + changes`)}) newest) IS NOT TRUE
     ORDER BY pnu`,
    [exceptInDongs],
  );
  return rows.map(({ pnu }) => pnu);
}

/** Each prefix is a dong's code or a PNU. */
export async function indexBuildings(
  db: Queryable,
  prefixes: string[],
): Promise<void> {
  const { rows } = await db.query<Named>(NAMES, [prefixes]);
  const entries = rows
    .filter(({ title }) => !NO_NAME.test(title))
    .flatMap((row) => entriesOf(row));
  await replaceEntries(db, "building", prefixes, entries);
}
