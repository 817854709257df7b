import { Injectable } from "@nestjs/common";
import type { Period, PropertyType } from "@piljido/domain";
import { boxAroundSql, metersBetweenSql } from "../../common/index.js";
import type { Reader } from "../../infra/database/reader.js";
import { DEAL_JSON, listedDealSql, type DealRow } from "../deals/deal-row.js";
import { MAX_SALES, MAX_SALES_PER_NEIGHBOUR, RULE } from "./rule.js";
import type { LotFacts, Subject } from "./subject.js";

interface SaleRow {
  deal: DealRow;
  pnu: string;
  areaM2: number;
  lat: number;
  lng: number;
  meters: number;
}

// A deal from before the building's approval was for whatever stood there earlier.
const latestDeal = (condition: string) => `(
  SELECT json_build_object('propertyType', d.property_type, 'zoning', d.zoning,
    'areaM2', nullif(CASE WHEN d.is_share THEN NULL WHEN d.property_type >= 'apartment' THEN d.area_m2 ELSE d.land_area_m2 END, 0))
  FROM deal d
  WHERE d.pnu = p.pnu AND ${condition} AND d.property_type = coalesce($2, d.property_type)
    AND d.contract_date::text >= coalesce(p.approval_date, '') COLLATE "C"
  ORDER BY d.contract_date DESC, d.id DESC LIMIT 1)`;

/** Best first. A canceled or share sale still tells the type, but shares of land are sold under buildings too. */
const TELLING_DEALS = [
  "d.deal_type = 'sale' AND NOT (d.is_canceled OR d.is_share)",
  "d.deal_type <> 'sale'",
  "d.property_type <> 'land'",
];

const LOT = `
  SELECT p.pnu, p.area_m2 AS "areaM2", p.zoning, p.land_category AS "landCategory", p.actual_use AS "actualUse",
    (SELECT json_build_object('useClass', use_class, 'useName', use_name, 'isStrata', is_strata)
      FROM building WHERE id = p.building_id) AS building,
    coalesce(${TELLING_DEALS.map(latestDeal).join(", ")}) AS deal,
    EXISTS (SELECT FROM parcel_zone WHERE pnu = p.pnu AND is_label) AS "inRenewalZone",
    (SELECT max(newest_contract_date) FROM dong_summary WHERE in_dong(dong_code, left(p.pnu, 5))) AS "newestContractDate"
  FROM parcel p
  WHERE p.pnu = (SELECT current_code($1))`;

const SOLD_IN_BOX = `
  SELECT DISTINCT sold.*
  FROM unnest(ARRAY(SELECT generate_series(date_part('year', $2::date)::integer, date_part('year', $3::date)::integer))) AS sale_year,
    unnest(ARRAY(SELECT generate_series(strip_of(ST_YMin(box)), strip_of(ST_YMax(box))))) AS strip,
    LATERAL (
      SELECT pnu, lng, lat FROM marker_summary
      WHERE deal_type = 'sale' AND property_type = $4 AND year = sale_year AND strip_of(lat) = strip
        AND lng BETWEEN ST_XMin(box) AND ST_XMax(box) AND lat BETWEEN ST_YMin(box) AND ST_YMax(box)
        AND (zone_id IS NOT NULL) = $7 OFFSET 0) sold`;

/** What the index of a lot's deals can tell, so that the table is read only for sales of the right size. */
const SIMILAR_SALES = `
  SELECT pnu, id, contract_date, priced_area(d, true) AS area_m2 FROM deal d
  WHERE pnu = near.pnu AND contract_date BETWEEN (SELECT $2::date) AND (SELECT $3::date)
    AND property_type = $4 AND deal_type = 'sale' AND NOT is_canceled AND NOT is_bulk
    AND abs(priced_area(d, true) - $5) * 100 <= $5 * ${RULE.sizeTolerancePct}
  ORDER BY contract_date DESC, id DESC OFFSET 0`;

// Most lots had no such sale, so the search starts from the markers' summary. Taken nearest first, it ends once it has enough.
const salesWithin = (radiusM: number) => `
  SELECT ${DEAL_JSON} AS deal, d.pnu, chosen.area_m2 AS "areaM2", ST_Y(lot.point) AS lat, ST_X(lot.point) AS lng, chosen.meters
  FROM (
    SELECT sale.*, near.meters
    FROM (
      SELECT sold.pnu, ${metersBetweenSql("subject.point", "ST_Point(lng, lat, 4326)")} AS meters
      FROM (SELECT point, ${boxAroundSql("point", radiusM)} AS box FROM parcel WHERE pnu = $1 OFFSET 0) subject,
        LATERAL (${SOLD_IN_BOX}) sold
      ORDER BY meters OFFSET 0) near,
    LATERAL (
      SELECT sized.* FROM (${SIMILAR_SALES}) sized, ${listedDealSql("sized")} d
      WHERE ($6::text IS NULL OR coalesce(d.zoning, (SELECT zoning FROM parcel WHERE pnu = d.pnu)) = $6)
        AND (near.pnu <> $1 OR price_basis(d.property_type, true) = 'exclusiveArea')
        AND (d.property_type <> 'land' OR coalesce(d.land_category, (SELECT land_category FROM parcel WHERE pnu = d.pnu))
          = (SELECT land_category FROM parcel WHERE pnu = $1))
      ORDER BY sized.contract_date DESC, sized.id DESC
      LIMIT CASE WHEN near.pnu = $1 THEN ${MAX_SALES} ELSE ${MAX_SALES_PER_NEIGHBOUR} END) sale
    WHERE near.meters <= ${radiusM}
    ORDER BY near.meters, sale.contract_date DESC, sale.id LIMIT ${MAX_SALES}) chosen
  CROSS JOIN ${listedDealSql("chosen")} d JOIN parcel lot ON lot.pnu = d.pnu
  ORDER BY chosen.meters, d.contract_date DESC, d.id`;

@Injectable()
export class ComparablesRepository {
  lot(
    reader: Reader,
    pnu: string,
    type: PropertyType | undefined,
  ): Promise<LotFacts | undefined> {
    return reader.first<LotFacts>(LOT, [pnu, type]);
  }

  /** Nearest first. A unit's own complex counts; a whole property's own sales do not. */
  sales(
    reader: Reader,
    pnu: string,
    subject: Subject,
    { from, to }: Period,
    radiusM: number,
  ): Promise<SaleRow[]> {
    return reader.query<SaleRow>(salesWithin(radiusM), [
      pnu,
      from,
      to,
      subject.propertyType,
      subject.areaM2,
      subject.zoning,
      subject.inRenewalZone,
    ]);
  }
}
