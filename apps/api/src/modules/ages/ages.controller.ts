import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { AreaAgesDto } from "@piljido/domain";
import { AgesService } from "./ages.service.js";
import { AgesQueryDto } from "./dto/ages-query.dto.js";

@Controller("layers/age")
export class AgesController {
  constructor(private readonly ages: AgesService) {}

  @Get()
  @ApiOperation({
    summary: "The ages of the buildings in a drawn area",
    description:
      "Counts by centroid. Buildings of unknown age are counted apart, and are in no percentage.",
  })
  inArea(@Query() { polygon }: AgesQueryDto): Promise<AreaAgesDto> {
    return this.ages.inArea(polygon);
  }
}
