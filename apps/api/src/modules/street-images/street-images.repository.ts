import { Injectable } from "@nestjs/common";
import type { LngLat, StreetImage } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";

type ImageRow = Omit<StreetImage, "url"> & { id: string };

const PLACE = "ST_SetSRID(ST_MakePoint($1, $2), 4326)::geography";

@Injectable()
export class StreetImagesRepository {
  constructor(private readonly database: Database) {}

  nearest(place: LngLat, withinMeters: number): Promise<ImageRow | undefined> {
    return this.database.first<ImageRow>(
      `SELECT id, round(ST_Distance(point::geography, ${PLACE})) AS meters, taken_on AS "takenOn", credit
       FROM street_image WHERE ST_DWithin(point::geography, ${PLACE}, $3)
       ORDER BY meters, taken_on DESC NULLS LAST, id LIMIT 1`,
      [...place, withinMeters],
    );
  }

  async jpeg(id: string): Promise<Buffer | undefined> {
    return (
      await this.database.first<{ jpeg: Buffer }>(
        "SELECT jpeg FROM street_image WHERE id = $1",
        [id],
      )
    )?.jpeg;
  }
}
