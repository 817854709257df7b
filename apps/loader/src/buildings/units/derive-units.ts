import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";
import { groupBy } from "../../collections.js";
import { dongsWithRows } from "../../sql/dongs-with-rows.js";
import type { UnitRecord } from "./match-units.js";
import { mergeUnits } from "./merge-units.js";

const COLUMNS = [
  "pnu",
  "property_type",
  "complex_name",
  "block",
  "ho",
  "floor",
  "area_m2",
  "land_share_m2",
  "official_prices",
];

/** A record older than every building on its lot is of one that stood there before. */
const RECORDS = `
  SELECT pnu, source, property_type, register_key, complex_name, block, ho, floor, share_top, share_bottom, edition,
    coalesce(area_m2, (
      SELECT sum(area_m2::numeric)::float8 FROM unit_area WHERE pnu = own.pnu AND register_key = own.record_key)) AS area_m2,
    (SELECT json_agg(json_build_object('year', year, 'won', won)) FROM unit_price
     WHERE pnu = own.pnu AND record_key = own.record_key) AS prices
  FROM (
    SELECT pnu AS lot_pnu, (
      SELECT min(coalesce(approval_year, 0)) FROM building
      WHERE pnu = listed.pnu AND retired_on IS NULL AND NOT under_construction) AS built_in
    FROM unit_source listed WHERE in_dong(pnu, $1) GROUP BY pnu) lot,
  LATERAL (SELECT * FROM unit_source WHERE pnu = lot_pnu OFFSET 0) own
  WHERE is_closed IS NOT TRUE AND date_part('year', edition) >= coalesce(built_in, 0)
  ORDER BY edition DESC, record_key`;

/** What a land share may be a part of: the lot with its attached lots, the lot alone, or the register's site. */
const SITES = `
  SELECT site.pnu, array_remove(
    ARRAY[CASE WHEN every(area_m2 IS NOT NULL) THEN sum(area_m2) END, min(area_m2) FILTER (WHERE part.pnu = site.pnu)]
      || ARRAY(SELECT DISTINCT site_area_m2 FROM building WHERE pnu = site.pnu AND retired_on IS NULL ORDER BY 1 DESC),
    NULL) AS areas
  FROM (SELECT DISTINCT pnu FROM unit_source WHERE in_dong(pnu, $1) AND share_top IS NOT NULL) site,
  LATERAL (SELECT site.pnu UNION SELECT attached_pnu FROM attached_lot WHERE pnu = site.pnu) part,
  coalesce(
    (SELECT unstamped(area_m2)::float8 FROM land_fact WHERE pnu = part.pnu),
    (SELECT ST_Area(geom::geography) FROM parcel_source WHERE pnu = part.pnu)) AS area_m2
  GROUP BY site.pnu`;

export const deriveUnits: Step = {
  title: "Deriving units",
  async run(context) {
    const { db } = context;
    for (const dong of await dongsWithRows(
      db,
      context.changedDongs("units", "buildings", "parcels"),
      ["unit_source"],
    )) {
      const records = await db.query<UnitRecord>(RECORDS, [dong]);
      const sites = await db.query<{ pnu: string; areas: number[] }>(SITES, [
        dong,
      ]);
      const siteAreas = new Map(
        sites.rows.map(({ pnu, areas }) => [pnu, areas]),
      );
      const units = [...groupBy(records.rows, ({ pnu }) => pnu)].flatMap(
        ([pnu, own]) => mergeUnits(own, siteAreas.get(pnu) ?? []),
      );
      const written = await syncRows(
        db,
        {
          table: "unit",
          keys: ["id"],
          values: COLUMNS,
          wanted: `SELECT id, ${COLUMNS.join()} FROM json_populate_recordset(NULL::unit, $2)`,
          scope: "in_dong(known.pnu, $1)",
        },
        [dong, JSON.stringify(units)],
      );
      if (written.length > 0) context.markChanged("units", [dong]);
    }
  },
};
