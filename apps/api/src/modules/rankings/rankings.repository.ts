import { Injectable } from "@nestjs/common";
import { STAGES } from "@piljido/domain";
import type {
  IsoDate,
  Page,
  RankingDto,
  RankingQuery,
  RankingTab,
} from "@piljido/domain";
import type { Reader } from "../../infra/database/reader.js";
import { SqlValues } from "../../infra/database/sql-values.js";
import { zoneCondition } from "../zones/zone-filter.js";
import {
  countedZones,
  readZonePage,
  type ZoneSelection,
} from "../zones/zone-row.js";

const ofTypes = (type: string, { types }: RankingQuery, sql: SqlValues) =>
  types ? `${type} = ANY (${sql.add(types)})` : "true";

const RANKINGS: Record<
  RankingTab,
  (query: RankingQuery, sql: SqlValues) => ZoneSelection
> = {
  popularity(query, sql) {
    const popularity =
      query.types
        ?.map(
          (type) =>
            `coalesce((m.sales_by_type -> ${sql.add(type)})::integer, 0)`,
        )
        .join(" + ") ?? "m.popularity";
    return {
      where: `m.popularity IS NOT NULL AND ${popularity} > 0`,
      rankBy: `${popularity} DESC`,
      popularity,
    };
  },
  price: ({ propertyType, basis }, sql) => ({
    where: `m.price ->> 'propertyType' = ${sql.add(propertyType)} AND m.price ->> 'basis' = ${sql.add(basis)}`,
    rankBy: "m.price -> 'wonPerPyeong' DESC",
  }),
  investment: (query, sql) => ({
    where: `m.investment IS NOT NULL AND ${ofTypes("m.investment ->> 'propertyType'", query, sql)}`,
    rankBy: "m.investment -> 'won' DESC",
  }),
  reconstruction: () => ({
    where: "z.method = 'reconstruction'",
    rankBy: `z.status <> 'active', array_position('{${STAGES.join()}}'::text[], z.stage) DESC, z.stage_date, z.total_households DESC NULLS LAST`,
  }),
};

@Injectable()
export class RankingsRepository {
  page(
    reader: Reader,
    tab: RankingTab,
    query: RankingQuery,
  ): Promise<Page<RankingDto["items"][number]>> {
    const sql = new SqlValues();
    const ranking = RANKINGS[tab](query, sql);
    return readZonePage(reader, query, sql, {
      ...ranking,
      where: `${ranking.where} AND ${zoneCondition(query, sql)}`,
    });
  }

  priceGroups(
    reader: Reader,
    query: RankingQuery,
  ): Promise<RankingDto["groups"]> {
    const sql = new SqlValues();
    return reader.query(
      `SELECT m.price ->> 'propertyType' AS "propertyType", m.price ->> 'basis' AS basis, sum(zones) AS zones
       FROM ${countedZones(query)} WHERE m.price IS NOT NULL AND ${ofTypes("m.price ->> 'propertyType'", query, sql)} AND ${zoneCondition(query, sql)}
       GROUP BY 1, 2 ORDER BY zones DESC, 1, 2`,
      sql.values,
    );
  }

  /** Every zone's window ends on the same day. */
  async windowEnd(reader: Reader): Promise<IsoDate | undefined> {
    const row = await reader.first<{ day: IsoDate }>(
      "SELECT window_end AS day FROM zone_market LIMIT 1",
    );
    return row?.day;
  }
}
