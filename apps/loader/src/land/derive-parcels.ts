import type { Step } from "../pipeline/step.js";

const COLUMNS = {
  point: "lot.point",
  retired_on: "lot.retired_on",
  land_category: "unstamped(fact.land_category)",
  area_m2:
    "coalesce(unstamped(fact.area_m2)::float8, greatest(0.1, round(ST_Area(lot.geom::geography) * 10) / 10))",
  area_is_registered: "fact.area_m2 IS NOT NULL",
  zoning: "unstamped(fact.zoning)",
  second_zoning: "unstamped(fact.second_zoning)",
  actual_use: "unstamped(fact.actual_use)",
  terrain: "unstamped(fact.terrain)",
  shape: "unstamped(fact.shape)",
  road_frontage_code: "unstamped(fact.road_frontage_code)::smallint",
  won_per_m2: "price.won_per_m2",
  slope_deg: "slope.slope_deg",
  building_id: "largest.id",
  approval_date: "largest.approval_date",
  use_class: "largest.use_class",
  under_construction: "coalesce(largest.has_works, false)",
  geom: "lot.geom",
};
const NAMES = Object.keys(COLUMNS);
const columnsOf = (row: string) => NAMES.map((name) => `${row}.${name}`).join();

/** Points sort along a Hilbert curve, so the lots of one map view share few pages. */
const WRITE_DONG = `
  INSERT INTO parcel AS known (pnu, ${NAMES.join()})
  SELECT lot.pnu, ${Object.values(COLUMNS).join()}
  FROM (SELECT * FROM parcel_source WHERE in_dong(pnu, $1) ORDER BY point) lot
  LEFT JOIN LATERAL (SELECT * FROM land_fact WHERE pnu = lot.pnu LIMIT 1) fact ON true
  LEFT JOIN LATERAL (SELECT won_per_m2 FROM land_price WHERE pnu = lot.pnu ORDER BY year DESC, month DESC LIMIT 1) price ON true
  LEFT JOIN LATERAL (
    SELECT id, approval_date, use_class, bool_or(under_construction) OVER () AS has_works
    FROM building WHERE pnu = lot.pnu AND retired_on IS NULL
    ORDER BY under_construction, floor_area_m2 DESC NULLS LAST, id LIMIT 1) largest ON true
  LEFT JOIN LATERAL slope_at(lot.point) slope ON true
  ORDER BY lot.point
  ON CONFLICT (pnu) DO UPDATE SET (${NAMES.join()}) = (${columnsOf("excluded")})
  WHERE (${columnsOf("known")}) IS DISTINCT FROM (${columnsOf("excluded")})`;

export const deriveParcels: Step = {
  title: "Deriving parcels",
  async run(context) {
    const { rows } = await context.db.query<{ code: string }>(
      `SELECT code FROM unnest($1::text[]) AS dong (code),
       LATERAL (SELECT FROM parcel_source WHERE in_dong(pnu, dong.code) ORDER BY pnu LIMIT 1) any_lot WHERE code <> ''`,
      [context.changedDongs("parcels", "prices", "buildings")],
    );
    for (const { code } of rows) await context.db.query(WRITE_DONG, [code]);
  },
};
