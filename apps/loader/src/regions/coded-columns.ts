import type { Queryable } from "@piljido/database";

/** A column of PNUs or dong codes. All names are quoted for SQL. */
export interface CodedColumn {
  table: string;
  column: string;
  leadsIndex: boolean;
  /** Each unique key that includes the column: its other columns, and whether nulls in them are equal. */
  uniqueKeys: { others: string[]; nullsAreEqual: boolean }[];
  /** The columns in which null means unknown. */
  fillable: string[];
}

/** Finds them by name, so that a new table needs no code here. */
export async function codedColumns(
  db: Queryable,
  tables: "staging" | "lasting",
): Promise<CodedColumn[]> {
  const { rows } = await db.query<CodedColumn>(
    `SELECT class.oid::regclass::text AS table, quote_ident(coded.attname) AS column,
       EXISTS (SELECT FROM pg_index WHERE indrelid = class.oid AND indkey[0] = coded.attnum AND indpred IS NULL) AS "leadsIndex",
       ARRAY(
         SELECT json_build_object('nullsAreEqual', indnullsnotdistinct, 'others', ARRAY(
           SELECT quote_ident(attname) FROM pg_attribute
           WHERE attrelid = class.oid AND attnum = ANY(indkey[:indnkeyatts - 1]) AND attnum <> coded.attnum))
         FROM pg_index WHERE indrelid = class.oid AND indisunique AND coded.attnum = ANY(indkey[:indnkeyatts - 1])) AS "uniqueKeys",
       ARRAY(
         SELECT quote_ident(attname) FROM pg_attribute
         WHERE attrelid = class.oid AND attnum > 0 AND NOT attisdropped AND NOT attnotnull AND attgenerated = ''
           AND attname NOT IN ('retired_on', 'withdrawn_on')) AS fillable
     FROM pg_class class JOIN pg_attribute coded ON coded.attrelid = class.oid
     WHERE class.relkind = 'r' AND class.relnamespace = coalesce($1, current_schema::text)::regnamespace
       AND coded.attname ~ '^(pnu|.+_pnu|dong_code)$' AND coded.attgenerated = '' AND pg_relation_size(class.oid) > 0
     ORDER BY 1, 2`,
    [tables === "staging" ? "staging" : null],
  );
  return rows;
}
