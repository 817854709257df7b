import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import { MIN_ZOOM } from "@piljido/domain";
import { SendsJsonText } from "../../common/index.js";
import { MarkersQueryDto } from "./dto/markers-query.dto.js";
import { MarkersService } from "./markers.service.js";

@Controller("markers")
export class MarkersController {
  constructor(private readonly markers: MarkersService) {}

  @Get()
  @SendsJsonText()
  @ApiOperation({
    summary: "One GeoJSON point for each parcel with matching deals",
    description: `Empty below zoom ${MIN_ZOOM.markers}. \`dealTypes\` defaults to \`sale\`. The box includes its west and north edges only, so neighbouring boxes share no marker.`,
  })
  list(@Query() query: MarkersQueryDto): Promise<Buffer> {
    return this.markers.list(query);
  }
}
