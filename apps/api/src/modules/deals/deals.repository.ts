import { Injectable } from "@nestjs/common";
import type { DealsQuery, IsoDate } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { SqlValues } from "../../infra/database/sql-values.js";
import { dealConditions } from "./deal-filter.js";
import { newestDealsSql, type DealRow } from "./deal-row.js";

function conditionsOf(query: DealsQuery, sql: SqlValues): string[] {
  const { pnu, dong, zoneId, placement, onMap, areaMin, areaMax } = query;
  const zone = zoneId && sql.add(zoneId);
  return [
    pnu && `d.pnu = (SELECT current_code(${sql.add(pnu)}))`,
    dong && `d.dong_code = (SELECT current_code(${sql.add(dong)}))`,
    zone &&
      `d.pnu IN (
        SELECT pnu FROM parcel_zone
        WHERE zone_id = coalesce((SELECT zone_id FROM zone_alias WHERE alias = ${zone}), ${zone}))`,
    placement && `d.placement = ANY (${sql.add(placement)})`,
    onMap !== undefined && (onMap ? "d.on_map" : "NOT d.on_map"),
    areaMin !== undefined && `d.area_m2 >= ${sql.add(areaMin)}`,
    areaMax !== undefined && `d.area_m2 <= ${sql.add(areaMax)}`,
    ...dealConditions(query, sql),
  ].filter((condition) => typeof condition === "string");
}

@Injectable()
export class DealsRepository {
  constructor(private readonly database: Database) {}

  list(
    query: DealsQuery,
    after: [IsoDate, string] | null,
    limit: number,
  ): Promise<{ total: number; rows: DealRow[] }> {
    const sql = new SqlValues();
    const follows = after
      ? `(d.contract_date, d.id) < (${sql.add(after[0])}::date, ${sql.add(after[1])}::code)`
      : "true";
    // No index holds a zone's deals in order, so they are read once for both the count and the page.
    return this.database.one(
      `WITH matching AS ${query.zoneId ? "" : "NOT"} MATERIALIZED (
         SELECT id, contract_date FROM deal d WHERE ${conditionsOf(query, sql).join(" AND ")})
       SELECT (SELECT count(*) FROM matching) AS total,
         ${newestDealsSql(`FROM matching d WHERE ${follows}`, sql.add(limit))} AS rows`,
      sql.values,
    );
  }
}
