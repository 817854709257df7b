import type { Theme } from "@piljido/domain";
import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";
import { dongsWithRows } from "../../sql/dongs-with-rows.js";

/** The trade's usual bound for a 꼬마빌딩. */
const SMALL_BUILDING_M2 = 3000;
const WORKS: Theme = "smallUnderConstruction";

const POINTS = `
  SELECT pnu, theme, name, count, place FROM (
    SELECT pnu, theme, min(name COLLATE "C") AS name, count(*), ST_Centroid(ST_Collect(point ORDER BY id)) AS point
    FROM shop WHERE in_dong(pnu, $1) AND closed_on IS NULL AND theme <> '' GROUP BY 1, 2
    UNION ALL
    SELECT pnu, '${WORKS}', coalesce(name, use_name), 1, point FROM building
    WHERE in_dong(pnu, $1) AND under_construction AND floor_area_m2 <= ${SMALL_BUILDING_M2}) lot,
  coalesce(point, (SELECT point FROM parcel_source WHERE pnu = lot.pnu)) AS place
  WHERE place IS NOT NULL ORDER BY place`;

export const deriveThemePoints: Step = {
  title: "Deriving theme points",
  async run(context) {
    const changed = context.changedDongs("shops", "buildings", "parcels");
    for (const dong of await dongsWithRows(context.db, changed, [
      "shop",
      "building_permit",
      "theme_point",
    ])) {
      await syncRows(
        context.db,
        {
          table: "theme_point",
          keys: ["pnu", "theme"],
          values: ["name", "count", "point"],
          wanted: POINTS,
          scope: "in_dong(known.pnu, $1)",
        },
        [dong],
      );
    }
  },
};
