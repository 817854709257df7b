import type { LoadContext, Step } from "../../pipeline/step.js";
import { REJECTIONS } from "../../reading/stage.js";
import { mergeNewest, mergeStage } from "../../sql/merge-newest.js";
import { AGENCIES, RENT_DISTRICTS, RENT_FIGURES, SHOPS } from "./stages.js";

/** The list holds only open shops, so one that a newer edition of its dong lacks has closed. */
async function linkShops(context: LoadContext): Promise<void> {
  await context.markChangedBy(
    "shops",
    `SELECT DISTINCT left(shop.pnu, 10) AS dong_code FROM ${SHOPS.table} moved JOIN shop USING (id) WHERE shop.pnu <> moved.pnu`,
  );
  await mergeStage(context, SHOPS, ["id"], "shops");
  // A rejected row may be any shop of its lot, so they all count as listed.
  await context.db.query(
    `UPDATE shop SET edition = file.edition
     FROM ${REJECTIONS.table} rejected JOIN (SELECT DISTINCT file_id, edition FROM ${SHOPS.table}) file USING (file_id)
     WHERE shop.pnu = rejected.pnu AND shop.closed_on IS NULL AND shop.edition < file.edition`,
  );
  await context.markChangedBy(
    "shops",
    `INSERT INTO shop_listing AS known
     SELECT left(pnu, 10), max(edition) FROM ${SHOPS.table} WHERE edition IS NOT NULL GROUP BY 1
     ON CONFLICT (dong_code) DO UPDATE SET edition = excluded.edition WHERE excluded.edition > known.edition
     RETURNING dong_code`,
  );
  for (const dong of context.changedDongs("shops")) {
    await context.db.query(
      `UPDATE shop SET closed_on = CASE WHEN shop.edition < listing.edition THEN listing.edition END
       FROM shop_listing listing
       WHERE listing.dong_code = $1::text AND in_dong(shop.pnu, $1) AND (closed_on IS NULL) = (shop.edition < listing.edition)`,
      [dong],
    );
  }
}

export const linkThemes: Step = {
  title: "Linking shops, agencies and rents",
  async run(context) {
    if (context.hasRows(SHOPS)) await linkShops(context);
    if (context.hasRows(AGENCIES)) {
      await mergeNewest(context, {
        table: "agency",
        keys: ["id"],
        values: ["name", "is_open", "point"],
        from: `(SELECT id, name, is_open, ST_Transform(point, 4326) AS point, edition FROM ${AGENCIES.table})`,
      });
    }
    if (context.hasRows(RENT_DISTRICTS)) {
      await mergeNewest(context, {
        table: "rent_district",
        keys: ["id"],
        values: ["name", "geom"],
        from: `(SELECT id, name, outline AS geom, edition FROM ${RENT_DISTRICTS.table}, clean_outline(geom) AS outline WHERE NOT ST_IsEmpty(outline))`,
      });
    }
    await mergeStage(context, RENT_FIGURES, [
      "district_id",
      "quarter",
      "survey",
    ]);
  },
};
