import type { Queryable } from "@piljido/database";
import type { AuditTable } from "./table.js";

type Row = AuditTable["rows"][number];

export async function auditDeals(db: Queryable): Promise<AuditTable[]> {
  const byType = await db.query<Row>(
    `SELECT property_type AS type, count(*) AS deals, count(*) FILTER (WHERE is_canceled) AS canceled,
       count(*) FILTER (WHERE placement = 'reported') AS reported, count(*) FILTER (WHERE placement = 'inferred') AS inferred,
       count(*) FILTER (WHERE placement = 'unplaced') AS unplaced, count(*) FILTER (WHERE on_map) AS "on the map"
     FROM deal GROUP BY 1 ORDER BY 1`,
  );
  const byReason = await db.query<Row>(
    "SELECT unplaced_reason AS reason, count(*) AS deals FROM deal WHERE placement = 'unplaced' GROUP BY 1 ORDER BY 2 DESC",
  );
  return [
    { title: "All deals", rows: byType.rows },
    { title: "Why deals are unplaced", rows: byReason.rows },
  ];
}
