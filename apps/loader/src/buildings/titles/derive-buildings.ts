import type { Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";
import { groupBy } from "../../collections.js";
import { dongsWithRows } from "../../sql/dongs-with-rows.js";
import { oldAfterYears, useClassOf } from "./classify.js";
import { matchFloors, type FloorList } from "./match-floors.js";
import { mergeLot, type Building } from "./merge-lot.js";
import { approvalYear, type BuildingRecord } from "./records.js";
import { earliestLiveStart, worksOf, type OpenPermit } from "./works.js";

const COLUMNS =
  `pnu retired_on became_id name block road_address road_name is_strata is_annex use_code use_name
  use_class structure old_after_years approval_date approval_year under_construction construction_started_on
  floor_area_m2 site_area_m2 footprint_m2 coverage_pct floor_area_ratio_pct height_m floors_above floors_below
  households parking_spaces lifts has_violation floors_key`.split(/\s+/);

async function buildingsOf(
  db: Queryable,
  dong: string,
  liveSince: IsoDate,
): Promise<Building[]> {
  const records = await db.query<BuildingRecord>(
    `SELECT pnu, source, twin, facts, centroid, to_json(listed_on) AS "listedOn", to_json(lot_listed_on) AS "lotListedOn"
     FROM building_source WHERE in_dong(pnu, $1) ORDER BY pnu, source, twin, loaded_at DESC, fingerprint`,
    [dong],
  );
  const floors = await db.query<FloorList>(
    `SELECT pnu, register_key AS key, min(block) AS block, sum(area_m2) FILTER (WHERE NOT is_rooftop) AS "areaM2"
     FROM building_floor WHERE in_dong(pnu, $1) GROUP BY 1, 2`,
    [dong],
  );
  const permits = await db.query<OpenPermit>(
    `SELECT pnu, permit_key AS key, started_on AS "startedOn", facts FROM (
       SELECT DISTINCT ON (pnu) * FROM building_permit WHERE in_dong(pnu, $1) AND started_on >= $2
       ORDER BY pnu, started_on DESC, is_finished, permit_key) latest
     WHERE is_finished IS NULL`,
    [dong, liveSince],
  );
  const lots = new Map(
    [...groupBy(records.rows, (record) => record.pnu)].map(([pnu, own]) => [
      pnu,
      mergeLot(pnu, own),
    ]),
  );
  for (const [pnu, lists] of groupBy(floors.rows, (list) => list.pnu))
    matchFloors(lots.get(pnu) ?? [], lists);
  return [
    ...lots.values(),
    ...permits.rows.map((permit) =>
      worksOf(permit, lots.get(permit.pnu) ?? []),
    ),
  ].flat();
}

function rowOf(building: Building): object {
  return Object.assign(building, {
    use_class: useClassOf(building.use_code),
    old_after_years: oldAfterYears(building.use_code, building.structure_code),
    approval_year: approvalYear(building),
    under_construction: building.construction_started_on !== undefined,
  });
}

export const deriveBuildings: Step = {
  title: "Deriving buildings",
  async run(context) {
    const { db } = context;
    const liveSince = earliestLiveStart();
    await context.markChangedBy(
      "buildings",
      "SELECT DISTINCT left(pnu, 10) AS dong_code FROM building WHERE under_construction AND construction_started_on < $1",
      [liveSince],
    );
    const changed = context.changedDongs("buildings", "parcels");
    for (const dong of await dongsWithRows(db, changed, [
      "building_source",
      "building_permit",
    ])) {
      const buildings = await buildingsOf(db, dong, liveSince);
      const written = await syncRows(
        db,
        {
          table: "building",
          keys: ["id"],
          values: [...COLUMNS, "point"],
          // In spatial order, so that the buildings of one drawn area share few pages.
          wanted: `SELECT id, ${COLUMNS.join()}, coalesce(point, (SELECT point FROM parcel_source WHERE pnu = merged.pnu)) AS place
            FROM json_populate_recordset(NULL::building, $2) merged ORDER BY place`,
          scope: "in_dong(known.pnu, $1)",
        },
        [dong, JSON.stringify(buildings.map(rowOf))],
      );
      if (written.length > 0) context.markChanged("buildings", [dong]);
    }
  },
};
