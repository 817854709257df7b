import type { DealFilter } from "@piljido/domain";
import type { SqlValues } from "../../infra/database/sql-values.js";

/** Conditions on a row of `deal` named `d`. Absent filters add none, so each mix gets its own plan. */
export function dealConditions(
  { types, dealTypes, from, to }: DealFilter,
  sql: SqlValues,
): string[] {
  return [
    types && `d.property_type = ANY (${sql.add(types)}::property_type[])`,
    dealTypes && `d.deal_type = ANY (${sql.add(dealTypes)}::deal_type[])`,
    from && `d.contract_date >= ${sql.add(`${from}-01-01`)}::date`,
    to && `d.contract_date <= ${sql.add(`${to}-12-31`)}::date`,
  ].filter((condition) => typeof condition === "string");
}
