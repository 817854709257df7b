import { Injectable } from "@nestjs/common";
import type { MetaDto } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";

const SUMMED = [
  "parcels",
  "buildings",
  "deals",
  "canceled",
  "reported",
  "inferred",
  "unplaced",
];

const META = `
  SELECT to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt", is_sample AS sample,
    totals.*,
    (SELECT ST_AsGeoJSON(center, 6)::json -> 'coordinates'
      FROM (
        SELECT center FROM dong_summary WHERE center IS NOT NULL
        ORDER BY marked_parcels DESC, parcels DESC, dong_code LIMIT 1) busiest) AS "busiestPlace",
    (SELECT coalesce(jsonb_agg(
        credit || jsonb_build_object('id', id, 'dataDate', data_date, 'loadedOn', loaded_on) ORDER BY id), '[]')
      FROM data_source) AS sources
  FROM publication, (
    SELECT max(newest_contract_date) AS "newestContractDate",
      json_build_object(
        ${SUMMED.map((column) => `'${column}', coalesce(sum(${column}), 0)`).join(", ")},
        'zones', (SELECT count(*) FROM zone)) AS counts
    FROM dong_summary) totals`;

@Injectable()
export class MetaRepository {
  constructor(private readonly database: Database) {}

  read(): Promise<Omit<MetaDto, "publicUrl">> {
    return this.database.one(META);
  }
}
