import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { JeonseRatioDto, ParcelUnitsDto, UnitDto } from "@piljido/domain";
import { IdPathDto, PnuPathDto } from "../../common/index.js";
import { JeonseRatioQueryDto } from "./dto/jeonse-ratio-query.dto.js";
import { RATIO_RULE } from "./jeonse-ratio.js";
import { UnitsService } from "./units.service.js";

@Controller()
export class UnitsController {
  constructor(private readonly units: UnitsService) {}

  @Get("parcels/:pnu/units")
  @ApiOperation({
    summary:
      "A parcel's unit sizes, with deal counts, land shares and official prices",
  })
  sizes(@Param() { pnu }: PnuPathDto): Promise<ParcelUnitsDto> {
    return this.units.sizes(pnu);
  }

  @Get("parcels/:pnu/jeonse-ratio")
  @ApiOperation({
    summary:
      "The median jeonse deposit over the median sale price for one size",
    description: `From the newest ${RATIO_RULE.maximumDeals} sales and as many leases of the last ${RATIO_RULE.months} months. Renewals and canceled, share and bulk deals are left out.`,
  })
  jeonseRatio(
    @Param() { pnu }: PnuPathDto,
    @Query() query: JeonseRatioQueryDto,
  ): Promise<JeonseRatioDto> {
    return this.units.jeonseRatio(pnu, query);
  }

  @Get("units/:id")
  @ApiOperation({ summary: "One unit" })
  unit(@Param() { id }: IdPathDto): Promise<UnitDto> {
    return this.units.unit(id);
  }
}
