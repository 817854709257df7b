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
    newest_contract_date AS "newestContractDate",
    json_build_object(
      ${SUMMED.map((column) => `'${column}', ${column}`).join(", ")},
      'zones', (SELECT coalesce(sum(zones), 0) FROM zone_tally)) AS counts,
    ST_AsGeoJSON(busiest_place, 6)::json -> 'coordinates' AS "busiestPlace",
    (SELECT coalesce(jsonb_agg(
        credit || jsonb_build_object('id', id, 'dataDate', data_date, 'loadedOn', loaded_on) ORDER BY id), '[]')
      FROM data_source) AS sources
  FROM publication, dong_tally`;

@Injectable()
export class MetaRepository {
  constructor(private readonly database: Database) {}

  read(): Promise<Omit<MetaDto, "publicUrl">> {
    return this.database.one(META);
  }
}
