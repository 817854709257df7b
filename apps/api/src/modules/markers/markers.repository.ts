import { Injectable } from "@nestjs/common";
import type { MarkersQuery } from "@piljido/domain";
import { readFeatureCollection } from "../../common/index.js";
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
  prepared(query: MarkersQuery, isSalesOnly: boolean): Promise<Buffer> {
    const sql = new SqlValues();
    return this.collect(
      `SELECT feature FROM marker WHERE ${isSalesOnly ? "" : "NOT"} is_sales_only AND ${placeConditions(query, sql)}`,
      sql,
    );
  }

  filtered(query: MarkersQuery): Promise<Buffer> {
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

  /** Markers are so short that sending each as a row costs more than joining them in SQL. */
  private collect(features: string, { values }: SqlValues): Promise<Buffer> {
    return readFeatureCollection(
      this.database,
      `SELECT string_agg(feature, ',') AS feature FROM (${features}) features HAVING count(*) > 0`,
      values,
    );
  }
}
