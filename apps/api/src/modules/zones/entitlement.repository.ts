import { Injectable } from "@nestjs/common";
import { ASSUMED_RATE_PCT, lotLabelOf } from "@piljido/domain";
import type {
  Entitlement,
  EntitlementEstimateDto,
  Page,
  PageQuery,
  SalePremium,
} from "@piljido/domain";
import type { Reader } from "../../infra/database/reader.js";
import { pageRange, positionedPage } from "./zone-row.js";

type Unlabelled<Item> = Omit<Item, "lotLabel"> & { placeName: string | null };

function labelled<Row extends { pnu: string; placeName: string | null }>({
  placeName,
  ...row
}: Row) {
  return { ...row, lotLabel: lotLabelOf(placeName, row.pnu) };
}

/** An appraisal times the 비례율 of zone $1. */
const entitled = (won: string) =>
  `round(${won} * (SELECT coalesce((facts ->> 'proportionalRatePct')::float8, ${ASSUMED_RATE_PCT}) FROM zone WHERE id = $1) / 100)::bigint`;

/** Found by their lots, a zone's sales lie on a few neighbouring pages of one index. */
const PREMIUMS = `
  SELECT d.id AS "dealId", d.pnu, d.property_type AS "propertyType", d.contract_date AS "contractDate", d.price_won AS "priceWon",
    ${entitled("appraisal_won")} AS "estimatedWon", d.price_won - ${entitled("appraisal_won")} AS "premiumWon"
  FROM (
    SELECT id, pnu, property_type, contract_date, price_won FROM deal
    WHERE pnu = ANY (ARRAY(SELECT pnu FROM zone_estimate WHERE zone_id = $1)) AND deal_type = 'sale'
      AND contract_date > (SELECT (window_end - interval '1 year')::date FROM zone_market WHERE zone_id = $1) OFFSET 0) d
  JOIN zone_sale_appraisal ON zone_id = $1 AND deal_id = d.id`;

@Injectable()
export class EntitlementRepository {
  async estimates(
    reader: Reader,
    zoneId: string,
    query: PageQuery & { pnu?: string },
  ): Promise<Page<EntitlementEstimateDto>> {
    const { offset, size } = pageRange(query);
    const { items, total } = await reader.one<{
      items: Unlabelled<EntitlementEstimateDto>[];
      total: number;
    }>(
      `WITH matching AS (
         SELECT * FROM (SELECT *, rank() OVER (ORDER BY appraisal_won DESC) FROM zone_estimate WHERE zone_id = $1) ranked
         WHERE $2::text IS NULL OR pnu = (SELECT current_code($2))),
       latest AS MATERIALIZED (
         SELECT DISTINCT ON (pnu) pnu, "premiumWon" FROM (${PREMIUMS}) sale ORDER BY pnu, "contractDate" DESC, "dealId" DESC)
       SELECT (SELECT count(*) FROM matching) AS total, coalesce(json_agg(item ORDER BY rank, pnu), '[]') AS items FROM (
         SELECT zone_id AS "zoneId", pnu, (SELECT place_name FROM region WHERE code = left(pnu, 10)) AS "placeName",
           property_type AS "propertyType", property_type = 'villa' AS "perUnit", rank, appraisal_won AS "appraisalWon",
           ${entitled("appraisal_won")} AS "estimatedWon", ${entitled("low_won")} AS "lowWon", ${entitled("high_won")} AS "highWon",
           "premiumWon", valued_on AS "asOf", area_m2 AS "areaM2"
         FROM (SELECT * FROM matching ORDER BY rank, pnu OFFSET $3 LIMIT $4) page
         LEFT JOIN latest USING (pnu)) item`,
      [zoneId, query.pnu ?? null, offset, size],
    );
    return positionedPage({ items: items.map(labelled), total }, offset);
  }

  async premiums(reader: Reader, zoneId: string): Promise<SalePremium[]> {
    const rows = await reader.query<Unlabelled<SalePremium>>(
      `SELECT *, (SELECT place_name FROM region WHERE code = left(pnu, 10)) AS "placeName"
       FROM (${PREMIUMS}) sale ORDER BY "contractDate" DESC, "dealId" DESC`,
      [zoneId],
    );
    return rows.map(labelled);
  }

  accuracy(reader: Reader): Promise<Entitlement["accuracy"]> {
    return reader.query(
      `SELECT property_type AS "propertyType", median_error_pct AS "medianErrorPct",
         baseline_error_pct AS "baselineErrorPct", tested_sales AS "testedSales", passes
       FROM appraisal_model ORDER BY property_type DESC`,
    );
  }
}
