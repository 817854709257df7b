import type { Step } from "../pipeline/step.js";
import { REJECTIONS } from "../reading/stage.js";
import { OUTLINES } from "./stages.js";

const CLEAN = "staging.clean_parcel_outline";

/** The newest edition wins. Between equals, the more detailed outline does, and then the bytes decide. */
const precedence = (row: string) =>
  `(coalesce(${row}.edition, '-infinity'), ST_NPoints(${row}.geom), ST_AsBinary(${row}.geom))`;
const WINS = `${precedence("excluded")} > ${precedence("known")}`;

/** A lot in several pieces can be several records of one file. */
const MERGE = `
  WITH drawn AS (
    SELECT pnu, edition,
      CASE WHEN count(*) = 1 THEN (array_agg(geom))[1] ELSE ST_Normalize(ST_Union(array_agg(geom))) END AS geom
    FROM ${CLEAN} WHERE NOT ST_IsEmpty(geom) GROUP BY pnu, file_id, edition),
  newest AS (
    SELECT DISTINCT ON (pnu) pnu, geom, edition, min(edition) OVER (PARTITION BY pnu, ST_AsBinary(geom)) AS outline_since
    FROM drawn ORDER BY pnu, ${precedence("drawn")} DESC),
  written AS (
    INSERT INTO parcel_source AS known (pnu, geom, edition, outline_since, point)
    SELECT *, ST_PointOnSurface(geom) FROM newest
    ON CONFLICT (pnu) DO UPDATE SET
      geom = excluded.geom,
      point = excluded.point,
      edition = greatest(known.edition, excluded.edition),
      outline_since = least(excluded.outline_since, CASE WHEN known.geom = excluded.geom THEN known.outline_since END)
    WHERE ${WINS} OR (known.geom = excluded.geom AND excluded.outline_since < known.outline_since)
    RETURNING pnu)
  SELECT DISTINCT left(pnu, 10) AS dong_code FROM written`;

export const linkOutlines: Step = {
  title: "Linking parcel outlines",
  async run(context) {
    if (!context.hasRows(OUTLINES)) return;
    // A table of its own, because PostgreSQL fills a new table in parallel but never an existing one.
    await context.db.query(
      `CREATE UNLOGGED TABLE ${CLEAN} AS SELECT file_id, line, pnu, edition, clean_outline(geom) AS geom FROM ${OUTLINES.table};
       INSERT INTO ${REJECTIONS.table} SELECT file_id, line, 'its outline has no area' FROM ${CLEAN} WHERE ST_IsEmpty(geom)`,
    );
    await context.markChangedBy("parcels", MERGE);
  },
};
