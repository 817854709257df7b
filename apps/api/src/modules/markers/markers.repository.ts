import { Injectable } from "@nestjs/common";
import type { MarkersQuery } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { SqlValues } from "../../infra/database/sql-values.js";

/** The index compares coarse boxes, so the coordinates decide at an edge. */
function placeConditions(
  { bbox, zoneOnly }: MarkersQuery,
  sql: SqlValues,
): string {
  const [west, south, east, north] = bbox.map((edge) => sql.add(edge));
  // As a subquery the box is opaque to the planner, which then keeps one plan for every view.
  return `point && (SELECT ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326))
    AND lng >= ${west} AND lng < ${east} AND lat > ${south} AND lat <= ${north}
    ${zoneOnly ? "AND zone_id IS NOT NULL" : ""}`;
}

@Injectable()
export class MarkersRepository {
  constructor(private readonly database: Database) {}

  /** The features that the loader wrote, for every property type and year. */
  prepared(query: MarkersQuery, isSalesOnly: boolean): Promise<string> {
    const sql = new SqlValues();
    return this.collect(
      `SELECT feature FROM marker WHERE ${isSalesOnly ? "" : "NOT"} is_sales_only AND ${placeConditions(query, sql)}`,
      sql,
    );
  }

  filtered(query: MarkersQuery): Promise<string> {
    const { types, dealTypes, from, to } = query;
    const sql = new SqlValues();
    const conditions = [
      from && `year >= ${sql.add(from)}`,
      to && `year <= ${sql.add(to)}`,
      dealTypes && `deal_type = ANY (${sql.add(dealTypes)}::deal_type[])`,
      types && `property_type = ANY (${sql.add(types)}::property_type[])`,
      placeConditions(query, sql),
    ].filter((condition) => typeof condition === "string");
    return this.collect(
      `SELECT marker_feature(pnu, min(zone_id), min(lng), min(lat),
         max(price), sum(deal_count), max(newest_rank), max(confirmed_on)) AS feature
       FROM marker_summary WHERE ${conditions.join(" AND ")} GROUP BY pnu`,
      sql,
    );
  }

  private async collect(
    features: string,
    { values }: SqlValues,
  ): Promise<string> {
    const { list } = await this.database.one<{ list: string | null }>(
      `SELECT string_agg(feature, ',') AS list FROM (${features}) features`,
      values,
    );
    return `{"type":"FeatureCollection","features":[${list ?? ""}]}`;
  }
}
