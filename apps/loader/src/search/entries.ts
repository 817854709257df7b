import type { Queryable } from "@piljido/database";
import { searchGramsOf, searchKeyOf, searchLetters } from "@piljido/domain";

export interface Entry {
  key: string;
  rank: number;
  target: string;
  title: string;
  grams: string[];
}

export interface Named {
  target: string;
  title: string;
  /** A small whole number that moves only when the data behind it doubles, so daily loads rewrite little. */
  weight: number;
}

/** Longer text is a remark that strayed into a name's column. Its start is enough to find it. */
const MOST_LETTERS = 40;

/** The heavier come first, and of equals the shorter. */
export function entriesOf(
  { target, title, weight }: Named,
  spellings = [title],
): Entry[] {
  const distinct = new Set(
    spellings.map((spelling) =>
      [...searchLetters(spelling)].slice(0, MOST_LETTERS).join(""),
    ),
  );
  return [...distinct].filter(Boolean).map((letters) => ({
    key: searchKeyOf(letters),
    rank: letters.length - weight * MOST_LETTERS,
    target,
    title,
    grams: searchGramsOf(letters),
  }));
}

const REPLACE = `
  WITH wanted AS MATERIALIZED (
    SELECT DISTINCT ON (key, target) *
    FROM json_to_recordset($3) AS given (rank smallint, key code, target code, title code, grams text[])
    ORDER BY key, target, rank, title),
  known AS MATERIALIZED (
    SELECT entry.* FROM unnest($2::text[]) AS prefix,
    LATERAL (
      SELECT ctid AS row_id, key, rank, target FROM search_entry
      WHERE kind = $1 AND target >= prefix COLLATE "C" AND target < (prefix || chr(1114111)) COLLATE "C" OFFSET 0) entry),
  removed AS (
    DELETE FROM search_entry WHERE ctid = ANY(ARRAY(
      SELECT row_id FROM known FULL JOIN wanted USING (key, rank, target) WHERE wanted.title IS NULL))
    RETURNING *),
  removed_grams AS (
    DELETE FROM search_gram WHERE ctid = ANY(ARRAY(
      SELECT (SELECT ctid FROM search_gram WHERE (kind, gram, rank, key, target) = ($1, filed_under, removed.rank, removed.key, removed.target))
      FROM removed, unnest(grams) AS filed_under))),
  written AS (
    INSERT INTO search_entry AS entry SELECT $1, * FROM wanted
    ON CONFLICT (kind, key, rank, target) DO UPDATE SET title = excluded.title WHERE entry.title <> excluded.title
    RETURNING *)
  INSERT INTO search_gram SELECT kind, rank, gram, key, target FROM written, unnest(grams) AS gram
  ORDER BY gram COLLATE "C", rank ON CONFLICT DO NOTHING`;

/** Replaces a kind's entries for the targets that start with one of the prefixes, writing only what differs. */
export async function replaceEntries(
  db: Queryable,
  kind: "building" | "road" | "roadAddress" | "station" | "zone",
  prefixes: string[],
  entries: Entry[],
): Promise<void> {
  await db.query(REPLACE, [kind, prefixes, JSON.stringify(entries)]);
}
