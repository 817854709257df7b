import { Injectable } from "@nestjs/common";
import type { DealsQuery, IsoDate } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { SqlValues } from "../../infra/database/sql-values.js";
import { dealConditions } from "./deal-filter.js";
import { newestDealsSql, type DealRow } from "./deal-row.js";

/** Conditions on columns that `deal` has and `zone_deal` lacks. */
function detailConditions(
  { placement, onMap, areaMin, areaMax }: DealsQuery,
  sql: SqlValues,
): string[] {
  return [
    placement && `placement = ANY (${sql.add(placement)})`,
    onMap !== undefined && (onMap ? "on_map" : "NOT on_map"),
    areaMin !== undefined && `area_m2 >= ${sql.add(areaMin)}`,
    areaMax !== undefined && `area_m2 <= ${sql.add(areaMax)}`,
  ].filter((condition) => typeof condition === "string");
}

/** A FROM and WHERE for the matching rows, named `d`. An index holds each list in its order. */
function sourceOf(query: DealsQuery, sql: SqlValues): string {
  const { pnu, dong, zoneId } = query;
  const details = detailConditions(query, sql);
  const from = (table: string, ...conditions: string[]) =>
    `FROM ${table} d WHERE ${[...conditions, ...dealConditions(query, sql)].join(" AND ")}`;
  if (!zoneId)
    return from(
      "deal",
      `d.${pnu ? "pnu" : "dong_code"} = (SELECT current_code(${sql.add(pnu ?? dong)}))`,
      ...details,
    );
  const zone = sql.add(zoneId);
  return from(
    "zone_deal",
    `d.zone_id = coalesce((SELECT zone_id FROM zone_alias WHERE alias = ${zone}), ${zone})`,
    details.length > 0
      ? `EXISTS (SELECT FROM deal WHERE id = d.id AND ${details.join(" AND ")})`
      : "true",
  );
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
    const source = sourceOf(query, sql);
    return this.database.one(
      `SELECT (SELECT count(*) ${source}) AS total,
         ${newestDealsSql(`${source} AND ${follows}`, sql.add(limit), query.dong ? "dong_code" : "pnu")} AS rows`,
      sql.values,
    );
  }
}
