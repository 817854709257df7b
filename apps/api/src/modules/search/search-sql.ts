import { GROUP_SIZE } from "./hits.js";

/** More than a group shows, since the closer spellings among them move up. */
const CANDIDATES = 3 * GROUP_SIZE;

/** Counting a gram's entries this far is enough to choose a rare one. */
const COMMON_GRAM = 300;

/** A prefix this long is a dong or less, whose names are few enough to read through. */
const SMALL_REGION_DIGITS = 8;

const levelsOf = (region: string) =>
  `ARRAY[${region}.sido, ${region}.district, ${region}.place_name]`;

export const REGIONS = `
  WITH live AS MATERIALIZED (SELECT DISTINCT sido, concat(sido, district) AS district FROM region WHERE NOT is_abolished),
  former AS (
    SELECT new_code AS code, json_agg(json_build_object('levels', ${levelsOf("old")}, 'goneFrom',
      (old.sido IN (SELECT sido FROM live))::integer + (concat(old.sido, old.district) IN (SELECT district FROM live))::integer)) AS names
    FROM (TABLE region_successor UNION ALL TABLE region_split) link JOIN region old ON old.code = old_code GROUP BY 1)
  SELECT code AS prefix, bbox, coalesce(deals, 0) AS deals, ${levelsOf("region")} AS levels, coalesce(former.names, '[]') AS "formerNames"
  FROM search_region JOIN region USING (code) LEFT JOIN former USING (code) LEFT JOIN dong_summary ON dong_code = code
  ORDER BY code`;

const BY_PNU = `SELECT 'lot', '', 0, current_code(lookup.key) COLLATE "C" WHERE lookup.by = 'pnu'`;

const BY_LOT = `
  SELECT 'lot', '', -coalesce((SELECT deals FROM dong_summary WHERE dong_code = left(pnu, 10)), 0) AS rank, pnu
  FROM (
    SELECT pnu FROM parcel WHERE lookup.by = 'lot' AND substr(pnu, 11) = lookup.key AND in_dong(pnu, lookup.prefix)
    ORDER BY pnu LIMIT lookup.among) lot
  ORDER BY rank, pnu LIMIT ${GROUP_SIZE}`;

const IN_REGION = "starts_with(target, lookup.prefix)";
const BEST = `ORDER BY rank, key, target LIMIT ${CANDIDATES}`;
const MATCHES = `kind = lookup.kind AND strpos(key, lookup.needle) > 0`;

const BY_KEY = `
  SELECT kind::text, key, rank, target FROM search_entry
  WHERE kind = lookup.kind AND key = lookup.key AND ${IN_REGION} ${BEST}`;

const RAREST_GRAM = `
  SELECT typed FROM unnest(lookup.grams) AS typed
  ORDER BY (SELECT count(*) FROM (SELECT FROM search_gram WHERE kind = lookup.kind AND gram = typed ORDER BY rank LIMIT ${COMMON_GRAM}) filed)
  LIMIT 1`;

const BY_PART = `
  SELECT lookup.kind::text, part.*
  FROM (
    (SELECT key, rank, target FROM search_gram
     WHERE length(lookup.prefix) < ${SMALL_REGION_DIGITS} AND gram = (${RAREST_GRAM}) AND ${MATCHES} AND ${IN_REGION} ${BEST})
    UNION ALL
    (SELECT * FROM (
       SELECT key, rank, target FROM search_entry
       WHERE length(lookup.prefix) >= ${SMALL_REGION_DIGITS} AND in_dong(target, lookup.prefix) AND ${MATCHES} OFFSET 0) nearby ${BEST})) part
  WHERE lookup.by = 'name'`;

export const FIND = `
  SELECT lookup.position AS lookup, found.*
  FROM json_to_recordset($1) AS lookup (
    position integer, by text, kind search_kind, key text COLLATE "C", prefix text COLLATE "C", needle text, grams text[], among integer),
  LATERAL ((${[BY_PNU, BY_LOT, BY_KEY, BY_PART].join(") UNION ALL (")})) AS found (kind, key, rank, target)
  ORDER BY lookup.position, found.rank, found.target`;

export const DESCRIBE = `
  SELECT found.*, coalesce((
      SELECT title FROM search_entry
      WHERE (kind, key, rank, target) = (nullif(found.kind, 'lot')::search_kind, found.key, found.rank, found.target)), '') AS title,
    ST_X(place.point) AS lng, ST_Y(place.point) AS lat,
    place.within, place.place_name AS "placeName", place.is_retired AS "isRetired", place.span
  FROM json_to_recordset($1) AS found (position integer, kind text, key text COLLATE "C", rank integer, target text COLLATE "C"),
  LATERAL (
    SELECT point, region.name, region.place_name, retired_on IS NOT NULL, NULL::float8
    FROM parcel LEFT JOIN region ON code = left(pnu, 10) WHERE found.kind NOT IN ('station', 'zone') AND pnu = found.target
    UNION ALL
    SELECT point, array_to_string(lines, ' · '), NULL, false, NULL FROM station WHERE found.kind = 'station' AND id = found.target
    UNION ALL
    SELECT point, sido || ' ' || district, NULL, false, greatest(ST_XMax(geom) - ST_XMin(geom), ST_YMax(geom) - ST_YMin(geom))
    FROM zone WHERE found.kind = 'zone' AND id = found.target
    LIMIT 1) AS place (point, within, place_name, is_retired, span)`;
