import { Injectable } from "@nestjs/common";
import type {
  IsoDate,
  ThemeCaseDto,
  ThemeCasesDto,
  ThemeCasesQuery,
} from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { SqlValues } from "../../infra/database/sql-values.js";

export interface CaseRow extends Omit<
  ThemeCaseDto,
  "lotLabel" | "saleYear" | "holdingMonths"
> {
  placeName: string | null;
}

@Injectable()
export class CasesRepository {
  constructor(private readonly database: Database) {}

  list(
    { kind, year, dong, region }: ThemeCasesQuery,
    after: [IsoDate, string] | null,
    limit: number,
  ): Promise<{ rows: CaseRow[]; years: ThemeCasesDto["years"] }> {
    const sql = new SqlValues();
    const inPlace = [
      dong && `in_dong(c.pnu, current_code(${sql.add(dong)}))`,
      region && `in_dong(c.pnu, ${sql.add(region)})`,
    ]
      .filter(Boolean)
      .join(" AND ");
    const conditions = [
      inPlace || "true",
      kind && `c.kind = ${sql.add(kind)}`,
      year !== undefined &&
        `c.sale_date BETWEEN ${sql.add(`${year}-01-01`)} AND ${sql.add(`${year}-12-31`)}`,
      after &&
        `(c.sale_date, c.id) < (${sql.add(after[0])}::date, ${sql.add(after[1])}::code)`,
    ].filter((condition) => typeof condition === "string");
    const counts = inPlace
      ? `(SELECT extract(year FROM sale_date) AS year, kind, 1 AS cases FROM theme_case c WHERE ${inPlace})`
      : "theme_case_year";

    return this.database.one(
      `SELECT
        (SELECT coalesce(json_agg(page), '[]') FROM (
          SELECT c.id, c.pnu, r.place_name AS "placeName", r.district, c.kind, c.property_type AS "propertyType",
            c.land_area_m2 AS "landAreaM2", c.purchase_date AS "purchaseDate", c.purchase_won AS "purchaseWon",
            c.build_cost_won AS "buildCostWon", c.rebuild, c.sale_date AS "saleDate", c.sale_won AS "saleWon", c.profit_won AS "profitWon"
          FROM theme_case c LEFT JOIN region r ON r.code = left(c.pnu, 10)
          WHERE ${conditions.join(" AND ")}
          ORDER BY c.sale_date DESC, c.id DESC LIMIT ${sql.add(limit)}) page) AS rows,
        (SELECT coalesce(json_agg(yearly), '[]') FROM (
          SELECT year, coalesce(sum(cases) FILTER (WHERE kind = 'exit'), 0) AS exit,
            coalesce(sum(cases) FILTER (WHERE kind = 'loss'), 0) AS loss
          FROM ${counts} counts GROUP BY year ORDER BY year DESC) yearly) AS years`,
      sql.values,
    );
  }
}
