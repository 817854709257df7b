import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { ComparablesDto } from "@piljido/domain";
import { PnuPathDto } from "../../common/index.js";
import { ComparablesService } from "./comparables.service.js";
import { ComparablesQueryDto } from "./dto/comparables-query.dto.js";

@Controller("parcels/:pnu/comparables")
export class ComparablesController {
  constructor(private readonly comparables: ComparablesService) {}

  @Get()
  @ApiOperation({
    summary:
      "Recent nearby sales of the same type and zoning and a similar size",
    description:
      "Canceled, share and bulk sales are left out. `range` is null with too few sales.",
  })
  find(
    @Param() { pnu }: PnuPathDto,
    @Query() query: ComparablesQueryDto,
  ): Promise<ComparablesDto> {
    return this.comparables.find(pnu, query);
  }
}
