import { METROPOLITAN_SIDO_CODES } from "@piljido/domain";

const BULK_SALE_SIZE = 5;
const FIRST_METROPOLITAN_DAY = "2006-01-01";

/** Deals give areas to two or four decimals, and so do the registers. */
const UNIT_AREA_TOLERANCE_M2 = 0.01;

const COPIED =
  `dong_code, property_type, deal_type, contract_date, price_won, monthly_rent_won, area_m2, land_area_m2,
  is_share, is_canceled, canceled_on, confirmed_on, dong_name, lot, floor, block, building_name, build_year,
  building_use, zoning, land_category`.split(/,\s+/);

/** An unknown floor fits any. Each case is an index range, which matters in a complex of 10,000 units. */
const UNITS_OF_FLOOR = `
  SELECT pnu, area_m2, block, 1 AS units, id, land_share_m2 FROM unit WHERE floor = located.floor
  UNION ALL
  SELECT pnu, area_m2, nullif(block, ''), units, id, land_share_m2 FROM unit_pool WHERE is_floorless = (located.floor IS NOT NULL)`;

const IS_LIVE_SALE = "deal_type = 'sale' AND NOT is_canceled";

const isAmongSales = (least: string) =>
  `located.pnu IS NOT NULL AND ${IS_LIVE_SALE} AND sales_on_lot >= ${least}`;

/** An unchanged deal can only have joined a bulk sale or left one, which each changed deal of its day may have been part of. */
const MAY_DIFFER = `is_changed IS NOT FALSE OR ${isAmongSales(`${BULK_SALE_SIZE} - changed_in_day`)}`;

const DERIVED = {
  pnu: "located.pnu",
  on_map: "(SELECT true FROM parcel WHERE pnu = located.pnu) IS NOT NULL",
  placement:
    "CASE WHEN located.pnu IS NULL THEN 'unplaced' WHEN lot_form = 'full' THEN 'reported' ELSE 'inferred' END",
  evidence: "evidence",
  unplaced_reason: `CASE WHEN located.pnu IS NOT NULL THEN NULL
    WHEN dong_code = '' THEN 'unknownDong'
    WHEN lot_form = 'none' THEN 'noLot'
    WHEN lot_form = 'unreadable' THEN 'unreadableLot'
    ELSE coalesce(unplaced_reason, 'tooFewFacts') END`,
  is_direct: "is_direct IS TRUE",
  is_bulk: isAmongSales(`${BULK_SALE_SIZE}`),
  unit_id: "fitting.unit_id",
  land_share_m2: "coalesce(located.land_share_m2, fitting.land_share_m2)",
  lease: `CASE WHEN deal_type <> 'sale' THEN jsonb_build_object(
    'startMonth', lease_start, 'endMonth', lease_end, 'isRenewal', is_renewal, 'usedRenewalRight', used_renewal_right,
    'previousDepositWon', previous_deposit_won, 'previousMonthlyRentWon', previous_rent_won) END`,
};

/** Every column of `deal` but its id. */
export const PUBLISHED_COLUMNS = [...COPIED, ...Object.keys(DERIVED)];

const locatedDeals = (days: string) => `
  SELECT *, count(*) FILTER (WHERE ${IS_LIVE_SALE}) OVER (PARTITION BY pnu, contract_date) AS sales_on_lot FROM (
    SELECT source.*, placed.evidence, placed.unplaced_reason,
      coalesce(moved_lot.new_code, nullif(dong_code, '') || lot_key, placed.pnu)::code AS pnu,
      source.id = ANY(day.ids) AS is_changed, cardinality(day.ids) AS changed_in_day
    FROM (${days}) day (code, date, ids)
    CROSS JOIN LATERAL (SELECT * FROM deal_source WHERE dong_code = day.code AND contract_date = day.date OFFSET 0) source
    LEFT JOIN LATERAL (SELECT new_code FROM lot_successor WHERE old_code = dong_code || lot_key OFFSET 0) moved_lot ON true
    LEFT JOIN LATERAL (
      SELECT * FROM deal_placement WHERE lot_form <> 'full' AND deal_id = source.id OFFSET 0) placed ON true
    WHERE withdrawn_on IS NULL AND (dong_code <> '' OR (SELECT id FROM doubled_deal WHERE id = source.id) IS NULL)
      AND (contract_date >= '${FIRST_METROPOLITAN_DAY}'
      OR place_key !~ '^(${METROPOLITAN_SIDO_CODES.join("|")}|서울|인천|경기)')) shown`;

/** What `deal` should hold, of the rows that may differ on some days. `days` is a query for rows of `changed_day`. */
export function publishedDeals(days: string): string {
  return `SELECT id, ${COPIED.join()}, ${Object.entries(DERIVED)
    .map(([name, value]) => `${value} AS ${name}`)
    .join()}
    FROM (SELECT * FROM (${locatedDeals(days)}) located WHERE ${MAY_DIFFER} ORDER BY pnu, contract_date) located
    LEFT JOIN LATERAL (
      SELECT * FROM (
        SELECT CASE WHEN sum(unit.units) = 1 THEN min(unit.id) END AS unit_id,
          CASE WHEN count(unit.land_share_m2) = count(*) AND min(unit.land_share_m2) = max(unit.land_share_m2)
            THEN min(unit.land_share_m2) END AS land_share_m2
        FROM (${UNITS_OF_FLOOR}) unit
        WHERE unit.pnu = located.pnu
          AND unit.area_m2 > located.area_m2 - ${UNIT_AREA_TOLERANCE_M2} + 1e-6
          AND unit.area_m2 < located.area_m2 + ${UNIT_AREA_TOLERANCE_M2} - 1e-6
          AND (unit.block = located.block) IS NOT FALSE
        OFFSET 0) units
      WHERE located.property_type >= 'apartment' AND located.pnu IS NOT NULL OFFSET 0) fitting ON true`;
}
