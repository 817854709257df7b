import { Injectable } from "@nestjs/common";
import type { Bbox } from "@piljido/domain";
import { featureSql, readFeatureCollection } from "../../common/index.js";
import { Database } from "../../infra/database/database.js";

const VIEW = "ST_MakeEnvelope($1, $2, $3, $4, 4326)";

const FEATURES = `
  SELECT ${featureSql("geom", "json_strip_nulls(json_build_object('id', id, 'kind', kind, 'name', name, 'lines', lines))")}
  FROM (
    SELECT part.kind || '-' || code AS id, part.kind, name, NULL::text[] AS lines, part.geom
    FROM boundary_outline outline JOIN boundary USING (code),
      LATERAL (VALUES (kind, outline.geom), (kind || 'Label', point)) AS part (kind, geom)
    WHERE outline.geom && ${VIEW} AND zooms @> $5::integer
    UNION ALL
    SELECT 'station-' || id, 'station', name, lines, point FROM station WHERE $6 AND point && ${VIEW}
    ORDER BY id) feature`;

@Injectable()
export class BaseLayerRepository {
  constructor(private readonly database: Database) {}

  features(bbox: Bbox, zoom: number, withStations: boolean): Promise<Buffer> {
    return readFeatureCollection(this.database, FEATURES, [
      ...bbox,
      zoom,
      withStations,
    ]);
  }
}
