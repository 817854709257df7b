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
import { isTallied, zoneCondition } from "../zones/zone-filter.js";
import { LINK_FIELDS } from "../zones/zone-row.js";

interface Found {
  rows: { deal: DealRow; zone: ZoneLink }[];
  total: number;
  previousDate: IsoDate | null;
}

const DAYS_TO_LOOK_BACK = 365;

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
    const zoneMatches = zoneCondition(query, sql);
    const ofKind = `d.in_reconstruction = ${sql.add(kind === "reconstruction")}`;
    const dealMatches = [ofKind, ...dealConditions(query, sql)].join(" AND ");
    const matching = `zone_deal d JOIN zone z ON z.id = d.zone_id WHERE ${zoneMatches} AND ${dealMatches}`;
    const ofDay = `${matching} AND confirmed_on = ${day}`;
    const follows = after
      ? `(d.contract_date, d.id) < (${sql.add(after[0])}::date, ${sql.add(after[1])})`
      : "true";
    const tallied = isTallied(query)
      ? `(SELECT sum(deals) FROM new_deal_tally d WHERE confirmed_on = ${day} AND ${dealMatches} AND EXISTS (
           SELECT FROM jsonb_to_recordset(zones) AS z (stage text, status text, project_type text, method text) WHERE ${zoneMatches}))`
      : "NULL";
    return this.database.one<Found>(
      `WITH page AS (
         SELECT DISTINCT d.contract_date, d.id FROM ${ofDay} AND ${follows}
         ORDER BY d.contract_date DESC, d.id DESC LIMIT ${sql.add(limit)})
       SELECT coalesce(${tallied}, (SELECT count(DISTINCT d.id) FROM ${ofDay})) AS total,
         (SELECT confirmed_on FROM ${matching} AND confirmed_on < ${day}
            AND confirmed_on > (SELECT confirmed_on FROM zone_deal d WHERE ${ofKind} AND confirmed_on < ${day} ORDER BY 1 DESC LIMIT 1) - ${DAYS_TO_LOOK_BACK}
          ORDER BY confirmed_on DESC LIMIT 1) AS "previousDate",
         coalesce(json_agg(json_build_object('deal', ${DEAL_JSON}, 'zone', link)
           ORDER BY d.contract_date DESC, d.id DESC), '[]') AS rows
       FROM page JOIN deal d USING (id), LATERAL (
         SELECT json_build_object(${LINK_FIELDS}) AS link FROM ${ofDay} AND d.contract_date = page.contract_date AND d.id = page.id
         ORDER BY z.outline_m2, z.id LIMIT 1) smallest`,
      sql.values,
    );
  }
}
