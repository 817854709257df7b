import { Injectable } from "@nestjs/common";
import type { ParcelDto } from "@piljido/domain";
import { boxAroundSql, metersBetweenSql } from "../../common/index.js";
import { Database } from "../../infra/database/database.js";
import { LINK_FIELDS } from "../zones/zone-row.js";
import { HISTORY, type HistoryRow } from "./history.sql.js";

const STATION_REACH_M = 2000;
const MAX_STATIONS = 5;

type Register = Pick<ParcelDto, "buildings" | "otherTenants">;

interface ParcelRow
  extends
    HistoryRow,
    Omit<
      ParcelDto,
      keyof Register | "lotLabel" | "address" | "roadFrontage" | "history"
    > {
  regionName: string | null;
  roadFrontageCode: number | null;
  register: Register;
}

const PLANS = `
  SELECT coalesce(json_agg(json_build_object('code', plan_code, 'name', name, 'relation', relation)
    ORDER BY array_position('{inside,partlyInside,adjoining}', relation), plan_code), '[]')
  FROM land_plan WHERE pnu = p.pnu`;

const ASSESSED_PRICES = `
  SELECT coalesce(json_agg(yearly ORDER BY year), '[]')
  FROM (
    SELECT DISTINCT ON (year) year, won_per_m2 AS "wonPerM2"
    FROM land_price WHERE pnu = p.pnu ORDER BY year, month DESC) yearly`;

const ZONES = `
  SELECT min(z.id) FILTER (WHERE link.is_label) AS label,
    coalesce(json_agg(json_build_object(${LINK_FIELDS})
      ORDER BY link.is_label DESC, z.is_live DESC, z.area_m2, z.id), '[]') AS links
  FROM parcel_zone link JOIN zone z ON z.id = link.zone_id
  WHERE link.pnu = p.pnu`;

const STATIONS = `
  SELECT coalesce(json_agg(near ORDER BY meters, name), '[]')
  FROM (
    SELECT s.name, array_to_string(s.lines, ' · ') AS line, s.lines, meters, ST_Y(s.point) AS lat, ST_X(s.point) AS lng
    FROM station s, ${metersBetweenSql("p.point", "s.point")} meters
    WHERE s.point && ${boxAroundSql("p.point", STATION_REACH_M)} AND meters <= ${STATION_REACH_M}
    ORDER BY meters, s.name LIMIT ${MAX_STATIONS}) near`;

// A deal from before the building names its predecessor, and the ministry calls a nameless one "(37-16)".
const NAME = `coalesce(
  first_unit.complex_name,
  (SELECT building_name
    FROM (SELECT building_name, contract_date FROM deal WHERE pnu = p.pnu ORDER BY contract_date DESC, id DESC LIMIT 20) newest
    WHERE building_name !~ '^[(산0-9)-]+$' AND contract_date::text >= coalesce(p.approval_date, '') COLLATE "C"
    GROUP BY 1 ORDER BY count(*) DESC, 1 LIMIT 1),
  largest.name)`;

const PARCEL = `
  SELECT p.pnu, left(p.pnu, 10) AS "dongCode", r.name AS "regionName", r.sido, r.place_name AS "dongName",
    ${NAME} AS name,
    coalesce(largest.road_address,
      (SELECT min(road_address) FROM building WHERE pnu = p.pnu AND retired_on IS NULL)) AS "roadAddress",
    ST_Y(p.point) AS lat, ST_X(p.point) AS lng, ST_AsGeoJSON(p.geom, 6)::json AS geometry,
    p.retired_on AS "retiredOn", p.land_category AS "landCategory",
    p.area_m2 AS "areaM2", p.area_is_registered AS "areaIsRegistered",
    p.zoning AS "landUse", p.second_zoning AS "secondLandUse", p.actual_use AS "actualUse", p.terrain, p.shape,
    p.road_frontage_code AS "roadFrontageCode", p.slope_deg AS "slopeDeg",
    (${PLANS}) AS plans, (${ASSESSED_PRICES}) AS "assessedPrices", (${STATIONS}) AS "nearestStations",
    p.building_id AS "buildingId", parcel_buildings(p.pnu) AS register,
    zones.label AS "zoneId", zones.links AS zones,
    first_unit.id IS NOT NULL AS "hasUnits",
    ${HISTORY},
    coalesce((SELECT off_map FROM dong_summary WHERE dong_code = left(p.pnu, 10)), 0) AS "offMapDealsInDong"
  FROM parcel p
  LEFT JOIN region r ON r.code = left(p.pnu, 10)
  LEFT JOIN building largest ON largest.id = p.building_id
  LEFT JOIN LATERAL (SELECT id, complex_name FROM unit WHERE pnu = p.pnu ORDER BY floor, area_m2, id LIMIT 1) first_unit ON true
  CROSS JOIN LATERAL (${ZONES}) zones
  WHERE p.pnu = (SELECT current_code($1))`;

@Injectable()
export class ParcelsRepository {
  constructor(private readonly database: Database) {}

  find(pnu: string): Promise<ParcelRow | undefined> {
    return this.database.first<ParcelRow>(PARCEL, [pnu]);
  }
}
