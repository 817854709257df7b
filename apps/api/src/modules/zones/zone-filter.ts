import type { ZoneFilter, ZonesQuery } from "@piljido/domain";
import { SqlValues } from "../../infra/database/sql-values.js";

/** What a tally cannot be asked, since it only knows the kinds of zones. A zone whose count is unknown is in no range. */
function ownConditions(filter: ZonesQuery, sql: SqlValues): string[] {
  const { districts, contractors, q } = filter;
  const range = (column: string, least?: number, most?: number) => [
    least !== undefined && `z.${column} >= ${sql.add(least)}`,
    most !== undefined && `z.${column} <= ${sql.add(most)}`,
  ];
  return [
    districts && `split_part(z.district, ' ', 1) = ANY (${sql.add(districts)})`,
    contractors && `z.contractors && ${sql.add(contractors)}`,
    ...range("total_households", filter.householdsMin, filter.householdsMax),
    ...range(
      "general_sale_units",
      filter.generalUnitsMin,
      filter.generalUnitsMax,
    ),
    ...range("member_sale_units", filter.memberUnitsMin, filter.memberUnitsMax),
    q &&
      `NOT EXISTS (
      SELECT FROM unnest(${sql.add(q.normalize().split(/\s+/))}::code[]) word
      WHERE strpos(upper(concat_ws(' ', z.sido, z.district, z.place_name, z.name, array_to_string(z.other_names, ' ')) COLLATE "C"), upper(word)) = 0)`,
  ].filter((condition) => typeof condition === "string");
}

/** Whether a total under this filter can be read from a tally instead of being counted. */
export function isTallied(filter: ZoneFilter): boolean {
  return ownConditions(filter, new SqlValues()).length === 0;
}

/** A condition on a row of `zone` named `z`. */
export function zoneCondition(filter: ZoneFilter, sql: SqlValues): string {
  const { stages, statuses, projectTypes } = filter;
  return [
    stages ? `z.stage = ANY (${sql.add(stages)})` : "z.stage <> 'completed'",
    statuses
      ? `z.status = ANY (${sql.add(statuses)})`
      : "z.status <> 'canceled'",
    projectTypes &&
      `ARRAY[z.project_type, z.method] && ${sql.add(projectTypes)}`,
    ...ownConditions(filter, sql),
  ]
    .filter(Boolean)
    .join(" AND ");
}
