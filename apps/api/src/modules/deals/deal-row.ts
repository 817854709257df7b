import {
  pricePerPyeong,
  type DealDto,
  type Page,
  type PriceBasis,
} from "@piljido/domain";
import { toPage } from "../../common/index.js";

export interface DealRow extends Omit<DealDto, "pricesPerPyeong"> {
  pricedAreas: { basis: PriceBasis; areaM2: number }[] | null;
}

/** A `DealRow` as JSON, from a row of `deal` named `d`. */
export const DEAL_JSON = `json_build_object(
  'id', d.id, 'pnu', d.pnu, 'dongCode', nullif(d.dong_code, ''), 'dongName', d.dong_name,
  'reportedLot', d.lot, 'unitId', d.unit_id, 'propertyType', d.property_type, 'dealType', d.deal_type,
  'contractDate', d.contract_date, 'priceWon', d.price_won,
  'depositWon', CASE WHEN d.deal_type <> 'sale' THEN d.price_won END, 'monthlyRentWon', d.monthly_rent_won,
  'areaM2', d.area_m2, 'landAreaM2', d.land_area_m2, 'landShareM2', d.land_share_m2,
  'pricedAreas', (
    SELECT json_agg(json_build_object('basis', priced.basis, 'areaM2', priced.area_m2) ORDER BY priced.is_main DESC)
    FROM priced_areas(d) priced),
  'floor', d.floor, 'block', d.block, 'buildingName', d.building_name, 'buildYear', d.build_year,
  'buildingUse', d.building_use, 'zoning', d.zoning, 'landCategory', d.land_category, 'lease', d.lease,
  'isShare', d.is_share, 'isDirect', d.is_direct, 'isBulk', d.is_bulk, 'confirmedAt', d.confirmed_on,
  'status', CASE WHEN d.is_canceled THEN 'canceled' ELSE 'active' END, 'canceledAt', d.canceled_on,
  'placement', d.placement, 'evidence', d.evidence, 'unplacedReason', d.unplaced_reason, 'onMap', d.on_map)`;

export function toDealDto({ pricedAreas, ...deal }: DealRow): DealDto {
  return {
    ...deal,
    pricesPerPyeong: (pricedAreas ?? []).map(({ basis, areaM2 }) => ({
      basis,
      won: pricePerPyeong(deal.priceWon, areaM2),
    })),
  };
}

/** The column that leads an index of deals in their order. */
type ListedBy = "pnu" | "dong_code";

/**
 * A FROM item for the deal that a row of a list names. Ids are hashes, so the primary key has each on a page of its own.
 * Asked for as a range, it is found in the list's index, beside the others.
 */
export function listedDealSql(row: string, by: ListedBy = "pnu"): string {
  return `LATERAL (
    SELECT * FROM deal WHERE ${by} = ${row}.${by} AND (contract_date, id) <= (${row}.contract_date, ${row}.id)
    ORDER BY contract_date DESC, id DESC LIMIT 1)`;
}

/**
 * An SQL expression for the newest `DealRow`s of `source`, a FROM and WHERE over `deal d`.
 * Only keys are sorted, so that the table is not read for rows beyond the limit.
 */
export function newestDealsSql(
  source: string,
  limit: string | number,
  by: ListedBy = "pnu",
): string {
  return `(
    SELECT coalesce(json_agg(${DEAL_JSON} ORDER BY d.contract_date DESC, d.id DESC), '[]')
    FROM (SELECT d.${by}, d.contract_date, d.id ${source} ORDER BY d.contract_date DESC, d.id DESC LIMIT ${limit}) newest,
      ${listedDealSql("newest", by)} d)`;
}

export function toDealPage(
  rows: DealRow[],
  total: number,
  size: number,
): Page<DealDto> {
  return toPage(rows.map(toDealDto), total, size, (last) => [
    last.contractDate,
    last.id,
  ]);
}
