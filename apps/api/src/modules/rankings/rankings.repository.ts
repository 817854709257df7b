import { Injectable } from "@nestjs/common";
import { PROPERTY_TYPES, STAGES } from "@piljido/domain";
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
  readZonePage,
  ZONE_TABLES,
  type ZoneSelection,
} from "../zones/zone-row.js";

const ofTypes = (
  type: string,
  { types = [...PROPERTY_TYPES] }: RankingQuery,
  sql: SqlValues,
) => `${type} = ANY (${sql.add(types)})`;

const RANKINGS: Record<
  RankingTab,
  (query: RankingQuery, sql: SqlValues) => ZoneSelection
> = {
  popularity(query, sql) {
    const popularity = query.types
      ? `(SELECT coalesce(sum(value::integer), 0) FROM jsonb_each(m.sales_by_type) WHERE ${ofTypes("key", query, sql)})`
      : "m.popularity";
    return {
      where: `m.popularity IS NOT NULL AND ${popularity} > 0`,
      rankBy: `${popularity} DESC`,
      popularity,
    };
  },
  price: (query, sql) => ({
    where:
      ofTypes("m.price ->> 'propertyType'", query, sql) +
      (query.basis ? ` AND m.price ->> 'basis' = ${sql.add(query.basis)}` : ""),
    rankBy: "m.price -> 'wonPerPyeong' DESC",
  }),
  investment: (query, sql) => ({
    where: ofTypes("m.investment ->> 'propertyType'", query, sql),
    rankBy: "m.investment -> 'won' DESC",
  }),
  reconstruction: (_query, sql) => ({
    where: "z.method = 'reconstruction'",
    rankBy: `z.status <> 'active', array_position(${sql.add(STAGES)}::text[], z.stage) DESC, z.stage_date, z.total_households DESC NULLS LAST`,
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
      `SELECT m.price ->> 'propertyType' AS "propertyType", m.price ->> 'basis' AS basis, count(*) AS zones
       FROM ${ZONE_TABLES} WHERE ${ofTypes("m.price ->> 'propertyType'", query, sql)} AND ${zoneCondition(query, sql)}
       GROUP BY 1, 2 ORDER BY zones DESC, 1, 2`,
      sql.values,
    );
  }

  async windowEnd(reader: Reader): Promise<IsoDate | null> {
    return (
      await reader.one<{ day: IsoDate | null }>(
        "SELECT max(window_end) AS day FROM zone_market",
      )
    ).day;
  }
}
