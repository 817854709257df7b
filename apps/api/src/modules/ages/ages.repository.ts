import { Injectable } from "@nestjs/common";
import type { IsoDate, Outline } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";

export interface AgeCount {
  underConstruction: boolean;
  years: number | null;
  count: number;
  old: number;
  assumed: number;
}

@Injectable()
export class AgesRepository {
  constructor(private readonly database: Database) {}

  countByAge(area: Outline, today: IsoDate): Promise<AgeCount[]> {
    return this.database.query(
      `SELECT under_construction AS "underConstruction",
         $3::integer - approval_year - (substr(approval_date, 5) > $4 COLLATE "C")::integer AS years,
         count(*) AS count,
         count(*) FILTER (WHERE is_legally_old(b, $2)) AS old,
         count(*) FILTER (WHERE old_after_years IS NULL) AS assumed
       FROM building b
       WHERE retired_on IS NULL AND ST_Intersects((SELECT ST_GeomFromGeoJSON($1::text)), point)
       GROUP BY 1, 2`,
      [JSON.stringify(area), today, today.slice(0, 4), today.slice(4)],
    );
  }
}
