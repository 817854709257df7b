import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { ThemeCasesDto } from "@piljido/domain";
import { CasesService } from "./cases.service.js";
import { CasesQueryDto } from "./dto/cases-query.dto.js";

@Controller("themes/cases")
export class CasesController {
  constructor(private readonly cases: CasesService) {}

  @Get()
  @ApiOperation({
    summary:
      "Whole properties that were bought and sold again, latest sale first",
    description:
      "Gives `{ items, total, nextCursor, years }`. `buildCostWon` is an estimate, and `profitWon` is before tax.",
  })
  list(@Query() query: CasesQueryDto): Promise<ThemeCasesDto> {
    return this.cases.list(query);
  }
}
