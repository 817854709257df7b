import type { Step } from "../pipeline/step.js";
import { REJECTIONS } from "../reading/stage.js";
import { LAND_PERMITS, ZONE_ROWS } from "./stages.js";

const OUTLINE =
  "ST_CollectionExtract(ST_MakeValid(ST_Transform(geom, 4326)), 3)";

/**
 * An edition is known by its rows, so loading it again writes nothing. Its date is the newest past
 * date in its rows, kept within the period that its file's name gives.
 */
export const linkZoneRows: Step = {
  title: "Keeping zone editions",
  async run(context) {
    if (!context.hasRows(ZONE_ROWS)) return;
    await context.db.query(
      `WITH flat AS (DELETE FROM ${ZONE_ROWS.table} WHERE ST_IsEmpty(${OUTLINE}) RETURNING file_id, line)
       INSERT INTO ${REJECTIONS.table} SELECT file_id, line, 'its outline has no area' FROM flat`,
    );
    await context.db.query(
      `WITH staged AS (SELECT *, md5(fields::text || coalesce(geom::text, '')) AS hash FROM ${ZONE_ROWS.table}),
       file AS (
         SELECT file_id, source, md5(source || string_agg(hash, '' ORDER BY hash)) AS id, min(named_date) AS named,
           max(newest_date) FILTER (WHERE newest_date <= $1 AND (named_date IS NULL OR newest_date::text <= named_date || '~')) AS newest
         FROM staged GROUP BY file_id, source),
       edition AS (
         SELECT DISTINCT ON (id) *, greatest(newest, left(named || '-01-01', 10)::date) AS dated,
           greatest(newest, CASE WHEN length(named) = 10 THEN named::date END) AS stated_date
         FROM file ORDER BY id, dated DESC NULLS LAST),
       written AS (
         INSERT INTO zone_edition AS known (id, source, dated, stated_date, fetched_on, load_number)
         SELECT id, source, dated, stated_date, $1, (SELECT coalesce(max(load_number), 0) + 1 FROM zone_edition) FROM edition
         ON CONFLICT (id) DO UPDATE SET dated = excluded.dated, stated_date = excluded.stated_date, is_joined = false
         WHERE excluded.dated > coalesce(known.dated, '-infinity')
         RETURNING id)
       INSERT INTO zone_row (key, edition_id, fields, geom)
       SELECT id || '.' || row_number() OVER (PARTITION BY id ORDER BY hash), id, fields, ${OUTLINE}
       FROM written JOIN edition USING (id) JOIN staged USING (file_id)
       ON CONFLICT DO NOTHING`,
      [context.asOf],
    );
  },
};

/** Permits have no id, and one lot may get several in a day: the fullest file's count stands. */
export const linkLandPermits: Step = {
  title: "Keeping land permits",
  async run(context) {
    if (!context.hasRows(LAND_PERMITS)) return;
    await context.db.query(
      `INSERT INTO land_permit AS known
       SELECT DISTINCT ON (1, 2, 3, 4) district_code, place_name, lot_key, granted_on, count(*)
       FROM ${LAND_PERMITS.table} GROUP BY 1, 2, 3, 4, file_id ORDER BY 1, 2, 3, 4, 5 DESC
       ON CONFLICT (district_code, place_name, lot_key, granted_on) DO UPDATE SET permits = excluded.permits
       WHERE excluded.permits > known.permits`,
    );
  },
};
