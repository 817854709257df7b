import { Injectable } from "@nestjs/common";
import { CASE_KINDS, lotLabelOf, monthsBetween } from "@piljido/domain";
import type {
  ThemeCaseDto,
  ThemeCasesDto,
  ThemeCasesQuery,
} from "@piljido/domain";
import { decodeCursor, pageSize, toPage } from "../../common/index.js";
import { CasesRepository, type CaseRow } from "./cases.repository.js";

function toCaseDto({ placeName, ...row }: CaseRow): ThemeCaseDto {
  return {
    ...row,
    lotLabel: lotLabelOf(placeName, row.pnu),
    saleYear: Number(row.saleDate.slice(0, 4)),
    holdingMonths: monthsBetween(row.purchaseDate, row.saleDate),
  };
}

@Injectable()
export class CasesService {
  constructor(private readonly cases: CasesRepository) {}

  async list(query: ThemeCasesQuery): Promise<ThemeCasesDto> {
    const size = pageSize(query);
    const { rows, years } = await this.cases.list(
      query,
      decodeCursor(query.cursor, ["date", "text"]),
      size + 1,
    );
    const total = years
      .filter(({ year }) => year === (query.year ?? year))
      .flatMap((counts) =>
        (query.kind ? [query.kind] : CASE_KINDS).map((kind) => counts[kind]),
      )
      .reduce((sum, count) => sum + count, 0);
    return {
      ...toPage(rows.map(toCaseDto), total, size, (last) => [
        last.saleDate,
        last.id,
      ]),
      years,
    };
  }
}
