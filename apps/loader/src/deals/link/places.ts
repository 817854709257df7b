import type { Queryable } from "@piljido/database";
import { quoted } from "../../errors.js";
import type { LoadContext } from "../../pipeline/step.js";
import { DEALS } from "../stages.js";
import { tempTable } from "../../sql/temp-table.js";

const isCode = (key: string) => `${key} ~ '^\\d{10}$'`;

/** A place key's `dong_code`. */
export const dongCodeOfKey = (key: string) =>
  `(CASE WHEN ${isCode(key)} THEN ${key} ELSE '' END)::code`;

/**
 * Makes `resolved_place(written, place_key)` for the staged places and, if the code table changed, the known ones.
 * A name that fits two dongs equally well stays unresolved.
 */
export async function resolvePlaces(
  db: Queryable,
  includeKnown: boolean,
): Promise<void> {
  await tempTable(
    db,
    "resolved_place",
    `WITH asked (written) AS (
       SELECT DISTINCT place FROM ${DEALS.table} UNION SELECT place_key FROM deal_place WHERE $1),
     fitting AS (
       SELECT written, current_code(region.code) AS code, rank() OVER (PARTITION BY written ORDER BY is_abolished,
         NOT EXISTS (SELECT FROM region_successor WHERE old_code = region.code)) AS preference
       FROM asked JOIN region ON split_part(region.place_name, ' ', -1) = split_part(written, ' ', -1)
       WHERE CASE WHEN written < ':' THEN written = left(region.code, 5) || ' ' || region.place_name
         ELSE written = region.name OR left(written, 1) = left(region.name, 1) AND place_spelling(written) = place_spelling(region.name) END)
     SELECT written, (CASE WHEN ${isCode("written")} THEN current_code(written)
       WHEN min(code) = max(code) THEN min(code) ELSE written END)::code AS place_key
     FROM (SELECT written, code FROM fitting WHERE preference = 1 UNION ALL SELECT written, NULL FROM asked) best
     GROUP BY written`,
    [includeKnown],
  );
  await db.query(
    `DELETE FROM deal_place USING resolved_place moved
     WHERE deal_place.place_key = moved.written AND moved.place_key <> moved.written;
     INSERT INTO deal_place SELECT place_key FROM resolved_place EXCEPT SELECT place_key FROM deal_place`,
  );
  // A dong that was split under one name is served again in parts, so its deals are compared across them.
  await tempTable(
    db,
    "place",
    `SELECT place_key, ${dongCodeOfKey("place_key")} AS dong_code,
       dense_rank() OVER (ORDER BY coalesce(whole_code, place_key))::integer AS place_group
     FROM deal_place LEFT JOIN (
       SELECT part.code AS place_key, max(whole.code) AS whole_code
       FROM region_split JOIN region whole ON whole.code = old_code JOIN region part ON part.code = new_code
       WHERE whole.place_name = part.place_name GROUP BY 1) split USING (place_key)`,
  );
}

/**
 * Makes `place_scope(place_key, scope)`: every scope of a file that would list the place's deals.
 * A former name or code counts only if its whole district is gone.
 */
export async function listScopes(db: Queryable): Promise<void> {
  await tempTable(
    db,
    "place_scope",
    `WITH living AS (SELECT DISTINCT left(code, 5) AS district FROM region WHERE place_name IS NOT NULL AND NOT is_abolished),
     coded AS (
       SELECT place_key, place_key AS code FROM place WHERE dong_code <> ''
       UNION ALL
       SELECT place_key, old_code FROM place JOIN region_successor ON new_code = place_key
       WHERE left(old_code, 5) NOT IN (SELECT district FROM living)),
     spelled (place_key, words) AS (
       SELECT place_key, string_to_array(place_spelling(name), ' ') COLLATE "C" FROM coded JOIN region USING (code)
       UNION ALL SELECT place_key, ARRAY[left(code, 5)] FROM coded
       UNION ALL SELECT place_key, string_to_array(place_spelling(place_key), ' ') FROM place WHERE dong_code = '')
     SELECT DISTINCT place_key, array_to_string(words[:length], ' ')::code AS scope
     FROM spelled, generate_series(0, 5) AS length`,
  );
}

export async function warnOfUnknownPlaces({
  db,
  warn,
}: LoadContext): Promise<void> {
  const { rows } = await db.query<{ places: number; example: string }>(
    `SELECT count(*) AS places, min(place_key) AS example FROM resolved_place WHERE NOT ${isCode("place_key")} HAVING count(*) > 0`,
  );
  for (const { places, example } of rows)
    warn(
      `Deals in ${places} place(s), such as ${quoted(example)}, wait for a dong code list that has them. Until then they have no parcel.`,
    );
}
