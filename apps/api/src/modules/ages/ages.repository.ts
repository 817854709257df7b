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

const AREA = "(SELECT ST_GeomFromGeoJSON($1::text))";

/** About 4 km. */
const PIECE_DEGREES = 0.04;

// The box of a long, thin area can span a city, so the index is asked for its pieces. IS TRUE keeps it from using the whole.
const PIECE_BOXES = `CASE WHEN ST_Area(ST_Envelope(${AREA})) < ${PIECE_DEGREES ** 2} THEN ARRAY[${AREA}] ELSE ARRAY(
  SELECT ST_Expand(ST_Subdivide(ST_Segmentize(${AREA}, greatest(${PIECE_DEGREES / 16}, ST_Perimeter(${AREA}) / 2000)), 8), 1e-9)) END`;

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
       WHERE point && ANY (${PIECE_BOXES}) AND retired_on IS NULL AND ST_Intersects(${AREA}, point) IS TRUE
       GROUP BY 1, 2`,
      [JSON.stringify(area), today, today.slice(0, 4), today.slice(4)],
    );
  }
}
