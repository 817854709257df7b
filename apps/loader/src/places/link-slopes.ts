import type { Step } from "../pipeline/step.js";
import { SLOPE_TILES } from "./stages.js";

/** Parcels look their slope up when they are derived, so only those that were loaded earlier need marking. */
export const linkSlopes: Step = {
  title: "Linking slopes",
  async run(context) {
    if (!context.hasRows(SLOPE_TILES)) return;
    await context.markChangedBy(
      "parcels",
      `WITH added AS (
         INSERT INTO slope_tile
         SELECT md5(concat_ws(' ', srid, west, north, cell_width, cell_height, edition, tenths)),
           srid, west, north, cell_width, cell_height, cell_meters, edition, cells,
           ST_Transform(ST_MakeEnvelope(
             west, north - cell_height * array_length(cells, 1), west + cell_width * array_length(cells, 2), north, srid), 4326)
         FROM ${SLOPE_TILES.table}, CAST(tenths AS smallint[]) AS cells
         ON CONFLICT DO NOTHING RETURNING bounds)
       SELECT DISTINCT left(pnu, 10) AS dong_code FROM added JOIN parcel ON parcel.geom && added.bounds`,
    );
  },
};
