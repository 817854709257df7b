import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import { SendsJsonText } from "../../common/index.js";
import { ThemePointsQueryDto } from "./dto/theme-points-query.dto.js";
import { ThemePointsRepository } from "./theme-points.repository.js";

@Controller("themes/poi")
export class ThemePointsController {
  constructor(private readonly points: ThemePointsRepository) {}

  @Get()
  @SendsJsonText()
  @ApiOperation({
    summary: "The theme overlays in a box, as GeoJSON",
    description:
      "Shops are one point for each lot and theme. Rent districts are outlines.",
  })
  inBox(@Query() query: ThemePointsQueryDto): Promise<Buffer> {
    return this.points.inBox(query);
  }
}
