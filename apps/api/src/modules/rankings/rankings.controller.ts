import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { RankingDto } from "@piljido/domain";
import { RankingPathDto, RankingQueryDto } from "./dto/ranking.dto.js";
import { RankingsService } from "./rankings.service.js";

@Controller("rankings")
export class RankingsController {
  constructor(private readonly rankings: RankingsService) {}

  @Get(":tab")
  @ApiOperation({
    summary:
      "Zones ranked by one figure. A zone whose figure is unknown is left out",
  })
  rank(
    @Param() { tab }: RankingPathDto,
    @Query() query: RankingQueryDto,
  ): Promise<RankingDto> {
    return this.rankings.rank(tab, query);
  }
}
