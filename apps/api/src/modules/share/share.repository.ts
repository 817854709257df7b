import { Injectable } from "@nestjs/common";
import { Database } from "../../infra/database/database.js";
import type { SharedZone } from "./cards.js";

const ZONE = `
  SELECT id, name, sido, district, project_type AS "projectType", stage, status,
    area_m2 AS "areaM2", total_households AS "totalHouseholds"
  FROM zone
  WHERE id = coalesce((SELECT zone_id FROM zone_alias WHERE alias = $1), $1)`;

@Injectable()
export class ShareRepository {
  constructor(private readonly database: Database) {}

  zone(id: string): Promise<SharedZone | undefined> {
    return this.database.first<SharedZone>(ZONE, [id]);
  }

  publication(): Promise<{ isSample: boolean }> {
    return this.database.one(`SELECT is_sample AS "isSample" FROM publication`);
  }
}
