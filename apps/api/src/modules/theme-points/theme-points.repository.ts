import { Injectable } from "@nestjs/common";
import type { ThemePoiQuery } from "@piljido/domain";
import { featureSql, readFeatureCollection } from "../../common/index.js";
import { Database } from "../../infra/database/database.js";

const BOX = "ST_MakeEnvelope($2, $3, $4, $5, 4326)";

const PROPERTIES = `'id', theme || ':' || id, 'theme', theme, 'pnu', pnu, 'value', name, 'count', count,
  'lng', round(ST_X(point) * 1e6) / 1e6, 'lat', round(ST_Y(point) * 1e6) / 1e6`;

const LOTS = `
  SELECT pnu AS id, theme, pnu, name, count, point FROM theme_point
  WHERE theme = ANY ($1::text[]) AND point && ${BOX}`;

/** Their list has no PNU. Agencies at one address share their coordinates. */
const AGENCIES = `
  SELECT min(id), 'entertainment',
    (SELECT pnu FROM parcel WHERE ST_Intersects(geom, agency.point) ORDER BY retired_on DESC, pnu LIMIT 1),
    min(name), count(*), point
  FROM agency WHERE 'entertainment' = ANY ($1) AND is_open AND point && ${BOX}
  GROUP BY point`;

/** One survey for the whole map, so that shop rents never stand beside office rents. */
const RENT_DISTRICTS = `
  SELECT id, 'rent' AS theme, NULL AS pnu, name, 1 AS count, point, geom, won_per_m2, quarter
  FROM rent_district, ST_PointOnSurface(geom) AS point,
  LATERAL (
    SELECT won_per_m2, quarter FROM rent_figure
    WHERE district_id = id AND survey = (SELECT min(survey) FROM rent_figure)
    ORDER BY quarter DESC LIMIT 1) newest
  WHERE 'rent' = ANY ($1) AND ST_Intersects(geom, ${BOX})`;

const FEATURES = `
  SELECT ${featureSql("shape", "properties")} FROM (
    SELECT point AS shape, json_build_object(${PROPERTIES}) AS properties FROM (${LOTS} UNION ALL ${AGENCIES}) points
    UNION ALL
    SELECT geom, json_build_object(${PROPERTIES}, 'rentWonPerM2', won_per_m2, 'quarter', quarter)
    FROM (${RENT_DISTRICTS}) districts) features`;

@Injectable()
export class ThemePointsRepository {
  constructor(private readonly database: Database) {}

  inBox({ theme, bbox }: ThemePoiQuery): Promise<Buffer> {
    return readFeatureCollection(this.database, FEATURES, [theme, ...bbox]);
  }
}
