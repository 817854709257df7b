import type { ZoneFilter } from "@piljido/domain";
import type { SqlValues } from "../../infra/database/sql-values.js";

/** A condition on a row of `zone` named `z`. A zone whose count is unknown is in no range. */
export function zoneCondition(filter: ZoneFilter, sql: SqlValues): string {
  const { stages, statuses, projectTypes, contractors } = filter;
  const range = (column: string, least?: number, most?: number) => [
    least !== undefined && `z.${column} >= ${sql.add(least)}`,
    most !== undefined && `z.${column} <= ${sql.add(most)}`,
  ];
  return [
    stages ? `z.stage = ANY (${sql.add(stages)})` : "z.stage <> 'completed'",
    statuses
      ? `z.status = ANY (${sql.add(statuses)})`
      : "z.status <> 'canceled'",
    projectTypes &&
      `ARRAY[z.project_type, z.method] && ${sql.add(projectTypes)}`,
    contractors && `z.contractors && ${sql.add(contractors)}`,
    ...range("total_households", filter.householdsMin, filter.householdsMax),
    ...range(
      "general_sale_units",
      filter.generalUnitsMin,
      filter.generalUnitsMax,
    ),
    ...range("member_sale_units", filter.memberUnitsMin, filter.memberUnitsMax),
  ]
    .filter(Boolean)
    .join(" AND ");
}
