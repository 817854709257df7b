import { Injectable } from "@nestjs/common";
import type {
  IsoDate,
  NewDealKind,
  NewDealsQuery,
  ZoneLink,
} from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { SqlValues } from "../../infra/database/sql-values.js";
import { dealConditions } from "../deals/deal-filter.js";
import { DEAL_JSON, type DealRow } from "../deals/deal-row.js";
import { zoneCondition } from "../zones/zone-filter.js";
import { LINK_FIELDS } from "../zones/zone-row.js";

interface Found {
  rows: { deal: DealRow; zone: ZoneLink }[];
  total: number;
  previousDate: IsoDate | null;
}

const OF_KIND: Record<NewDealKind, string> = {
  reconstruction: "z.method = 'reconstruction'",
  redevelopment: "z.method IS DISTINCT FROM 'reconstruction'",
};

@Injectable()
export class NewDealsRepository {
  constructor(private readonly database: Database) {}

  /** A deal in nested zones is listed once, under the smallest that matches. */
  list(
    kind: NewDealKind,
    query: NewDealsQuery,
    after: readonly [IsoDate, string] | null,
    limit: number,
  ): Promise<Found> {
    const sql = new SqlValues();
    const day = `${sql.add(query.date)}::date`;
    const zoneMatches = `${OF_KIND[kind]} AND ${zoneCondition(query, sql)}`;
    const dealMatches = ["true", ...dealConditions(query, sql)].join(" AND ");
    const follows = after
      ? `(contract_date, id) < (${sql.add(after[0])}::date, ${sql.add(after[1])})`
      : "true";
    return this.database.one<Found>(
      `WITH matching AS (
         SELECT d.id, d.contract_date, smallest.zone_id FROM deal d,
         LATERAL (
           SELECT zone_id FROM parcel_zone JOIN zone z ON z.id = zone_id
           WHERE pnu = d.pnu AND ${zoneMatches} ORDER BY z.outline_m2, z.id LIMIT 1) smallest
         WHERE d.on_map AND d.confirmed_on = ${day} AND ${dealMatches}),
       page AS (SELECT * FROM matching WHERE ${follows} ORDER BY contract_date DESC, id DESC LIMIT ${sql.add(limit)})
       SELECT (SELECT count(*) FROM matching) AS total,
         (SELECT confirmed_on FROM zone_deal_day d
          WHERE confirmed_on < ${day} AND ${dealMatches} AND (zone_id IN (SELECT id FROM zone z WHERE ${zoneMatches})) IS TRUE
          ORDER BY confirmed_on DESC LIMIT 1) AS "previousDate",
         coalesce(json_agg(json_build_object('deal', ${DEAL_JSON}, 'zone', json_build_object(${LINK_FIELDS}))
           ORDER BY d.contract_date DESC, d.id DESC), '[]') AS rows
       FROM page JOIN deal d USING (id) JOIN zone z ON z.id = page.zone_id`,
      sql.values,
    );
  }
}
