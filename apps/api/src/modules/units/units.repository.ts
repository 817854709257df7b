import { Injectable } from "@nestjs/common";
import { UNIT_PROPERTY_TYPES } from "@piljido/domain";
import type { JeonseRatioQuery, PropertyType, UnitDto } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { newestDealsSql, type DealRow } from "../deals/deal-row.js";
import { RATIO_RULE } from "./jeonse-ratio.js";
import type { RegisteredArea, TradedArea } from "./unit-sizes.js";

interface LotAreas {
  pnu: string;
  complexName: string | null;
  typeByBuilding: PropertyType | null;
  traded: TradedArea[];
  registered: RegisteredArea[];
}

/** No row for a lot of which nothing is known. */
const LOT = `(
  SELECT code AS pnu FROM current_code($1) AS code
  WHERE EXISTS (SELECT FROM parcel WHERE pnu = code) OR EXISTS (SELECT FROM deal WHERE pnu = code)
    OR EXISTS (SELECT FROM unit WHERE pnu = code)) lot`;

/** A villa has at most five floors of homes, above one for parking. */
const VILLA_FLOORS = 6;

const AREAS = `
  SELECT lot.pnu,
    coalesce(
      (SELECT building_name FROM deal WHERE pnu = lot.pnu AND building_name IS NOT NULL ORDER BY contract_date DESC, id DESC LIMIT 1),
      (SELECT mode() WITHIN GROUP (ORDER BY complex_name COLLATE "C") FROM unit WHERE pnu = lot.pnu)) AS "complexName",
    (SELECT CASE WHEN max(floors_above) > ${VILLA_FLOORS} THEN 'apartment' WHEN max(floors_above) > 0 THEN 'villa' END
     FROM building WHERE pnu = lot.pnu AND retired_on IS NULL AND use_class = 'multiUnit') AS "typeByBuilding",
    (SELECT coalesce(json_agg(traded), '[]') FROM (
      SELECT property_type AS type, area_m2 AS area, count(*) AS total,
        count(*) FILTER (WHERE deal_type = 'sale') AS sale,
        count(*) FILTER (WHERE deal_type = 'jeonse') AS jeonse,
        count(*) FILTER (WHERE deal_type = 'monthly') AS monthly,
        count(*) FILTER (WHERE is_canceled) AS canceled
      FROM deal WHERE pnu = lot.pnu AND property_type = ANY ($2::property_type[]) AND area_m2 > 0
      GROUP BY 1, 2) traded) AS traded,
    (SELECT coalesce(json_agg(registered), '[]') FROM (
      SELECT property_type AS type, area_m2 AS area, units, low_share_m2 AS "lowShare", high_share_m2 AS "highShare", prices
      FROM unit_size WHERE pnu = lot.pnu) registered) AS registered
  FROM ${LOT}`;

/** The window ends at the dong's newest loaded contract, so that a pause in loading does not empty it. */
const RECENT = `
  FROM deal d WHERE d.pnu = lot.pnu AND d.property_type = $2 AND d.area_m2 BETWEEN $3 AND $4
    AND NOT (d.is_canceled OR d.is_share OR d.is_bulk) AND d.price_won > 0
    AND d.contract_date > (
      SELECT (contract_date - interval '${RATIO_RULE.months} months')::date FROM deal
      WHERE dong_code = left(lot.pnu, 10) ORDER BY contract_date DESC LIMIT 1)`;

/** A renewal's rise is capped by law, so it would make a new deposit look safer than it is. */
const RATIO_DEALS = `
  SELECT ${newestDealsSql(`${RECENT} AND d.deal_type = 'sale'`, RATIO_RULE.maximumDeals)} AS sales,
    ${newestDealsSql(`${RECENT} AND d.deal_type = 'jeonse' AND (d.lease @> '{"isRenewal": true}') IS NOT TRUE`, RATIO_RULE.maximumDeals)} AS leases
  FROM ${LOT}`;

@Injectable()
export class UnitsRepository {
  constructor(private readonly database: Database) {}

  areas(pnu: string): Promise<LotAreas | undefined> {
    return this.database.first(AREAS, [pnu, UNIT_PROPERTY_TYPES]);
  }

  ratioDeals(
    pnu: string,
    { type, areaMin, areaMax }: JeonseRatioQuery,
  ): Promise<{ sales: DealRow[]; leases: DealRow[] } | undefined> {
    return this.database.first(RATIO_DEALS, [pnu, type, areaMin, areaMax]);
  }

  unit(id: string): Promise<UnitDto | undefined> {
    return this.database.first(
      `SELECT id, pnu, complex_name AS "complexName", block AS dong, ho, area_m2 AS "areaM2",
         land_share_m2 AS "landShareM2", official_prices AS "officialPrices"
       FROM unit WHERE id = $1`,
      [id],
    );
  }
}
