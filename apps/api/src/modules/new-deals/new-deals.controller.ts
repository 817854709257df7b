import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { NewDealsDto } from "@piljido/domain";
import { NewDealsPathDto, NewDealsQueryDto } from "./dto/new-deals.dto.js";
import { NewDealsService } from "./new-deals.service.js";

@Controller("new-deals")
export class NewDealsController {
  constructor(private readonly newDeals: NewDealsService) {}

  @Get(":kind")
  @ApiOperation({
    summary: "The deals in zones that were confirmed on one day",
    description: "`redevelopment` covers every project that is not 재건축.",
  })
  list(
    @Param() { kind }: NewDealsPathDto,
    @Query() query: NewDealsQueryDto,
  ): Promise<NewDealsDto> {
    return this.newDeals.list(kind, query);
  }
}
