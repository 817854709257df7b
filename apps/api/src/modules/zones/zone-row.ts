import type { Page, PageQuery, ZoneSummaryDto } from "@piljido/domain";
import { decodeCursor, encodeCursor, pageSize } from "../../common/index.js";
import type { Reader } from "../../infra/database/reader.js";
import type { SqlValues } from "../../infra/database/sql-values.js";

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

/** SQL over `ZONE_TABLES`. */
export interface ZoneSelection {
  where: string;
  /** Gives each zone a rank, which equals share. */
  rankBy?: string;
  /** Stands in for the stored popularity. */
  popularity?: string;
}

export async function readZonePage<Item extends ZoneSummaryDto>(
  reader: Reader,
  query: PageQuery,
  sql: SqlValues,
  { where, rankBy, popularity }: ZoneSelection,
): Promise<Page<Item>> {
  const { offset, size } = pageRange(query);
  const found = await reader.one<{ items: Item[]; total: number }>(
    `WITH matching AS (
       SELECT z.id, z.sido, z.district, z.name, rank() OVER (${rankBy ? `ORDER BY ${rankBy}` : ""})
       FROM ${ZONE_TABLES} WHERE ${where}),
     page AS (
       SELECT id, rank, row_number() OVER (ORDER BY rank, sido COLLATE "C" DESC, district COLLATE "C", name COLLATE "C", id) AS place
       FROM matching ORDER BY place OFFSET ${sql.add(offset)} LIMIT ${sql.add(size)})
     SELECT (SELECT count(*) FROM matching) AS total,
       coalesce(json_agg(json_build_object(${summaryFields(popularity)}${rankBy ? ", 'rank', page.rank" : ""}) ORDER BY place), '[]') AS items
     FROM ${ZONE_TABLES} JOIN page ON page.id = z.id`,
    sql.values,
  );
  return positionedPage(found, offset);
}
