import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { DealDto, Page } from "@piljido/domain";
import { DealsService } from "./deals.service.js";
import { DealsQueryDto } from "./dto/deals-query.dto.js";

@Controller("deals")
export class DealsController {
  constructor(private readonly deals: DealsService) {}

  @Get()
  @ApiOperation({
    summary: "The deals of a parcel, zone or dong, newest first",
    description:
      "Takes exactly one of `pnu`, `zoneId` and `dong`. Gives `{ items, total, nextCursor }`.",
  })
  list(@Query() query: DealsQueryDto): Promise<Page<DealDto>> {
    return this.deals.list(query);
  }
}
