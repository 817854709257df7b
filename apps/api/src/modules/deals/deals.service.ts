import { BadRequestException, Injectable } from "@nestjs/common";
import type { DealDto, DealsQuery, Page } from "@piljido/domain";
import { decodeCursor, pageSize } from "../../common/index.js";
import { toDealPage } from "./deal-row.js";
import { DealsRepository } from "./deals.repository.js";

@Injectable()
export class DealsService {
  constructor(private readonly deals: DealsRepository) {}

  async list(query: DealsQuery): Promise<Page<DealDto>> {
    if ([query.pnu, query.zoneId, query.dong].filter(Boolean).length !== 1) {
      throw new BadRequestException("Give exactly one of pnu, zoneId and dong");
    }
    const size = pageSize(query);
    const { rows, total } = await this.deals.list(
      query,
      decodeCursor(query.cursor, ["date", "text"]),
      size + 1,
    );
    return toDealPage(rows, total, size);
  }
}
