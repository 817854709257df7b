import type { Queryable } from "@piljido/database";
import type { DealType } from "@piljido/domain";
import { inFetches } from "../sql/cursor.js";
import { byIndex } from "../sql/temp-table.js";
import type { Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";

const PARCELS_PER_BATCH = 5000;

/** Six decimals, as the API sends them, so that a marker's cell is the same on both sides. */
const rounded = (coordinate: string) => `round(${coordinate} * 1e6) / 1e6`;

const siteOf = (pnu: string) => `LATERAL (
  SELECT ${rounded("ST_X(point)")} AS lng, ${rounded("ST_Y(point)")} AS lat,
    (SELECT min(zone_id) FROM parcel_zone WHERE pnu = ${pnu} AND is_label) AS zone_id
  FROM parcel WHERE pnu = ${pnu} OFFSET 0)`;

const PRICE = `concat(CASE WHEN is_canceled OR is_share THEN 0 ELSE 1 END,
  ',"contractDate":', to_json(contract_date),
  CASE WHEN is_canceled THEN ',"priceTag":"canceled"' WHEN is_share THEN ',"priceTag":"share"' END,
  ',"dealType":"', deal_type, '","propertyType":"', property_type, '","priceWon":', price_won,
  ',"monthlyRentWon":' || monthly_rent_won)`;

interface StaleLot {
  pnu: string;
  /** Its summaries of earlier years still hold, as do those of other deal types. */
  first_year: number;
  deal_types: DealType[];
}

const STALE_LOTS =
  "json_to_recordset($2) AS lot (pnu text, first_year integer, deal_types deal_type[])";

const SUMMARIES = `
  SELECT lot.pnu, deal_type, property_type, year, lng, lat, ST_Point(lng, lat, 4326), zone_id,
    deal_count, newest_rank, newest_confirmed_on, ${PRICE}
  FROM ${STALE_LOTS}, ${siteOf("lot.pnu")} site, LATERAL (
    SELECT DISTINCT ON (deal_type, property_type, year) deal_type, property_type, year,
      contract_date, price_won, monthly_rent_won, is_canceled, is_share,
      count(*) OVER same_row AS deal_count,
      max(2 * (contract_date - '1900-01-01') + (NOT is_canceled)::integer) OVER same_row AS newest_rank,
      max(confirmed_on) OVER same_row AS newest_confirmed_on
    FROM (SELECT *, date_part('year', contract_date)::smallint AS year FROM deal
      WHERE pnu = lot.pnu AND contract_date >= make_date(first_year, 1, 1) AND deal_type = ANY(deal_types)) deal
    WINDOW same_row AS (PARTITION BY deal_type, property_type, year)
    ORDER BY deal_type, property_type, year, is_canceled OR is_share, contract_date DESC, is_canceled, id DESC) latest`;

const FEATURES = `
  SELECT lot.pnu, is_sales_only, made.* FROM (VALUES (true), (false)) AS selection (is_sales_only), LATERAL (
    SELECT pnu FROM unnest($1::text[]) AS pnu WHERE is_sales_only IS NOT NULL OFFSET 0) lot, LATERAL (
    SELECT min(zone_id), ST_Point(min(lng), min(lat), 4326), min(lng), min(lat),
      marker_feature(lot.pnu, min(zone_id), min(lng), min(lat), max(price), sum(deal_count), max(newest_rank), max(confirmed_on))
    FROM marker_summary WHERE pnu = lot.pnu AND (deal_type = 'sale' OR NOT is_sales_only) HAVING count(*) > 0) made`;

async function redoParcels(db: Queryable, lots: StaleLot[]): Promise<void> {
  const pnus = lots.map(({ pnu }) => pnu);
  await syncRows(
    db,
    {
      table: "marker_summary",
      keys: ["pnu", "deal_type", "property_type", "year"],
      values: [
        "lng",
        "lat",
        "point",
        "zone_id",
        "deal_count",
        "newest_rank",
        "confirmed_on",
        "price",
      ],
      wanted: SUMMARIES,
      scope: `known.pnu = ANY($1) AND EXISTS (
        SELECT FROM ${STALE_LOTS} WHERE lot.pnu = known.pnu AND known.year >= first_year AND known.deal_type = ANY(deal_types))`,
    },
    [pnus, JSON.stringify(lots)],
  );
  await syncRows(
    db,
    {
      table: "marker",
      keys: ["pnu", "is_sales_only"],
      values: ["zone_id", "point", "lng", "lat", "feature"],
      wanted: FEATURES,
      scope: "known.pnu = ANY($1::text[])",
    },
    [pnus],
  );
}

export const deriveMarkers: Step = {
  title: "Summing up markers",
  async run(context) {
    const { db } = context;
    // PostGIS sorts points along a Hilbert curve, so neighbours are written to the same pages.
    const stale = inFetches<StaleLot>(
      db,
      `SELECT pnu, min(first_year) AS first_year, json_agg(deal_type) AS deal_types FROM (
         SELECT pnu, date_part('year', since)::integer AS first_year, unnest(deal_types) AS deal_type FROM changed_deal_parcel
         UNION ALL
         SELECT pnu, 1, unnest(enum_range(NULL::deal_type)) FROM unnest($1::text[]) AS dong (code), LATERAL (
           SELECT * FROM marker WHERE dong.code <> '' AND in_dong(pnu, dong.code) AND NOT is_sales_only OFFSET 0) marked,
           ${siteOf("marked.pnu")} site
         WHERE (marked.lng, marked.lat, marked.zone_id) IS DISTINCT FROM (site.lng, site.lat, site.zone_id)
           OR strpos(marked.feature, marked.pnu) = 0) stale
       GROUP BY pnu ORDER BY (SELECT point FROM parcel WHERE pnu = stale.pnu)`,
      PARCELS_PER_BATCH,
      [context.changedDongs("parcels", "zones")],
    );
    for await (const lots of stale)
      await byIndex(db, () => redoParcels(db, lots));
  },
};
