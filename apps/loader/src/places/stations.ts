import type { Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";
import { STATIONS } from "./stages.js";

/** One station's platforms lie within this of each other. The two stations called 신촌 are 700 m apart. */
const TRANSFER_METERS = 500;

/** About 150 m. Two names this close on one line are one station before and after a renaming. */
const RENAMED_DEGREES = 0.0015;

const precedence = (row: string) =>
  `(${row}.edition, ST_X(${row}.point), ST_Y(${row}.point), ${row}.second_name)`;

const MERGE = `
  INSERT INTO station_source AS known
  SELECT DISTINCT ON (name, line) *
  FROM (SELECT name, riders_line AS line, second_name, coalesce(edition, '-infinity') AS edition, point FROM ${STATIONS.table}) listed
  ORDER BY name, line, ${precedence("listed")} DESC
  ON CONFLICT (name, line) DO UPDATE SET (second_name, edition, point) = (excluded.second_name, excluded.edition, excluded.point)
  WHERE ${precedence("excluded")} > ${precedence("known")}`;

const STATION_ROWS = `
  WITH platform AS (
    SELECT newest.name, listed.line, newest.point, ARRAY[listed.name, listed.second_name]::text[] AS names,
      ST_ClusterDBSCAN(ST_Transform(newest.point, 5179), ${TRANSFER_METERS}, 1) OVER (PARTITION BY newest.name) AS cluster
    FROM station_source listed,
    LATERAL (
      SELECT name, point FROM station_source
      WHERE line = listed.line AND ST_DWithin(point, listed.point, ${RENAMED_DEGREES}) AND (name = listed.name OR edition > listed.edition)
      ORDER BY edition DESC, name LIMIT 1) newest)
  SELECT left(md5(name || min(line)), 12), name, array_agg(DISTINCT line::text), ST_Centroid(ST_Collect(DISTINCT point)),
    coalesce(array_agg(DISTINCT other) FILTER (WHERE other NOT IN (name, '')), '{}')
  FROM platform, unnest(names) AS other GROUP BY name, cluster`;

export const linkStations: Step = {
  title: "Linking stations",
  async run(context) {
    if (
      !context.hasRows(STATIONS) ||
      (await context.db.query(MERGE)).rowCount === 0
    )
      return;
    await syncRows(context.db, {
      table: "station",
      keys: ["id"],
      values: ["name", "lines", "point", "other_names"],
      wanted: STATION_ROWS,
    });
  },
};
