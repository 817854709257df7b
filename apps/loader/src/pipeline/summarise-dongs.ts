import { refreshView } from "../sql/refresh-view.js";
import { syncRows } from "../sql/sync-rows.js";
import type { Step } from "./step.js";

const DEAL_COUNTS = Object.entries({
  deals: "true",
  canceled: "is_canceled",
  reported: "placement = 'reported'",
  inferred: "placement = 'inferred'",
  unplaced: "placement = 'unplaced'",
  off_map: "NOT on_map",
});
const NAMES = DEAL_COUNTS.map(([name]) => name);

const countsBy = (weight: string) =>
  DEAL_COUNTS.map(
    ([name, test]) => `sum(${weight}) FILTER (WHERE ${test}) AS ${name}`,
  ).join();

const standing = (table: string) =>
  `(SELECT count(*) FROM ${table} WHERE dong.code <> '' AND in_dong(pnu, dong.code) AND retired_on IS NULL)`;

/** Dongs in which a lot got its first deal or lost its last. */
const REMARKED = `
  SELECT left(pnu, 10) FROM (
    SELECT pnu, sum(sign) AS gain FROM deal_change WHERE on_map AND dong_code <> ALL($2::text[]) GROUP BY pnu) lot
  WHERE NOT EXISTS (SELECT FROM deal WHERE pnu = lot.pnu OFFSET greatest(gain, 0))`;

/** A dong is counted afresh if it is in $2 or has no summary. Otherwise the load's changes are added to what is known. */
const SUMMARIES = `
  SELECT * FROM (
    SELECT dong.code,
      coalesce(known.parcels, ${standing("parcel")}) AS parcels, coalesce(known.buildings, ${standing("building")}) AS buildings,
      ${NAMES.map((name) => `coalesce(known.${name} + coalesce(change.${name}, 0), fresh.${name}, 0) AS ${name}`).join()},
      (SELECT max(contract_date) FROM deal WHERE dong_code = dong.code), marked.*
    FROM unnest($1::text[]) AS dong (code)
    LEFT JOIN dong_summary known ON known.dong_code = dong.code AND known.dong_code <> ALL($2::text[])
    LEFT JOIN (SELECT dong_code, ${countsBy("sign")} FROM deal_change GROUP BY 1) change ON change.dong_code = dong.code,
    LATERAL (SELECT ${countsBy("1")} FROM deal WHERE dong_code = dong.code AND known.dong_code IS NULL) fresh,
    LATERAL (SELECT known.dong_code IS NULL OR dong.code IN (${REMARKED}) AS is_remarked OFFSET 0) lots,
    LATERAL (
      SELECT known.marked_parcels, known.center WHERE NOT is_remarked
      UNION ALL
      SELECT count(*), ST_Centroid(ST_Collect(point ORDER BY pnu)) FROM marker
      WHERE dong.code <> '' AND in_dong(pnu, dong.code) AND is_sales_only IS FALSE HAVING is_remarked) marked
    OFFSET 0) summary
  WHERE parcels + buildings + deals > 0`;

export const summariseDongs: Step = {
  title: "Counting by dong",
  async run(context) {
    const dongs = context.changedDongs(
      "regions",
      "parcels",
      "buildings",
      "deals",
    );
    // New region codes move deals between dongs without a row in deal_change.
    const afresh =
      context.changedDongs("regions").length > 0
        ? dongs
        : context.changedDongs("parcels", "buildings");
    await syncRows(
      context.db,
      {
        table: "dong_summary",
        keys: ["dong_code"],
        values: [
          "parcels",
          "buildings",
          ...NAMES,
          "newest_contract_date",
          "marked_parcels",
          "center",
        ],
        wanted: SUMMARIES,
        scope: "known.dong_code = ANY($1::text[])",
      },
      [dongs, afresh],
    );
    if (dongs.length > 0) await refreshView(context.db, "dong_tally");
  },
};
