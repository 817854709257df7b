import type { Queryable } from "@piljido/database";
import { ZONE_THRESHOLDS, type IsoDate } from "@piljido/domain";
import { IS_PRICED_SALE } from "../figures/history.js";
import type { Home, ModelledType, Sale } from "./features.js";

const MAX_SALES_OF_A_TYPE = 30_000;
const MAX_SALES_AROUND_A_DAY = 200;
/** A building of unknown use passes for a house up to this floor and lot area. */
const MAX_PRESUMED_HOUSE_M2 = 330;

/**
 * 재개발 with a disclosed plan, from designation until its homes are gone, and with its parcels loaded.
 * The law fixes appraisals on the day of implementation approval, so from then on that day must be known.
 */
const ESTIMATED_PARCELS = `
  SELECT zone_id, pnu, fixed_on FROM zone JOIN zone_analysis ON zone_id = id JOIN parcel_zone USING (zone_id),
    CAST(jsonb_path_query_first(stage_dates, '$[*] ? (@.stage == "implementationApproved")') ->> 'date' AS date) fixed_on
  WHERE is_live AND method = 'redevelopment' AND total_households IS NOT NULL AND is_mapped
    AND (stage IN ('designated', 'association') OR stage IN ('implementationApproved', 'dispositionApproved') AND fixed_on IS NOT NULL)`;

/** A lot on a zone's edge may belong to it, and then sells at its premium. The margin is about 10 m. */
const IS_CLEAR_OF_ZONES = `NOT EXISTS (SELECT FROM zone WHERE status <> 'canceled' AND ST_DWithin(zone.geom, p.point, 1e-4))`;

/** Sales around a live project without an outline may lie inside it, and carry its premium. A degree is taken as 100 km. */
const NEAR_UNDRAWN_ZONES = `
  SELECT pnu FROM zone JOIN parcel ON ST_DWithin(parcel.geom, zone.point, sqrt(coalesce(zone.area_m2, ${ZONE_THRESHOLDS.minAreaM2})) / 1e5)
  WHERE is_live AND zone.geom IS NULL`;

const SOLD_HOMES = `
  SELECT d.id, d.pnu, d.dong_code, contract_date AS date, price_won AS "priceWon", build_year AS "buildYear", floor, is_direct AS "isDirect",
    CASE WHEN property_type = 'villa' THEN 'villa' ELSE 'detached' END AS type,
    CASE WHEN property_type = 'villa' THEN area_m2 ELSE land_area_m2 END AS "areaM2",
    CASE WHEN property_type = 'villa' THEN land_share_m2 ELSE area_m2 END AS "otherAreaM2"
  FROM deal d WHERE ${IS_PRICED_SALE} AND on_map AND price_won > 0 AND property_type IN ('villa', 'detached', 'multiFamily')`;

const middle = (value: string) =>
  `percentile_disc(0.5) WITHIN GROUP (ORDER BY ${value})`;

/** Adds what is known of each home's lot. */
const withLots = (homes: string) => `
  SELECT home.*, round(ST_X(flat)) AS x, round(ST_Y(flat)) AS y, p.area_m2 AS "lotM2", slope_deg AS "slopeDeg", won_per_m2 AS "landWonPerM2",
    (SELECT sum(floor_area_m2 ORDER BY id) FROM building WHERE pnu = p.pnu AND retired_on IS NULL) AS "lotFloorAreaM2",
    (SELECT ST_Distance(point::geography, p.point::geography, false) FROM station ORDER BY point <-> p.point LIMIT 1) AS "stationMeters",
    (SELECT ${middle("(official_prices -> -1 ->> 'won')::float8 / area_m2")} FROM unit
     WHERE home.type = 'villa' AND pnu = p.pnu AND area_m2 BETWEEN "areaM2" * 0.9 AND "areaM2" * 1.1) AS "officialWonPerM2"
  FROM (${homes}) home JOIN parcel p USING (pnu), ST_Transform(p.point, 5179) flat
  WHERE "areaM2" > 0`;

/** Two years of sales outside live zones, in the districts that have zones. A hash of the id draws the sample. */
export async function readTrainingSales(
  db: Queryable,
  end: IsoDate,
): Promise<Sale[]> {
  const { rows } = await db.query<Sale>(
    `${withLots(`
       SELECT * FROM (
         SELECT sold.*, row_number() OVER (PARTITION BY type ORDER BY md5(id)) AS drawn
         FROM (SELECT DISTINCT left(unnest(dong_codes), 5) AS code FROM zone_analysis) district
         JOIN (${SOLD_HOMES}) sold ON in_dong(sold.dong_code, district.code) AND date > $1::date - 730
         WHERE NOT EXISTS (SELECT FROM parcel_zone WHERE pnu = sold.pnu AND is_label)
           AND sold.pnu NOT IN (${NEAR_UNDRAWN_ZONES})) outside
       WHERE drawn <= ${MAX_SALES_OF_A_TYPE}`)} AND ${IS_CLEAR_OF_ZONES} ORDER BY id`,
    [end],
  );
  return rows;
}

/** The nearest sales of a home's type and district, outside zones and within half a year of its day. */
export async function readSalesAround(
  db: Queryable,
  { type, pnu, date }: Home,
): Promise<Sale[]> {
  const { rows } = await db.query<Sale>(
    withLots(`
      SELECT sold.* FROM (${SOLD_HOMES}) sold JOIN parcel p USING (pnu)
      WHERE dong_code = ANY (ARRAY(SELECT code FROM region WHERE in_dong(code, left($2, 5))))
        AND type = $1 AND date BETWEEN $3::date - 183 AND $3::date + 183 AND ${IS_CLEAR_OF_ZONES}
      ORDER BY ST_Distance(p.point, (SELECT point FROM parcel WHERE pnu = $2)), id LIMIT ${MAX_SALES_AROUND_A_DAY}`),
    [type, pnu, date],
  );
  return rows;
}

/** Sales on estimated lots that meet a condition, each dated as its appraisal would be. */
export async function readZoneSales(
  db: Queryable,
  since: IsoDate,
  condition: string,
) {
  const { rows } = await db.query<
    Sale & {
      id: string;
      zone_id: string;
      priceLevel: number;
      fixedOn: IsoDate | null;
    }
  >(
    withLots(`
      SELECT sold.*, zone_id, coalesce(price_level, 1) AS "priceLevel", CASE WHEN price_level IS NOT NULL THEN valued_on END AS "fixedOn"
      FROM zone_estimate JOIN (${SOLD_HOMES}) sold USING (pnu) WHERE type = property_type::text AND date >= $1 AND ${condition}`),
    [since],
  );
  return rows.map(({ fixedOn, ...sale }) => ({
    ...sale,
    date: fixedOn ?? sale.date,
  }));
}

/** For each parcel of the estimated zones, its house or its villa's middle unit. */
export async function readZoneHomes(
  db: Queryable,
  type: ModelledType,
  day: IsoDate,
) {
  const { rows } = await db.query<Home & { zone_id: string; isFixed: boolean }>(
    `${withLots(`
      SELECT zone_id, p.pnu, coalesce(fixed_on, $1) AS date, fixed_on IS NOT NULL AS "isFixed", NULL::smallint AS floor, false AS "isDirect",
        coalesce(dealt.build_year, b.approval_year) AS "buildYear", kind.*
      FROM (${ESTIMATED_PARCELS}) member JOIN parcel p USING (pnu) LEFT JOIN building b ON b.id = p.building_id,
      LATERAL (
        SELECT mode() WITHIN GROUP (ORDER BY property_type) AS type, ${middle("area_m2")} AS area_m2,
          ${middle("land_share_m2 / nullif(area_m2, 0)")} AS land_per_m2, ${middle("build_year")} AS build_year
        FROM deal WHERE pnu = p.pnu AND property_type <> 'land'
          AND extract(year FROM contract_date) >= coalesce(b.approval_year, 0)) dealt,
      LATERAL (
        SELECT ${middle("area_m2")} AS area_m2, ${middle("land_share_m2 / nullif(area_m2, 0)")} AS land_per_m2 FROM unit WHERE pnu = p.pnu) units,
      LATERAL (
        SELECT 'villa' AS type, area AS "areaM2", area * coalesce(units.land_per_m2, dealt.land_per_m2) AS "otherAreaM2"
        FROM coalesce(units.area_m2, dealt.area_m2) area
        WHERE coalesce(dealt.type = 'villa', b.use_class = 'multiUnit' AND b.floors_above <= 5)
          AND (area > b.floor_area_m2 / 2) IS NOT TRUE -- a lease of the whole building is no unit
        UNION ALL
        SELECT 'detached', p.area_m2, b.floor_area_m2
        WHERE coalesce(dealt.type IN ('detached', 'multiFamily'), b.use_class = 'house',
          units.area_m2 IS NULL AND b.is_strata IS NOT TRUE AND p.land_category = '대'
            AND b.floor_area_m2 <= ${MAX_PRESUMED_HOUSE_M2} AND p.area_m2 <= ${MAX_PRESUMED_HOUSE_M2})) kind
      WHERE p.retired_on IS NULL AND kind.type = $2`)} ORDER BY zone_id, pnu`,
    [day, type],
  );
  return rows;
}
