import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";

const SIZES = `
  SELECT pnu, area_m2, property_type, units, low_share_m2, high_share_m2, (
    SELECT coalesce(jsonb_agg(yearly ORDER BY year), '[]') FROM (
      SELECT year, min(won) AS "lowWon", max(won) AS "highWon"
      FROM unnest(price_lists) AS list, jsonb_to_recordset(list) AS price (year integer, won bigint)
      GROUP BY year) yearly)
  FROM (
    SELECT pnu, area_m2, min(property_type) AS property_type, count(*) AS units, min(land_share_m2) AS low_share_m2,
      max(land_share_m2) AS high_share_m2, array_agg(official_prices) AS price_lists
    FROM unit WHERE in_dong(pnu, $1) AND area_m2 IS NOT NULL GROUP BY 1, 2) size`;

export const deriveUnitSizes: Step = {
  title: "Deriving unit sizes",
  async run(context) {
    for (const dong of context.changedDongs("units")) {
      await syncRows(
        context.db,
        {
          table: "unit_size",
          keys: ["pnu", "area_m2"],
          values: [
            "property_type",
            "units",
            "low_share_m2",
            "high_share_m2",
            "prices",
          ],
          wanted: SIZES,
          scope: "in_dong(known.pnu, $1)",
        },
        [dong],
      );
      await syncRows(
        context.db,
        {
          table: "unit_pool",
          keys: ["pnu", "is_floorless", "area_m2", "block"],
          values: ["units", "id", "land_share_m2"],
          wanted: "SELECT * FROM unit_pools($1)",
          scope: "in_dong(known.pnu, $1)",
        },
        [dong],
      );
    }
  },
};
