import { Injectable } from "@nestjs/common";
import type { ZoneSummaryDto } from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { newestDealsSql, type DealRow } from "../deals/deal-row.js";
import { summaryFields, ZONE_TABLES } from "../zones/zone-row.js";

const ZONE = `
  SELECT json_build_object(${summaryFields()}) AS zone FROM ${ZONE_TABLES}
  WHERE z.id = coalesce((SELECT zone_id FROM zone_alias WHERE alias = $1), $1)`;

const LATEST_SALE = `SELECT ${newestDealsSql(
  "FROM deal d WHERE d.pnu = $1 AND d.deal_type = 'sale' AND NOT (d.is_canceled OR d.is_share)",
  1,
)} -> 0 AS sale`;

@Injectable()
export class ShareRepository {
  constructor(private readonly database: Database) {}

  zone(id: string): Promise<{ zone: ZoneSummaryDto } | undefined> {
    return this.database.first(ZONE, [id]);
  }

  latestSale(pnu: string): Promise<{ sale: DealRow | null }> {
    return this.database.one(LATEST_SALE, [pnu]);
  }

  publication(): Promise<{ isSample: boolean }> {
    return this.database.one(`SELECT is_sample AS "isSample" FROM publication`);
  }
}
