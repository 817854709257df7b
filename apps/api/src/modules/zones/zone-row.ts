import type {
  Page,
  PageQuery,
  ZoneFilter,
  ZoneSummaryDto,
} from "@piljido/domain";
import { decodeCursor, encodeCursor, pageSize } from "../../common/index.js";
import type { Reader } from "../../infra/database/reader.js";
import type { SqlValues } from "../../infra/database/sql-values.js";
import { isTallied } from "./zone-filter.js";

export const ZONE_TABLES = `zone z
  LEFT JOIN zone_analysis a ON a.zone_id = z.id
  LEFT JOIN zone_market m ON m.zone_id = z.id`;

/** These three are arguments for json_build_object, over `ZONE_TABLES`. */
export const LINK_FIELDS = `'id', z.id, 'name', z.name, 'projectType', z.project_type, 'method', z.method,
  'stage', z.stage, 'status', z.status`;

export const BADGE_FIELDS = `${LINK_FIELDS},
  'lat', round(ST_Y(z.point) * 1e6) / 1e6::float8, 'lng', round(ST_X(z.point) * 1e6) / 1e6::float8, 'areaM2', z.area_m2,
  'investmentScaleWon', m.investment -> 'won', 'deteriorationPct', a.deterioration -> 'pct', 'beingCleared', z.being_cleared`;

export const summaryFields = (popularity = "m.popularity") => `${BADGE_FIELDS},
  'sido', z.sido, 'district', z.district, 'hasOutline', z.geom IS NOT NULL, 'stageDate', z.stage_date,
  'contractor', nullif(array_to_string(z.contractors, ', '), ''), 'contractors', z.contractors,
  'totalHouseholds', z.total_households, 'generalSaleUnits', z.general_sale_units, 'memberSaleUnits', z.member_sale_units,
  'pricePerPyeong', m.price, 'investmentScale', m.investment, 'popularityScore', ${popularity}`;

/** Zone lists are short, so their cursors hold a position. */
export function pageRange(query: PageQuery): { offset: number; size: number } {
  return {
    offset: decodeCursor(query.cursor, ["int"])?.[0] ?? 0,
    size: pageSize(query),
  };
}

export function positionedPage<Item>(
  { items, total }: { items: Item[]; total: number },
  offset: number,
): Page<Item> {
  const next = offset + items.length;
  return {
    items,
    total,
    nextCursor: next < total ? encodeCursor([next]) : null,
  };
}

/** Stands in for `ZONE_TABLES` where zones are only counted: each row is for `zones` of them. */
export function countedZones(filter: ZoneFilter): string {
  return isTallied(filter)
    ? "zone_tally z, LATERAL (SELECT z.popularity, z.sales_by_type, z.price, z.investment) m"
    : `${ZONE_TABLES}, (SELECT 1 AS zones) one`;
}

const BY_NAME = `z.sido COLLATE "C" DESC, z.district COLLATE "C", z.name COLLATE "C"`;

/** SQL over `ZONE_TABLES`. */
export interface ZoneSelection {
  where: string;
  /** Gives each zone a rank, which equals share. With the zone's id, it should match an index. */
  rankBy?: string;
  /** Stands in for the stored popularity. */
  popularity?: string;
}

export async function readZonePage<Item extends ZoneSummaryDto>(
  reader: Reader,
  query: ZoneFilter & PageQuery,
  sql: SqlValues,
  { where, rankBy, popularity }: ZoneSelection,
): Promise<Page<Item>> {
  const { offset, size } = pageRange(query);
  const order = rankBy ?? BY_NAME;
  const found = await reader.one<{ items: Item[]; total: number }>(
    `WITH reached AS (
       SELECT z.id, rank() OVER (ORDER BY ${order}), row_number() OVER (ORDER BY ${order}, z.id) AS place
       FROM ${ZONE_TABLES}
       WHERE z.id = ANY (ARRAY(SELECT z.id FROM ${ZONE_TABLES} WHERE ${where} ORDER BY ${order}, z.id LIMIT ${sql.add(offset + size)})))
     SELECT (SELECT coalesce(sum(zones), 0) FROM ${countedZones(query)} WHERE ${where}) AS total,
       coalesce(json_agg(json_build_object(${summaryFields(popularity)}${rankBy ? ", 'rank', rank" : ""}) ORDER BY place), '[]') AS items
     FROM ${ZONE_TABLES} JOIN reached ON reached.id = z.id WHERE place > ${sql.add(offset)}`,
    sql.values,
  );
  return positionedPage(found, offset);
}
