import { Injectable } from "@nestjs/common";
import type {
  ContractorDto,
  Page,
  PageQuery,
  ZoneDistrictDto,
  ZoneDto,
  ZoneFacts,
  ZoneLayerQuery,
  ZonesQuery,
  ZoneSummaryDto,
} from "@piljido/domain";
import { featureSql, readFeatureCollection } from "../../common/index.js";
import { Database } from "../../infra/database/database.js";
import type { Reader } from "../../infra/database/reader.js";
import { SqlValues } from "../../infra/database/sql-values.js";
import { zoneCondition } from "./zone-filter.js";
import {
  BADGE_FIELDS,
  pageRange,
  positionedPage,
  readZonePage,
  summaryFields,
  ZONE_TABLES,
} from "./zone-row.js";

type WorkedOut =
  | "stageTime"
  | "permitArea"
  | "regulations"
  | "regulationDetails"
  | "transferMayBeRestricted"
  | "entitlement";

export interface ZoneRow {
  zone: Omit<ZoneDto, WorkedOut | keyof ZoneFacts>;
  facts: ZoneFacts;
  dong: string | null;
  peerMedianDays: number | null;
  peerCount: number;
}

const DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 512;
const DEFAULT_ZOOM = 16;

@Injectable()
export class ZonesRepository {
  constructor(private readonly database: Database) {}

  list(query: ZonesQuery): Promise<Page<ZoneSummaryDto>> {
    const sql = new SqlValues();
    return readZonePage(this.database, query, sql, {
      where: zoneCondition(query, sql),
    });
  }

  layer({
    bbox,
    zoom = DEFAULT_ZOOM,
    ...filter
  }: ZoneLayerQuery): Promise<Buffer> {
    const sql = new SqlValues();
    const halfPixel = sql.add(DEGREES_PER_PIXEL_AT_ZOOM_0 / 2 ** (zoom + 1));
    const inView = bbox
      ? `coalesce(z.geom, z.point) && ST_MakeEnvelope(${bbox.map((edge) => sql.add(edge)).join()})`
      : "coalesce(z.geom, z.point) IS NOT NULL";
    return readFeatureCollection(
      this.database,
      `SELECT ${featureSql(`coalesce(ST_Simplify(z.geom, ${halfPixel}, true), z.point)`, `json_build_object(${BADGE_FIELDS})`)}
       FROM ${ZONE_TABLES} WHERE ${inView} AND ${zoneCondition(filter, sql)}
       ORDER BY z.outline_m2 DESC NULLS LAST, z.id`,
      sql.values,
    );
  }

  contractors(query: PageQuery): Promise<Page<ContractorDto>> {
    return this.choices("contractor", "name, zones", query);
  }

  districts(query: PageQuery): Promise<Page<ZoneDistrictDto>> {
    return this.choices("district", "sido, name, zones", query);
  }

  private async choices<Item>(
    filter: "contractor" | "district",
    columns: string,
    query: PageQuery,
  ): Promise<Page<Item>> {
    const { offset, size } = pageRange(query);
    const found = await this.database.one<{ items: Item[]; total: number }>(
      `SELECT (SELECT coalesce(max(place), 0) FROM zone_choice WHERE filter = $1) AS total, coalesce(json_agg(item), '[]') AS items
       FROM (SELECT ${columns} FROM zone_choice WHERE filter = $1 AND place > $2 ORDER BY place LIMIT $3) item`,
      [filter, offset, size],
    );
    return positionedPage(found, offset);
  }

  async currentId(reader: Reader, alias: string): Promise<string | undefined> {
    const row = await reader.first<{ zone_id: string }>(
      "SELECT zone_id FROM zone_alias WHERE alias = $1",
      [alias],
    );
    return row?.zone_id;
  }

  detail(reader: Reader, id: string): Promise<ZoneRow> {
    return reader.one<ZoneRow>(
      `SELECT json_build_object(${summaryFields()},
           'polygon', ST_AsGeoJSON(z.geom, 6, 0)::json,
           'bbox', CASE WHEN z.geom IS NOT NULL THEN ARRAY[ST_XMin(z.geom), ST_YMin(z.geom), ST_XMax(z.geom), ST_YMax(z.geom)] END,
           'stageDates', z.stage_dates, 'parcelCount', coalesce(a.parcel_count, 0), 'parcelCoveragePct', a.coverage_pct,
           'deterioration', a.deterioration, 'avgAgeYears', a.avg_age_years,
           'smallParcels', a.small_parcels, 'smallParcelPct', a.small_parcels -> 'pct',
           'roadAccess', a.road_access, 'roadAccessPct', a.road_access -> 'pct',
           'landPermits', p.permits, 'dealCounts', h.deal_counts, 'trends', coalesce(h.trends, '[]')) AS zone,
         z.facts, z.place_name AS dong, peers.median_days AS "peerMedianDays", coalesce(peers.zones, 0) AS "peerCount"
       FROM ${ZONE_TABLES}
       LEFT JOIN zone_history h ON h.zone_id = z.id
       LEFT JOIN zone_permits p ON p.zone_id = z.id
       LEFT JOIN zone_stage_time peers ON (peers.method, peers.stage) = (z.method, z.stage)
       WHERE z.id = $1`,
      [id],
    );
  }
}
