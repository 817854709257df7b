import { Injectable } from "@nestjs/common";
import { koreanDate } from "@piljido/domain";
import type { NewDealKind, NewDealsDto, NewDealsQuery } from "@piljido/domain";
import { decodeCursor, pageSize, toPage } from "../../common/index.js";
import { toDealDto } from "../deals/deal-row.js";
import { NewDealsRepository } from "./new-deals.repository.js";

@Injectable()
export class NewDealsService {
  constructor(private readonly newDeals: NewDealsRepository) {}

  async list(kind: NewDealKind, query: NewDealsQuery): Promise<NewDealsDto> {
    const date = query.date ?? koreanDate(new Date());
    const size = pageSize(query);
    const after = decodeCursor(query.cursor, ["date", "text"]);
    const { rows, total, previousDate } = await this.newDeals.list(
      kind,
      { ...query, date },
      after,
      size + 1,
    );
    const items = rows.map(({ deal, zone }) => ({ ...toDealDto(deal), zone }));
    return {
      ...toPage(items, total, size, (last) => [last.contractDate, last.id]),
      date,
      previousDate,
    };
  }
}
